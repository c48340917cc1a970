import type { MissionPlan } from './missionPlan';
import type { PlanState, PlanStep } from './planStep';

export type FuelPoint = Pick<PlanState, 'timeMs' | 'fuelKg'>;

export function getFuelBeforeUpliftKg({ end, upliftKg }: PlanStep): number {
  return end.fuelKg - upliftKg;
}

/** The vertices of fuel against time, with one where the tanks run dry and two at each uplift. */
export function listFuelPoints({ takeOff, steps }: MissionPlan): FuelPoint[] {
  const points: FuelPoint[] = [takeOff];
  for (const step of steps) {
    const { start, end, fuelUsedKg, upliftKg } = step;
    const fuelKg = getFuelBeforeUpliftKg(step);
    if (start.fuelKg > 0 && fuelKg < 0) {
      points.push({ timeMs: start.timeMs + (start.fuelKg / fuelUsedKg) * (end.timeMs - start.timeMs), fuelKg: 0 });
    }
    if (upliftKg > 0) points.push({ timeMs: end.timeMs, fuelKg });
    points.push(end);
  }
  return points;
}
