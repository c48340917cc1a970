import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SubscriptionStatus } from '../../src/domain/account/subscription';
import type { NetworkMonitor } from '../../src/services/network/NetworkMonitor';

interface DevSettings {
  readonly isOffline: boolean;
  readonly latencyMs: number;
  readonly isServerFailing: boolean;
  /** Null uses the server's subscription. */
  readonly fakeSubscriptionStatus: SubscriptionStatus | null;
}

function createDefaultSettings(): DevSettings {
  return { isOffline: false, latencyMs: 0, isServerFailing: false, fakeSubscriptionStatus: null };
}

/** Persisted in the browser's local storage. A device has none, and there `persist` would throw on every change. */
export const devSettingsStore: StoreApi<DevSettings> =
  typeof localStorage === 'undefined'
    ? createStore(createDefaultSettings)
    : createStore(persist(createDefaultSettings, { name: 'hoverline-dev-settings' }));

export const offlineSwitchMonitor: NetworkMonitor = {
  isOnline: () => !devSettingsStore.getState().isOffline,
  subscribe: (listener) =>
    devSettingsStore.subscribe((settings, previousSettings) => {
      if (settings.isOffline !== previousSettings.isOffline) listener();
    }),
};
