import { isValidLatLon, type LatLon } from '../geodesy/latLon';
import { normalizeCoordinateText } from './normalizeCoordinateText';
import { parseAngle, type ParsedAngle } from './parseAngle';
import { parseMgrs } from './parseMgrs';

const MAX_TEXT_LENGTH = 1000;
const MAX_PAIR_LENGTH = 100;
const DUPLICATE_TOLERANCE_DEG = 1e-9;

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
/** In order of precedence: a map link's marker, its query, then the centre of its viewport. */
const LINK_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `(?:[?&](?:q|query|destination|daddr|coordinate)=|/(?:place|search)/)${DECIMAL}(?:,|%2C)(?:\\+|%20)?${DECIMAL}`,
  `(?:geo:|[?&]ll=|/@)${DECIMAL}(?:,|%2C)${DECIMAL}`,
].map((source) => new RegExp(source, 'i'));

/** A word other than the axis labels, such as those around a position in a pasted message. */
const PROSE_WORD_PATTERN = /\b(?!LAT\b|LON\b)[A-Z]{2,}\b/;
const PRECISE_POSITION_PATTERN = /\d\.\d{3}|°|[NS].*[EW]/;

function parseLink(text: string): LatLon[] {
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match ? [{ lat: Number(match[1]), lon: Number(match[2]) }] : [];
}

function combineReadings(latitude: ParsedAngle, longitude: ParsedAngle): LatLon[] {
  if (latitude.axis === 'lon' || longitude.axis === 'lat') return [];
  return latitude.readings.flatMap(({ notation, angleDeg: lat }) =>
    longitude.readings.filter((reading) => reading.notation === notation).map(({ angleDeg: lon }) => ({ lat, lon })),
  );
}

/** Without a marker on both angles, only equal component counts show where the first angle ends. */
function isPlausibleSplit(first: ParsedAngle, second: ParsedAngle): boolean {
  if (first.hasDegreeMark && second.hasDegreeMark) return true;
  if (first.axis && second.axis && first.hemispherePosition === second.hemispherePosition) return true;
  return first.componentCount === second.componentCount && first.hasDegreeMark === second.hasDegreeMark;
}

/** `N46 30` is one latitude, not 46°N 30°E. */
function isSingleAngle(text: string): boolean {
  const angle = parseAngle(text);
  return angle !== null && angle.axis !== null && angle.readings.length > 0;
}

function trimSeparators(text: string): string {
  return text.replace(/^[ ,;/|:.]+|[ ,;/|:.!]+$/g, '');
}

/** Tries every index at which the text can divide into two angles. */
function parseAnglePair(normalizedText: string): LatLon[] {
  // A hyphen between two lettered angles is a separator, not a sign.
  const text = trimSeparators(normalizedText.replace(/(\d\W{0,2}[NS]) ?- ?(?=\d.*[EW]$)| ?- ?(?=[EW])/, '$1 '));
  if (text.length > MAX_PAIR_LENGTH || isSingleAngle(text)) return [];

  const positions: LatLon[] = [];
  for (let splitIndex = 1; splitIndex < text.length; splitIndex++) {
    const isInsideAngle = /^[\d.:][\d.:]$/.test(text.slice(splitIndex - 1, splitIndex + 1));
    if (isInsideAngle) continue;
    const first = parseAngle(trimSeparators(text.slice(0, splitIndex)));
    const second = first && parseAngle(text.slice(splitIndex).replace(/^[ ,;/|]+/, ''));
    if (!first || !second || !isPlausibleSplit(first, second)) continue;
    const isLongitudeFirst = first.axis === 'lon' && second.axis === 'lat';
    positions.push(...(isLongitudeFirst ? combineReadings(second, first) : combineReadings(first, second)));
  }
  return positions;
}

function parseText(text: string): LatLon[] {
  if (/https?:\/\/|\bgeo:/i.test(text)) return parseLink(text);

  const normalizedText = normalizeCoordinateText(text);
  const gridPosition = parseMgrs(normalizedText);
  if (gridPosition) return [gridPosition];

  const segments = normalizedText.split(PROSE_WORD_PATTERN);
  if (segments.length === 1) return parseAnglePair(normalizedText);
  return segments.filter((segment) => PRECISE_POSITION_PATTERN.test(segment)).flatMap(parseAnglePair);
}

function removeDuplicates(positions: readonly LatLon[]): LatLon[] {
  return positions.filter(
    ({ lat, lon }, index) =>
      positions.findIndex((other) => Math.hypot(other.lat - lat, other.lon - lon) < DUPLICATE_TOLERANCE_DEG) === index,
  );
}

/**
 * Returns every plausible reading of `text`: decimal degrees, degrees and minutes, degrees-minutes-seconds, ICAO
 * compact forms, MGRS or a map link. More than one result means that the text is ambiguous.
 */
export function parseCoordinates(text: string): LatLon[] {
  if (text.length > MAX_TEXT_LENGTH) return [];
  return removeDuplicates(parseText(text).filter(isValidLatLon));
}

/** Returns every reading of a latitude and a longitude that are held in separate fields. The range is not checked. */
export function parseCoordinateFields(latitudeText: string, longitudeText: string): LatLon[] {
  if (latitudeText.length + longitudeText.length > MAX_PAIR_LENGTH) return [];
  // Spreadsheets can write a negative number in brackets, which normalization would remove.
  if (`${latitudeText}${longitudeText}`.includes('(')) return [];
  const latitude = parseAngle(normalizeCoordinateText(latitudeText));
  const longitude = parseAngle(normalizeCoordinateText(longitudeText));
  return latitude && longitude ? removeDuplicates(combineReadings(latitude, longitude)) : [];
}
