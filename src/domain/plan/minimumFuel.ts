import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../units/conversionFactors';
import type { PlanContext } from './planContext';
import type { PlanStep, TimeOnScene } from './planStep';

/** These two fields depend on later steps, so they are assigned once every step exists. */
export interface StepDraft extends PlanStep {
  minimumFuelKg: number | null;
  timeOnScene: TimeOnScene | null;
}

export function computeContingencyKg(tripFuelKg: number, { mission }: PlanContext): number {
  return (tripFuelKg * mission.settings.contingencyPct) / 100;
}

/** Covers the rest of the trip to the next uplift and, before a landing, the diversion to its alternate. */
export function computeMinimumFuelBeforeKg(step: PlanStep, context: PlanContext): number | null {
  const { fuelUsedKg, upliftKg, alternateLeg } = step;
  const minimumAfterBurnKg = upliftKg > 0 ? context.reserveFuelKg : step.minimumFuelKg;
  if (minimumAfterBurnKg === null) return null;

  const continuationKg = minimumAfterBurnKg + fuelUsedKg + computeContingencyKg(fuelUsedKg, context);
  if (!alternateLeg) return continuationKg;
  return alternateLeg.flight && Math.max(continuationKg, context.reserveFuelKg + alternateLeg.flight.fuelUsedKg);
}

function computeTimeOnScene({ kind, end, fuelBurnKgPerH, minimumFuelKg }: PlanStep): TimeOnScene | null {
  if (minimumFuelKg === null || (kind !== 'hover' && kind !== 'sarPattern')) return null;

  const extraTimeMin = ((end.fuelKg - minimumFuelKg) / fuelBurnKgPerH) * MINUTES_PER_HOUR;
  return { extraTimeMin, leaveAtMs: Math.floor(end.timeMs + extraTimeMin * MS_PER_MINUTE), leaveFuelKg: minimumFuelKg };
}

/** Works backwards from the reserve at the final landing. */
export function assignMinimumFuel(steps: readonly StepDraft[], context: PlanContext): void {
  let minimumFuelKg = context.schedule.failure ? null : context.reserveFuelKg;
  for (const step of [...steps].reverse()) {
    step.minimumFuelKg = minimumFuelKg;
    step.timeOnScene = computeTimeOnScene(step);
    minimumFuelKg = computeMinimumFuelBeforeKg(step, context);
  }
}
