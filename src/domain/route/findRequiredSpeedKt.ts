import type { PlanRow } from '../plan/planRow';

/**
 * Returns the true airspeed that the time constraint at `waypointIndex` sets on the legs since the last fixed time.
 * It is null when each of those legs has a speed constraint of its own, or when one cannot be flown.
 */
export function findRequiredSpeedKt(rows: readonly PlanRow[], waypointIndex: number): number | null {
  for (const { waypoint, leg } of rows.slice(1, waypointIndex + 1).reverse()) {
    const { timeAt, speedKt } = waypoint.constraint;
    if (timeAt !== null && waypoint.seq < waypointIndex) break;
    if (speedKt === null) return leg?.flight?.trueAirspeedKt ?? null;
  }
  return null;
}
