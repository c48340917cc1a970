import type { Formatters } from '../../config/createFormatters';
import { i18n } from '../../config/i18n/i18n';
import { findStation, type StationModel } from '../../domain/loading/stations';
import type { LoadItem } from '../../domain/mission/mission';

/** Names an item's station, or gives its own arm. */
export function describePosition(
  { seat, armM }: Pick<LoadItem, 'seat' | 'armM'>,
  model: StationModel,
  formatters: Formatters,
): string {
  if (seat === null && armM !== null) return formatters.formatQuantity('arm', armM);
  return findStation(model, seat)?.name ?? i18n.t('position.none', { ns: 'aircraft' });
}
