import type { Airspace, AirspaceLimit } from '../navdb/airspace';

/** Above sea level. The surface is -Infinity and unlimited is Infinity. */
export interface AltitudeRange {
  readonly lowerFt: number;
  readonly upperFt: number;
}

/** A height above unknown ground becomes an open limit, so that missing terrain data never hides an entry. */
export function computeAirspaceLimits(
  { lowerLimit, upperLimit }: Airspace,
  groundElevationFt: number | null,
  altitudeMinusPressureAltFt: number,
): AltitudeRange {
  function convertToAltFt({ altitudeFt, reference }: AirspaceLimit): number | null {
    if (reference === 'msl') return altitudeFt;
    if (reference === 'flightLevel') return altitudeFt + altitudeMinusPressureAltFt;
    return groundElevationFt === null ? null : groundElevationFt + altitudeFt;
  }

  const isSurface = lowerLimit.altitudeFt <= 0;
  return {
    lowerFt: isSurface ? -Infinity : (convertToAltFt(lowerLimit) ?? -Infinity),
    upperFt: (upperLimit && convertToAltFt(upperLimit)) ?? Infinity,
  };
}
