import type { Station } from '../aircraft/loadingData';
import { appendToGroup } from '../collections/groupBy';
import type { LoadItem } from '../mission/mission';
import { findStation, isPerson, isSeat, sumWeightKg, type StationModel } from './stations';
import { computeExcessKg } from './weightRounding';

export type StationFault = { readonly station: Station; readonly itemIds: readonly string[] } & (
  | { readonly kind: 'overload'; readonly weightKg: number; readonly maxWeightKg: number }
  | { readonly kind: 'sharedSeat' }
);

type StationItem = Pick<LoadItem, 'id' | 'kind' | 'weightKg' | 'seat'>;

/** An item in a compartment under a seat is listed for that seat too. */
function groupItemsByStation(model: StationModel, items: readonly StationItem[]): Map<Station, StationItem[]> {
  const itemsByStation = new Map<Station, StationItem[]>();
  const addItem = (station: Station | null, item: StationItem): void => {
    if (station) appendToGroup(itemsByStation, station, item);
  };
  for (const item of items) {
    const station = findStation(model, item.seat);
    addItem(station, item);
    addItem(findStation(model, station?.parentStationId ?? null), item);
  }
  return itemsByStation;
}

export function findStationFaults(model: StationModel, itemsOnBoard: readonly StationItem[]): StationFault[] {
  const faults: StationFault[] = [];
  groupItemsByStation(model, itemsOnBoard).forEach((items, station) => {
    const occupants = items.filter(isPerson);
    if (isSeat(station) && occupants.length > 1) {
      faults.push({ kind: 'sharedSeat', station, itemIds: occupants.map((item) => item.id) });
    }
    const { maxWeightKg } = station;
    if (maxWeightKg === null) return;
    const weightKg = sumWeightKg(items);
    if (computeExcessKg(weightKg, maxWeightKg) > 0) {
      faults.push({ kind: 'overload', station, weightKg, maxWeightKg, itemIds: items.map((item) => item.id) });
    }
  });
  return faults;
}
