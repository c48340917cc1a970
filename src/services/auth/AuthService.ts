export interface AuthService {
  /** Exchanges the token from `verifySignInCode` for a persistent session. Rejects with an `ApiError`. */
  signInWithCustomToken(customToken: string): Promise<void>;
  /** Refreshes an expired token. Resolves with null when no user is signed in or the session was revoked. */
  getIdToken(): Promise<string | null>;
  signOut(): Promise<void>;
}
