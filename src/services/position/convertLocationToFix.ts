import type { LocationObject } from 'expo-location';

import type { PositionFix } from '../../domain/position/positionFix';
import { METRES_PER_FOOT, METRES_PER_NM, SECONDS_PER_HOUR } from '../../domain/units/conversionFactors';

/** A less accurate location comes from Wi-Fi, a cell tower or the approximate location permission. */
const MAX_HORIZONTAL_ERROR_M = 150;

/**
 * Returns null when the location is too inaccurate for navigation.
 * For an unknown value iOS reports a negative number and Android reports 0.
 */
export function convertLocationToFix(location: LocationObject, altitudeDatum: 'msl' | 'ellipsoid'): PositionFix | null {
  const { latitude, longitude, altitude, accuracy, altitudeAccuracy, speed, heading } = location.coords;
  if (accuracy !== null && (accuracy < 0 || accuracy > MAX_HORIZONTAL_ERROR_M)) return null;

  const hasAltitude = altitudeAccuracy ? altitudeAccuracy > 0 : altitude !== 0;
  const hasVelocity = speed !== null && speed >= 0;
  const altFt = altitude !== null && hasAltitude ? altitude / METRES_PER_FOOT : null;
  return {
    lat: latitude,
    lon: longitude,
    altFt,
    altitudeDatum: altFt === null ? null : altitudeDatum,
    gsKt: hasVelocity ? (speed * SECONDS_PER_HOUR) / METRES_PER_NM : null,
    trackTrueDeg: hasVelocity && speed > 0 && heading !== null && heading >= 0 ? heading : null,
    timeMs: location.timestamp,
  };
}
