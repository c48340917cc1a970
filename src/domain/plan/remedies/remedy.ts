import { saveAction } from '../../mission/actionEdits';
import type { LandingAction } from '../../mission/legAction';
import { setStartFuelKg } from '../../mission/loadEdits';
import type { Mission } from '../../mission/mission';
import { raiseToSafeAltitude } from '../../mission/profileEdits';
import { updateConstraint } from '../../mission/waypointEdits';
import type { BelowSafeAltitudeWarning } from '../../terrain/terrainWarning';

export interface FuelChange {
  /** Null is the fuel at engine start. */
  readonly refuelAction: LandingAction | null;
  readonly fuelKg: number;
  /** Negative for a reduction. */
  readonly changeKg: number;
}

export interface FuelRemedy {
  readonly kind: 'changeFuel';
  readonly changes: readonly FuelChange[];
  /** The least fuel above the reserve after a reduction for weight; null for other changes. */
  readonly aboveReserveKg: number | null;
  /** True when the worst case needs a greater reduction than the excess that the warning states. */
  readonly isSizedForWorstCase: boolean;
}

export interface PayloadRemedy extends Pick<FuelRemedy, 'isSizedForWorstCase'> {
  readonly kind: 'reducePayload';
  readonly payloadKg: number;
  readonly payloadAtMinimumFuelKg: number;
}

/** A remedy that is one edit of the mission. */
export type EditRemedy =
  | FuelRemedy
  | { readonly kind: 'raiseAltitude'; readonly conflict: BelowSafeAltitudeWarning }
  | { readonly kind: 'moveDeparture'; readonly departureAtMs: number }
  | { readonly kind: 'acceptArrival'; readonly waypointId: string; readonly arrivalAtMs: number }
  | { readonly kind: 'reduceSpeed'; readonly waypointIds: readonly string[]; readonly speedKt: number };

/** A remedy that needs the pilot's choice or entry. */
type EntryRemedy = PayloadRemedy | { readonly kind: 'enterTemperature'; readonly waypointIds: readonly string[] };

export type Remedy = EditRemedy | EntryRemedy;

export function applyFuelChange(mission: Mission, { refuelAction, fuelKg }: FuelChange): Mission {
  if (!refuelAction) return setStartFuelKg(mission, fuelKg);
  return saveAction(mission, { ...refuelAction, params: { ...refuelAction.params, fillToFuelKg: fuelKg } });
}

export function applyRemedy(mission: Mission, remedy: EditRemedy): Mission {
  switch (remedy.kind) {
    case 'changeFuel':
      return remedy.changes.reduce(applyFuelChange, mission);
    case 'raiseAltitude':
      return raiseToSafeAltitude(mission, remedy.conflict);
    case 'moveDeparture':
      return { ...mission, departureAt: new Date(remedy.departureAtMs).toISOString() };
    case 'acceptArrival':
      return updateConstraint(mission, remedy.waypointId, { timeAt: new Date(remedy.arrivalAtMs).toISOString() });
    case 'reduceSpeed':
      return remedy.waypointIds.reduce(
        (edited, id) => updateConstraint(edited, id, { speedKt: remedy.speedKt }),
        mission,
      );
  }
}
