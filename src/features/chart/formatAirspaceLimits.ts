import type { Formatters } from '../../config/createFormatters';
import { i18n } from '../../config/i18n/i18n';
import type { Airspace, AirspaceLimit } from '../../domain/navdb/airspace';

/** Null is unlimited. */
export function formatAirspaceLimit(limit: AirspaceLimit | null, formatters: Formatters): string {
  if (!limit) return i18n.t('chart:limits.unlimited');

  const { altitudeFt, reference } = limit;
  if (reference === 'flightLevel') return `FL${String(Math.round(altitudeFt / 100)).padStart(3, '0')}`;
  const altitude = formatters.formatQuantity('altitude', altitudeFt);
  if (reference === 'msl') return altitude;
  return altitudeFt === 0 ? i18n.t('chart:limits.surface') : i18n.t('chart:limits.aboveGround', { altitude });
}

export function formatAirspaceLimits({ lowerLimit, upperLimit }: Airspace, formatters: Formatters): string {
  return `${formatAirspaceLimit(lowerLimit, formatters)} – ${formatAirspaceLimit(upperLimit, formatters)}`;
}
