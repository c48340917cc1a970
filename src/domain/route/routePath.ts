import { solveGeodesic, type GeodesicSolution } from '../geodesy/geodesic';
import type { LatLon } from '../geodesy/latLon';
import type { Waypoint } from '../mission/mission';
import { expandSarPattern } from './sarPattern';

/** A pattern that ends closer than this to its waypoint needs no return leg. */
const MIN_RETURN_DISTANCE_NM = 0.001;

/** One geodesic of the flown path. */
export interface PathSegment {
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
}

export interface PathLeg extends PathSegment, GeodesicSolution {
  /** Distance along the flown path from the departure to `from`. */
  readonly startDistanceNm: number;
}

/** Returns the flown path in order, with SAR patterns expanded. It depends on neither aircraft nor weather. */
export function listPathSegments(waypoints: readonly Waypoint[]): PathSegment[] {
  const [departure] = waypoints;
  if (!departure) return [];

  const segments: PathSegment[] = [];
  let from: LatLon = { lat: departure.lat, lon: departure.lon };

  function appendSegment(kind: PathSegment['kind'], waypoint: Waypoint, actionId: string | null, to: LatLon): void {
    if (kind === 'patternReturn' && solveGeodesic(from, to).distanceNm < MIN_RETURN_DISTANCE_NM) return;
    segments.push({ kind, waypointId: waypoint.id, waypointIndex: waypoint.seq, actionId, from, to });
    from = to;
  }

  for (const waypoint of waypoints) {
    const position = { lat: waypoint.lat, lon: waypoint.lon };
    if (waypoint !== departure) appendSegment('transit', waypoint, null, position);

    waypoint.actions.forEach((action, actionIndex) => {
      if (action.kind !== 'sarPattern') return;
      for (const turnPoint of expandSarPattern(position, action.params.pattern)) {
        appendSegment('pattern', waypoint, action.id, turnPoint);
      }
      const hasLaterAction = waypoint.actions.slice(actionIndex + 1).some(({ kind }) => kind !== 'configChange');
      const isDestination = waypoint.seq === waypoints.length - 1;
      if (hasLaterAction || isDestination) appendSegment('patternReturn', waypoint, action.id, position);
    });
  }
  return segments;
}

export function buildRoutePath(waypoints: readonly Waypoint[]): PathLeg[] {
  let endDistanceNm = 0;
  return listPathSegments(waypoints).map(({ kind, waypointId, waypointIndex, actionId, from, to }) => {
    const { distanceNm, courseTrueDeg, finalCourseTrueDeg } = solveGeodesic(from, to);
    const startDistanceNm = endDistanceNm;
    endDistanceNm += distanceNm;
    return {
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
    };
  });
}
