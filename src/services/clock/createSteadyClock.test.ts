import { describe, expect, it } from 'vitest';

import { FakeClock } from '../../../dev/services/FakeClock';
import { createSteadyClock } from './createSteadyClock';

describe('createSteadyClock', () => {
  it.each([
    ['ignores a system clock that is set back 60 s', -60_000, 1000],
    ['counts 60 s of sleep, during which the monotonic clock stops', 60_000, 61_000],
  ])('%s', (_, epochStepMs, expectedElapsedMs) => {
    const clock = new FakeClock();
    const steadyClock = createSteadyClock(clock);
    const startMs = steadyClock.getTimeMs();

    clock.epochMs += epochStepMs;
    clock.advanceTime(1000);

    expect(steadyClock.getTimeMs() - startMs).toBe(expectedElapsedMs);
  });
});
