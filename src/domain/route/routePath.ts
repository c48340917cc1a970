import { solveGeodesic, type GeodesicSolution } from '../geodesy/geodesic';
import type { LatLon } from '../geodesy/latLon';
import type { Waypoint } from '../mission/mission';
import { expandSarPattern } from './sarPattern';

/** A pattern that ends closer than this to its waypoint needs no return leg. */
const MIN_RETURN_DISTANCE_NM = 0.001;

/** One geodesic of the flown path. */
export interface PathLeg extends GeodesicSolution {
  /**
   * `transit` leads into the waypoint, `pattern` is a leg of one of its SAR patterns, and `patternReturn` leads from a
   * pattern's end back to the waypoint when a hover, a landing or another pattern follows there.
   */
  readonly kind: 'transit' | 'pattern' | 'patternReturn';
  readonly waypointId: string;
  readonly waypointIndex: number;
  /** Id of the SAR pattern action; null for a transit leg. */
  readonly actionId: string | null;
  readonly from: LatLon;
  readonly to: LatLon;
  /** Distance along the flown path from the departure to `from`. */
  readonly startDistanceNm: number;
}

/** Returns every leg in the order flown, with SAR patterns expanded. It depends on neither aircraft nor weather. */
export function buildRoutePath(waypoints: readonly Waypoint[]): PathLeg[] {
  const [departure] = waypoints;
  if (!departure) return [];

  const legs: PathLeg[] = [];
  let from: LatLon = { lat: departure.lat, lon: departure.lon };
  let startDistanceNm = 0;

  function appendLeg(kind: PathLeg['kind'], waypoint: Waypoint, actionId: string | null, to: LatLon): void {
    const { distanceNm, courseTrueDeg, finalCourseTrueDeg } = solveGeodesic(from, to);
    if (kind === 'patternReturn' && distanceNm < MIN_RETURN_DISTANCE_NM) return;

    const { id: waypointId, seq: waypointIndex } = waypoint;
    legs.push({
      kind,
      waypointId,
      waypointIndex,
      actionId,
      from,
      to,
      startDistanceNm,
      distanceNm,
      courseTrueDeg,
      finalCourseTrueDeg,
    });
    from = to;
    startDistanceNm += distanceNm;
  }

  for (const waypoint of waypoints) {
    const position = { lat: waypoint.lat, lon: waypoint.lon };
    if (waypoint !== departure) appendLeg('transit', waypoint, null, position);

    waypoint.actions.forEach((action, actionIndex) => {
      if (action.kind !== 'sarPattern') return;
      for (const turnPoint of expandSarPattern(position, action.params.pattern)) {
        appendLeg('pattern', waypoint, action.id, turnPoint);
      }
      const hasLaterAction = waypoint.actions.slice(actionIndex + 1).some(({ kind }) => kind !== 'configChange');
      const isDestination = waypoint.seq === waypoints.length - 1;
      if (hasLaterAction || isDestination) appendLeg('patternReturn', waypoint, action.id, position);
    });
  }
  return legs;
}
