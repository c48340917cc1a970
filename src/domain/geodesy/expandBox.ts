import { normalizeSignedAngleDeg, RADIANS_PER_DEGREE } from './angles';
import { computeLongitudeSpanDeg, type BoundingBox } from './boundingBox';
import { MAX_LATITUDE_DEG } from './latLon';

/** The shortest degree of a WGS 84 meridian, at the equator. A distance in degrees derived from it is never too small. */
export const MIN_NM_PER_DEGREE = 59.7;

/** Returns a box that contains every position within `marginNm` of `box`. */
export function expandBox(box: BoundingBox, marginNm: number): BoundingBox {
  const latMarginDeg = marginNm / MIN_NM_PER_DEGREE;
  const south = Math.max(box.south - latMarginDeg, -MAX_LATITUDE_DEG);
  const north = Math.min(box.north + latMarginDeg, MAX_LATITUDE_DEG);
  const lonMarginDeg = latMarginDeg / Math.cos(Math.max(-south, north) * RADIANS_PER_DEGREE);
  if (computeLongitudeSpanDeg(box) + 2 * lonMarginDeg >= 360) return { west: -180, south, east: 180, north };
  return {
    west: normalizeSignedAngleDeg(box.west - lonMarginDeg),
    south,
    east: normalizeSignedAngleDeg(box.east + lonMarginDeg),
    north,
  };
}
