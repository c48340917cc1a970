import { solveGeodesic } from '../geodesy/geodesic';
import type { RoutePoint } from '../mission/mission';
import { convertNavPointToRoutePoint } from '../navdb/convertNavPointToRoutePoint';
import type { Navdb } from '../navdb/navdb';

/** Publishers' reference points for one airport differ by a few hundred metres. */
const MAX_MATCH_DISTANCE_NM = 0.5;

/** Replaces an imported point with the navdb point that has its identifier and position, which adds the elevation. */
export function matchNavdbPoint(point: RoutePoint, navdb: Navdb): RoutePoint {
  const [nearest] = navdb.findPointsByIdent(point.name, point);
  const isMatch = nearest !== undefined && solveGeodesic(point, nearest).distanceNm <= MAX_MATCH_DISTANCE_NM;
  return isMatch ? convertNavPointToRoutePoint(nearest) : point;
}
