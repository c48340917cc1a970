import {
  type EmptyBody,
  requestSignInCodeEndpoint,
  type SignInResult,
  verifySignInCodeEndpoint,
} from '../../src/contract/accountEndpoints';
import { readSubscription } from '../accounts/subscriptions';
import type { PublicHandler } from '../http/EndpointHandler';
import { sendSignInCode, signInWithCode } from './signInByEmail';

export const requestSignInCodeHandler: PublicHandler<{ email: string }, EmptyBody> = {
  endpoint: requestSignInCodeEndpoint,
  access: 'public',
  maxBodyBytes: 1_024,
  async handleRequest({ email }, context) {
    await sendSignInCode(context, email);
    return {};
  },
};

export const verifySignInCodeHandler: PublicHandler<{ email: string; code: string }, SignInResult> = {
  endpoint: verifySignInCodeEndpoint,
  access: 'public',
  maxBodyBytes: 1_024,
  async handleRequest({ email, code }, context) {
    const userId = await signInWithCode(context, email, code);
    const [customToken, subscription] = await Promise.all([
      context.dependencies.auth.createCustomToken(userId),
      readSubscription(context.dependencies, userId),
    ]);
    return { userId, customToken, subscription };
  },
};
