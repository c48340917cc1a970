import { forward as convertToMgrs } from 'mgrs';

import type { LatLon } from '../geodesy/latLon';
import { padDigits } from '../text/padDigits';
import type { UnitPreferences } from './unitPreferences';

const MGRS_MIN_LATITUDE_DEG = -80;
const MGRS_MAX_LATITUDE_DEG = 84;
/** Hundredths of a minute resolve 19 m. */
const DEFAULT_MINUTE_DECIMALS = 2;

type AngleFormatter = (magnitudeDeg: number, degreeDigitCount: number) => string;

function padInteger(value: number, digitCount: number): string {
  return padDigits(Math.floor(value), digitCount);
}

/** Rounds the total before splitting it, so that the minutes are never 60. */
function formatDegreesMinutes(magnitudeDeg: number, degreeDigitCount: number, minuteDecimals: number): string {
  const stepsPerMinute = 10 ** minuteDecimals;
  const stepsPerDegree = 60 * stepsPerMinute;
  const stepCount = Math.round(magnitudeDeg * stepsPerDegree);
  const minutes = ((stepCount % stepsPerDegree) / stepsPerMinute).toFixed(minuteDecimals);
  return `${padInteger(stepCount / stepsPerDegree, degreeDigitCount)} ${minutes.padStart(3 + minuteDecimals, '0')}`;
}

function formatDegreesMinutesSeconds(magnitudeDeg: number, degreeDigitCount: number): string {
  const seconds = Math.round(magnitudeDeg * 3600);
  return `${padInteger(seconds / 3600, degreeDigitCount)}°${padInteger((seconds / 60) % 60, 2)}′${padInteger(seconds % 60, 2)}″`;
}

function formatHemispheres({ lat, lon }: LatLon, formatAngle: AngleFormatter): string {
  return `${lat < 0 ? 'S' : 'N'}${formatAngle(Math.abs(lat), 2)} ${lon < 0 ? 'W' : 'E'}${formatAngle(Math.abs(lon), 3)}`;
}

/** MGRS falls back to degrees and minutes in the polar regions, which its UTM zones do not cover. */
export function formatCoordinates(
  position: LatLon,
  notation: UnitPreferences['coordinates'],
  minuteDecimals: number = DEFAULT_MINUTE_DECIMALS,
): string {
  if (notation === 'decimalDegrees')
    return formatHemispheres(position, (magnitudeDeg) => `${magnitudeDeg.toFixed(5)}°`);
  if (notation === 'degreesMinutesSeconds') return formatHemispheres(position, formatDegreesMinutesSeconds);
  if (notation === 'mgrs' && position.lat >= MGRS_MIN_LATITUDE_DEG && position.lat <= MGRS_MAX_LATITUDE_DEG) {
    return convertToMgrs([position.lon, position.lat]).replace(/([A-Z]{2})(\d{5})(\d{5})$/, ' $1 $2 $3');
  }
  return formatHemispheres(position, (magnitudeDeg, digitCount) =>
    formatDegreesMinutes(magnitudeDeg, digitCount, minuteDecimals),
  );
}
