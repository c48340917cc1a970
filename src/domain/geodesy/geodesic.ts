import geographiclib from 'geographiclib-geodesic';

import { METRES_PER_NM } from '../units/conversionFactors';
import { normalizeBearingDeg } from './angles';
import type { LatLon } from './latLon';

const { Geodesic } = geographiclib;

export interface GeodesicSolution {
  readonly distanceNm: number;
  /** Course at the start of the geodesic. */
  readonly courseTrueDeg: number;
  readonly finalCourseTrueDeg: number;
}

/** geographiclib types each output as optional, because the output mask selects which are computed. */
type GeodesicOutputs = Record<'s12' | 'azi1' | 'azi2' | 'lat2' | 'lon2', number>;

/** Solves the shortest path between two positions on the WGS 84 ellipsoid. */
export function solveGeodesic(from: LatLon, to: LatLon): GeodesicSolution {
  const outputMask = Geodesic.DISTANCE | Geodesic.AZIMUTH;
  const { s12, azi1, azi2 } = Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon, outputMask) as GeodesicOutputs;
  return {
    distanceNm: s12 / METRES_PER_NM,
    courseTrueDeg: normalizeBearingDeg(azi1),
    finalCourseTrueDeg: normalizeBearingDeg(azi2),
  };
}

export function computeDestination(from: LatLon, courseTrueDeg: number, distanceNm: number): LatLon {
  const outputMask = Geodesic.LATITUDE | Geodesic.LONGITUDE;
  const distanceM = distanceNm * METRES_PER_NM;
  const { lat2, lon2 } = Geodesic.WGS84.Direct(
    from.lat,
    from.lon,
    courseTrueDeg,
    distanceM,
    outputMask,
  ) as GeodesicOutputs;
  return { lat: lat2, lon: lon2 };
}
