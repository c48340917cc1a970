import type { Formatters } from '../../config/createFormatters';
import { i18n } from '../../config/i18n/i18n';
import type { Airspace, AirspaceLimit } from '../../domain/navdb/airspace';
import { padDigits } from '../../domain/text/padDigits';

const FEET_PER_FLIGHT_LEVEL = 100;

export function formatVerticalLimit(limit: AirspaceLimit | null, formatters: Formatters): string {
  if (!limit) return i18n.t('terrain:limits.unlimited');
  const { altitudeFt, reference } = limit;
  if (altitudeFt <= 0) return i18n.t('terrain:limits.surface');
  if (reference === 'flightLevel') {
    const level = padDigits(Math.round(altitudeFt / FEET_PER_FLIGHT_LEVEL), 3);
    return i18n.t('terrain:limits.flightLevel', { level });
  }
  const height = formatters.formatQuantity('altitude', altitudeFt);
  return reference === 'agl' ? i18n.t('terrain:limits.aboveGround', { height }) : height;
}

/** `Surface to 10,200 ft` */
export function formatVerticalLimits(
  limits: Pick<Airspace, 'lowerLimit' | 'upperLimit'>,
  formatters: Formatters,
): string {
  return i18n.t('terrain:limits.range', {
    lower: formatVerticalLimit(limits.lowerLimit, formatters),
    upper: formatVerticalLimit(limits.upperLimit, formatters),
  });
}
