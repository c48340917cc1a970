import { computePathBounds, type BoundingBox } from '../../domain/geodesy/boundingBox';
import { computeDestination } from '../../domain/geodesy/geodesic';
import type { Waypoint } from '../../domain/mission/mission';
import { buildRoutePath } from '../../domain/route/routePath';

/** Includes the search patterns, and each leg's midpoint because a long geodesic curves towards the pole. */
export function computeRouteBounds(waypoints: readonly Waypoint[]): BoundingBox | null {
  const legPositions = buildRoutePath(waypoints).flatMap(({ from, to, courseTrueDeg, distanceNm }) => [
    computeDestination(from, courseTrueDeg, distanceNm / 2),
    to,
  ]);
  return computePathBounds([...waypoints.slice(0, 1), ...legPositions]);
}
