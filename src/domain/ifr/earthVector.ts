import { RADIANS_PER_DEGREE } from '../geodesy/angles';
import type { LatLon } from '../geodesy/latLon';
import { clampNumber } from '../math/clampNumber';
import { METRES_PER_NM } from '../units/conversionFactors';

const WGS84_SEMI_MAJOR_AXIS_NM = 6_378_137 / METRES_PER_NM;
const WGS84_ECCENTRICITY_SQUARED = 6.694_379_990_14e-3;

/** Earth-centred Cartesian coordinates, in nautical miles. */
export interface EarthVector {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

export function convertToEarthVector({ lat, lon }: LatLon): EarthVector {
  const sinLat = Math.sin(lat * RADIANS_PER_DEGREE);
  const normalRadiusNm = WGS84_SEMI_MAJOR_AXIS_NM / Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * sinLat ** 2);
  const axisDistanceNm = normalRadiusNm * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: axisDistanceNm * Math.cos(lon * RADIANS_PER_DEGREE),
    y: axisDistanceNm * Math.sin(lon * RADIANS_PER_DEGREE),
    z: normalRadiusNm * (1 - WGS84_ECCENTRICITY_SQUARED) * sinLat,
  };
}

/** The straight line through the Earth, which is never longer than the geodesic. */
export function computeChordNm(from: EarthVector, to: EarthVector): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const deltaZ = to.z - from.z;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ);
}

export function interpolateVectors(from: EarthVector, to: EarthVector, fraction: number): EarthVector {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    z: from.z + (to.z - from.z) * fraction,
  };
}

export function computeDistanceToChordNm(point: EarthVector, from: EarthVector, to: EarthVector): number {
  const lengthNm = computeChordNm(from, to);
  if (lengthNm === 0) return computeChordNm(point, from);
  const dotProduct =
    (point.x - from.x) * (to.x - from.x) + (point.y - from.y) * (to.y - from.y) + (point.z - from.z) * (to.z - from.z);
  const fraction = clampNumber(dotProduct / lengthNm ** 2, 0, 1);
  return computeChordNm(point, interpolateVectors(from, to, fraction));
}
