import type { Mission } from '../mission/mission';
import { setWaypoints } from '../mission/waypointEdits';
import { computeMissionPlan } from '../plan/computeMissionPlan';
import type { MissionPlan, PlanSector } from '../plan/missionPlan';
import type { PlanRow } from '../plan/planRow';
import type { PlanAir } from '../plan/planStep';
import type { PlanWarning } from '../plan/planWarning';
import { MS_PER_MINUTE } from '../units/conversionFactors';
import { applyIfrRoute } from './applyIfrRoute';
import type { ClearRoute } from './findClearRoutes';
import { getSectorSites, listSectorRows } from './sectorSites';

/** A route with the figures that the mission would have on it. */
export interface IfrOption {
  readonly route: ClearRoute;
  /** Of the whole mission with the route applied. */
  readonly plan: MissionPlan;
  /** The sector alone and without its actions, for the map and the profile. */
  readonly sectorMission: Mission;
  /** The rows of the route's fixes and of the destination. */
  readonly rows: readonly PlanRow[];
  /** Of the sector, with the mission's weather. Null when a leg cannot be flown. */
  readonly durationMin: number | null;
  readonly fuelUsedKg: number | null;
  /** The coldest air of any leg, when that is at or below 0 °C. */
  readonly freezingAir: PlanAir | null;
  /** Errors and warnings of a kind that the current route does not have. */
  readonly addedWarnings: readonly PlanWarning[];
}

function extractSectorMission(mission: Mission, { fromWaypointIndex, toWaypointIndex, takeOff }: PlanSector): Mission {
  const waypoints = mission.waypoints
    .slice(fromWaypointIndex, toWaypointIndex + 1)
    .map((waypoint) => ({ ...waypoint, actions: [] }));
  return setWaypoints({ ...mission, departureAt: new Date(takeOff.timeMs).toISOString() }, waypoints);
}

export function createIfrOption(
  currentPlan: MissionPlan,
  currentSector: PlanSector,
  route: ClearRoute,
  createId: () => string,
): IfrOption {
  const mission = applyIfrRoute(currentPlan.mission, getSectorSites(currentPlan, currentSector), route, createId);
  const plan = computeMissionPlan({ ...currentPlan, mission });
  const sector = plan.sectors[currentSector.index];
  if (!sector) throw new RangeError(`currentSector.index must be < ${plan.sectors.length}, got ${currentSector.index}`);

  const { takeOff, landing } = sector;
  const rows = listSectorRows(plan, sector);
  const [coldestAir] = rows
    .flatMap(({ leg }) => leg?.flight?.air ?? [])
    .sort((first, second) => first.tempC - second.tempC);
  const currentKinds = currentPlan.warnings.map(({ kind }) => kind);
  return {
    route,
    plan,
    sectorMission: extractSectorMission(mission, sector),
    rows,
    durationMin: landing && (landing.timeMs - takeOff.timeMs) / MS_PER_MINUTE,
    fuelUsedKg: landing && takeOff.fuelKg - landing.fuelKg,
    freezingAir: coldestAir && coldestAir.tempC <= 0 ? coldestAir : null,
    addedWarnings: plan.warnings.filter(({ severity, kind }) => severity !== 'caution' && !currentKinds.includes(kind)),
  };
}
