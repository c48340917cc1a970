import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  codeIncorrect: 400,
  codeExpired: 400,
  unauthenticated: 401,
  subscriptionRequired: 403,
  notFound: 404,
  methodNotAllowed: 405,
  payloadTooLarge: 413,
  rateLimited: 429,
  signInLocked: 429,
  internal: 500,
  /** An upstream data provider refused or failed. `message` is the provider's reason and is shown to the user. */
  providerFailed: 502,
  mailFailed: 502,
} as const;

export type ServerErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** The body of every response whose status is not 200. */
export const serverErrorSchema = z.object({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ServerErrorCode[]),
  message: z.string(),
});
