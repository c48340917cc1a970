import type { AuthService } from '../../src/services/auth/AuthService';

/** Uses the custom token as the ID token. */
export class FakeAuthService implements AuthService {
  /** Null simulates a session that Firebase has lost. */
  idToken: string | null = 'fake-id-token';

  async signInWithCustomToken(customToken: string): Promise<void> {
    this.idToken = customToken;
  }

  async getIdToken(): Promise<string | null> {
    return this.idToken;
  }

  async signOut(): Promise<void> {
    this.idToken = null;
  }
}
