import { calculateMagVarForDecimalYear } from 'magvar';

import { MS_PER_HOUR } from '../units/conversionFactors';
import { normalizeBearingDeg } from './angles';
import type { LatLon } from './latLon';

const UNIX_EPOCH_YEAR = 1970;
const MS_PER_YEAR = 365.25 * 24 * MS_PER_HOUR;

/** WMM2025 declination at sea level; east is positive. */
export function computeMagneticVariationDeg({ lat, lon }: LatLon, timeMs: number): number {
  return calculateMagVarForDecimalYear(UNIX_EPOCH_YEAR + timeMs / MS_PER_YEAR, lat, lon);
}

export function convertTrueToMagneticDeg(bearingTrueDeg: number, variationDeg: number): number {
  return normalizeBearingDeg(bearingTrueDeg - variationDeg);
}
