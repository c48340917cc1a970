import type { Station } from '../aircraft/loadingData';
import type { TypeModel } from '../aircraft/typeModel';
import { memoizeByIdentity } from '../collections/memoizeByIdentity';
import { sumBy } from '../collections/sumBy';
import type { LoadItem } from '../mission/mission';

export type StationModel = Pick<TypeModel, 'stations'>;
export type ItemArms = Pick<LoadItem, 'armM' | 'lateralArmM'>;

const UNKNOWN_ARMS: ItemArms = { armM: null, lateralArmM: null };

const getStationsById = memoizeByIdentity(
  (stations: readonly Station[]) => new Map(stations.map((station) => [station.id, station])),
);

export function findStation(model: StationModel, stationId: string | null): Station | null {
  return stationId === null ? null : (getStationsById(model.stations).get(stationId) ?? null);
}

export function findStationByName<Named extends Pick<Station, 'name'>>(
  stations: readonly Named[],
  name: string,
): Named | undefined {
  return stations.find((station) => station.name.toLowerCase() === name.toLowerCase());
}

/** The arms are unknown for an item whose station the aircraft does not have. */
export function getItemArms(model: StationModel, item: Pick<LoadItem, 'seat' | 'armM' | 'lateralArmM'>): ItemArms {
  return item.seat === null ? item : (findStation(model, item.seat) ?? UNKNOWN_ARMS);
}

export function isSeat({ kind }: Pick<Station, 'kind'>): boolean {
  return kind === 'crew' || kind === 'passenger';
}

export function isPerson({ kind }: Pick<LoadItem, 'kind'>): boolean {
  return kind === 'crew' || kind === 'passenger';
}

export function sumWeightKg(items: readonly Pick<LoadItem, 'weightKg'>[]): number {
  return sumBy(items, (item) => item.weightKg);
}
