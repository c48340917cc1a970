import { MS_PER_DAY } from '../units/conversionFactors';
import type { Constraint, Mission } from './mission';

export function shiftTimeConstraint(constraint: Constraint, offsetMs: number): Constraint {
  if (constraint.timeAt === null) return constraint;
  return { ...constraint, timeAt: new Date(Date.parse(constraint.timeAt) + offsetMs).toISOString() };
}

/** Time constraints keep their time of day, and move by the whole number of days nearest to the departure's change. */
export function moveDeparture(mission: Mission, departureAt: string): Mission {
  const dayCount = Math.round((Date.parse(departureAt) - Date.parse(mission.departureAt)) / MS_PER_DAY);
  if (dayCount === 0) return { ...mission, departureAt };

  const waypoints = mission.waypoints.map((waypoint) => ({
    ...waypoint,
    constraint: shiftTimeConstraint(waypoint.constraint, dayCount * MS_PER_DAY),
  }));
  return { ...mission, departureAt, waypoints };
}
