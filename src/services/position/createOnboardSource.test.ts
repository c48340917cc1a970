import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { collectPositionUpdates } from '../../../dev/testing/collectPositionUpdates';
import { createOnboardSource, IDLE_TIMEOUT_MS, RECONNECT_DELAY_MS } from './createOnboardSource';
import type { SocketListener } from './SocketTransport';

function startSource() {
  const sockets: { listener: SocketListener; isClosed: boolean }[] = [];
  function listenUdp(_port: number, listener: SocketListener) {
    const socket = { listener, isClosed: false };
    sockets.push(socket);
    return () => {
      socket.isClosed = true;
    };
  }
  const source = createOnboardSource({ listenUdp, connectTcp: vi.fn() }, { protocol: 'gdl90', host: '', port: 4000 });
  return { sockets, ...collectPositionUpdates(source) };
}

describe('createOnboardSource', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it('replaces an idle socket', () => {
    const { sockets } = startSource();

    vi.advanceTimersByTime(IDLE_TIMEOUT_MS + RECONNECT_DELAY_MS);

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  it('keeps a socket that receives data', () => {
    const { sockets } = startSource();

    for (let elapsedSeconds = 0; elapsedSeconds < 60; elapsedSeconds += 1) {
      sockets[0].listener.onData(new Uint8Array(1));
      vi.advanceTimersByTime(1000);
    }

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([false]);
  });

  it('opens one socket when a failure raises both an error and a close event', () => {
    const { sockets } = startSource();

    sockets[0].listener.onClose();
    sockets[0].listener.onClose();
    vi.advanceTimersByTime(RECONNECT_DELAY_MS);

    expect(sockets).toHaveLength(2);
  });

  it('cancels a pending reconnection when it is stopped', () => {
    const { sockets, stopUpdates } = startSource();
    sockets[0].listener.onClose();

    stopUpdates();
    vi.runAllTimers();

    expect(sockets).toHaveLength(1);
  });
});
