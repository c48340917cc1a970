import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';

import { HttpError } from './HttpError';

/** Any other code is a failure of Firebase Authentication itself and must not look like a lost session. */
const REJECTED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/invalid-id-token',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

/** Returns the user id of the ID token in an `Authorization` header. */
export async function verifyBearerToken(auth: Auth, authorization: string | undefined): Promise<string> {
  const idToken = /^Bearer (\S+)$/.exec(authorization ?? '')?.[1];
  if (idToken === undefined) throw new HttpError('unauthenticated', 'The Authorization header has no bearer token');

  try {
    const checkRevoked = true;
    return (await auth.verifyIdToken(idToken, checkRevoked)).uid;
  } catch (error) {
    if (error instanceof FirebaseAuthError && REJECTED_TOKEN_CODES.includes(error.code)) {
      throw new HttpError('unauthenticated', `The ID token was rejected: ${error.code}`);
    }
    throw error;
  }
}
