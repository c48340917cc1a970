import type { PositionSourceKind } from './positionFix';

export const STALE_FIX_AGE_MS = 3000;
export const LOST_FIX_AGE_MS = 10_000;

export type FixQuality = 'live' | 'stale' | 'lost';

export interface FixArrival {
  readonly source: PositionSourceKind;
  /** From a clock that never decreases. */
  readonly receivedAtMs: number;
}

export function getFixQuality(ageMs: number): FixQuality {
  if (ageMs >= LOST_FIX_AGE_MS) return 'lost';
  return ageMs >= STALE_FIX_AGE_MS ? 'stale' : 'live';
}

/** Source priority: a tablet fix is used only when the last onboard fix is at least 3 s old. */
export function shouldAcceptFix(lastAccepted: FixArrival | null, candidate: FixArrival): boolean {
  if (candidate.source === 'onboard' || lastAccepted?.source !== 'onboard') return true;
  return candidate.receivedAtMs - lastAccepted.receivedAtMs >= STALE_FIX_AGE_MS;
}
