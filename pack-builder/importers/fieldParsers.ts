import { isValidLatLon, type LatLon } from '../../src/domain/geodesy/latLon';

const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** Six decimals of a degree are 0.1 m. */
const COORDINATE_SCALE = 1e6;

/** Returns the trimmed text of a fixed-width field. Columns are counted from 1, and `lastColumn` is included. */
export function sliceColumns(line: string, firstColumn: number, lastColumn: number = firstColumn): string {
  return line.slice(firstColumn - 1, lastColumn).trim();
}

export function parseNumber(fieldName: string, text: string | undefined): number {
  if (text === undefined || !DECIMAL_NUMBER.test(text)) {
    throw new RangeError(`${fieldName} must be a number, got ${JSON.stringify(text ?? '')}`);
  }
  return Number(text);
}

/** An empty field is unknown. */
export function parseOptionalNumber(fieldName: string, text: string): number | null {
  return text === '' ? null : parseNumber(fieldName, text);
}

export function createPosition(lat: number, lon: number): LatLon {
  if (!isValidLatLon({ lat, lon }))
    throw new RangeError(`lat must be within ±90 and lon within ±180, got ${lat}, ${lon}`);
  return {
    lat: Math.round(lat * COORDINATE_SCALE) / COORDINATE_SCALE,
    lon: Math.round(lon * COORDINATE_SCALE) / COORDINATE_SCALE,
  };
}

export function parseDecimalPosition(latText: string | undefined, lonText: string | undefined): LatLon {
  return createPosition(parseNumber('latitude', latText), parseNumber('longitude', lonText));
}

export function convertDmsToDeg(hemisphere: string, degrees: number, minutes: number, seconds: number): number {
  const sign = hemisphere === 'S' || hemisphere === 'W' ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

/** For publishers that write names in capitals. */
export function convertToTitleCase(name: string): string {
  return name.toLowerCase().replace(/(?<![a-z'])[a-z]/g, (letter) => letter.toUpperCase());
}
