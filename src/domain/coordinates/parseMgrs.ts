import { toPoint } from 'mgrs';

import { normalizeSignedAngleDeg } from '../geodesy/angles';
import type { LatLon } from '../geodesy/latLon';

const MGRS_PATTERN = /^(?:MGRS:? ?|USNG:? ?)?(\d{1,2}) ?([C-HJ-NP-X]) ?([A-HJ-NP-Z])([A-HJ-NP-V]) ?(\d+)(?: (\d+))?$/;
const LATITUDE_BANDS = 'CDEFGHJKLMNPQRSTUVWX';
const COLUMN_LETTER_SETS = ['ABCDEFGH', 'JKLMNPQR', 'STUVWXYZ'];
const ZONE_COUNT = 60;
const DIGIT_COUNTS = [4, 6, 8, 10];
const SOUTHERN_LIMIT_DEG = -80;
const BAND_HEIGHT_DEG = 8;
const BAND_X_HEIGHT_DEG = 12;
/** The centre of a grid cell on a band's edge can lie just outside the band. */
const BAND_TOLERANCE_DEG = 0.02;

function isInLatitudeBand(lat: number, band: string): boolean {
  const southDeg = SOUTHERN_LIMIT_DEG + LATITUDE_BANDS.indexOf(band) * BAND_HEIGHT_DEG;
  const northDeg = southDeg + (band === 'X' ? BAND_X_HEIGHT_DEG : BAND_HEIGHT_DEG);
  return lat >= southDeg - BAND_TOLERANCE_DEG && lat <= northDeg + BAND_TOLERANCE_DEG;
}

/**
 * Returns the centre of the MGRS cell, at a precision of 1 km or finer. The `mgrs` package also converts 100 km squares
 * that do not exist in the grid zone, so a mistyped letter is rejected here.
 */
export function parseMgrs(normalizedText: string): LatLon | null {
  const [, zone, band, column, row, easting, northing = ''] = MGRS_PATTERN.exec(normalizedText) ?? [];
  if (!zone || !band || !column || !row || !easting) return null;
  if (northing && northing.length !== easting.length) return null;
  if (!DIGIT_COUNTS.includes(easting.length + northing.length)) return null;

  const zoneNumber = Number(zone);
  const columnLetters = COLUMN_LETTER_SETS[(zoneNumber - 1) % COLUMN_LETTER_SETS.length];
  if (zoneNumber > ZONE_COUNT || !columnLetters?.includes(column)) return null;

  const [lon, lat] = toPoint(`${zone}${band}${column}${row}${easting}${northing}`);
  return isInLatitudeBand(lat, band) ? { lat, lon: normalizeSignedAngleDeg(lon) } : null;
}
