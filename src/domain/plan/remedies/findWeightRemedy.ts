import { sumWeightKg } from '../../loading/stations';
import { roundLimitDown, WEIGHT_TOLERANCE_KG } from '../../loading/weightRounding';
import { computeMissionPlan } from '../computeMissionPlan';
import type { FuelBreakdown, MissionPlan } from '../missionPlan';
import type { HoverLimit, HoverWorstCaseCause, OverMtow } from '../warningCause';
import { applyFuelChange, type FuelChange, type FuelRemedy, type PayloadRemedy, type Remedy } from './remedy';
import {
  filterByBreakdown,
  findGreatestExcessKg,
  listHoverExcesses,
  listMtowExcesses,
  type ExcessLister,
  type WeightCase,
  type WeightExcess,
} from './weightExcess';

type WeightWarning = OverMtow | HoverLimit | HoverWorstCaseCause;

function createExcessLister({ kind, waypointIds }: WeightWarning, weightCase: WeightCase): ExcessLister {
  const namedIds = new Set(waypointIds);
  return (plan) => {
    const rows = plan.rows.filter(({ waypoint }) => namedIds.has(waypoint.id));
    if (kind !== 'overMtow') return listHoverExcesses(rows, weightCase);
    return listMtowExcesses(
      rows.flatMap((row) => row.estimate?.states ?? []),
      weightCase,
    );
  };
}

/** The most fuel that can remain on landing at the end of `breakdown`. */
function getWorstCaseRemainderKg({ steps }: FuelBreakdown): number {
  const landing = steps[steps.length - 1]?.start;
  return landing ? landing.worstCaseWeightKg - landing.load.zeroFuelLoad.weightKg : 0;
}

/** Works backwards, because a lower "fill to" has an effect only if the aircraft lands with less than that. */
function listFuelReductions({ fuelBreakdowns }: MissionPlan, excesses: readonly WeightExcess[]): FuelChange[] {
  const changes: FuelChange[] = [];
  let maxRemainderKg = Infinity;
  for (const breakdown of [...fuelBreakdowns].reverse()) {
    const surplusKg = Math.ceil(getWorstCaseRemainderKg(breakdown) - maxRemainderKg);
    const reductionKg = Math.max(findGreatestExcessKg(filterByBreakdown(excesses, breakdown)), surplusKg);
    const fuelKg = breakdown.onBoardKg - reductionKg;
    if (reductionKg > 0) changes.unshift({ refuelAction: breakdown.refuelAction, fuelKg, changeKg: -reductionKg });
    maxRemainderKg = reductionKg > 0 ? fuelKg : Infinity;
  }
  return changes;
}

function getBreakdownKey({ refuelAction, onBoardKg }: FuelBreakdown): string {
  return `${refuelAction?.id}:${onBoardKg}`;
}

/** The reduced mission is computed again, so a remedy is offered only when it is known to work. */
function findFuelReduction(
  plan: MissionPlan,
  listExcesses: ExcessLister,
): Omit<FuelRemedy, 'isSizedForWorstCase'> | null {
  const changes = listFuelReductions(plan, listExcesses(plan));
  if (changes.length === 0 || changes.some(({ fuelKg }) => fuelKg <= 0)) return null;

  const reduced = computeMissionPlan({ ...plan, mission: changes.reduce(applyFuelChange, plan.mission) });
  // Less fuel can turn a "fill to" into an uplift, which adds a breakdown that no change names.
  const originalKeys = new Set(plan.fuelBreakdowns.map(getBreakdownKey));
  const changedBreakdowns = reduced.fuelBreakdowns.filter((breakdown) => !originalKeys.has(getBreakdownKey(breakdown)));
  const keepsMinimumFuel = changedBreakdowns.every(
    ({ extraKg, onBoardKg, taxiKg, tripKg }) =>
      extraKg >= -WEIGHT_TOLERANCE_KG && onBoardKg > taxiKg + tripKg + WEIGHT_TOLERANCE_KG,
  );
  if (!keepsMinimumFuel || findGreatestExcessKg(listExcesses(reduced)) > 0) return null;

  const aboveReserveKg = Math.min(
    ...changedBreakdowns.map((part) => part.extraKg + part.contingencyKg + part.alternateKg),
  );
  return { kind: 'changeFuel', changes, aboveReserveKg: roundLimitDown(aboveReserveKg) };
}

/** Null when the payload on board is less than the weight to remove even with minimum fuel. */
function findPayloadReduction(
  plan: MissionPlan,
  listExcesses: ExcessLister,
): Omit<PayloadRemedy, 'isSizedForWorstCase'> | null {
  const excesses = listExcesses(plan);
  const excessesAtMinimumFuel = plan.fuelBreakdowns.flatMap((breakdown) =>
    filterByBreakdown(excesses, breakdown).map(({ state, excessKg }) => ({
      state,
      excessKg: excessKg - Math.max(0, roundLimitDown(breakdown.extraKg)),
    })),
  );
  const hasEnoughPayload = excessesAtMinimumFuel.every(
    ({ state, excessKg }) => excessKg <= sumWeightKg(state.load.items.filter(({ kind }) => kind !== 'crew')),
  );
  const payloadAtMinimumFuelKg = findGreatestExcessKg(excessesAtMinimumFuel);
  if (!hasEnoughPayload || payloadAtMinimumFuelKg === 0) return null;
  return { kind: 'reducePayload', payloadKg: findGreatestExcessKg(excesses), payloadAtMinimumFuelKg };
}

/**
 * The smallest fuel reduction that clears the worst case and keeps minimum fuel, or else the payload to leave behind.
 * Where nothing clears the worst case, the same is tried for the planned case.
 */
export function findWeightRemedy(plan: MissionPlan, warning: WeightWarning): Remedy | null {
  const weightCases: WeightCase[] = warning.kind === 'hoverWorstCase' ? ['worstCase'] : ['worstCase', 'planned'];
  const plannedExcessKg = findGreatestExcessKg(createExcessLister(warning, 'planned')(plan));
  for (const weightCase of weightCases) {
    const listExcesses = createExcessLister(warning, weightCase);
    const remedy = findFuelReduction(plan, listExcesses) ?? findPayloadReduction(plan, listExcesses);
    const isSizedForWorstCase = plannedExcessKg > 0 && findGreatestExcessKg(listExcesses(plan)) > plannedExcessKg;
    if (remedy) return { ...remedy, isSizedForWorstCase };
  }
  return null;
}
