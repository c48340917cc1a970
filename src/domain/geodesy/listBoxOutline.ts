import { normalizeSignedAngleDeg } from './angles';
import { type BoundingBox, computeLongitudeSpanDeg } from './boundingBox';
import type { LatLon } from './latLon';

/** Returns a closed ring. Each parallel has a midpoint, so that the shorter arc between vertices follows the edge. */
export function listBoxOutline(box: BoundingBox): LatLon[] {
  const longitudes = [box.west, normalizeSignedAngleDeg(box.west + computeLongitudeSpanDeg(box) / 2), box.east];
  return [
    ...longitudes.map((lon) => ({ lat: box.south, lon })),
    ...longitudes.map((lon) => ({ lat: box.north, lon })).reverse(),
    { lat: box.south, lon: box.west },
  ];
}
