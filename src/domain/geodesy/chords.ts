import { METRES_PER_NM } from '../units/conversionFactors';
import { normalizeSignedAngleDeg, RADIANS_PER_DEGREE } from './angles';
import { computeDestination, type GeodesicSolution } from './geodesic';
import type { LatLon } from './latLon';

/** A position interpolated on the chords is at most this far from the same position on the geodesic. */
export const CHORD_TOLERANCE_M = 8;

const EARTH_RADIUS_M = 6_371_000;
/** Bounds the chord count of a leg across a pole, where the tolerance is not met. */
const MIN_CHORD_LENGTH_M = 500;

export interface GeodesicLeg extends GeodesicSolution {
  readonly from: LatLon;
  readonly to: LatLon;
}

/** A straight line in latitude and longitude that starts at (`lat`, `lon`). */
export interface Chord extends LatLon {
  readonly latSpanDeg: number;
  readonly lonSpanDeg: number;
}

/** Clairaut's relation gives the latitude of the vertex, which the leg passes if it turns through due east or west. */
function computeMaxLatitudeRad({ from, to, courseTrueDeg, finalCourseTrueDeg }: GeodesicLeg): number {
  const courseRad = courseTrueDeg * RADIANS_PER_DEGREE;
  const hasVertex = Math.cos(courseRad) * Math.cos(finalCourseTrueDeg * RADIANS_PER_DEGREE) < 0;
  if (hasVertex) return Math.acos(Math.abs(Math.sin(courseRad) * Math.cos(from.lat * RADIANS_PER_DEGREE)));
  return Math.max(Math.abs(from.lat), Math.abs(to.lat)) * RADIANS_PER_DEGREE;
}

/** A chord of length L deviates by at most L² k / 8, where k = (2 / √3) tan(latitude) / R plus a term for the flattening. */
function computeChordCount(leg: GeodesicLeg): number {
  const curvaturePerM = (1.155 * Math.tan(computeMaxLatitudeRad(leg)) + 0.02) / EARTH_RADIUS_M;
  const chordLengthM = Math.max(Math.sqrt((8 * CHORD_TOLERANCE_M) / curvaturePerM), MIN_CHORD_LENGTH_M);
  return Math.max(1, Math.ceil((leg.distanceNm * METRES_PER_NM) / chordLengthM));
}

/** Approximates the geodesic by chords of equal length, so that positions on it cost one linear interpolation. */
export function splitIntoChords(leg: GeodesicLeg): Chord[] {
  const chordCount = computeChordCount(leg);
  const chords: Chord[] = [];
  let start = leg.from;
  for (let endIndex = 1; endIndex <= chordCount; endIndex++) {
    const end =
      endIndex === chordCount
        ? leg.to
        : computeDestination(leg.from, leg.courseTrueDeg, (leg.distanceNm * endIndex) / chordCount);
    const lonSpanDeg = normalizeSignedAngleDeg(end.lon - start.lon);
    chords.push({ lat: start.lat, lon: start.lon, latSpanDeg: end.lat - start.lat, lonSpanDeg });
    start = end;
  }
  return chords;
}

/** Returns the position at `fraction` (0 to 1) of the length of `chords`. */
export function interpolateChords(chords: readonly Chord[], fraction: number): LatLon {
  const offset = fraction * chords.length;
  const index = fraction < 1 ? Math.floor(offset) : chords.length - 1;
  const chord = chords[index];
  if (!chord) throw new RangeError(`fraction must be within 0 to 1 of ${chords.length} chords, got ${fraction}`);
  return {
    lat: chord.lat + (offset - index) * chord.latSpanDeg,
    lon: normalizeSignedAngleDeg(chord.lon + (offset - index) * chord.lonSpanDeg),
  };
}
