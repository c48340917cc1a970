import { computeMagneticVariationDeg, convertTrueToMagneticDeg } from '../geodesy/magneticVariation';
import type { PlanContext } from './planContext';
import type { Activity } from './activities';
import type { PlanLeg } from './planStep';

/** The schedule has the flights of the first legs, up to one that cannot be flown. */
export function computeLegs(activities: readonly Activity[], { mission, schedule }: PlanContext): PlanLeg[] {
  const departureAtMs = Date.parse(mission.departureAt);
  const flights = schedule.entries.flatMap((entry) => entry.flights);
  const legs: PlanLeg[] = [];

  for (const { legs: pathLegs, altFt } of activities) {
    for (const pathLeg of pathLegs) {
      const variationDeg = computeMagneticVariationDeg(pathLeg.from, departureAtMs);
      const courseMagneticDeg = convertTrueToMagneticDeg(pathLeg.courseTrueDeg, variationDeg);
      legs.push({ ...pathLeg, altFt, variationDeg, courseMagneticDeg, flight: flights[legs.length] ?? null });
    }
  }
  return legs;
}
