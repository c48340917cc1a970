import { WEIGHT_TOLERANCE_KG } from '../loading/weightRounding';
import { setStartFuelKg } from '../mission/loadEdits';
import { computeMissionPlan } from './computeMissionPlan';
import type { FuelBreakdown, MissionPlan, PlanInput } from './missionPlan';
import {
  filterByBreakdown,
  findGreatestExcessKg,
  listHoverExcesses,
  listMtowExcesses,
  type WeightExcess,
} from './remedies/weightExcess';

export interface MaximumFuel {
  readonly fuelKg: number;
  readonly limitedBy: 'capacity' | 'mtow' | 'hover';
}

function computePlanWithStartFuel(input: PlanInput, fuelKg: number): MissionPlan {
  return computeMissionPlan({ ...input, mission: setStartFuelKg(input.mission, fuelKg) });
}

/** Fuel that reaches zero is an error, so a mission without a reserve gets one more kilogram. */
export function roundUpMinimumFuelKg({ minimumKg, reserveKg }: Pick<FuelBreakdown, 'minimumKg' | 'reserveKg'>): number {
  return Math.ceil(minimumKg - WEIGHT_TOLERANCE_KG) + (reserveKg === 0 ? 1 : 0);
}

/** The least fuel at engine start that keeps minimum fuel. It can exceed the capacity. Null without a flyable route. */
export function computeMinimumStartFuelKg(input: PlanInput): number | null {
  // A "fill to" is an uplift only if the aircraft lands with less, so the minimum can rise with the start fuel.
  let fuelKg = 0;
  for (;;) {
    const [breakdown] = computePlanWithStartFuel(input, fuelKg).fuelBreakdowns;
    if (!breakdown || breakdown.refuelAction) return null;

    const minimumKg = roundUpMinimumFuelKg(breakdown);
    if (minimumKg <= fuelKg) return fuelKg;
    fuelKg = minimumKg;
  }
}

/**
 * The most fuel at engine start that capacity, MTOW and the hover limits allow up to the first uplift. A hover limit
 * that minimum fuel already exceeds is left out: first its worst case, then its planned case.
 */
export function computeMaximumStartFuel(input: PlanInput): MaximumFuel {
  const capacityKg = input.aircraft.maxFuelKg;
  const { states, rows, fuelBreakdowns } = computePlanWithStartFuel(input, capacityKg);
  const [breakdown] = fuelBreakdowns;
  const computeAllowedFuelKg = (excesses: readonly WeightExcess[]): number =>
    capacityKg - findGreatestExcessKg(breakdown ? filterByBreakdown(excesses, breakdown) : excesses);

  const mtowFuelKg = Math.max(0, computeAllowedFuelKg(listMtowExcesses(states, 'worstCase')));
  const minimumKg = computeMinimumStartFuelKg(input) ?? 0;
  const hoverFuelKg = [listHoverExcesses(rows, 'worstCase'), listHoverExcesses(rows, 'planned')]
    .map(computeAllowedFuelKg)
    .find((fuelKg) => fuelKg >= minimumKg);

  if (hoverFuelKg !== undefined && hoverFuelKg < mtowFuelKg) return { fuelKg: hoverFuelKg, limitedBy: 'hover' };
  return { fuelKg: mtowFuelKg, limitedBy: mtowFuelKg < capacityKg ? 'mtow' : 'capacity' };
}
