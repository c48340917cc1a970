import type { Clock } from '../../src/services/clock/Clock';
import { systemClock } from '../../src/services/clock/systemClock';
import { FakePositionSources } from '../services/FakePositionSources';
import { simulatorStore } from './simulatorStore';

let monotonicOffsetMs = 0;

export const simulatedPositionSources = new FakePositionSources();

/** The system clock plus the time that the speed-up has added, so that fuel, ETAs and the trace stay consistent. */
export const simulatedClock: Clock = {
  getEpochMs: () => systemClock.getEpochMs() + simulatorStore.getState().clockOffsetMs,
  getMonotonicMs: () => systemClock.getMonotonicMs() + monotonicOffsetMs,
};

export function advanceSimulatedClock(durationMs: number): void {
  monotonicOffsetMs += durationMs;
  simulatorStore.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + durationMs }));
}
