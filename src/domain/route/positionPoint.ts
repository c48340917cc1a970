import type { LatLon } from '../geodesy/latLon';
import type { RoutePoint } from '../mission/mission';

/** A point that is neither in the navdb nor a user point. The elevation pack supplies its ground elevation. */
export function createPositionPoint(name: string, { lat, lon }: LatLon): RoutePoint {
  return { name, lat, lon, kind: 'position', navRef: null, description: null, elevationFt: null };
}

export function formatPositionName(ordinal: number): string {
  return `WP${ordinal}`;
}

/** Gives a point with an empty name the first of WP1, WP2 and so on that the route does not use. */
export function assignPointName(point: RoutePoint, route: readonly RoutePoint[]): RoutePoint {
  if (point.name !== '') return point;
  const usedNames = new Set(route.map(({ name }) => name));
  let ordinal = 1;
  while (usedNames.has(formatPositionName(ordinal))) ordinal++;
  return { ...point, name: formatPositionName(ordinal) };
}
