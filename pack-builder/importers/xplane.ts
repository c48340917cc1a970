import type { LatLon } from '../../src/domain/geodesy/latLon';
import { type AiracCycle, parseAiracCycle } from '../../src/domain/navdb/airacCycle';
import { type AirwayFix, type AirwaySegment, formatAirwaySegmentId } from '../../src/domain/navdb/airway';
import type { Lines } from '../sources/readSource';
import { parseDecimalPosition, parseNumber } from './fieldParsers';

const VERSION_LINE = /^(\d+) Version - data cycle 20(\d\d)\.(\d\d)/;
/** Row codes of NDBs, VORs and stand-alone DMEs. */
const NAVAID_ROW_CODES = ['2', '3', '13'];
/** `awy.dat` and `nav.dat` place the same navaid up to about a mile apart. */
const NAVAID_MATCH_TOLERANCE_DEG = 0.05;
/** ICAO Annex 11, appendix 1: these letters designate area navigation routes, after an optional prefix. */
export const RNAV_DESIGNATOR = /^[KU]?[LMNPQTYZ]\d/;

export type NavaidPositions = ReadonlyMap<string, readonly LatLon[]>;

export interface XplaneAirways {
  readonly cycle: AiracCycle;
  readonly airwaySegments: readonly AirwaySegment[];
}

function parseVersionLine(line: string, expectedVersion: string): AiracCycle {
  const [, version, year, cycleNumber] = VERSION_LINE.exec(line) ?? [];
  if (version !== expectedVersion) {
    throw new RangeError(
      `the header must start "${expectedVersion} Version - data cycle", got ${JSON.stringify(line.slice(0, 30))}`,
    );
  }
  return parseAiracCycle(`${year}${cycleNumber}`);
}

/** Passes the fields of each data row to `visitRow`, and returns the cycle that the header names. */
async function visitRows(
  lines: Lines,
  expectedVersion: string,
  visitRow: (fields: string[]) => void,
): Promise<AiracCycle> {
  let cycle: AiracCycle | null = null;
  for await (const line of lines) {
    const text = line.trim();
    if (cycle && text === '99') return cycle;
    if (cycle) visitRow(text.split(/\s+/));
    else if (text !== 'I' && text !== 'A') cycle = parseVersionLine(text, expectedVersion);
  }
  throw new RangeError('the file is truncated: its last line must be 99');
}

/** Parses `nav.dat` (NAV 810) into the positions of the navaids of each identifier. */
export async function parseXplaneNavaidPositions(lines: Lines): Promise<NavaidPositions> {
  const positionsByIdent = new Map<string, LatLon[]>();
  await visitRows(lines, '810', ([rowCode = '', lat, lon, , , , , ident = '']) => {
    if (!NAVAID_ROW_CODES.includes(rowCode)) return;
    positionsByIdent.set(ident, [...(positionsByIdent.get(ident) ?? []), parseDecimalPosition(lat, lon)]);
  });
  return positionsByIdent;
}

function parseAirwayFix(
  [ident = '', latText, lonText]: readonly string[],
  navaidPositions: NavaidPositions,
): AirwayFix {
  const position = parseDecimalPosition(latText, lonText);
  const isNavaid = navaidPositions
    .get(ident)
    ?.some(({ lat, lon }) => Math.hypot(lat - position.lat, lon - position.lon) < NAVAID_MATCH_TOLERANCE_DEG);
  return { ident, kind: isNavaid ? 'navaid' : 'fix', ...position };
}

/** One row describes a leg that every airway in its last field shares. */
function parseAirwayRow(fields: readonly string[], navaidPositions: NavaidPositions): AirwaySegment[] {
  const from = parseAirwayFix(fields.slice(0, 3), navaidPositions);
  const to = parseAirwayFix(fields.slice(3, 6), navaidPositions);
  const [levelCode, base, top, ...nameWords] = fields.slice(6);
  if (nameWords.length === 0) throw new RangeError(`a row must have at least 10 fields, got ${fields.length}`);
  // The source writes 0 for an unknown altitude.
  const meaFt = parseNumber('base', base) * 100 || null;
  const maxAltFt = parseNumber('top', top) * 100 || null;
  return nameWords
    .join(' ')
    .split('-')
    .map((airway) => ({
      id: formatAirwaySegmentId(airway, from, to),
      airway,
      from,
      to,
      level: levelCode === '1' ? 'low' : 'high',
      isRnav: RNAV_DESIGNATOR.test(airway),
      meaFt,
      reverseMeaFt: meaFt,
      maxAltFt,
      publishedDistanceNm: null,
    }));
}

/** Parses `awy.dat` (AWY 640). A leg that has both a low and a high row keeps the altitudes of the low one. */
export async function parseXplaneAirways(lines: Lines, navaidPositions: NavaidPositions): Promise<XplaneAirways> {
  const segmentsById = new Map<string, AirwaySegment>();
  const cycle = await visitRows(lines, '640', (fields) => {
    for (const segment of parseAirwayRow(fields, navaidPositions)) {
      const previous = segmentsById.get(segment.id);
      if (!previous) segmentsById.set(segment.id, segment);
      else if (previous.level !== segment.level) {
        segmentsById.set(segment.id, { ...(previous.level === 'high' ? segment : previous), level: 'both' });
      }
    }
  });
  return { cycle, airwaySegments: [...segmentsById.values()] };
}
