import { computeMagneticVariationDeg, convertTrueToMagneticDeg } from '../geodesy/magneticVariation';
import type { Activity } from './activities';
import type { PlanContext } from './planContext';
import type { PlanLeg } from './planStep';

/**
 * The magnetic model costs more than a geodesic. Outside the polar regions, variation changes over this distance by
 * less than the model's uncertainty of about 0.5°.
 */
const VARIATION_REUSE_DISTANCE_NM = 25;

/** The schedule has the flights of the first legs, up to one that cannot be flown. */
export function computeLegs(activities: readonly Activity[], { mission, schedule }: PlanContext): PlanLeg[] {
  const departureAtMs = Date.parse(mission.departureAt);
  const flights = schedule.entries.flatMap((entry) => entry.flights);
  const legs: PlanLeg[] = [];
  let variationDeg = 0;
  let variationDistanceNm = -Infinity;

  for (const { legs: pathLegs, altFt } of activities) {
    for (const pathLeg of pathLegs) {
      if (pathLeg.startDistanceNm - variationDistanceNm > VARIATION_REUSE_DISTANCE_NM) {
        variationDeg = computeMagneticVariationDeg(pathLeg.from, departureAtMs);
        variationDistanceNm = pathLeg.startDistanceNm;
      }
      const courseMagneticDeg = convertTrueToMagneticDeg(pathLeg.courseTrueDeg, variationDeg);
      legs.push(
        Object.assign({ altFt, variationDeg, courseMagneticDeg, flight: flights[legs.length] ?? null }, pathLeg),
      );
    }
  }
  return legs;
}
