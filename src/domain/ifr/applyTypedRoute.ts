import { solveGeodesic } from '../geodesy/geodesic';
import type { Mission, RoutePoint, Waypoint } from '../mission/mission';
import { copyInboundLeg, createWaypoint, setWaypoints } from '../mission/waypointEdits';
import type { ExpandedPoint } from './validation/expandRoute';

/** Publishers place one site up to about this far apart. */
const SAME_POINT_TOLERANCE_NM = 2;

function isSamePoint(first: RoutePoint, second: RoutePoint | undefined): boolean {
  if (first.navRef === null || first.navRef !== second?.navRef) return false;
  return solveGeodesic(first, second).distanceNm < SAME_POINT_TOLERANCE_NM;
}

function isAerodrome(point: RoutePoint | undefined): boolean {
  return point?.kind === 'airport' || point?.kind === 'heliport';
}

/** A leg without a level follows its safe altitude. */
export function createTypedWaypoints(
  missionId: string,
  points: readonly ExpandedPoint[],
  createId: () => string,
): Waypoint[] {
  return points.map(({ point, airwayLeg, speedAndLevel, flightRules }) => {
    const waypoint = createWaypoint(createId(), missionId, point);
    return {
      ...waypoint,
      airway: airwayLeg?.airway ?? null,
      flightRules,
      cruiseAltFt: speedAndLevel?.levelFt ?? null,
      constraint: { ...waypoint.constraint, speedKt: speedAndLevel?.speedKt ?? null },
    };
  });
}

/**
 * The departure and the destination stay, with their actions, unless the text puts another aerodrome in their place.
 * Item 15 of a flight plan names neither.
 */
export function replaceWithTypedRoute(mission: Mission, typedWaypoints: readonly Waypoint[]): Mission {
  const [departure, ...laterWaypoints] = mission.waypoints;
  const destination = laterWaypoints.at(-1);
  const [first] = typedWaypoints;
  const last = typedWaypoints.at(-1);
  const waypoints = [...typedWaypoints];

  if (departure && isSamePoint(departure, first)) waypoints.splice(0, 1, departure);
  else if (departure && !isAerodrome(first)) waypoints.unshift(departure);

  if (destination && last) {
    const isSameDestination = isSamePoint(destination, last);
    if (isAerodrome(last) && isSameDestination) waypoints.splice(-1, 1, copyInboundLeg(destination, last));
    else if (!isAerodrome(last) && !isSameDestination) waypoints.push(copyInboundLeg(destination, last));
  }
  return setWaypoints(mission, waypoints);
}

export function appendTypedRoute(mission: Mission, typedWaypoints: readonly Waypoint[]): Mission {
  const lastWaypoint = mission.waypoints.at(-1);
  const isContinuation = lastWaypoint !== undefined && isSamePoint(lastWaypoint, typedWaypoints[0]);
  return setWaypoints(mission, [...mission.waypoints, ...typedWaypoints.slice(isContinuation ? 1 : 0)]);
}
