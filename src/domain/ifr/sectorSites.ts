import type { Waypoint } from '../mission/mission';
import type { MissionPlan, PlanSector } from '../plan/missionPlan';
import type { PlanRow } from '../plan/planRow';
import { CEILING_RANGE_FT } from './ifrLimits';

const DEFAULT_CEILING_FT = 10_000;
const DEFAULT_CEILING_HEIGHT_FT = 5000;

export interface SectorSites {
  readonly departure: Waypoint;
  readonly destination: Waypoint;
}

export function getSectorSites(
  { mission }: MissionPlan,
  { fromWaypointIndex, toWaypointIndex }: PlanSector,
): SectorSites {
  const departure = mission.waypoints[fromWaypointIndex];
  const destination = mission.waypoints[toWaypointIndex];
  if (!departure || !destination) {
    throw new RangeError(
      `sector indexes must be < ${mission.waypoints.length}, got ${fromWaypointIndex} and ${toWaypointIndex}`,
    );
  }
  return { departure, destination };
}

/** Returns the rows at which the sector's transit legs end. */
export function listSectorRows({ rows }: MissionPlan, sector: PlanSector): PlanRow[] {
  return rows.slice(sector.fromWaypointIndex + 1, sector.toWaypointIndex + 1);
}

/** 10,000 ft, or the first whole thousand that is 5,000 ft above a higher site. */
export function computeDefaultCeilingFt({ departure, destination }: SectorSites): number {
  const siteCeilingsFt = [departure, destination].flatMap(({ elevationFt }) =>
    elevationFt === null ? [] : Math.ceil((elevationFt + DEFAULT_CEILING_HEIGHT_FT) / 1000) * 1000,
  );
  return Math.min(Math.max(DEFAULT_CEILING_FT, ...siteCeilingsFt), CEILING_RANGE_FT.max);
}
