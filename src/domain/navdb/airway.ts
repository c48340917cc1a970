import type { LatLon } from '../geodesy/latLon';

export interface AirwayFix extends LatLon {
  /** Not unique: a fix is identified by its identifier and its position. */
  readonly ident: string;
  readonly kind: 'fix' | 'navaid';
}

/** One leg between consecutive fixes of an airway, flyable in both directions. A gap in an airway has no segment. */
export interface AirwaySegment {
  readonly id: string;
  readonly airway: string;
  readonly from: AirwayFix;
  readonly to: AirwayFix;
  readonly level: 'low' | 'high' | 'both';
  readonly isRnav: boolean;
  /** Minimum en-route altitude when flown from `from` to `to`. Null is unknown. */
  readonly meaFt: number | null;
  /** Minimum en-route altitude when flown from `to` to `from`. Equals `meaFt` unless the MEA is directional. */
  readonly reverseMeaFt: number | null;
  readonly maxAltFt: number | null;
  readonly publishedDistanceNm: number | null;
}

/** Airway names and fix identifiers repeat worldwide, so the id includes a position. */
export function formatAirwaySegmentId(airway: string, from: AirwayFix, to: AirwayFix): string {
  return `${airway}:${from.ident}:${to.ident}:${from.lat}:${from.lon}`;
}
