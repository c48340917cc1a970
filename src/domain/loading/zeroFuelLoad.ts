import type { Aircraft } from '../aircraft/aircraft';
import type { LoadItem } from '../mission/mission';
import { getItemArms, type ItemArms, type StationModel } from './stations';

/** A moment is null when the arm of any item is unknown. */
export interface ZeroFuelLoad {
  readonly weightKg: number;
  /** The part of `weightKg` that is on the hook. */
  readonly externalKg: number;
  readonly momentKgM: number | null;
  readonly lateralMomentKgM: number | null;
}

type EmptyAircraft = Pick<Aircraft, 'emptyWeightKg' | 'emptyArmM' | 'emptyLateralArmM'>;
export type WeighedItem = Pick<LoadItem, 'kind' | 'weightKg' | 'seat' | 'armM' | 'lateralArmM' | 'isExternal'>;

export function addMoment(momentKgM: number | null, weightKg: number, armM: number | null): number | null {
  if (weightKg === 0) return momentKgM;
  return momentKgM === null || armM === null ? null : momentKgM + weightKg * armM;
}

function addWeight(load: ZeroFuelLoad, weightKg: number, arms: ItemArms, isExternal: boolean): ZeroFuelLoad {
  return {
    weightKg: load.weightKg + weightKg,
    externalKg: load.externalKg + (isExternal ? weightKg : 0),
    momentKgM: addMoment(load.momentKgM, weightKg, arms.armM),
    lateralMomentKgM: addMoment(load.lateralMomentKgM, weightKg, arms.lateralArmM),
  };
}

/** Sums the empty aircraft and every item of `itemsOnBoard` but fuel. */
export function sumZeroFuelLoad(
  aircraft: EmptyAircraft,
  model: StationModel,
  itemsOnBoard: readonly WeighedItem[],
): ZeroFuelLoad {
  let load: ZeroFuelLoad = {
    weightKg: aircraft.emptyWeightKg,
    externalKg: 0,
    momentKgM: aircraft.emptyWeightKg * aircraft.emptyArmM,
    lateralMomentKgM: aircraft.emptyWeightKg * aircraft.emptyLateralArmM,
  };
  for (const item of itemsOnBoard) {
    if (item.kind !== 'fuel') load = addWeight(load, item.weightKg, getItemArms(model, item), item.isExternal);
  }
  return load;
}

/** Applies a configuration's weight change, which acts on the centreline. */
export function addWeightChange(
  load: ZeroFuelLoad,
  { weightKg, armM }: { readonly weightKg: number; readonly armM: number },
): ZeroFuelLoad {
  return addWeight(load, weightKg, { armM, lateralArmM: 0 }, false);
}
