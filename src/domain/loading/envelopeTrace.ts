import type { MissionPlan } from '../plan/missionPlan';
import type { Balance } from './assessBalance';

export type EnvelopeAxis = 'longitudinal' | 'lateral';

export interface EnvelopeTrace {
  /** In the order flown. */
  readonly points: readonly Balance[];
  /** One for each load, in the order flown. */
  readonly zeroFuelPoints: readonly Balance[];
}

export function getEnvelopeTrace(plan: Pick<MissionPlan, 'takeOff' | 'states'>): EnvelopeTrace {
  const states = plan.states.length > 0 ? plan.states : [plan.takeOff];
  return {
    points: states.map((state) => state.balance),
    zeroFuelPoints: [...new Set(states.map((state) => state.load.zeroFuelBalance))],
  };
}

export function isOutsideEnvelope(balance: Balance, axis: EnvelopeAxis): boolean {
  return balance[axis] !== 'inside' && balance[axis] !== 'noData';
}

export function summarizeEnvelopeTrace(trace: EnvelopeTrace, axis: EnvelopeAxis): 'inside' | 'outside' | 'noData' {
  const balances = [...trace.points, ...trace.zeroFuelPoints];
  if (balances.some((balance) => isOutsideEnvelope(balance, axis))) return 'outside';
  return balances.length > 0 && balances.every((balance) => balance[axis] === 'inside') ? 'inside' : 'noData';
}
