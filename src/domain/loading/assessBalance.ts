import type { EnvelopeVertex, FuelArm, LateralEnvelope } from '../aircraft/loadingData';
import type { TypeModel } from '../aircraft/typeModel';
import { memoizeByIdentity } from '../collections/memoizeByIdentity';
import { interpolateAxis } from '../performance/lookupTable';
import { getEnvelopePolygon, getLateralPolygon, locateInPolygon, type PolygonPosition } from './envelopePolygon';
import type { ItemArms } from './stations';
import { computeExcessKg } from './weightRounding';
import { addMoment, type ZeroFuelLoad } from './zeroFuelLoad';

/** The last row of a fuel arm table also holds this far above it, for a capacity that was rounded on entry. */
export const FUEL_ARM_TOLERANCE_KG = 1;

export type LongitudinalPosition = 'inside' | 'forward' | 'aft' | 'overweight' | 'underweight' | 'noData';
/** `outside` is beyond the lateral envelope on its other axis: the weight or the longitudinal CG. */
export type LateralPosition = 'inside' | 'left' | 'right' | 'outside' | 'noData';

export interface Balance {
  readonly weightKg: number;
  readonly fuelKg: number;
  readonly armM: number | null;
  readonly lateralArmM: number | null;
  readonly maxWeightKg: number;
  readonly overweightKg: number;
  readonly longitudinal: LongitudinalPosition;
  readonly lateral: LateralPosition;
}

export type BalanceModel = Pick<
  TypeModel,
  'mtowKg' | 'envelope' | 'lateralEnvelope' | 'externalLoadLimits' | 'fuelArms'
>;

const LONGITUDINAL_POSITIONS: Record<PolygonPosition, LongitudinalPosition> = {
  inside: 'inside',
  left: 'forward',
  right: 'aft',
  above: 'overweight',
  below: 'underweight',
};

const LATERAL_POSITIONS: Record<PolygonPosition, LateralPosition> = {
  inside: 'inside',
  left: 'left',
  right: 'right',
  above: 'outside',
  below: 'outside',
};

const getFuelQuantitiesKg = memoizeByIdentity((fuelArms: readonly FuelArm[]) => fuelArms.map((row) => row.fuelKg));

export function computeFuelArms(fuelArms: readonly FuelArm[], fuelKg: number): ItemArms {
  const firstRow = fuelArms[0];
  const lastRow = fuelArms[fuelArms.length - 1];
  if (firstRow && fuelKg <= firstRow.fuelKg) return firstRow;
  if (lastRow && fuelKg >= lastRow.fuelKg && fuelKg <= lastRow.fuelKg + FUEL_ARM_TOLERANCE_KG) return lastRow;
  const quantitiesKg = getFuelQuantitiesKg(fuelArms);
  return {
    armM: interpolateAxis(quantitiesKg, fuelKg, (index) => fuelArms[index]?.armM),
    lateralArmM: interpolateAxis(quantitiesKg, fuelKg, (index) => fuelArms[index]?.lateralArmM),
  };
}

function locateInEnvelope(
  envelope: readonly EnvelopeVertex[],
  armM: number | null,
  weightKg: number,
): LongitudinalPosition {
  if (envelope.length === 0 || armM === null) return 'noData';
  return LONGITUDINAL_POSITIONS[locateInPolygon(getEnvelopePolygon(envelope), armM, weightKg)];
}

function locateInLateralEnvelope(
  envelope: LateralEnvelope | null,
  { armM, lateralArmM }: ItemArms,
  weightKg: number,
): LateralPosition {
  if (!envelope || lateralArmM === null) return 'noData';
  const ordinate = envelope.axis === 'weight' ? weightKg : armM;
  if (ordinate === null) return 'noData';
  return LATERAL_POSITIONS[locateInPolygon(getLateralPolygon(envelope), lateralArmM, ordinate)];
}

/** Adds `fuelKg` to `load` and checks the result. A hook load adds the type's restrictions and relaxes no limit. */
export function assessBalance(model: BalanceModel, load: ZeroFuelLoad, fuelKg: number): Balance {
  const weightKg = load.weightKg + fuelKg;
  const fuelArms = computeFuelArms(model.fuelArms, fuelKg);
  const momentKgM = addMoment(load.momentKgM, fuelKg, fuelArms.armM);
  const lateralMomentKgM = addMoment(load.lateralMomentKgM, fuelKg, fuelArms.lateralArmM);
  const armM = momentKgM === null ? null : momentKgM / weightKg;
  const lateralArmM = lateralMomentKgM === null ? null : lateralMomentKgM / weightKg;

  let maxWeightKg = model.mtowKg;
  let longitudinal = locateInEnvelope(model.envelope, armM, weightKg);
  if (load.externalKg > 0 && model.externalLoadLimits) {
    maxWeightKg = Math.min(maxWeightKg, model.externalLoadLimits.maxInternalWeightKg + load.externalKg);
    if (longitudinal === 'inside') longitudinal = locateInEnvelope(model.externalLoadLimits.envelope, armM, weightKg);
  }

  return {
    weightKg,
    fuelKg,
    armM,
    lateralArmM,
    maxWeightKg,
    overweightKg: computeExcessKg(weightKg, maxWeightKg),
    longitudinal,
    lateral: locateInLateralEnvelope(model.lateralEnvelope, { armM, lateralArmM }, weightKg),
  };
}
