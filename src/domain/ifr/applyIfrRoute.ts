import type { Mission, Waypoint } from '../mission/mission';
import { createWaypoint, setWaypoints } from '../mission/waypointEdits';
import { convertFixToRoutePoint } from './airwayLeg';
import type { FlightRules } from './filedRoute';
import type { ClearRoute } from './findClearRoutes';
import type { SectorSites } from './sectorSites';

/** Only an airport is taken to have instrument procedures. The leg from or to any other site is visual. */
function getSiteLegRules({ kind }: Waypoint): FlightRules {
  return kind === 'airport' ? 'ifr' : 'vfr';
}

/** Replaces the waypoints between the two sites, which keep their actions and constraints. */
export function applyIfrRoute(
  mission: Mission,
  { departure, destination }: SectorSites,
  route: ClearRoute,
  createId: () => string,
): Mission {
  const fixes = route.waypoints.map((fix, fixIndex): Waypoint => {
    const waypoint = createWaypoint(createId(), mission.id, convertFixToRoutePoint(fix));
    return {
      ...waypoint,
      airway: fix.airway,
      cruiseAltFt: fixIndex === 0 ? route.departureLeg.altFt : fix.altFt,
      flightRules: fixIndex === 0 ? getSiteLegRules(departure) : 'ifr',
      constraint: { ...waypoint.constraint, speedKt: destination.constraint.speedKt },
    };
  });
  return setWaypoints(mission, [
    ...mission.waypoints.slice(0, departure.seq + 1),
    ...fixes,
    { ...destination, airway: null, cruiseAltFt: route.arrivalLeg.altFt, flightRules: getSiteLegRules(destination) },
    ...mission.waypoints.slice(destination.seq + 1),
  ]);
}
