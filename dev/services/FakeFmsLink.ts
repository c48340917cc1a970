import { createStore } from 'zustand/vanilla';

import type { FmsCard, FmsLink } from '../../src/services/fms/FmsLink';
import { FmsLinkError } from '../../src/services/fms/FmsLinkError';

/** `dropOut` disconnects after the first write. `truncation` stores each file without its last byte. */
export type FmsLinkFault = 'none' | 'disconnected' | 'refusal' | 'dropOut' | 'truncation';

interface FakeFmsLinkState {
  readonly fault: FmsLinkFault;
  readonly files: Readonly<Record<string, Uint8Array>>;
}

/** A link to an in-memory card. It ignores the address and opens no connection. */
export class FakeFmsLink implements FmsLink, FmsCard {
  readonly store = createStore<FakeFmsLinkState>(() => ({ fault: 'none', files: {} }));
  /** Awaited before every operation. */
  waitForLatency: () => Promise<void> = () => Promise.resolve();
  private writeCount = 0;

  async openCard(): Promise<FmsCard> {
    this.writeCount = 0;
    await this.checkConnection();
    return this;
  }

  async readFile(path: string): Promise<Uint8Array | null> {
    await this.checkConnection();
    return this.store.getState().files[path] ?? null;
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    await this.checkConnection();
    const { fault, files } = this.store.getState();
    if (fault === 'refusal') throw new FmsLinkError('refused', 'The fake link has the fault "refusal"');
    this.writeCount++;
    this.store.setState({ files: { ...files, [path]: fault === 'truncation' ? bytes.slice(0, -1) : bytes } });
  }

  async deleteFile(path: string): Promise<void> {
    await this.checkConnection();
    const { [path]: _deletedBytes, ...files } = this.store.getState().files;
    this.store.setState({ files });
  }

  private async checkConnection(): Promise<void> {
    await this.waitForLatency();
    const { fault } = this.store.getState();
    if (fault === 'disconnected' || (fault === 'dropOut' && this.writeCount > 0)) {
      throw new FmsLinkError('disconnected', `The fake link has the fault "${fault}"`);
    }
  }
}
