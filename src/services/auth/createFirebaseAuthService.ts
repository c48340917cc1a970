import { FirebaseError } from 'firebase/app';
import { type Auth, AuthErrorCodes, signInWithCustomToken, signOut } from 'firebase/auth';

import { ApiError } from '../../api/ApiError';
import { runWithTimeout } from '../../api/runWithTimeout';
import type { AuthService } from './AuthService';

const REVOKED_SESSION_CODES: readonly string[] = [
  AuthErrorCodes.TOKEN_EXPIRED,
  AuthErrorCodes.USER_DISABLED,
  AuthErrorCodes.INVALID_AUTH,
  'auth/invalid-refresh-token',
];

function convertSignInError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const isNetworkFailure = error instanceof FirebaseError && error.code === AuthErrorCodes.NETWORK_REQUEST_FAILED;
  return new ApiError(isNetworkFailure ? 'unreachable' : 'internal', 'signInWithCustomToken failed', { cause: error });
}

export function createFirebaseAuthService(auth: Auth): AuthService {
  return {
    async signInWithCustomToken(customToken) {
      try {
        await runWithTimeout(() => signInWithCustomToken(auth, customToken));
      } catch (error) {
        throw convertSignInError(error);
      }
    },

    async getIdToken() {
      await auth.authStateReady();
      try {
        return (await auth.currentUser?.getIdToken()) ?? null;
      } catch (error) {
        if (error instanceof FirebaseError && REVOKED_SESSION_CODES.includes(error.code)) return null;
        throw error;
      }
    },

    signOut: () => signOut(auth),
  };
}
