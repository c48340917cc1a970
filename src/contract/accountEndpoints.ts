import { z } from 'zod';

import type { Subscription } from '../domain/account/subscription';
import type { Endpoint } from './endpoint';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;
const MAX_EMAIL_LENGTH = 254;

export type EmptyBody = Record<string, never>;

export const emptyBodySchema: z.ZodType<EmptyBody> = z.strictObject({});
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());
export const signInCodeSchema = z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/);

export const subscriptionSchema = z.object({
  status: z.enum(['active', 'expired', 'none']),
  periodEnd: z.iso.datetime().nullable(),
  pendingOrderReference: z.string().nullable(),
}) satisfies z.ZodType<Subscription>;

export interface SignInResult {
  readonly userId: string;
  readonly customToken: string;
  readonly subscription: Subscription;
}

export const requestSignInCodeEndpoint: Endpoint<{ email: string }, EmptyBody> = {
  name: 'requestSignInCode',
  requestSchema: z.strictObject({ email: emailSchema }),
  responseSchema: emptyBodySchema,
};

export const verifySignInCodeEndpoint: Endpoint<{ email: string; code: string }, SignInResult> = {
  name: 'verifySignInCode',
  requestSchema: z.strictObject({ email: emailSchema, code: signInCodeSchema }),
  responseSchema: z.object({ userId: z.string(), customToken: z.string(), subscription: subscriptionSchema }),
};

export const getSubscriptionEndpoint: Endpoint<EmptyBody, Subscription> = {
  name: 'getSubscription',
  requestSchema: emptyBodySchema,
  responseSchema: subscriptionSchema,
};

/** Returns a short-lived, single-use URL that opens the portal signed in. */
export const createPortalLinkEndpoint: Endpoint<EmptyBody, { url: string }> = {
  name: 'createPortalLink',
  requestSchema: emptyBodySchema,
  responseSchema: z.object({ url: z.string() }),
};

/** `userId` must equal the token's subject, so that a stale session cannot delete a different account. */
export const deleteAccountEndpoint: Endpoint<{ userId: string }, EmptyBody> = {
  name: 'deleteAccount',
  requestSchema: z.strictObject({ userId: z.string() }),
  responseSchema: emptyBodySchema,
};
