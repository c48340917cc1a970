import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { collectPositionUpdates } from '../../../dev/testing/collectPositionUpdates';
import { findFreeUdpPort, LOOPBACK_HOST, sendDatagrams, startTcpServer } from '../../../dev/testing/loopbackSockets';
import { encodeGdl90Frames, encodeNmeaSentences, GDL90_OWNSHIP_HEX } from '../../../dev/testing/positionFixtures';
import { createOnboardSource } from './createOnboardSource';
import { deviceSocketTransport } from './deviceSocketTransport';
import type { OnboardProtocol } from './PositionSource';

vi.mock('react-native-udp', async () => (await import('../../../dev/testing/loopbackSockets')).udpModuleStandIn);
vi.mock('react-native-tcp-socket', async () => (await import('../../../dev/testing/loopbackSockets')).tcpModuleStandIn);

const RMC_BYTES = encodeNmeaSentences('GPRMC,120000,A,4830.000,N,01115.000,E,123,45,100127,,,A');
const POLL_OPTIONS = { timeout: 20_000 };

function startSource(protocol: OnboardProtocol, port: number) {
  return collectPositionUpdates(createOnboardSource(deviceSocketTransport, { protocol, host: LOOPBACK_HOST, port }));
}

describe('deviceSocketTransport over loopback', () => {
  it.each([
    ['gdl90', encodeGdl90Frames(GDL90_OWNSHIP_HEX)],
    ['nmeaUdp', RMC_BYTES],
  ] as const)('receives %s datagrams', async (protocol, datagram) => {
    const port = await findFreeUdpPort();
    const { fixes, statuses } = startSource(protocol, port);
    await expect.poll(() => statuses, POLL_OPTIONS).toContain('open');

    await sendDatagrams(port, [datagram]);

    await expect.poll(() => fixes, POLL_OPTIONS).toMatchObject([{ gsKt: 123, trackTrueDeg: 45 }]);
  });

  it('reconnects after the TCP peer closes the connection', async () => {
    const { port, closeServer } = await startTcpServer((socket) => socket.end(RMC_BYTES));
    onTestFinished(closeServer);

    const { fixes } = startSource('nmeaTcp', port);

    await expect.poll(() => fixes.length, POLL_OPTIONS).toBeGreaterThanOrEqual(2);
  });

  it('reports a UDP port that is in use', async () => {
    const port = await findFreeUdpPort();
    startSource('gdl90', port);

    const { statuses } = startSource('gdl90', port);

    await expect.poll(() => statuses, POLL_OPTIONS).toContain('failed');
  });
});
