import isEqual from 'lodash.isequal';
import { createStore, type StoreApi } from 'zustand';

import { requestSignInCodeEndpoint, verifySignInCodeEndpoint } from '../../contract/accountEndpoints';
import { applyPeriodEnd, type Subscription } from '../../domain/account/subscription';
import type { AppServices } from '../../services/AppServices';
import { createSessionDirectory, type Session, SESSION_DOCUMENT_NAME } from './sessionRecord';

export type SessionServices = Pick<AppServices, 'apiClient' | 'authService' | 'clock' | 'fileStore'>;

export interface SessionActions {
  loadSession(): Promise<void>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Keeps the user's files. */
  signOut(): Promise<void>;
  /** Signs out and deletes the user's files. */
  removeFromDevice(userDirectory: string): Promise<void>;
  /** Ignored unless `userId` is still signed in. */
  setSubscription(userId: string, subscription: Subscription): void;
  setAuthenticationLost(userId: string, isAuthenticationLost: boolean): void;
}

export interface SessionState {
  readonly isLoaded: boolean;
  readonly session: Session | null;
  /** False when the session was read at launch. */
  readonly isNewSignIn: boolean;
  /** The server rejects the session's token. The app keeps working on local data. */
  readonly isAuthenticationLost: boolean;
  readonly actions: SessionActions;
}

export function createSessionStore({
  apiClient,
  authService,
  clock,
  fileStore,
}: SessionServices): StoreApi<SessionState> {
  const directory = createSessionDirectory(fileStore);
  /** Stops a subscription update from recreating the session record while it is being deleted. */
  let isSigningOut = false;

  function expireSession(session: Session): Session {
    return { ...session, subscription: applyPeriodEnd(session.subscription, clock.getEpochMs()) };
  }

  return createStore<SessionState>((setState, getState) => ({
    isLoaded: false,
    session: null,
    isNewSignIn: false,
    isAuthenticationLost: false,
    actions: {
      async loadSession() {
        // Signing in again replaces an unreadable record and finds the user's files intact.
        const session = await directory.readDocument(SESSION_DOCUMENT_NAME).catch(() => null);
        setState({ isLoaded: true, session: session && expireSession(session) });
      },

      async requestCode(email) {
        await apiClient.callEndpoint(requestSignInCodeEndpoint, { email });
      },

      async signIn(email, code) {
        const { userId, customToken, subscription } = await apiClient.callEndpoint(verifySignInCodeEndpoint, {
          email,
          code,
        });
        const session = { userId, email, subscription };
        await authService.signInWithCustomToken(customToken);
        // Two generations, so that one damaged file does not sign out a user who has no network to sign in again.
        await directory.writeDocument(SESSION_DOCUMENT_NAME, session);
        await directory.writeDocument(SESSION_DOCUMENT_NAME, session);
        setState({ session: expireSession(session), isNewSignIn: true, isAuthenticationLost: false });
      },

      async signOut() {
        isSigningOut = true;
        try {
          await directory.deleteDocument(SESSION_DOCUMENT_NAME);
          setState({ session: null, isAuthenticationLost: false });
        } finally {
          isSigningOut = false;
        }
        // Last, because Firebase can block for 60 s while it initializes without a network.
        await authService.signOut();
      },

      async removeFromDevice(userDirectory) {
        // The first pass runs while a failure can still be shown; the second removes what was written before unmounting.
        await fileStore.deleteDirectory(userDirectory);
        await getState().actions.signOut();
        await fileStore.deleteDirectory(userDirectory);
      },

      setSubscription(userId, subscription) {
        const { session } = getState();
        if (session?.userId !== userId || isSigningOut) return;
        const nextSession = expireSession({ ...session, subscription });
        if (isEqual(nextSession, session)) return;
        setState({ session: nextSession });
        // Only a cache: after a failed write, the next launch shows the earlier status until its first refresh.
        directory.writeDocument(SESSION_DOCUMENT_NAME, { ...session, subscription }).catch(() => undefined);
      },

      setAuthenticationLost(userId, isAuthenticationLost) {
        if (getState().session?.userId === userId) setState({ isAuthenticationLost });
      },
    },
  }));
}
