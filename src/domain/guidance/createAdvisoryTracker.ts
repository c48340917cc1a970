import type { Hazard } from './findHazards';

/** A hazard is announced again only after it has been absent for this long. All terrain shares one id. */
const REARM_DELAY_MS: Record<Hazard['kind'], number> = { terrain: 20_000, obstacle: 300_000, airspace: 300_000 };
/** Keeps the banner steady while the track swings across the edge of a hazard. */
const DISPLAY_HOLD_MS = 3000;

export interface Advisory {
  /** The hazard to show. */
  readonly hazard: Hazard | null;
  /** True once for each hazard. */
  readonly shouldAlert: boolean;
}

export interface AdvisoryTracker {
  /** `hazards` is nearest first, and `nowMs` is monotonic. */
  updateHazards(hazards: readonly Hazard[], nowMs: number): Advisory;
  /** Hides the hazard until it is announced again. */
  dismissHazard(hazardId: string): void;
}

interface TrackedHazard {
  readonly hazard: Hazard;
  readonly lastSeenAtMs: number;
  isDismissed: boolean;
}

export function createAdvisoryTracker(): AdvisoryTracker {
  const trackedById = new Map<string, TrackedHazard>();

  return {
    updateHazards(hazards, nowMs) {
      for (const [id, { hazard, lastSeenAtMs }] of trackedById) {
        if (nowMs - lastSeenAtMs >= REARM_DELAY_MS[hazard.kind]) trackedById.delete(id);
      }
      const shouldAlert = hazards.some(({ id }) => !trackedById.has(id));
      for (const hazard of hazards) {
        const isDismissed = trackedById.get(hazard.id)?.isDismissed ?? false;
        trackedById.set(hazard.id, { hazard, lastSeenAtMs: nowMs, isDismissed });
      }

      const visibleHazards = [...trackedById.values()]
        .filter(({ isDismissed, lastSeenAtMs }) => !isDismissed && nowMs - lastSeenAtMs < DISPLAY_HOLD_MS)
        .map(({ hazard }) => hazard)
        .sort((first, second) => first.distanceNm - second.distanceNm);
      // A collision hazard outranks airspace, even airspace that the aircraft is already in.
      const hazard = visibleHazards.find(({ kind }) => kind !== 'airspace') ?? visibleHazards[0] ?? null;
      return { hazard, shouldAlert };
    },

    dismissHazard(hazardId) {
      const tracked = trackedById.get(hazardId);
      if (tracked) tracked.isDismissed = true;
    },
  };
}
