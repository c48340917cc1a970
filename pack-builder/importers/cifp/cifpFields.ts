import type { LatLon } from '../../../src/domain/geodesy/latLon';
import { convertDmsToDeg, createPosition, sliceColumns } from '../fieldParsers';

const POSITION_LENGTH = 19;
const POSITION = /^[NS]\d{8}[EW]\d{9}$/;

function parseAngleDeg(text: string): number {
  const centiseconds = Number(text.slice(-4));
  return convertDmsToDeg(text.charAt(0), Number(text.slice(1, -6)), Number(text.slice(-6, -4)), centiseconds / 100);
}

/** Parses a position such as `N38564024W104380048`: degrees, minutes, seconds and hundredths. */
export function parseCifpPosition(line: string, firstColumn: number): LatLon {
  const text = sliceColumns(line, firstColumn, firstColumn + POSITION_LENGTH - 1);
  if (!POSITION.test(text))
    throw new RangeError(`column ${firstColumn} must start a position, got ${JSON.stringify(text)}`);
  return createPosition(parseAngleDeg(text.slice(0, 9)), parseAngleDeg(text.slice(9)));
}

/** A continuation record has 2 or more in `continuationColumn` and repeats no geometry. */
export function isPrimaryRecord(line: string, continuationColumn: number): boolean {
  return ['0', '1'].includes(sliceColumns(line, continuationColumn));
}
