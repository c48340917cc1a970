import { type BoundingBox, containsPosition } from '../../src/domain/geodesy/boundingBox';
import type { Obstacle, ObstacleType } from '../../src/domain/navdb/obstacle';
import type { Lines } from '../sources/readSource';
import { convertDmsToDeg, createPosition, parseNumber, sliceColumns } from './fieldParsers';

const HEADER_LINE_COUNT = 4;
const MIN_RECORD_LENGTH = 96;
const CURRENCY_DATE = /CURRENCY DATE = (\d\d)\/(\d\d)\/(\d\d)\b/;
const ANGLE = /^(\d+) (\d\d) (\d\d\.\d\d)([NSEW])$/;

const TYPE_PATTERNS: readonly (readonly [RegExp, ObstacleType])[] = [
  [/^(WINDMILL|WIND TURBINE)/, 'windTurbine'],
  [/^(T-L TWR|CATENARY)/, 'powerLine'],
  [/^(TOWER|MET|ANTENNA|CTRL TWR)/, 'tower'],
  [/^BLDG/, 'building'],
  [/^STACK/, 'stack'],
  [/POLE$/, 'pole'],
];

export interface ObstacleData {
  /** `YYYY-MM-DD`. */
  readonly currencyDate: string;
  readonly obstacles: readonly Obstacle[];
}

function parseCurrencyDate(line: string): string {
  const match = CURRENCY_DATE.exec(line);
  if (!match) throw new RangeError('the first line must be "CURRENCY DATE = MM/DD/YY"');
  const [, month, day, year] = match;
  return `20${year}-${month}-${day}`;
}

function parseAngleDeg(text: string): number {
  const [, degrees, minutes, seconds, hemisphere] = ANGLE.exec(text) ?? [];
  if (!hemisphere) throw new RangeError(`a coordinate must be like "39 40 26.20N", got ${JSON.stringify(text)}`);
  return convertDmsToDeg(hemisphere, Number(degrees), Number(minutes), Number(seconds));
}

function parseObstacle(line: string): Obstacle {
  const lighting = sliceColumns(line, 96);
  const description = sliceColumns(line, 63, 80);
  return {
    id: sliceColumns(line, 1, 9),
    ...createPosition(parseAngleDeg(sliceColumns(line, 36, 47)), parseAngleDeg(sliceColumns(line, 49, 61))),
    type: TYPE_PATTERNS.find(([pattern]) => pattern.test(description))?.[1] ?? 'other',
    heightAglFt: parseNumber('height AGL', sliceColumns(line, 84, 88)),
    topElevationFt: parseNumber('height AMSL', sliceColumns(line, 90, 94)),
    isLighted: lighting === 'U' || lighting === '' ? null : lighting !== 'N',
    isVerified: sliceColumns(line, 11) === 'O',
  };
}

/** Parses the FAA Digital Obstacle File and keeps the obstacles within `bounds`. */
export async function parseFaaObstacles(lines: Lines, bounds: BoundingBox): Promise<ObstacleData> {
  const obstacles: Obstacle[] = [];
  let currencyDate: string | null = null;
  let lineCount = 0;
  for await (const line of lines) {
    lineCount += 1;
    currencyDate ??= parseCurrencyDate(line);
    if (lineCount <= HEADER_LINE_COUNT) continue;
    if (line.length < MIN_RECORD_LENGTH)
      throw new RangeError(`a record must have at least ${MIN_RECORD_LENGTH} characters, got ${line.length}`);
    const obstacle = parseObstacle(line);
    if (containsPosition(bounds, obstacle)) obstacles.push(obstacle);
  }
  if (currencyDate === null) throw new RangeError('the file is empty');
  return { currencyDate, obstacles };
}
