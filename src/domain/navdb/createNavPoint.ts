import { type Fix, formatNavPointId, type Navaid, type Site, type Town } from './navPoint';

/** The position and `Key` are required. Other fields default to unknown, and the id is derived. */
type Fields<Point, Key extends keyof Point> = Pick<Point, Key> &
  Partial<Omit<Point, 'id'>> & { readonly lat: number; readonly lon: number };

export function createSite(fields: Fields<Site, 'kind' | 'ident' | 'name'>): Site {
  return {
    id: formatNavPointId(fields.kind, fields.ident, fields.lat, fields.lon),
    icaoCode: null,
    otherCodes: [],
    size: 'small',
    elevationFt: null,
    municipality: null,
    countryCode: null,
    runways: [],
    frequencies: [],
    ...fields,
  };
}

export function createNavaid(fields: Fields<Navaid, 'ident' | 'name' | 'type'>): Navaid {
  const id = formatNavPointId('navaid', fields.ident, fields.lat, fields.lon);
  return { id, kind: 'navaid', frequencyKhz: null, elevationFt: null, icaoRegion: null, countryCode: null, ...fields };
}

export function createFix(fields: Fields<Fix, 'ident'>): Fix {
  const id = formatNavPointId('fix', fields.ident, fields.lat, fields.lon);
  return { id, kind: 'fix', icaoRegion: null, ...fields, name: fields.ident };
}

export function createTown(fields: Fields<Town, 'name'>): Town {
  const id = formatNavPointId('town', fields.name, fields.lat, fields.lon);
  return { id, kind: 'town', ident: null, population: null, countryCode: null, ...fields };
}
