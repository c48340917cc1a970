import { describe, expect, it } from 'vitest';

import { FakeClock } from '../../../dev/services/FakeClock';
import { MemoryFileStore } from '../../../dev/services/MemoryFileStore';
import { createFixFixture, encodeNmeaSentences } from '../../../dev/testing/positionFixtures';
import { createNmeaDecoder } from '../../formats/nmea/createNmeaDecoder';
import { parseTracePoints } from '../../formats/trace/tracePointsFile';
import { createTraceWriter } from './createTraceWriter';

const POINTS_PATH = 'users/pilot/tracePoints/trace.csv';

async function startRecording() {
  const fileStore = new MemoryFileStore();
  const clock = new FakeClock();
  const writer = createTraceWriter(fileStore, clock);
  await writer.openTrace(POINTS_PATH);

  async function recordFixes(fixCount: number, activeWriter = writer) {
    for (let fixIndex = 0; fixIndex < fixCount; fixIndex += 1) {
      clock.advanceTime(2000);
      await activeWriter.recordFixes('onboard', [createFixFixture()]);
    }
  }
  const readStoredPoints = async () => parseTracePoints(await fileStore.readText(POINTS_PATH));
  const relaunchWriter = () => createTraceWriter(fileStore, clock);
  return { fileStore, clock, writer, recordFixes, readStoredPoints, relaunchWriter };
}

describe('createTraceWriter', () => {
  it('has all 100 fixes on disk when the process is killed', async () => {
    const { recordFixes, relaunchWriter } = await startRecording();
    await recordFixes(100);

    expect(await relaunchWriter().openTrace(POINTS_PATH)).toHaveLength(100);
  });

  it('resumes after a marked gap in a process that was launched for the background task', async () => {
    const { recordFixes, readStoredPoints, relaunchWriter } = await startRecording();
    await recordFixes(2);

    await recordFixes(2, relaunchWriter());

    expect((await readStoredPoints()).map(({ isAfterGap }) => isAfterGap)).toEqual([false, false, true, false]);
  });

  it('loses no later point to a line that the kill cut short', async () => {
    const { fileStore, recordFixes, readStoredPoints, relaunchWriter } = await startRecording();
    await recordFixes(2);
    await fileStore.appendFile(POINTS_PATH, '1799582406000,39.00');

    await recordFixes(1, relaunchWriter());

    expect(await readStoredPoints()).toHaveLength(3);
  });

  it('records nothing after the trace is closed', async () => {
    const { writer, recordFixes, readStoredPoints, relaunchWriter } = await startRecording();
    await recordFixes(2);
    await writer.closeTrace();

    await recordFixes(1);
    await recordFixes(1, relaunchWriter());

    expect(await readStoredPoints()).toHaveLength(2);
  });

  it('records 2 s across midnight on 31 December', async () => {
    const { writer } = await startRecording();
    const bytes = encodeNmeaSentences(
      'GPRMC,235959,A,4800.000,N,01100.000,E,100,0,311226,,,A',
      'GPGGA,000001,4800.055,N,01100.000,E,1,08,0.9,554,M,46,M,,',
      'GPRMC,000001,A,4800.055,N,01100.000,E,100,0,010127,,,A',
    );

    await writer.recordFixes('onboard', createNmeaDecoder().decodeBytes(bytes));

    const points = await writer.closeTrace();
    expect(points.map(({ t }) => t - points[0].t)).toEqual([0, 2000]);
  });

  it('keeps the 2 s interval when the clock is set back', async () => {
    const { clock, writer, recordFixes } = await startRecording();
    await recordFixes(1);

    clock.epochMs -= 60_000;
    await recordFixes(2);

    const points = await writer.closeTrace();
    expect(points.map(({ t }) => t - points[0].t)).toEqual([0, 2000, 4000]);
  });

  it("ignores the background task's fixes while the onboard source is live", async () => {
    const { clock, writer, recordFixes } = await startRecording();
    await recordFixes(1);

    clock.advanceTime(2500);
    await writer.recordFixes('tablet', [createFixFixture()]);

    expect(await writer.closeTrace()).toHaveLength(1);
  });

  it('stores no pressure altitude', async () => {
    const { writer } = await startRecording();

    await writer.recordFixes('onboard', [createFixFixture({ altitudeDatum: 'pressure' })]);

    expect(await writer.closeTrace()).toMatchObject([{ altFt: null }]);
  });

  it('keeps sampling while a write is pending', async () => {
    const { fileStore, clock, writer } = await startRecording();
    fileStore.appendFile = () => new Promise(() => undefined);

    for (let fixIndex = 0; fixIndex < 3; fixIndex += 1) {
      clock.advanceTime(2000);
      void writer.recordFixes('onboard', [createFixFixture()]);
    }

    expect(await writer.openTrace(POINTS_PATH)).toHaveLength(3);
  });

  it('reports a full disk', async () => {
    const { fileStore, writer, recordFixes } = await startRecording();
    const eventKinds: string[] = [];
    writer.subscribe(({ kind }) => eventKinds.push(kind));
    fileStore.capacityBytes = 0;

    await recordFixes(1);

    expect(eventKinds).toEqual(['point', 'writeFailed']);
  });

  it('writes every pending point once when space is available again', async () => {
    const { fileStore, recordFixes, readStoredPoints } = await startRecording();
    fileStore.capacityBytes = 100;
    await recordFixes(4);
    fileStore.capacityBytes = 180;
    await recordFixes(1);

    fileStore.capacityBytes = 10_000;
    await recordFixes(1);

    expect(await readStoredPoints()).toHaveLength(6);
  });
});
