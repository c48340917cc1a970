import { solveGeodesic } from '../geodesy/geodesic';
import type { LatLon } from '../geodesy/latLon';
import { createLandingAction, saveAction } from '../mission/actionEdits';
import type { Mission, RoutePoint, WaypointKind } from '../mission/mission';
import { insertWaypoint, relocateWaypoint } from '../mission/waypointEdits';
import { assignPointName } from './positionPoint';

const SITE_KINDS: readonly WaypointKind[] = ['airport', 'heliport', 'userSite'];

/**
 * Where a point goes in the route. `enRoute` splits the leg that gives the shortest detour. `return` appends, and keeps
 * the landing at a destination that is a site.
 */
export type Placement =
  | { readonly kind: 'append' | 'enRoute' }
  | { readonly kind: 'return'; readonly landingActionId: string }
  | { readonly kind: 'insert'; readonly index: number }
  | { readonly kind: 'replace'; readonly waypointId: string };

function findShortestDetourIndex(route: readonly LatLon[], position: LatLon): number {
  const detoursNm = route.map((to, index) => {
    const from = route[index - 1];
    if (!from) return Infinity;
    const viaNm = solveGeodesic(from, position).distanceNm + solveGeodesic(position, to).distanceNm;
    return viaNm - solveGeodesic(from, to).distanceNm;
  });
  return route.length < 2 ? route.length : detoursNm.indexOf(Math.min(...detoursNm));
}

/** A plain position keeps its name when it moves. A site or a fix does not, because the name would mislead. */
function replacePoint(mission: Mission, waypointId: string, point: RoutePoint): Mission {
  const waypoint = mission.waypoints.find(({ id }) => id === waypointId);
  const name = point.name === '' && waypoint?.kind === 'position' ? waypoint.name : point.name;
  return relocateWaypoint(mission, waypointId, assignPointName({ ...point, name }, mission.waypoints));
}

/** The last waypoint is a landing only by its index, so without an action it becomes a fly-over when another follows. */
function keepDestinationLanding(mission: Mission, landingActionId: string): Mission {
  const destination = mission.waypoints.slice(1).at(-1);
  if (!destination || destination.actions.length > 0 || !SITE_KINDS.includes(destination.kind)) return mission;
  return saveAction(mission, createLandingAction(landingActionId, destination.id));
}

/** `newWaypointId` is unused when the placement replaces a waypoint. */
export function placePoint(mission: Mission, point: RoutePoint, placement: Placement, newWaypointId: string): Mission {
  const { waypoints } = mission;
  const insertAt = (index: number): Mission =>
    insertWaypoint(mission, newWaypointId, assignPointName(point, waypoints), index);
  switch (placement.kind) {
    case 'append':
      return insertAt(waypoints.length);
    case 'return':
      return insertWaypoint(keepDestinationLanding(mission, placement.landingActionId), newWaypointId, point);
    case 'enRoute':
      return insertAt(findShortestDetourIndex(waypoints, point));
    case 'insert':
      return insertAt(placement.index);
    case 'replace':
      return replacePoint(mission, placement.waypointId, point);
  }
}
