import type { Aircraft } from '../aircraft/aircraft';
import type { AircraftModel } from '../aircraft/mergeOperatorData';
import { assessBalance } from '../loading/assessBalance';
import { isPerson } from '../loading/stations';
import { addWeightChange, sumZeroFuelLoad } from '../loading/zeroFuelLoad';
import type { ConfigChangeParams, LegAction } from '../mission/legAction';
import { reconcileLoadItems } from '../mission/loadSchedule';
import type { LoadItem, Mission } from '../mission/mission';
import type { PlanLoad } from './planStep';

export interface LoadChange {
  readonly itemsOn: readonly LoadItem[];
  readonly itemsOff: readonly LoadItem[];
  /** The load while all of `itemsOn` are on board; null when nothing comes on. */
  readonly loadedLoad: PlanLoad | null;
  readonly endLoad: PlanLoad;
}

export interface LoadPlanner {
  readonly departureLoad: PlanLoad;
  readonly applyAction: (load: PlanLoad, action: LegAction | null) => LoadChange;
}

const NO_ITEMS: readonly LoadItem[] = [];

function createItemlessChange(endLoad: PlanLoad): LoadChange {
  return { itemsOn: NO_ITEMS, itemsOff: NO_ITEMS, loadedLoad: null, endLoad };
}

export function createLoadPlanner(mission: Mission, aircraft: Aircraft, model: AircraftModel): LoadPlanner {
  // A stored item can refer to an action that does not exist, and must still be carried.
  const payload = reconcileLoadItems(mission.loadItems, mission.waypoints).filter(({ kind }) => kind !== 'fuel');

  function createLoad(items: readonly LoadItem[], configuration: ConfigChangeParams | null): PlanLoad {
    const itemLoad = sumZeroFuelLoad(aircraft, model, items);
    const zeroFuelLoad = configuration?.weightChange ? addWeightChange(itemLoad, configuration.weightChange) : itemLoad;
    const personCount = items.filter(isPerson).length;
    return { items, personCount, configuration, zeroFuelLoad, zeroFuelBalance: assessBalance(model, zeroFuelLoad, 0) };
  }

  function applyAction(load: PlanLoad, action: LegAction | null): LoadChange {
    if (action === null) return createItemlessChange(load);
    if (action.kind === 'configChange') return createItemlessChange(createLoad(load.items, action.params));

    const itemsOn = payload.filter(({ onActionId }) => onActionId === action.id);
    const itemsOff = payload.filter(({ offActionId }) => offActionId === action.id);
    if (itemsOn.length === 0 && itemsOff.length === 0) return createItemlessChange(load);

    // Items go off before others come on. An item can also come on and go off within the action.
    const isKept = (item: LoadItem): boolean => item.offActionId !== action.id;
    const loadedLoad = createLoad([...load.items.filter(isKept), ...itemsOn], load.configuration);
    const endLoad = itemsOn.every(isKept)
      ? loadedLoad
      : createLoad(loadedLoad.items.filter(isKept), load.configuration);
    return { itemsOn, itemsOff, loadedLoad: itemsOn.length > 0 ? loadedLoad : null, endLoad };
  }

  const departureItems = payload.filter(({ onActionId }) => onActionId === null);
  return { departureLoad: createLoad(departureItems, null), applyAction };
}
