import { parseCoordinateFields } from '../../domain/coordinates/parseCoordinates';
import { isValidLatLon, type LatLon } from '../../domain/geodesy/latLon';
import { MISSION_RANGES } from '../../domain/mission/missionLimits';
import { formatPositionName } from '../../domain/route/positionPoint';
import { METRES_PER_FOOT } from '../../domain/units/conversionFactors';
import { MAX_POINT_NAME_LENGTH, MAX_USER_POINT_NOTES_LENGTH } from '../../domain/userPoints/userPoint';
import type { Rejection } from './routeFile';

/** An exponent must have a sign, because the E of `7E45` is a hemisphere. */
const DECIMAL_PATTERN = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][+-]\d+)?$/;
const MAX_REPORTED_VALUE_LENGTH = 60;

export function isRejection(result: object): result is Rejection {
  return 'reason' in result;
}

export function createRejection(reason: Rejection['reason'], value = ''): Rejection {
  return { reason, value: value.slice(0, MAX_REPORTED_VALUE_LENGTH) };
}

/** Returns the only reading of `text`, or the reason that there is not exactly one. */
export function selectOnlyReading(readings: readonly LatLon[], text: string): LatLon | Rejection {
  const [position] = readings;
  if (!position) return createRejection('invalidCoordinates', text);
  if (readings.length > 1) return createRejection('ambiguousCoordinates', text);
  return isValidLatLon(position) ? position : createRejection('coordinatesOutOfRange', text);
}

export function parsePosition(latitudeText: string, longitudeText: string): LatLon | Rejection {
  if (!latitudeText || !longitudeText) return createRejection('missingCoordinates');
  const isDecimal = DECIMAL_PATTERN.test(latitudeText) && DECIMAL_PATTERN.test(longitudeText);
  const readings = isDecimal
    ? [{ lat: Number(latitudeText), lon: Number(longitudeText) }]
    : parseCoordinateFields(latitudeText, longitudeText);
  return selectOnlyReading(readings, `${latitudeText} / ${longitudeText}`);
}

export function isValidElevationFt(elevationFt: number): boolean {
  return elevationFt >= MISSION_RANGES.altitudeFt.min && elevationFt <= MISSION_RANGES.altitudeFt.max;
}

/** Converts the optional elevation, in metres, of an XML point. Exporters write 0 when it is unknown. */
export function parseXmlElevationFt(metresText: string): number | null {
  const elevationM = Number(metresText);
  const elevationFt = Math.round(elevationM / METRES_PER_FOOT);
  return elevationM !== 0 && isValidElevationFt(elevationFt) ? elevationFt : null;
}

export function normalizeName(name: string): string {
  return name.replace(/\s+/g, ' ').trim().slice(0, MAX_POINT_NAME_LENGTH);
}

export function normalizePointName(name: string, ordinal: number): string {
  return normalizeName(name) || formatPositionName(ordinal);
}

export function normalizeNotes(notes: string): string {
  return notes.replace(/\r\n?/g, '\n').trim().slice(0, MAX_USER_POINT_NOTES_LENGTH);
}
