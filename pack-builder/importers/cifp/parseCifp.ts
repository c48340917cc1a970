import { type AiracCycle, parseAiracCycle } from '../../../src/domain/navdb/airacCycle';
import type { Airspace } from '../../../src/domain/navdb/airspace';
import type { AirwaySegment } from '../../../src/domain/navdb/airway';
import type { Fix, Navaid } from '../../../src/domain/navdb/navPoint';
import type { Lines } from '../../sources/readSource';
import { sliceColumns } from '../fieldParsers';
import { parseCifpAirspace } from './cifpAirspace';
import { parseCifpAirways } from './cifpAirways';
import { isPrimaryRecord } from './cifpFields';
import { formatPointKey, POINT_PARSERS } from './cifpPoints';

const RECORD_LENGTH = 132;

export interface CifpData {
  readonly cycle: AiracCycle;
  readonly points: readonly (Navaid | Fix)[];
  readonly airwaySegments: readonly AirwaySegment[];
  readonly airspaces: readonly Airspace[];
}

function parseHeaderCycle(line: string): AiracCycle {
  if (!line.startsWith('HDR01')) throw new RangeError('the first record must be HDR01');
  return parseAiracCycle(sliceColumns(line, 36, 39));
}

/** Parses the en-route content of the FAA's CIFP (ARINC 424-18). Terminal procedures are skipped. */
export async function parseCifp(lines: Lines): Promise<CifpData> {
  const pointsByKey = new Map<string, Navaid | Fix>();
  const airwayLines: string[] = [];
  const airspaces: Airspace[] = [];
  const ringLines: string[] = [];
  let cycle: AiracCycle | null = null;

  for await (const line of lines) {
    if (line.length !== RECORD_LENGTH)
      throw new RangeError(`a record must have ${RECORD_LENGTH} characters, got ${line.length}`);
    cycle ??= parseHeaderCycle(line);
    const section = sliceColumns(line, 5, 6);
    const parsePoint = POINT_PARSERS[section];

    if (parsePoint && isPrimaryRecord(line, 22)) {
      const point = parsePoint(line);
      if (point) pointsByKey.set(formatPointKey(section, point.icaoRegion, point.ident), point);
    } else if (section === 'ER' && isPrimaryRecord(line, 39)) {
      airwayLines.push(line);
    } else if ((section === 'UC' || section === 'UR') && isPrimaryRecord(line, 25)) {
      ringLines.push(line);
      if (sliceColumns(line, 32) === 'E') airspaces.push(parseCifpAirspace(ringLines.splice(0)));
    }
  }

  if (!cycle) throw new RangeError('the file is empty');
  return {
    cycle,
    points: [...pointsByKey.values()],
    airwaySegments: parseCifpAirways(airwayLines, pointsByKey),
    airspaces,
  };
}
