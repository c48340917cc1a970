import { upsertById } from '../collections/upsertById';
import { sumWeightKg } from '../loading/stations';
import { reconcileLoadItems } from './loadSchedule';
import type { LoadItem, Mission } from './mission';

type LoadItemFields = Pick<LoadItem, 'id' | 'missionId' | 'kind' | 'name' | 'weightKg'> & Partial<LoadItem>;

/** By default the item has no station, is inside the aircraft and is carried for the whole mission. */
export function createLoadItem(fields: LoadItemFields): LoadItem {
  return {
    seat: null,
    armM: null,
    lateralArmM: null,
    isExternal: false,
    onActionId: null,
    offActionId: null,
    ...fields,
  };
}

/** Replaces the item that has the same id, or appends it. */
export function saveLoadItem(mission: Mission, item: LoadItem): Mission {
  return { ...mission, loadItems: reconcileLoadItems(upsertById(mission.loadItems, item), mission.waypoints) };
}

/** The fuel item cannot be removed. */
export function removeLoadItem(mission: Mission, itemId: string): Mission {
  return { ...mission, loadItems: mission.loadItems.filter(({ id, kind }) => id !== itemId || kind === 'fuel') };
}

/** Fuel on board at engine start. */
export function getStartFuelKg(mission: Mission): number {
  return sumWeightKg(mission.loadItems.filter(({ kind }) => kind === 'fuel'));
}

export function setStartFuelKg(mission: Mission, weightKg: number): Mission {
  return {
    ...mission,
    loadItems: mission.loadItems.map((item) => (item.kind === 'fuel' ? { ...item, weightKg } : item)),
  };
}
