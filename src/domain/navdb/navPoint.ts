import type { LatLon } from '../geodesy/latLon';

export type RunwaySurface = 'paved' | 'grass' | 'gravel' | 'dirt' | 'deck' | 'water' | 'snow';

/** A runway or a helipad. */
export interface Runway {
  /** "17L/35R", or "H1" for a pad. */
  readonly name: string;
  readonly lengthFt: number | null;
  readonly widthFt: number | null;
  readonly surface: RunwaySurface | null;
  readonly isLighted: boolean;
  /** Heading of the lower-numbered end. */
  readonly headingTrueDeg: number | null;
}

export interface Frequency {
  /** The publisher's abbreviation: "TWR", "ATIS". */
  readonly type: string;
  readonly description: string | null;
  readonly frequencyMhz: number;
}

interface NavPointBase extends LatLon {
  /** Unique within a navdb. */
  readonly id: string;
  readonly name: string;
}

/** An open airport or heliport. Closed sites are never in a navdb. */
export interface Site extends NavPointBase {
  readonly kind: 'airport' | 'heliport';
  /** The ICAO location indicator where there is one, else a national code such as "19CO". */
  readonly ident: string;
  readonly icaoCode: string | null;
  /** IATA and national codes other than `ident`. */
  readonly otherCodes: readonly string[];
  /** Every heliport is `small`. */
  readonly size: 'large' | 'medium' | 'small';
  readonly elevationFt: number | null;
  readonly municipality: string | null;
  /** ISO 3166-1 alpha-2. */
  readonly countryCode: string | null;
  /** Longest first. */
  readonly runways: readonly Runway[];
  readonly frequencies: readonly Frequency[];
}

export type NavaidType = 'VOR' | 'VOR/DME' | 'VORTAC' | 'TACAN' | 'DME' | 'NDB' | 'NDB/DME';

export interface Navaid extends NavPointBase {
  readonly kind: 'navaid';
  readonly ident: string;
  readonly type: NavaidType;
  /** Kilohertz for every type: 112500 is 112.50 MHz. */
  readonly frequencyKhz: number | null;
  readonly elevationFt: number | null;
  /** ARINC 424 region, such as "K2". */
  readonly icaoRegion: string | null;
  readonly countryCode: string | null;
}

/** `name` equals `ident`. */
export interface Fix extends NavPointBase {
  readonly kind: 'fix';
  readonly ident: string;
  readonly icaoRegion: string | null;
}

export interface Town extends NavPointBase {
  readonly kind: 'town';
  readonly ident: null;
  readonly population: number | null;
  readonly countryCode: string | null;
}

export type NavPoint = Site | Navaid | Fix | Town;
export type NavPointKind = NavPoint['kind'];

export function isSite(point: NavPoint): point is Site {
  return point.kind === 'airport' || point.kind === 'heliport';
}

/** Identifiers repeat worldwide, so the id includes the position. */
export function formatNavPointId(kind: NavPointKind, identOrName: string, lat: number, lon: number): string {
  return `${kind}:${identOrName}:${lat}:${lon}`;
}
