import { type BoundingBox, containsPosition } from '../../src/domain/geodesy/boundingBox';
import { createNavaid } from '../../src/domain/navdb/createNavPoint';
import type { Navaid, NavaidType } from '../../src/domain/navdb/navPoint';
import { visitCsvRows } from '../sources/readSource';
import { parseDecimalPosition, parseOptionalNumber } from './fieldParsers';

const NAVAID_COLUMNS = [
  'ident',
  'name',
  'type',
  'frequency_khz',
  'latitude_deg',
  'longitude_deg',
  'elevation_ft',
  'iso_country',
] as const;

const NAVAID_TYPES: Readonly<Record<string, NavaidType>> = {
  VOR: 'VOR',
  'VOR-DME': 'VOR/DME',
  VORTAC: 'VORTAC',
  TACAN: 'TACAN',
  DME: 'DME',
  NDB: 'NDB',
  'NDB-DME': 'NDB/DME',
};

export async function importOurAirportsNavaids(sourcePath: string, bounds: BoundingBox): Promise<Navaid[]> {
  const navaids: Navaid[] = [];
  await visitCsvRows(sourcePath, NAVAID_COLUMNS, (row) => {
    const type = NAVAID_TYPES[row.type];
    if (!type)
      throw new RangeError(
        `type must be one of ${Object.keys(NAVAID_TYPES).join(', ')}, got ${JSON.stringify(row.type)}`,
      );
    const position = parseDecimalPosition(row.latitude_deg, row.longitude_deg);
    if (!containsPosition(bounds, position)) return;
    // The source writes -1 for an unknown frequency.
    const frequencyKhz = parseOptionalNumber('frequency_khz', row.frequency_khz);
    navaids.push(
      createNavaid({
        ...position,
        ident: row.ident,
        name: row.name,
        type,
        frequencyKhz: frequencyKhz !== null && frequencyKhz > 0 ? frequencyKhz : null,
        elevationFt: parseOptionalNumber('elevation_ft', row.elevation_ft),
        countryCode: row.iso_country || null,
      }),
    );
  });
  return navaids;
}
