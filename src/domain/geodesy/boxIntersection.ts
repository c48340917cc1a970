import { normalizeBearingDeg } from './angles';
import { type BoundingBox, computeLongitudeSpanDeg } from './boundingBox';

export const WORLD_BOUNDS: BoundingBox = { west: -180, south: -90, east: 180, north: 90 };

export function isWorldwideBox(box: BoundingBox): boolean {
  return computeLongitudeSpanDeg(box) >= 360;
}

/** Boxes that only touch intersect. */
export function intersectsBox(first: BoundingBox, second: BoundingBox): boolean {
  if (first.south > second.north || second.south > first.north) return false;
  return (
    normalizeBearingDeg(second.west - first.west) <= computeLongitudeSpanDeg(first) ||
    normalizeBearingDeg(first.west - second.west) <= computeLongitudeSpanDeg(second)
  );
}

/** Returns one or two boxes, each with `west` <= `east`. */
export function splitAtAntimeridian(box: BoundingBox): BoundingBox[] {
  if (box.west <= box.east) return [box];
  return [
    { ...box, east: 180 },
    { ...box, west: -180 },
  ];
}

/** Sort comparator: the smaller box, in square degrees, comes first. */
export function compareBoxAreas(first: BoundingBox, second: BoundingBox): number {
  return (
    computeLongitudeSpanDeg(first) * (first.north - first.south) -
    computeLongitudeSpanDeg(second) * (second.north - second.south)
  );
}
