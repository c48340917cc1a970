import { computeFuelArms } from '../../../domain/loading/assessBalance';
import { findStation, getItemArms, type ItemArms } from '../../../domain/loading/stations';
import type { PlanLoad, PlanState } from '../../../domain/plan/planStep';
import { type DocumentContext, t } from '../documentContext';

export interface WeightEntry extends ItemArms {
  readonly name: string;
  /** The seat or station, or the quantity of fuel in its own unit. */
  readonly station: string;
  readonly weightKg: number;
}

export function createEmptyAircraftEntry({ plan: { aircraft } }: DocumentContext): WeightEntry {
  return {
    name: t('balance.emptyAircraft'),
    station: '',
    weightKg: aircraft.emptyWeightKg,
    armM: aircraft.emptyArmM,
    lateralArmM: aircraft.emptyLateralArmM,
  };
}

export function createFuelEntry(
  name: string,
  { balance: { fuelKg } }: PlanState,
  context: DocumentContext,
): WeightEntry {
  const { plan, getUnit, formatQuantity } = context;
  const { armM, lateralArmM } = computeFuelArms(plan.model.fuelArms, fuelKg);
  const hasOwnUnit = getUnit('fuel').id !== getUnit('weight').id;
  return {
    name,
    station: hasOwnUnit ? formatQuantity('fuel', fuelKg, { rounding: 'down' }) : '',
    weightKg: fuelKg,
    armM,
    lateralArmM,
  };
}

/** Keyed by the load item or the configuration, whose identity is the same in every load that holds it. */
function mapLoadEntries(
  { items, configuration }: PlanLoad,
  { plan: { model } }: DocumentContext,
): Map<object, WeightEntry> {
  const entries = new Map<object, WeightEntry>();
  for (const item of items) {
    const { armM, lateralArmM } = getItemArms(model, item);
    const station = findStation(model, item.seat)?.name ?? '';
    entries.set(item, { name: item.name, station, weightKg: item.weightKg, armM, lateralArmM });
  }
  if (configuration?.weightChange) {
    entries.set(configuration, {
      ...configuration.weightChange,
      name: configuration.name,
      station: '',
      lateralArmM: 0,
    });
  }
  return entries;
}

export function listLoadEntries(load: PlanLoad, context: DocumentContext): WeightEntry[] {
  return [...mapLoadEntries(load, context).values()];
}

/** Lists what comes on and goes off between consecutive `states`. What goes off has a negative weight. */
export function listChangeEntries(states: readonly PlanState[], context: DocumentContext): WeightEntry[] {
  return states.flatMap(({ load, waypointIndex }, stateIndex) => {
    const previousLoad = states[stateIndex - 1]?.load ?? load;
    if (previousLoad === load) return [];
    const [before, after] = [mapLoadEntries(previousLoad, context), mapLoadEntries(load, context)];
    const createChange = (entry: WeightEntry, direction: 'on' | 'off'): WeightEntry => ({
      ...entry,
      name: t(`balance.${direction}`, { name: entry.name, waypoint: context.getWaypointName(waypointIndex) }),
      weightKg: direction === 'on' ? entry.weightKg : -entry.weightKg,
    });
    return [
      ...[...before].filter(([key]) => !after.has(key)).map(([, entry]) => createChange(entry, 'off')),
      ...[...after].filter(([key]) => !before.has(key)).map(([, entry]) => createChange(entry, 'on')),
    ];
  });
}
