import {
  formatNavPointId,
  type Frequency,
  type NavaidType,
  type NavPoint,
  type Runway,
  type RunwaySurface,
  type Site,
} from '../../domain/navdb/navPoint';

// Rows are tuples because field names would triple the size of the world navdb.

type RunwayRow = [
  name: string,
  lengthFt: number | null,
  widthFt: number | null,
  surface: RunwaySurface | null,
  isLighted: boolean,
  headingTrueDeg: number | null,
];
type FrequencyRow = [type: string, description: string | null, frequencyMhz: number];
type SiteRow = [
  kind: Site['kind'],
  lat: number,
  lon: number,
  ident: string,
  name: string,
  icaoCode: string | null,
  otherCodes: readonly string[],
  size: Site['size'],
  elevationFt: number | null,
  municipality: string | null,
  countryCode: string | null,
  runways: RunwayRow[],
  frequencies: FrequencyRow[],
];
type NavaidRow = [
  kind: 'navaid',
  lat: number,
  lon: number,
  ident: string,
  name: string,
  type: NavaidType,
  frequencyKhz: number | null,
  elevationFt: number | null,
  icaoRegion: string | null,
  countryCode: string | null,
];
type FixRow = [kind: 'fix', lat: number, lon: number, ident: string, icaoRegion: string | null];
type TownRow = [
  kind: 'town',
  lat: number,
  lon: number,
  name: string,
  population: number | null,
  countryCode: string | null,
];

export type NavPointRow = SiteRow | NavaidRow | FixRow | TownRow;

function encodeRunway({ name, lengthFt, widthFt, surface, isLighted, headingTrueDeg }: Runway): RunwayRow {
  return [name, lengthFt, widthFt, surface, isLighted, headingTrueDeg];
}

function decodeRunway([name, lengthFt, widthFt, surface, isLighted, headingTrueDeg]: RunwayRow): Runway {
  return { name, lengthFt, widthFt, surface, isLighted, headingTrueDeg };
}

function encodeFrequency({ type, description, frequencyMhz }: Frequency): FrequencyRow {
  return [type, description, frequencyMhz];
}

function decodeFrequency([type, description, frequencyMhz]: FrequencyRow): Frequency {
  return { type, description, frequencyMhz };
}

function encodeSite(site: Site): SiteRow {
  const { kind, lat, lon, ident, name, icaoCode, otherCodes, size, elevationFt, municipality, countryCode } = site;
  const runways = site.runways.map(encodeRunway);
  const frequencies = site.frequencies.map(encodeFrequency);
  return [
    kind,
    lat,
    lon,
    ident,
    name,
    icaoCode,
    otherCodes,
    size,
    elevationFt,
    municipality,
    countryCode,
    runways,
    frequencies,
  ];
}

function decodeSite(id: string, row: SiteRow): Site {
  const [
    kind,
    lat,
    lon,
    ident,
    name,
    icaoCode,
    otherCodes,
    size,
    elevationFt,
    municipality,
    countryCode,
    runwayRows,
    frequencyRows,
  ] = row;
  const runways = runwayRows.map(decodeRunway);
  const frequencies = frequencyRows.map(decodeFrequency);
  return {
    id,
    kind,
    lat,
    lon,
    ident,
    name,
    icaoCode,
    otherCodes,
    size,
    elevationFt,
    municipality,
    countryCode,
    runways,
    frequencies,
  };
}

/** The id is not stored: `decodeNavPoint` derives it. */
export function encodeNavPoint(point: NavPoint): NavPointRow {
  switch (point.kind) {
    case 'navaid': {
      const { kind, lat, lon, ident, name, type, frequencyKhz, elevationFt, icaoRegion, countryCode } = point;
      return [kind, lat, lon, ident, name, type, frequencyKhz, elevationFt, icaoRegion, countryCode];
    }
    case 'fix':
      return [point.kind, point.lat, point.lon, point.ident, point.icaoRegion];
    case 'town':
      return [point.kind, point.lat, point.lon, point.name, point.population, point.countryCode];
    default:
      return encodeSite(point);
  }
}

export function decodeNavPoint(row: NavPointRow): NavPoint {
  const id = formatNavPointId(row[0], row[3], row[1], row[2]);
  switch (row[0]) {
    case 'navaid': {
      const [kind, lat, lon, ident, name, type, frequencyKhz, elevationFt, icaoRegion, countryCode] = row;
      return { id, kind, lat, lon, ident, name, type, frequencyKhz, elevationFt, icaoRegion, countryCode };
    }
    case 'fix': {
      const [kind, lat, lon, ident, icaoRegion] = row;
      return { id, kind, lat, lon, ident, name: ident, icaoRegion };
    }
    case 'town': {
      const [kind, lat, lon, name, population, countryCode] = row;
      return { id, kind, lat, lon, ident: null, name, population, countryCode };
    }
    default:
      return decodeSite(id, row);
  }
}
