import type { FmsWaypoint } from '../../domain/fms/fmsExport';
import { formatFmsText, MAX_FMS_TEXT_LENGTH } from '../../domain/fms/fmsText';
import { formatLatitude, formatLongitude } from '../routeFile/exportDocument';

function formatRow({ identifier, name, lat, lon }: FmsWaypoint): string {
  return `${identifier},${formatFmsText(name, MAX_FMS_TEXT_LENGTH)},${formatLatitude(lat)},${formatLongitude(lon)}\r\n`;
}

/** Writes a GTN's `user.wpt`. Its character set has no comma or quote, so no field needs quoting. */
export function serializeUserWpt(waypoints: readonly FmsWaypoint[]): string {
  return waypoints.map(formatRow).join('');
}
