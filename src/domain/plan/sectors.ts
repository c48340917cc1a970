import { sumBy } from '../collections/sumBy';
import type { LandingAction } from '../mission/legAction';
import type { PlanSector } from './missionPlan';
import type { PlanContext } from './planContext';
import type { PlanState, PlanStep } from './planStep';

/** A configuration change is made wherever the aircraft is, so it does not begin a sector. */
export function isFlightStep({ kind }: PlanStep): boolean {
  return kind !== 'landing' && kind !== 'configChange';
}

export function computeSectors(departure: PlanState, steps: readonly PlanStep[], context: PlanContext): PlanSector[] {
  const sectors: PlanSector[] = [];
  let flightSteps: PlanStep[] = [];
  let startAction: LandingAction | null = null;
  let state = departure;

  function closeSector(endAction: LandingAction | null, landing: PlanState | null, toWaypointIndex: number): void {
    const takeOff = flightSteps[0]?.start ?? state;
    sectors.push({
      index: sectors.length,
      fromWaypointIndex: takeOff.waypointIndex,
      toWaypointIndex,
      startAction,
      endAction,
      items: takeOff.load.items.concat(flightSteps.flatMap((step) => step.itemsOn)),
      distanceNm: sumBy(flightSteps, (step) => step.distanceNm),
      takeOff,
      landing,
    });
    flightSteps = [];
  }

  for (const step of steps) {
    if (isFlightStep(step)) flightSteps.push(step);
    if (step.action?.kind === 'landing') {
      if (flightSteps.length > 0) closeSector(step.action, state, step.waypointIndex);
      startAction = step.action;
    }
    state = step.end;
  }

  if (context.schedule.failure) {
    const nextLanding = context.route.find(
      ({ role, waypoint }) => role === 'landing' && waypoint.seq > state.waypointIndex,
    );
    closeSector(null, null, nextLanding?.waypoint.seq ?? state.waypointIndex);
  } else if (flightSteps.length > 0) {
    closeSector(null, state, state.waypointIndex);
  }
  return sectors;
}
