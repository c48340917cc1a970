import type { LatLon } from '../../domain/geodesy/latLon';
import { formatPositionKey, type ExportDocument } from './exportDocument';

export type NameAllocator = (point: LatLon & { readonly name: string }) => string;

/**
 * Navigators identify a point by its name, ignoring case. The allocator numbers points that share a name but not a
 * position (LZ, LZ 2, LZ 3), and gives a point that recurs, such as the base of a round trip, the same name each time.
 */
export function createNameAllocator({ routes = [], userPoints = [] }: ExportDocument): NameAllocator {
  const points = [...userPoints, ...routes.flatMap(({ waypoints }) => waypoints)];
  const originalNames = new Set(points.map(({ name }) => name.toUpperCase()));
  const lastSuffixByName = new Map<string, number>();
  const allocatedNames = new Map<string, string>();

  return (point) => {
    const nameKey = point.name.toUpperCase();
    const pointKey = `${nameKey}@${formatPositionKey(point)}`;
    const allocatedName = allocatedNames.get(pointKey);
    if (allocatedName !== undefined) return allocatedName;

    let suffix = (lastSuffixByName.get(nameKey) ?? 0) + 1;
    while (suffix > 1 && originalNames.has(`${nameKey} ${suffix}`)) suffix++;
    const name = suffix === 1 ? point.name : `${point.name} ${suffix}`;
    lastSuffixByName.set(nameKey, suffix);
    allocatedNames.set(pointKey, name);
    return name;
  };
}
