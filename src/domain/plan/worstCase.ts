import { solveGeodesic } from '../geodesy/geodesic';
import type { Waypoint } from '../mission/mission';
import type { PlanAir } from './planStep';
import type { TimedActivity } from './timeline';

/** The planning burn errs high, which is safe for fuel and unsafe for weight. */
export const WORST_CASE_BURN_FRACTION = 0.7;

/** Added to the temperature where ISA is assumed. */
const WORST_CASE_ISA_DEVIATION_C = 25;

export function computeWorstCaseTempC({ tempC, tempSource }: PlanAir): number {
  return tempSource === 'standard' ? tempC + WORST_CASE_ISA_DEVIATION_C : tempC;
}

/** A search can end at once, so it burns nothing, and the leg after it can start at the search's waypoint. */
export function computeWorstCaseBurnFraction(
  { activity, distanceNm }: TimedActivity,
  waypoints: readonly Waypoint[],
): number {
  const { kind, location } = activity;
  if (kind === 'sarPattern' || kind === 'patternReturn') return 0;

  const origin = kind === 'transit' && distanceNm > 0 ? waypoints[location.waypoint.seq - 1] : undefined;
  if (!origin?.actions.some((action) => action.kind === 'sarPattern')) return WORST_CASE_BURN_FRACTION;
  return WORST_CASE_BURN_FRACTION * Math.min(1, solveGeodesic(origin, location.waypoint).distanceNm / distanceNm);
}
