import { normalizeBearingDeg, normalizeSignedAngleDeg } from './angles';
import type { LatLon } from './latLon';

/** Degrees. `west` exceeds `east` when the box crosses the antimeridian. */
export interface BoundingBox {
  readonly west: number;
  readonly south: number;
  readonly east: number;
  readonly north: number;
}

export function computeLongitudeSpanDeg({ west, east }: BoundingBox): number {
  return east >= west ? east - west : east - west + 360;
}

export function containsPosition(box: BoundingBox, { lat, lon }: LatLon): boolean {
  return lat >= box.south && lat <= box.north && normalizeBearingDeg(lon - box.west) <= computeLongitudeSpanDeg(box);
}

/** Bounds a path whose consecutive positions are joined by the shorter arc. Returns null for an empty path. */
export function computePathBounds(path: readonly LatLon[]): BoundingBox | null {
  const [start] = path;
  if (!start) return null;

  let unwrappedLon = start.lon;
  let [west, south, east, north] = [start.lon, start.lat, start.lon, start.lat];
  for (const { lat, lon } of path) {
    unwrappedLon += normalizeSignedAngleDeg(lon - unwrappedLon);
    west = Math.min(west, unwrappedLon);
    east = Math.max(east, unwrappedLon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  if (east - west >= 360) return { west: -180, south, east: 180, north };
  return { west: normalizeSignedAngleDeg(west), south, east: normalizeSignedAngleDeg(east), north };
}
