import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from './NetworkMonitor';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // An undetermined state counts as online: a request then reports its own failure.
  const onlineStore = createStore<boolean>(() => true);

  function applyNetworkState({ isConnected, isInternetReachable }: NetworkState): void {
    onlineStore.setState(isConnected !== false && isInternetReachable !== false);
  }

  addNetworkStateListener(applyNetworkState);
  getNetworkStateAsync().then(applyNetworkState, () => applyNetworkState({}));
  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}
