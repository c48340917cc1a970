import { createFix, createNavaid } from '../../../src/domain/navdb/createNavPoint';
import type { Fix, Navaid, NavaidType } from '../../../src/domain/navdb/navPoint';
import { convertToTitleCase, parseNumber, parseOptionalNumber, sliceColumns } from '../fieldParsers';
import { parseCifpPosition } from './cifpFields';

/** By navaid class, columns 28 and 29. The DME of an ILS is not an en-route navaid and has no entry. */
const VHF_NAVAID_TYPES: Readonly<Record<string, NavaidType>> = {
  V: 'VOR',
  VD: 'VOR/DME',
  VT: 'VORTAC',
  VM: 'VORTAC',
  D: 'DME',
  T: 'TACAN',
  M: 'TACAN',
};

function parseNavaidNames(line: string): Pick<Navaid, 'ident' | 'icaoRegion' | 'name'> {
  return {
    ident: sliceColumns(line, 14, 17),
    icaoRegion: sliceColumns(line, 20, 21),
    name: convertToTitleCase(sliceColumns(line, 94, 123)),
  };
}

function parseVhfNavaid(line: string): Navaid | null {
  const type = VHF_NAVAID_TYPES[sliceColumns(line, 28, 29)];
  if (!type) return null;
  const hasVorPosition = sliceColumns(line, 33, 51) !== '';
  return createNavaid({
    ...parseNavaidNames(line),
    ...parseCifpPosition(line, hasVorPosition ? 33 : 56),
    type,
    frequencyKhz: parseNumber('frequency', sliceColumns(line, 23, 27)) * 10,
    elevationFt: parseOptionalNumber('DME elevation', sliceColumns(line, 80, 84)),
  });
}

function parseNdb(line: string): Navaid {
  const frequencyKhz = parseNumber('frequency', sliceColumns(line, 23, 27)) / 10;
  return createNavaid({ ...parseNavaidNames(line), ...parseCifpPosition(line, 33), type: 'NDB', frequencyKhz });
}

function parseEnrouteFix(line: string): Fix {
  return createFix({
    ...parseCifpPosition(line, 33),
    ident: sliceColumns(line, 14, 18),
    icaoRegion: sliceColumns(line, 20, 21),
  });
}

/** By section code, columns 5 and 6. */
export const POINT_PARSERS: Readonly<Record<string, (line: string) => Navaid | Fix | null>> = {
  D: parseVhfNavaid,
  DB: parseNdb,
  EA: parseEnrouteFix,
};

/** Identifiers are unique only within a section and an ICAO region. */
export function formatPointKey(section: string, icaoRegion: string | null, ident: string): string {
  return `${section} ${icaoRegion} ${ident}`;
}
