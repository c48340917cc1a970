import type { Clock } from './Clock';

export interface SteadyClock {
  /** Milliseconds since the Unix epoch; never decreases. */
  getTimeMs(): number;
  /** Continues from `timeMs` if that is later, as a time stored before the system clock was set back can be. */
  advanceTo(timeMs: number): void;
}

/**
 * Follows the system clock forwards, because the monotonic clock stops while the device sleeps, and continues at the
 * monotonic rate when the system clock is set back.
 */
export function createSteadyClock(clock: Clock): SteadyClock {
  let offsetMs = -Infinity;

  function advanceTo(timeMs: number): void {
    offsetMs = Math.max(offsetMs, timeMs - clock.getMonotonicMs());
  }

  return {
    advanceTo,
    getTimeMs() {
      advanceTo(clock.getEpochMs());
      return Math.round(clock.getMonotonicMs() + offsetMs);
    },
  };
}
