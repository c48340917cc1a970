import type { RoutePoint, Waypoint } from '../../domain/mission/mission';
import { createPositionPoint } from '../../domain/route/positionPoint';
import { buildRoutePath } from '../../domain/route/routePath';

/** Returns the route as plain points. The turn points of a SAR pattern at DATUM are DATUM-1, DATUM-2 and so on. */
export function listFlownPoints(waypoints: readonly Waypoint[]): RoutePoint[] {
  const points: RoutePoint[] = waypoints.slice(0, 1);
  let turnPointCount = 0;
  for (const { kind, waypointIndex, to } of buildRoutePath(waypoints)) {
    const waypoint = waypoints[waypointIndex];
    if (!waypoint) continue;
    if (kind === 'transit') turnPointCount = 0;
    if (kind === 'pattern') turnPointCount++;
    points.push(kind === 'pattern' ? createPositionPoint(`${waypoint.name}-${turnPointCount}`, to) : waypoint);
  }
  return points;
}
