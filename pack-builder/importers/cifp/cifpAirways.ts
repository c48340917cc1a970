import { type AirwayFix, type AirwaySegment, formatAirwaySegmentId } from '../../../src/domain/navdb/airway';
import type { Fix, Navaid } from '../../../src/domain/navdb/navPoint';
import { parseNumber, parseOptionalNumber, sliceColumns } from '../fieldParsers';
import { formatPointKey } from './cifpPoints';

const LEVELS: Readonly<Record<string, AirwaySegment['level']>> = { L: 'low', H: 'high' };

type PointsByKey = ReadonlyMap<string, Navaid | Fix>;

function parseAltitudeFt(text: string): number | null {
  if (text === '' || text === 'UNKNN' || text === 'NESTB') return null;
  return text.startsWith('FL') ? parseNumber('flight level', text.slice(2)) * 100 : parseNumber('altitude', text);
}

/** Names repeat between areas: V2 exists in both `USA` and `PAC`. */
function getAirwayKey(line: string): string {
  return `${sliceColumns(line, 2, 4)} ${sliceColumns(line, 14, 18)}`;
}

function resolveFix(line: string, pointsByKey: PointsByKey): AirwayFix {
  const pointKey = formatPointKey(sliceColumns(line, 37, 38), sliceColumns(line, 35, 36), sliceColumns(line, 30, 34));
  const point = pointsByKey.get(pointKey);
  if (!point) throw new RangeError(`airway ${getAirwayKey(line)} refers to the undefined fix ${pointKey}`);
  return { ident: point.ident, kind: point.kind, lat: point.lat, lon: point.lon };
}

/** The distance and the altitudes of a record describe the leg to the next record. */
function parseSegment(line: string, nextLine: string, pointsByKey: PointsByKey): AirwaySegment {
  const airway = sliceColumns(line, 14, 18);
  const from = resolveFix(line, pointsByKey);
  const to = resolveFix(nextLine, pointsByKey);
  const meaText = sliceColumns(line, 84, 88);
  const distanceTenthsNm = parseOptionalNumber('distance', sliceColumns(line, 75, 78));
  return {
    id: formatAirwaySegmentId(airway, from, to),
    airway,
    from,
    to,
    level: LEVELS[sliceColumns(line, 46)] ?? 'both',
    isRnav: sliceColumns(line, 45) === 'R',
    meaFt: parseAltitudeFt(meaText),
    reverseMeaFt: parseAltitudeFt(sliceColumns(line, 89, 93) || meaText),
    maxAltFt: parseAltitudeFt(sliceColumns(line, 94, 98)),
    publishedDistanceNm: distanceTenthsNm === null ? null : distanceTenthsNm / 10,
  };
}

/** Joins consecutive `ER` records, except across the end of a continuous stretch. */
export function parseCifpAirways(lines: readonly string[], pointsByKey: PointsByKey): AirwaySegment[] {
  return lines.flatMap((line, lineIndex) => {
    const nextLine = lines[lineIndex + 1];
    const isEndOfStretch = sliceColumns(line, 41) === 'E';
    if (isEndOfStretch || nextLine === undefined || getAirwayKey(nextLine) !== getAirwayKey(line)) return [];
    return parseSegment(line, nextLine, pointsByKey);
  });
}
