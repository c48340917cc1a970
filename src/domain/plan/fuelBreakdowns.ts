import { sumBy } from '../collections/sumBy';
import type { LandingAction } from '../mission/legAction';
import { MINUTES_PER_HOUR } from '../units/conversionFactors';
import { computeContingencyKg, computeMinimumFuelBeforeKg } from './minimumFuel';
import type { FuelBreakdown } from './missionPlan';
import type { PlanContext } from './planContext';
import type { PlanStep } from './planStep';

function computeBreakdown(
  steps: readonly PlanStep[],
  refuelAction: LandingAction | null,
  context: PlanContext,
): FuelBreakdown | null {
  const [firstStep] = steps;
  const lastStep = steps[steps.length - 1];
  if (!firstStep || !lastStep) return null;
  const takeOffMinimumKg = computeMinimumFuelBeforeKg(firstStep, context);
  if (takeOffMinimumKg === null) return null;

  const { fuelKg, waypointIndex } = firstStep.start;
  const taxiKg = refuelAction ? 0 : context.mission.settings.taxiFuelKg;
  const tripKg = sumBy(steps, (step) => step.fuelUsedKg);
  const contingencyKg = computeContingencyKg(tripKg, context);
  const reserveKg = context.reserveFuelKg;
  // The alternate of an intermediate landing adds only what it needs beyond the rest of the trip.
  const hasAlternate = steps.some((step) => step.alternateLeg !== null);
  const alternateKg = hasAlternate ? Math.max(0, takeOffMinimumKg - tripKg - contingencyKg - reserveKg) : 0;

  return {
    fromWaypointIndex: waypointIndex,
    toWaypointIndex: lastStep.waypointIndex,
    refuelAction,
    steps,
    onBoardKg: fuelKg + taxiKg,
    taxiKg,
    tripKg,
    contingencyKg,
    alternateKg,
    reserveKg,
    extraKg: fuelKg - takeOffMinimumKg,
    minimumKg: takeOffMinimumKg + taxiKg,
    enduranceMin: (Math.max(0, fuelKg) / context.model.fuelBurnKgPerH) * MINUTES_PER_HOUR,
  };
}

/** One for the departure and one for each uplift. A part that has a leg that cannot be flown has none. */
export function computeFuelBreakdowns(steps: readonly PlanStep[], context: PlanContext): FuelBreakdown[] {
  const breakdowns: FuelBreakdown[] = [];
  let refuelAction: LandingAction | null = null;
  let startIndex = 0;

  steps.forEach(({ upliftKg, action }, index) => {
    if (upliftKg === 0 && index < steps.length - 1) return;

    const breakdown = computeBreakdown(steps.slice(startIndex, index + 1), refuelAction, context);
    if (breakdown) breakdowns.push(breakdown);
    refuelAction = action?.kind === 'landing' ? action : null;
    startIndex = index + 1;
  });
  return breakdowns;
}
