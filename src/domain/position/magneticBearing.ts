import type { LatLon } from '../geodesy/latLon';
import { computeMagneticVariationDeg, convertTrueToMagneticDeg } from '../geodesy/magneticVariation';

/** Uses the variation at the aircraft, as its compass does. */
export function computeMagneticBearingDeg(
  bearingTrueDeg: number | null,
  position: LatLon | null,
  timeMs: number,
): number | null {
  if (bearingTrueDeg === null || position === null) return null;
  return convertTrueToMagneticDeg(bearingTrueDeg, computeMagneticVariationDeg(position, timeMs));
}
