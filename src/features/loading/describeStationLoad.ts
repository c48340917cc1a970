import type { Formatters } from '../../config/createFormatters';
import { i18n } from '../../config/i18n/i18n';
import type { Station } from '../../domain/aircraft/loadingData';
import { isSeat, sumWeightKg } from '../../domain/loading/stations';
import type { LoadItem } from '../../domain/mission/mission';
import type { StationContent } from '../aircraft';

/** A seat has room for one word: `Moreno` for "Ada Moreno" and "Moreno, Ada"; `P12` for "Passenger 12". */
function shortenName(name: string): string {
  const words = (name.split(',')[0] ?? name).trim().split(/\s+/);
  const lastWord = words.at(-1) ?? name;
  if (words.length > 1 && /^\d+$/.test(lastWord)) return name.charAt(0) + lastWord;
  return lastWord === lastWord.toLowerCase() ? name : lastWord;
}

export function describeStationLoad(
  station: Station,
  items: readonly LoadItem[],
  formatters: Formatters,
): StationContent {
  const t = i18n.getFixedT(null, 'loading');
  const { name, maxWeightKg } = station;
  const loadKg = sumWeightKg(items);
  const weight = formatters.formatQuantity('weight', loadKg, { rounding: 'up' });
  const [firstItem] = items;

  if (!isSeat(station)) {
    const load = formatters.formatQuantityParts('weight', loadKg, { rounding: 'up' }).value;
    const limit = formatters.formatQuantity('weight', maxWeightKg, { rounding: 'down' });
    return {
      state: firstItem ? 'filled' : 'empty',
      title: name,
      detail: maxWeightKg === null ? weight : t('cabin.loadOfLimit', { load, limit }),
      accessibilityLabel: t(firstItem ? 'cabin.loadedStation' : 'cabin.emptyStation', { station: name, weight }),
    };
  }
  if (!firstItem) return { state: 'empty', title: name, accessibilityLabel: t('cabin.emptySeat', { station: name }) };
  return {
    state: firstItem.kind === 'crew' ? 'crew' : 'filled',
    title: shortenName(firstItem.name),
    detail: weight,
    accessibilityLabel: t('cabin.occupiedSeat', { station: name, names: items.map((item) => item.name).join(', ') }),
  };
}
