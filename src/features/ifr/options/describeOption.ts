import type { Formatters } from '../../../config/createFormatters';
import { i18n } from '../../../config/i18n/i18n';
import type { ClearRoute, DirectLeg } from '../../../domain/ifr/findClearRoutes';
import type { IfrOption } from '../../../domain/ifr/ifrOption';
import type { Waypoint } from '../../../domain/mission/mission';

const t = i18n.getFixedT(null, 'ifr');

/** Letters, because the map numbers the waypoints. */
export function getOptionLetter(optionIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + optionIndex);
}

/** `PUB V81 BRK V83 DVV` */
export function formatAirwayRoute({ waypoints }: ClearRoute): string {
  return waypoints
    .filter(({ airway }, index) => airway !== waypoints[index + 1]?.airway)
    .flatMap(({ airway, ident }) => (airway === null ? [ident] : [airway, ident]))
    .join(' ');
}

export function formatCruiseRange({ rows }: IfrOption, { formatQuantity, formatQuantityParts }: Formatters): string {
  const altitudesFt = rows.flatMap(({ waypoint }) => waypoint.cruiseAltFt ?? []);
  const lowestFt = Math.min(...altitudesFt);
  const highestFt = Math.max(...altitudesFt);
  const highest = formatQuantity('altitude', highestFt);
  if (lowestFt === highestFt) return highest;
  return t('option.cruiseRange', { lowest: formatQuantityParts('altitude', lowestFt).value, highest });
}

function describeDirectLeg(leg: DirectLeg, { flightRules }: Waypoint, { formatQuantity }: Formatters): string {
  const via = t(flightRules === 'vfr' ? 'option.visual' : 'option.direct');
  if (!leg.hasTerrainData) return t('option.terrainUnknown', { via });
  return t('option.terrainMinimum', { via, altitude: formatQuantity('altitude', leg.minAltFt) });
}

/** Describes the way to `waypoint`, which ends leg `legIndex` of the route, with its minimum altitude. */
export function describeLeg(route: ClearRoute, waypoint: Waypoint, legIndex: number, formatters: Formatters): string {
  const fix = route.waypoints[legIndex];
  if (!fix) return describeDirectLeg(route.arrivalLeg, waypoint, formatters);
  if (fix.airway === null) return describeDirectLeg(route.departureLeg, waypoint, formatters);
  return t('option.mea', { airway: fix.airway, altitude: formatters.formatQuantity('altitude', fix.meaFt) });
}
