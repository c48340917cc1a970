import { isValidLatLon, type LatLon } from '../../domain/geodesy/latLon';
import { METRES_PER_FOOT, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/units/conversionFactors';

interface SentenceBase {
  readonly timeOfDayMs: number | null;
  /** Null when the receiver has no satellite fix. */
  readonly position: LatLon | null;
}

export interface RmcSentence extends SentenceBase {
  readonly type: 'rmc';
  /** 00:00 UTC of the sentence's date, in milliseconds since the Unix epoch. */
  readonly dateMs: number | null;
  readonly gsKt: number | null;
  readonly trackTrueDeg: number | null;
}

export interface GgaSentence extends SentenceBase {
  readonly type: 'gga';
  /** Above mean sea level. */
  readonly altFt: number | null;
}

const ADDRESS_PATTERN = /^[A-OQ-Z][A-Z](RMC|GGA)$/;
/** Not valid, dead reckoning, manual input and simulator. */
const RMC_MODES_WITHOUT_FIX = ['N', 'E', 'M', 'S'];
/** GPS, differential, PPS, fixed RTK, float RTK and SBAS. */
const GGA_QUALITIES_WITH_FIX = ['1', '2', '3', '4', '5', '9'];
const MAX_SPEED_KT = 1000;
const MIN_ALTITUDE_M = -1000;
const MAX_ALTITUDE_M = 20_000;
const FIRST_GPS_YEAR = 1980;

/** Parses the text between `$` and `*`. Returns null for every type but RMC and GGA, and for proprietary sentences. */
export function parseNmeaSentence(body: string): RmcSentence | GgaSentence | null {
  const [address = '', ...fields] = body.split(',');
  const type = ADDRESS_PATTERN.exec(address)?.[1];
  if (type === 'RMC') return parseRmc(fields);
  return type === 'GGA' ? parseGga(fields) : null;
}

function parseRmc(fields: readonly string[]): RmcSentence {
  const [time, status, , , , , speed, track, date, , , mode = ''] = fields;
  const hasFix = status === 'A' && !RMC_MODES_WITHOUT_FIX.includes(mode);
  const trackDeg = parseDecimal(track, 0, 360);
  return {
    type: 'rmc',
    timeOfDayMs: parseTimeOfDayMs(time),
    position: hasFix ? parsePosition(fields.slice(2)) : null,
    dateMs: parseDateMs(date),
    gsKt: parseDecimal(speed, 0, MAX_SPEED_KT),
    trackTrueDeg: trackDeg === null ? null : trackDeg % 360,
  };
}

function parseGga(fields: readonly string[]): GgaSentence {
  const [time, , , , , quality = '', , , altitude, altitudeUnit] = fields;
  const altitudeM = altitudeUnit === 'M' ? parseDecimal(altitude, MIN_ALTITUDE_M, MAX_ALTITUDE_M) : null;
  return {
    type: 'gga',
    timeOfDayMs: parseTimeOfDayMs(time),
    position: GGA_QUALITIES_WITH_FIX.includes(quality) ? parsePosition(fields.slice(1)) : null,
    altFt: altitudeM === null ? null : altitudeM / METRES_PER_FOOT,
  };
}

function parseDecimal(text: string | undefined, minimum: number, maximum: number): number | null {
  if (text === undefined || !/^-?(\d+\.?\d*|\.\d+)$/.test(text)) return null;
  const value = Number(text);
  return value >= minimum && value <= maximum ? value : null;
}

function parsePosition([latText, northSouth, lonText, eastWest]: readonly string[]): LatLon | null {
  const lat = parseCoordinate(/^(\d{2})([0-5]\d(?:\.\d*)?),([NS])$/, `${latText},${northSouth}`);
  const lon = parseCoordinate(/^(\d{3})([0-5]\d(?:\.\d*)?),([EW])$/, `${lonText},${eastWest}`);
  return lat !== null && lon !== null && isValidLatLon({ lat, lon }) ? { lat, lon } : null;
}

function parseCoordinate(pattern: RegExp, text: string): number | null {
  const match = pattern.exec(text);
  if (!match) return null;
  const [, degrees, minutes, hemisphere] = match;
  const magnitudeDeg = Number(degrees) + Number(minutes) / 60;
  return hemisphere === 'S' || hemisphere === 'W' ? -magnitudeDeg : magnitudeDeg;
}

function parseTimeOfDayMs(text = ''): number | null {
  const match = /^([01]\d|2[0-3])([0-5]\d)([0-6]\d(?:\.\d*)?)$/.exec(text);
  if (!match) return null;
  const [, hours, minutes, seconds] = match;
  return Number(hours) * MS_PER_HOUR + Number(minutes) * MS_PER_MINUTE + Math.round(Number(seconds) * MS_PER_SECOND);
}

function parseDateMs(text = ''): number | null {
  const match = /^(0[1-9]|[12]\d|3[01])(0[1-9]|1[0-2])(\d{2})$/.exec(text);
  if (!match) return null;
  const [, day, month, twoDigitYear] = match;
  const year = 1900 + Number(twoDigitYear);
  return Date.UTC(year < FIRST_GPS_YEAR ? year + 100 : year, Number(month) - 1, Number(day));
}
