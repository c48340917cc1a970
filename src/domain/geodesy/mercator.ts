import { normalizeSignedAngleDeg, RADIANS_PER_DEGREE } from './angles';
import { computeLongitudeSpanDeg, type BoundingBox } from './boundingBox';
import type { LatLon } from './latLon';

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Box {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

/** Width of the world at zoom 0. Google Maps uses the same scale. */
export const TILE_SIZE_DP = 256;

const MAX_MERCATOR_LATITUDE_DEG = 85.051129;
const EQUATOR_LENGTH_NM = 21_638.778;

/** Returns Web Mercator world coordinates: (0, 0) is the north-west corner and (1, 1) the south-east corner. */
export function projectToWorld({ lat, lon }: LatLon): Point {
  'worklet';
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE_DEG, Math.min(MAX_MERCATOR_LATITUDE_DEG, lat));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: Point): LatLon {
  'worklet';
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: normalizeSignedAngleDeg((x - 0.5) * 360),
  };
}

/** `right` exceeds 1 when the bounds cross the antimeridian. */
export function projectBounds(bounds: BoundingBox): Box {
  const { x: left, y: top } = projectToWorld({ lat: bounds.north, lon: bounds.west });
  const { y: bottom } = projectToWorld({ lat: bounds.south, lon: bounds.west });
  return { left, top, right: left + computeLongitudeSpanDeg(bounds) / 360, bottom };
}

/** Returns `x` shifted by whole worlds to the copy nearest to `referenceX`. */
export function unwrapWorldX(x: number, referenceX: number): number {
  'worklet';
  return x - Math.round(x - referenceX);
}

export function computeWorldSizeDp(zoom: number): number {
  'worklet';
  return TILE_SIZE_DP * 2 ** zoom;
}

export function computeDpPerNm(worldY: number, zoom: number): number {
  'worklet';
  return (computeWorldSizeDp(zoom) * Math.cosh((0.5 - worldY) * 2 * Math.PI)) / EQUATOR_LENGTH_NM;
}
