import { computeExcessKg } from '../../loading/weightRounding';
import type { FuelBreakdown, MissionPlan } from '../missionPlan';
import type { PlanRow } from '../planRow';
import type { PlanState } from '../planStep';

export type WeightCase = 'planned' | 'worstCase';

export interface WeightExcess {
  readonly state: PlanState;
  /** Infinite outside the chart, where no weight passes. */
  readonly excessKg: number;
}

export function listMtowExcesses(states: readonly PlanState[], weightCase: WeightCase): WeightExcess[] {
  return states.map((state) => {
    const weightKg = weightCase === 'planned' ? state.weightKg : state.worstCaseWeightKg;
    return { state, excessKg: computeExcessKg(weightKg, state.balance.maxWeightKg) };
  });
}

/** The worst case includes the planned case, whose limit can be the lower one at a chart's edge. */
export function listHoverExcesses(rows: readonly PlanRow[], weightCase: WeightCase): WeightExcess[] {
  const checks = rows.flatMap((row) => row.estimate?.hoverChecks ?? []).filter(({ phase }) => phase !== 'flyOver');
  return checks.flatMap(({ state, assessment, worstCase }) =>
    (weightCase === 'planned' ? [assessment] : [assessment, worstCase?.assessment])
      .filter((candidate) => candidate?.verdict === 'fail')
      .map((failed) => ({ state, excessKg: -(failed?.marginKg ?? -Infinity) })),
  );
}

export function findGreatestExcessKg(excesses: readonly WeightExcess[]): number {
  return excesses.reduce((greatestKg, { excessKg }) => Math.max(greatestKg, excessKg), 0);
}

/** Keeps the excesses of the states that carry the fuel of `breakdown`. */
export function filterByBreakdown(excesses: readonly WeightExcess[], { steps }: FuelBreakdown): WeightExcess[] {
  const states = new Set(
    steps.flatMap(({ start, loaded, end, upliftKg }) => [start, loaded, upliftKg > 0 ? null : end]),
  );
  return excesses.filter(({ state }) => states.has(state));
}

export type ExcessLister = (plan: MissionPlan) => WeightExcess[];
