import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { collectPositionUpdates } from '../../../dev/testing/collectPositionUpdates';
import { readSampleBytes, readSampleText } from '../../../dev/testing/conformanceFiles';
import { findFreeUdpPort, LOOPBACK_HOST, sendDatagrams, startTcpServer } from '../../../dev/testing/loopbackSockets';
import { parseHex } from '../../../dev/testing/positionFixtures';
import { createNmeaDecoder } from '../../formats/nmea/createNmeaDecoder';
import { createOnboardSource } from './createOnboardSource';
import { deviceSocketTransport } from './deviceSocketTransport';

vi.mock('react-native-udp', async () => (await import('../../../dev/testing/loopbackSockets')).udpModuleStandIn);
vi.mock('react-native-tcp-socket', async () => (await import('../../../dev/testing/loopbackSockets')).tcpModuleStandIn);

const POLL_OPTIONS = { timeout: 20_000 };

describe('captures through loopback sockets', () => {
  it('receives the 40 fixes of a Stratux over UDP, with altitudes above sea level', async () => {
    const lines = readSampleText('gdl90/stratux-datagrams.txt').trim().split('\n');
    const link = { protocol: 'gdl90', host: LOOPBACK_HOST, port: await findFreeUdpPort() } as const;
    const { fixes, statuses } = collectPositionUpdates(createOnboardSource(deviceSocketTransport, link));
    await expect.poll(() => statuses, POLL_OPTIONS).toContain('open');

    await sendDatagrams(
      link.port,
      lines.map((line) => parseHex(line.replace(/^\d+ /, ''))),
    );

    await expect.poll(() => fixes, POLL_OPTIONS).toHaveLength(40);
    expect(fixes.filter(({ altitudeDatum }) => altitudeDatum === 'msl')).toHaveLength(39);
  });

  it('receives the same FLARM fixes over TCP as from the file', async () => {
    const capture = readSampleBytes('nmea/flarm-in-flight.nmea');
    const { port, closeServer } = await startTcpServer((socket) => socket.write(capture));
    onTestFinished(closeServer);
    const link = { protocol: 'nmeaTcp', host: LOOPBACK_HOST, port } as const;

    const { fixes } = collectPositionUpdates(createOnboardSource(deviceSocketTransport, link));

    await expect.poll(() => fixes, POLL_OPTIONS).toEqual(createNmeaDecoder().decodeBytes(capture));
  });
});
