import type { LatLon } from '../geodesy/latLon';

export interface ReportedWind {
  /** True direction that the wind comes from; null is variable. */
  readonly windDirDeg: number | null;
  readonly windKt: number;
  readonly gustKt: number | null;
}

export interface ReportedVisibility {
  readonly visKm: number;
  /** The report gives only a lower bound, as in 9999, P6SM and CAVOK. */
  readonly isLowerBound: boolean;
}

/** A null field is not reported. In a TAF change group that means unchanged. */
export interface ReportedConditions {
  readonly wind: ReportedWind | null;
  readonly visibility: ReportedVisibility | null;
  /** Lowest broken, overcast or obscured layer above the field. `none` is a reported sky without such a layer. */
  readonly ceilingFt: number | 'none' | null;
  /** Present weather groups as coded, such as "-SHRA BR". */
  readonly weatherCodes: string | null;
}

interface ReportBase<Type extends string> {
  readonly type: Type;
  readonly raw: string;
  readonly validFrom: string;
  readonly validTo: string;
}

interface StationReportBase<Type extends string> extends ReportBase<Type>, LatLon {
  readonly station: string;
  readonly stationName: string | null;
  readonly polygon: null;
}

/** `validFrom` is the observation time. */
export interface Metar extends StationReportBase<'METAR'> {
  readonly conditions: ReportedConditions;
  readonly tempC: number | null;
  readonly dewPointC: number | null;
  readonly qnhHpa: number | null;
}

export interface TafPeriod {
  readonly change: 'initial' | 'from' | 'becoming' | 'temporary' | 'probable';
  readonly probabilityPct: number | null;
  readonly validFrom: string;
  readonly validTo: string;
  /** End of the transition of a `becoming` period. */
  readonly establishedAt: string | null;
  readonly conditions: ReportedConditions;
}

export interface Taf extends StationReportBase<'TAF'> {
  readonly periods: readonly TafPeriod[];
}

export const SIGMET_HAZARDS = [
  'thunderstorm',
  'turbulence',
  'icing',
  'mountainWave',
  'volcanicAsh',
  'tropicalCyclone',
  'sandstorm',
  'other',
] as const;

export type SigmetHazard = (typeof SIGMET_HAZARDS)[number];

/** A bulletin with several areas is one record for each area. */
export interface Sigmet extends ReportBase<'SIGMET'> {
  /** Issuing office. */
  readonly station: string | null;
  /** Closed ring with longitudes within ±180, whose edges take the shorter arc. Null when the feed gives no area. */
  readonly polygon: readonly LatLon[] | null;
  /** Region and series, such as "LFMM T02". */
  readonly name: string;
  readonly hazard: SigmetHazard;
  /** Null is the surface. */
  readonly baseFt: number | null;
  /** Null is unlimited. */
  readonly topFt: number | null;
}

export type AeroReport = Metar | Taf | Sigmet;
