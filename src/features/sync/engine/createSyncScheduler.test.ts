import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createSyncScheduler } from './createSyncScheduler';

function createRecordingScheduler(isSuccessful: boolean, cycleDurationMs = 0) {
  const startTimesS: number[] = [];
  const scheduler = createSyncScheduler(async () => {
    startTimesS.push(Date.now() / 1000);
    if (cycleDurationMs > 0) await new Promise((resolve) => setTimeout(resolve, cycleDurationMs));
    return isSuccessful;
  });
  return { scheduler, startTimesS };
}

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

it('doubles the retry delay from 5 s up to 300 s', async () => {
  const { scheduler, startTimesS } = createRecordingScheduler(false);

  await scheduler.runCycleNow();
  await vi.advanceTimersByTimeAsync(1_000_000);

  expect(startTimesS).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
});

it('runs one cycle 2 s after the first edit of a burst', async () => {
  const { scheduler, startTimesS } = createRecordingScheduler(true);

  scheduler.scheduleAfterEdit();
  await vi.advanceTimersByTimeAsync(1_000);
  scheduler.scheduleAfterEdit();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(startTimesS).toEqual([2]);
});

it('queues one cycle behind the running one for any number of requests', async () => {
  const { scheduler, startTimesS } = createRecordingScheduler(true, 10_000);
  void scheduler.runCycleNow();
  await vi.advanceTimersByTimeAsync(1_000);

  void scheduler.runCycleNow();
  void scheduler.runCycleNow();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(startTimesS).toEqual([0, 10]);
});

it('runs no cycle after it is stopped', async () => {
  const { scheduler, startTimesS } = createRecordingScheduler(false);
  await scheduler.runCycleNow();

  scheduler.stopScheduler();
  await vi.advanceTimersByTimeAsync(1_000_000);

  expect(startTimesS).toEqual([0]);
});
