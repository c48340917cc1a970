import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useServices } from '../../hooks/useServices';
import { createSessionStore, type SessionActions, type SessionState } from './createSessionStore';
import type { Session } from './sessionRecord';

const SessionStoreContext = createContext<StoreApi<SessionState> | null>(null);

/** Renders its children once the session record has been read. */
export function SessionProvider({ children }: { readonly children: ReactNode }): ReactElement | null {
  const services = useServices();
  const [store] = useState(() => createSessionStore(services));
  const isLoaded = useStore(store, (state) => state.isLoaded);
  useEffect(() => void store.getState().actions.loadSession(), [store]);

  return isLoaded ? <SessionStoreContext value={store}>{children}</SessionStoreContext> : null;
}

export function useSessionState<Selection>(selectState: (state: SessionState) => Selection): Selection {
  return useStore(useRequiredContext(SessionStoreContext, 'SessionStoreContext'), selectState);
}

/** Returns null while signed out. */
export function useSession(): Pick<Session, 'userId' | 'email'> | null {
  return useSessionState(useShallow(({ session }) => session && { userId: session.userId, email: session.email }));
}

export function useSessionEmail(): string {
  return useSessionState(({ session }) => session?.email ?? '');
}

export function useSessionActions(): SessionActions {
  return useSessionState((state) => state.actions);
}

export function useIsAuthenticationLost(): boolean {
  return useSessionState((state) => state.isAuthenticationLost);
}
