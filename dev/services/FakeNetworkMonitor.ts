import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '../../src/services/network/NetworkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly onlineStore = createStore<boolean>(() => true);

  readonly isOnline = this.onlineStore.getState;
  readonly subscribe = this.onlineStore.subscribe;

  setOnline(isOnline: boolean): void {
    this.onlineStore.setState(isOnline);
  }
}
