import { normalizeSignedAngleDeg } from '../../domain/geodesy/angles';
import type { LatLon } from '../../domain/geodesy/latLon';
import type { TracePoint } from '../../domain/traces/trace';
import { METRES_PER_FOOT } from '../../domain/units/conversionFactors';
import type { UserPointFields } from '../../domain/userPoints/userPoint';
import type { NamedRoute } from './routeFile';

/** Seven decimals resolve 1 cm. */
const DEGREE_DECIMALS = 7;

export type TrackPoint = Pick<TracePoint, 't' | 'lat' | 'lon' | 'altFt'>;

export interface ExportTrack {
  readonly name: string;
  /** No line joins one segment to the next. */
  readonly segments: readonly (readonly TrackPoint[])[];
}

/** The input of `serializeGpx` and `serializeKml`. */
export interface ExportDocument {
  readonly name: string;
  readonly routes?: readonly NamedRoute[];
  readonly userPoints?: readonly UserPointFields[];
  readonly tracks?: readonly ExportTrack[];
}

export function formatLatitude(lat: number): string {
  return lat.toFixed(DEGREE_DECIMALS);
}

/** The GPX schema excludes +180, so the value is wrapped after rounding. */
export function formatLongitude(lon: number): string {
  return normalizeSignedAngleDeg(Number(lon.toFixed(DEGREE_DECIMALS))).toFixed(DEGREE_DECIMALS);
}

export function formatAltitudeM(altitudeFt: number): string {
  return (altitudeFt * METRES_PER_FOOT).toFixed(2);
}

/** Equal for positions that agree to 0.00001 degree (1 m). */
export function formatPositionKey({ lat, lon }: LatLon): string {
  return `${Math.round(lat * 1e5)},${Math.round(lon * 1e5)}`;
}
