import { normalizeSignedAngleDeg, RADIANS_PER_DEGREE } from '../geodesy/angles';
import type { BoundingBox } from '../geodesy/boundingBox';
import { CHORD_TOLERANCE_M, type Chord } from '../geodesy/chords';
import { expandBox, MIN_NM_PER_DEGREE } from '../geodesy/expandBox';
import type { LatLon } from '../geodesy/latLon';
import { clampNumber } from '../math/clampNumber';
import { METRES_PER_NM } from '../units/conversionFactors';

/**
 * Everything within `halfWidthNm` of one chord. Its ends are round, so that the outside of a turn is covered.
 * Coordinates are NM east (x) and north (y) of `origin`.
 */
export interface CorridorStrip {
  readonly origin: LatLon;
  readonly nmPerDegreeLon: number;
  readonly endX: number;
  readonly endY: number;
  readonly lengthNm: number;
  readonly halfWidthNm: number;
  readonly bounds: BoundingBox;
  /** The leg fraction abeam (x, y) is `startFraction + x * fractionPerX + y * fractionPerY`. */
  readonly startFraction: number;
  readonly fractionPerX: number;
  readonly fractionPerY: number;
}

export interface RowExtent {
  readonly minX: number;
  readonly maxX: number;
}

/** Bounds everything within `halfWidthNm` of the straight line from `start` to `end`, which takes the shorter arc. */
export function computeCorridorBounds(start: LatLon, end: LatLon, halfWidthNm: number): BoundingBox {
  const unwrappedEndLon = start.lon + normalizeSignedAngleDeg(end.lon - start.lon);
  const lineBounds = {
    west: Math.min(start.lon, unwrappedEndLon),
    south: Math.min(start.lat, end.lat),
    east: Math.max(start.lon, unwrappedEndLon),
    north: Math.max(start.lat, end.lat),
  };
  return expandBox(lineBounds, halfWidthNm);
}

export function createCorridorStrips(chords: readonly Chord[], corridorHalfWidthNm: number): CorridorStrip[] {
  const halfWidthNm = corridorHalfWidthNm + CHORD_TOLERANCE_M / METRES_PER_NM;
  return chords.map((chord, chordIndex) => {
    const nmPerDegreeLon = MIN_NM_PER_DEGREE * Math.cos((chord.lat + chord.latSpanDeg / 2) * RADIANS_PER_DEGREE);
    const endX = chord.lonSpanDeg * nmPerDegreeLon;
    const endY = chord.latSpanDeg * MIN_NM_PER_DEGREE;
    const lengthNm = Math.hypot(endX, endY);
    const fractionScale = lengthNm === 0 ? 0 : 1 / (lengthNm ** 2 * chords.length);
    const end = { lat: chord.lat + chord.latSpanDeg, lon: chord.lon + chord.lonSpanDeg };
    return {
      origin: chord,
      nmPerDegreeLon,
      endX,
      endY,
      lengthNm,
      halfWidthNm,
      bounds: computeCorridorBounds(chord, end, halfWidthNm),
      startFraction: chordIndex / chords.length,
      fractionPerX: endX * fractionScale,
      fractionPerY: endY * fractionScale,
    };
  });
}

/** Returns the leg fraction abeam `position`, or null when it is outside the strip. */
export function locateInStrip(strip: CorridorStrip, position: LatLon): number | null {
  const { endX, endY, lengthNm } = strip;
  const x = normalizeSignedAngleDeg(position.lon - strip.origin.lon) * strip.nmPerDegreeLon;
  const y = (position.lat - strip.origin.lat) * MIN_NM_PER_DEGREE;
  const nearestFraction = lengthNm === 0 ? 0 : clampNumber((x * endX + y * endY) / lengthNm ** 2, 0, 1);
  if (Math.hypot(x - nearestFraction * endX, y - nearestFraction * endY) > strip.halfWidthNm) return null;
  return strip.startFraction + nearestFraction * (endX * strip.fractionPerX + endY * strip.fractionPerY);
}

/**
 * Intersects the parallel at `y` with the strip widened to `radiusNm`; `minX` exceeds `maxX` when they do not meet.
 * The outline is convex, so the extremes lie on one of its two end circles or two straight sides.
 */
export function computeRowExtent({ endX, endY, lengthNm }: CorridorStrip, radiusNm: number, y: number): RowExtent {
  let minX = Infinity;
  let maxX = -Infinity;
  for (let end = 0; end <= 1; end++) {
    const offsetY = y - end * endY;
    if (offsetY < -radiusNm || offsetY > radiusNm) continue;
    const halfSpan = Math.sqrt(radiusNm * radiusNm - offsetY * offsetY);
    minX = Math.min(minX, end * endX - halfSpan);
    maxX = Math.max(maxX, end * endX + halfSpan);
  }
  if (endY === 0) return { minX, maxX };

  for (let side = -1; side <= 1; side += 2) {
    const normalScale = (side * radiusNm) / lengthNm;
    const sideFraction = (y - normalScale * endX) / endY;
    if (sideFraction < 0 || sideFraction > 1) continue;
    const x = sideFraction * endX - normalScale * endY;
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
  }
  return { minX, maxX };
}
