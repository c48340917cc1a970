import { createGdl90Decoder } from '../../formats/gdl90/createGdl90Decoder';
import { createNmeaDecoder } from '../../formats/nmea/createNmeaDecoder';
import type { OnboardLink, PositionListener, PositionSource } from './PositionSource';
import type { SocketListener, SocketTransport } from './SocketTransport';

export const RECONNECT_DELAY_MS = 1000;
/** A TCP peer that loses power and a UDP socket that iOS reclaims on suspension both fail with no event. */
export const IDLE_TIMEOUT_MS = 10_000;

/** Opens one socket. `onEnd` is called at most once, after the socket has failed or timed out and been closed. */
function openConnection(
  transport: SocketTransport,
  { protocol, host, port }: OnboardLink,
  listener: PositionListener,
  onEnd: () => void,
): () => void {
  const decoder = protocol === 'gdl90' ? createGdl90Decoder() : createNmeaDecoder();
  let isClosed = false;
  let hasRecentData = false;

  const socketListener: SocketListener = {
    onOpen() {
      if (!isClosed) listener.onStatus('open');
    },
    onData(bytes) {
      if (isClosed) return;
      if (!hasRecentData) listener.onStatus('receivingData');
      hasRecentData = true;
      const fixes = decoder.decodeBytes(bytes);
      if (fixes.length > 0) listener.onFixes(fixes);
    },
    onClose() {
      if (isClosed) return;
      listener.onStatus('failed');
      endConnection();
    },
  };
  const closeSocket =
    protocol === 'nmeaTcp'
      ? transport.connectTcp(host, port, socketListener)
      : transport.listenUdp(port, socketListener);

  const idleTimer = setInterval(() => {
    if (!hasRecentData) endConnection();
    hasRecentData = false;
  }, IDLE_TIMEOUT_MS);

  function closeConnection(): void {
    if (isClosed) return;
    isClosed = true;
    clearInterval(idleTimer);
    closeSocket();
  }

  function endConnection(): void {
    closeConnection();
    onEnd();
  }

  return closeConnection;
}

/** Decodes an onboard receiver's stream, and reopens the socket whenever it fails or is idle. */
export function createOnboardSource(transport: SocketTransport, link: OnboardLink): PositionSource {
  return {
    startUpdates(listener) {
      let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

      function scheduleReconnect(): void {
        reconnectTimer = setTimeout(() => {
          closeConnection = openConnection(transport, link, listener, scheduleReconnect);
        }, RECONNECT_DELAY_MS);
      }

      listener.onStatus('connecting');
      let closeConnection = openConnection(transport, link, listener, scheduleReconnect);
      return () => {
        clearTimeout(reconnectTimer);
        closeConnection();
      };
    },
  };
}
