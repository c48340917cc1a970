import type { Clock } from '../../src/services/clock/Clock';

/** The time is constant until `advanceTime` is called. */
export class FakeClock implements Clock {
  epochMs = Date.parse('2027-01-10T12:00:00Z');
  private monotonicMs = 0;

  readonly getEpochMs = (): number => this.epochMs;
  readonly getMonotonicMs = (): number => this.monotonicMs;

  advanceTime(durationMs: number): void {
    this.epochMs += durationMs;
    this.monotonicMs += durationMs;
  }
}
