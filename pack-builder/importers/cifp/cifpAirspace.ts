import {
  type Airspace,
  type AirspaceLimit,
  type AirspaceType,
  isControlledAirspace,
} from '../../../src/domain/navdb/airspace';
import { convertToTitleCase, parseNumber, sliceColumns } from '../fieldParsers';
import { parseCifpBoundary } from './cifpBoundary';

/** By section and the class (`UC`, column 17) or the restriction type (`UR`, column 9). */
const AIRSPACE_TYPES: Readonly<Record<string, AirspaceType>> = {
  'UC B': 'classB',
  'UC C': 'classC',
  'UC D': 'classD',
  'UR A': 'alert',
  'UR M': 'militaryOperations',
  'UR P': 'prohibited',
  'UR R': 'restricted',
  'UR U': 'specialRules',
  'UR W': 'warning',
};

function parseAirspaceType(line: string): AirspaceType {
  const section = sliceColumns(line, 5, 6);
  const typeCode = `${section} ${sliceColumns(line, section === 'UC' ? 17 : 9)}`;
  const type = AIRSPACE_TYPES[typeCode];
  if (!type)
    throw new RangeError(`the airspace type must be one of ${Object.keys(AIRSPACE_TYPES).join(', ')}, got ${typeCode}`);
  return type;
}

/** A limit is five characters, followed by `M` for mean sea level or `A` for above ground. */
function parseLimit(line: string, firstColumn: number): AirspaceLimit {
  const text = sliceColumns(line, firstColumn, firstColumn + 4);
  if (text === 'GND') return { altitudeFt: 0, reference: 'agl' };
  if (text.startsWith('FL'))
    return { altitudeFt: parseNumber('flight level', text.slice(2)) * 100, reference: 'flightLevel' };
  return {
    altitudeFt: parseNumber('airspace limit', text),
    reference: sliceColumns(line, firstColumn + 5) === 'A' ? 'agl' : 'msl',
  };
}

/** Parses the primary records of one ring. Only the first has the name and the limits. */
export function parseCifpAirspace(ringLines: readonly string[]): Airspace {
  const [line = ''] = ringLines;
  const type = parseAirspaceType(line);
  const name = sliceColumns(line, 94, 123);
  return {
    id: sliceColumns(line, 2, 24).replace(/ +/g, ' '),
    name: isControlledAirspace({ type }) ? convertToTitleCase(name) : name,
    type,
    lowerLimit: parseLimit(line, 82),
    upperLimit: sliceColumns(line, 88, 92) === 'UNLTD' ? null : parseLimit(line, 88),
    boundary: parseCifpBoundary(ringLines),
  };
}
