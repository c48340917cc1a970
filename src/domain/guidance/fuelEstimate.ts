import { MS_PER_HOUR } from '../units/conversionFactors';

/** Fuel on board by dead reckoning. It changes only with the burn rate, so it also covers time without the app. */
export interface FuelEstimate {
  /** From the plan or the gauge. */
  readonly enteredFuelKg: number;
  /** Burned between that entry and `updatedAtMs`. */
  readonly burnedKg: number;
  readonly burnKgPerH: number;
  readonly updatedAtMs: number;
}

export function createFuelEstimate(fuelKg: number, burnKgPerH: number, nowMs: number): FuelEstimate {
  return { enteredFuelKg: fuelKg, burnedKg: 0, burnKgPerH, updatedAtMs: nowMs };
}

function computeBurnedFuelKg(estimate: FuelEstimate, nowMs: number): number {
  const elapsedH = Math.max(0, nowMs - estimate.updatedAtMs) / MS_PER_HOUR;
  return Math.min(estimate.enteredFuelKg, estimate.burnedKg + estimate.burnKgPerH * elapsedH);
}

export function computeFuelOnBoardKg(estimate: FuelEstimate, nowMs: number): number {
  return estimate.enteredFuelKg - computeBurnedFuelKg(estimate, nowMs);
}

export function setBurnRate(estimate: FuelEstimate, burnKgPerH: number, nowMs: number): FuelEstimate {
  return { ...estimate, burnedKg: computeBurnedFuelKg(estimate, nowMs), burnKgPerH, updatedAtMs: nowMs };
}
