import { SIGN_IN_CODE_LIFETIME_MIN } from '../../src/contract/accountEndpoints';
import { findOrCreateUser } from '../accounts/users';
import type { PublicContext } from '../http/EndpointHandler';
import { enforceRateLimit } from '../http/enforceRateLimit';
import { consumeSignInCode, createSignInCode } from './signInCodes';

function enforceIpLimit({ dependencies, clientIp }: PublicContext): Promise<void> {
  const maxRequestsPerHour = dependencies.settings.signInLimits.requestsPerIpPerHour;
  return enforceRateLimit(dependencies, { operation: 'signIn', subject: clientIp, maxRequestsPerHour });
}

/** Behaves the same whether or not the address has an account. */
export async function sendSignInCode(context: PublicContext, email: string): Promise<void> {
  const { dependencies } = context;
  const maxRequestsPerHour = dependencies.settings.signInLimits.codesPerAddressPerHour;
  await enforceIpLimit(context);
  await enforceRateLimit(dependencies, { operation: 'requestSignInCode', subject: email, maxRequestsPerHour });

  const code = await createSignInCode(dependencies, email);
  await dependencies.mailer.sendMail({
    to: email,
    subject: 'Your Hoverline sign-in code',
    text: [
      `Your Hoverline sign-in code is ${code}.`,
      `It works once, for ${SIGN_IN_CODE_LIFETIME_MIN} minutes. If you did not ask for it, you can ignore this message.`,
    ].join('\n\n'),
  });
}

/** Returns the user id. The first sign-in of an address creates its account. */
export async function signInWithCode(context: PublicContext, email: string, code: string): Promise<string> {
  await enforceIpLimit(context);
  await consumeSignInCode(context.dependencies, email, code);
  return findOrCreateUser(context.dependencies, email);
}
