import { type BoundingBox, containsPosition } from '../../src/domain/geodesy/boundingBox';
import { createSite } from '../../src/domain/navdb/createNavPoint';
import type { Frequency, Runway, RunwaySurface, Site } from '../../src/domain/navdb/navPoint';
import { visitCsvRows } from '../sources/readSource';
import { parseDecimalPosition, parseOptionalNumber } from './fieldParsers';

const AIRPORT_COLUMNS = [
  'id',
  'ident',
  'type',
  'name',
  'latitude_deg',
  'longitude_deg',
  'elevation_ft',
  'iso_country',
  'municipality',
  'icao_code',
  'iata_code',
  'gps_code',
  'local_code',
] as const;
const RUNWAY_COLUMNS = [
  'airport_ref',
  'length_ft',
  'width_ft',
  'surface',
  'lighted',
  'closed',
  'le_ident',
  'he_ident',
  'le_heading_degT',
] as const;
const FREQUENCY_COLUMNS = ['airport_ref', 'type', 'description', 'frequency_mhz'] as const;

type AirportRow = Readonly<Record<(typeof AIRPORT_COLUMNS)[number], string>>;
type RunwayRow = Readonly<Record<(typeof RUNWAY_COLUMNS)[number], string>>;

/** Null marks the types that are not landing sites for a helicopter. */
const SITE_CLASSES: Readonly<Record<string, Pick<Site, 'kind' | 'size'> | null>> = {
  large_airport: { kind: 'airport', size: 'large' },
  medium_airport: { kind: 'airport', size: 'medium' },
  small_airport: { kind: 'airport', size: 'small' },
  heliport: { kind: 'heliport', size: 'small' },
  seaplane_base: null,
  balloonport: null,
  closed: null,
};

/** The column is free text. The first material that it names decides. */
const SURFACE_PATTERNS: readonly (readonly [RegExp, RunwaySurface])[] = [
  [/^(asp|con|pem|bit|pav|tar|mac)/i, 'paved'],
  [/^(grav|grv|gvl)/i, 'gravel'],
  [/^(turf|gras|grs|gre|sod)/i, 'grass'],
  [/^(dirt|earth|clay|sand|soil)/i, 'dirt'],
  [/^(met|mat|alum|steel|wood|deck|roof)/i, 'deck'],
  [/^wat/i, 'water'],
  [/^(sno|ice)/i, 'snow'],
];

/** OurAirports' own key for a site that had no code when it was added, such as "US-0184". */
const GENERATED_IDENT = /^[A-Z]{2}-/;

/** Some rows have an open type although a note in the name, such as "[CLOSED]", says that the site is not usable. */
const UNUSABLE_SITE_NOTE = /[[(][^\])]*\b(closed|abandoned|disused|under construction|duplicate|delete|bogus)\b/i;

export interface OurAirportsPaths {
  readonly airports: string;
  readonly runways: string;
  readonly frequencies: string;
}

function parseSiteCodes(row: AirportRow): Pick<Site, 'ident' | 'icaoCode' | 'otherCodes'> {
  const publishedCode = GENERATED_IDENT.test(row.ident) ? row.gps_code || row.local_code : '';
  const ident = row.icao_code || publishedCode || row.ident;
  const codes = new Set([row.iata_code, row.local_code, row.gps_code, row.ident]);
  return {
    ident,
    icaoCode: row.icao_code || null,
    otherCodes: [...codes].filter((code) => code !== '' && code !== ident && !GENERATED_IDENT.test(code)),
  };
}

function parseRunway(row: RunwayRow): Runway {
  const headingTrueDeg = parseOptionalNumber('le_heading_degT', row.le_heading_degT);
  // The source writes 0 or -1 for an unknown dimension.
  const parseDimensionFt = (column: 'length_ft' | 'width_ft'): number | null =>
    Math.max(0, parseOptionalNumber(column, row[column]) ?? 0) || null;
  return {
    name: [...new Set([row.le_ident, row.he_ident])].filter((ident) => ident !== '').join('/'),
    lengthFt: parseDimensionFt('length_ft'),
    widthFt: parseDimensionFt('width_ft'),
    surface: SURFACE_PATTERNS.find(([pattern]) => pattern.test(row.surface))?.[1] ?? null,
    isLighted: row.lighted === '1',
    headingTrueDeg: headingTrueDeg === null ? null : Math.round(headingTrueDeg),
  };
}

/** Imports the open airports and heliports within `bounds`, with their open runways and their frequencies. */
export async function importOurAirportsSites(paths: OurAirportsPaths, bounds: BoundingBox): Promise<Site[]> {
  const sitesByRowId = new Map<string, Site & { runways: Runway[]; frequencies: Frequency[] }>();

  await visitCsvRows(paths.airports, AIRPORT_COLUMNS, (row) => {
    const siteClass = SITE_CLASSES[row.type];
    if (siteClass === undefined) {
      throw new RangeError(
        `type must be one of ${Object.keys(SITE_CLASSES).join(', ')}, got ${JSON.stringify(row.type)}`,
      );
    }
    const position = parseDecimalPosition(row.latitude_deg, row.longitude_deg);
    if (siteClass === null || UNUSABLE_SITE_NOTE.test(row.name) || !containsPosition(bounds, position)) return;
    const site = createSite({
      ...siteClass,
      ...position,
      ...parseSiteCodes(row),
      name: row.name,
      elevationFt: parseOptionalNumber('elevation_ft', row.elevation_ft),
      municipality: row.municipality || null,
      countryCode: row.iso_country || null,
    });
    sitesByRowId.set(row.id, { ...site, runways: [], frequencies: [] });
  });

  await visitCsvRows(paths.runways, RUNWAY_COLUMNS, (row) => {
    if (row.closed !== '1') sitesByRowId.get(row.airport_ref)?.runways.push(parseRunway(row));
  });

  await visitCsvRows(paths.frequencies, FREQUENCY_COLUMNS, (row) => {
    const frequencyMhz = parseOptionalNumber('frequency_mhz', row.frequency_mhz);
    const description = row.description === row.type ? null : row.description || null;
    if (frequencyMhz)
      sitesByRowId.get(row.airport_ref)?.frequencies.push({ type: row.type, description, frequencyMhz });
  });

  const sites = [...sitesByRowId.values()];
  for (const { runways } of sites) runways.sort((first, second) => (second.lengthFt ?? 0) - (first.lengthFt ?? 0));
  return sites;
}
