import { computeExcessKg, WEIGHT_TOLERANCE_KG } from '../../loading/weightRounding';
import type { LandingAction } from '../../mission/legAction';
import { getStartFuelKg } from '../../mission/loadEdits';
import { getFuelBeforeUpliftKg } from '../fuelTrace';
import type { FuelBreakdown } from '../missionPlan';
import type { PlanContext } from '../planContext';
import type { FuelAboveCapacity, FuelShortfall, WarningCause } from '../warningCause';

/** Reports only the most severe of the three shortfalls, because the same fuel clears them all. */
function findShortfall(breakdown: FuelBreakdown, { mission }: PlanContext): FuelShortfall[] {
  const { steps, refuelAction, onBoardKg, minimumKg, reserveKg, extraKg, fromWaypointIndex } = breakdown;
  const isExhausted = (fuelKg: number): boolean => fuelKg <= WEIGHT_TOLERANCE_KG;
  const isBelowReserve = (fuelKg: number): boolean => isExhausted(fuelKg) || fuelKg < reserveKg - WEIGHT_TOLERANCE_KG;
  const lastStep = steps[steps.length - 1];
  const lowestFuelKg = lastStep ? getFuelBeforeUpliftKg(lastStep) : onBoardKg;

  function createShortfall(kind: FuelShortfall['kind'], waypointIndexes: ReadonlySet<number>): FuelShortfall {
    const waypointIds = mission.waypoints.filter(({ seq }) => waypointIndexes.has(seq)).map(({ id }) => id);
    return { kind, waypointIds, refuelAction, onBoardKg, minimumKg, reserveKg, lowestFuelKg };
  }

  if (isBelowReserve(lowestFuelKg)) {
    const lowSteps = steps.filter((step) => isBelowReserve(getFuelBeforeUpliftKg(step)));
    const kind = isExhausted(lowestFuelKg) ? 'fuelExhausted' : 'fuelBelowReserve';
    return [createShortfall(kind, new Set(lowSteps.map((step) => step.waypointIndex)))];
  }
  return extraKg < -WEIGHT_TOLERANCE_KG ? [createShortfall('belowMinimumFuel', new Set([fromWaypointIndex]))] : [];
}

function findExcess(
  onBoardKg: number,
  refuelAction: LandingAction | null,
  { mission, aircraft }: PlanContext,
): FuelAboveCapacity[] {
  const capacityKg = aircraft.maxFuelKg;
  if (computeExcessKg(onBoardKg, capacityKg) === 0) return [];

  const waypointIds = refuelAction ? [refuelAction.waypointId] : mission.waypoints.slice(0, 1).map(({ id }) => id);
  return [{ kind: 'fuelAboveCapacity', waypointIds, refuelAction, onBoardKg, capacityKg }];
}

export function findFuelWarnings(breakdowns: readonly FuelBreakdown[], context: PlanContext): WarningCause[] {
  return [
    ...breakdowns.flatMap((breakdown) => findShortfall(breakdown, context)),
    ...findExcess(getStartFuelKg(context.mission), null, context),
    ...breakdowns.flatMap(({ onBoardKg, refuelAction }) =>
      refuelAction ? findExcess(onBoardKg, refuelAction, context) : [],
    ),
  ];
}
