import type { FmsRoutePoint } from '../../domain/fms/fmsExport';
import type { LatLon } from '../../domain/geodesy/latLon';
import { padDigits } from '../../domain/text/padDigits';

const MINUTE_TENTHS_PER_DEGREE = 600;

/** Rounds the whole angle before splitting it, so that 59.97 minutes carries into the degrees. */
function formatAngle(angleDeg: number, degreeDigitCount: number): string {
  const minuteTenths = Math.round(Math.abs(angleDeg) * MINUTE_TENTHS_PER_DEGREE);
  const degreeText = padDigits(Math.floor(minuteTenths / MINUTE_TENTHS_PER_DEGREE), degreeDigitCount);
  return degreeText + padDigits(minuteTenths % MINUTE_TENTHS_PER_DEGREE, 3);
}

function formatPosition({ lat, lon }: LatLon): string {
  return `${lat < 0 ? 'S' : 'N'}${formatAngle(lat, 2)}${lon < 0 ? 'W' : 'E'}${formatAngle(lon, 3)}`;
}

/** A user waypoint is a bare position. An identifier always has its position, because identifiers repeat worldwide. */
function formatRoutePoint({ waypoint, airway }: FmsRoutePoint): string {
  const separator = airway === null ? ':F:' : `.${airway}.`;
  const identifierPrefix = waypoint.type === 'user' ? '' : `${waypoint.identifier},`;
  return separator + identifierPrefix + formatPosition(waypoint);
}

/** Writes a GTN flight plan: one line without a line ending, since a second line can fail the import. */
export function serializeGfp(points: readonly FmsRoutePoint[]): string {
  return `FPN/RI${points.map(formatRoutePoint).join('')}`;
}
