import type { AircraftModel } from '../../aircraft/mergeOperatorData';
import { findStationFaults } from '../../loading/stationFaults';
import { getItemArms } from '../../loading/stations';
import type { LoadItem } from '../../mission/mission';
import type { PlanContext } from '../planContext';
import type { PlanLoad, PlanState, PlanStep } from '../planStep';
import { isFlightStep } from '../sectors';
import type { WarningCause } from '../warningCause';
import { getStateWaypointIds, mergeFindings, type Finding } from './mergeFindings';

function findStationFindings({ items }: PlanLoad, waypointIds: readonly string[], model: AircraftModel): Finding[] {
  return findStationFaults(model, items).map((fault): Finding => {
    const { station, itemIds } = fault;
    if (fault.kind === 'sharedSeat') {
      const itemNames = items.filter(({ id }) => itemIds.includes(id)).map(({ name }) => name);
      return { cause: { kind: 'sharedSeat', waypointIds, station, itemNames }, key: station.id };
    }
    const { weightKg, maxWeightKg } = fault;
    return {
      cause: { kind: 'stationOverload', waypointIds, station, weightKg, maxWeightKg },
      key: station.id,
      magnitude: weightKg,
    };
  });
}

function lacksArm(item: LoadItem, model: AircraftModel): boolean {
  return item.kind !== 'fuel' && item.weightKg > 0 && getItemArms(model, item).armM === null;
}

function hasCrew({ items }: PlanLoad): boolean {
  return items.some(({ kind }) => kind === 'crew');
}

/** The crew can leave on the ground, so only states in flight count, or the take-off of a mission without a route. */
function listCrewlessStates(states: readonly PlanState[], steps: readonly PlanStep[]): PlanState[] {
  const flightStates = steps.filter(isFlightStep).flatMap(({ start, end }) => [start, end]);
  return (flightStates.length > 0 ? flightStates : states).filter(({ load }) => !hasCrew(load));
}

/** Checks each distinct load once, for all the waypoints at which it is on board. */
export function findLoadWarnings(
  states: readonly PlanState[],
  steps: readonly PlanStep[],
  { mission, model }: PlanContext,
): WarningCause[] {
  const waypointIdsByLoad = new Map<PlanLoad, string[]>();
  for (const state of states) {
    const waypointIds = waypointIdsByLoad.get(state.load) ?? [];
    waypointIds.push(...getStateWaypointIds(state, mission));
    waypointIdsByLoad.set(state.load, waypointIds);
  }

  const findings: Finding[] = [];
  waypointIdsByLoad.forEach((waypointIds, load) => {
    findings.push(...findStationFindings(load, waypointIds, model));
    if (load.zeroFuelLoad.momentKgM !== null) return;
    const itemNames = mission.loadItems.filter((item) => lacksArm(item, model)).map(({ name }) => name);
    findings.push({ cause: { kind: 'noItemArm', waypointIds, itemNames } });
  });
  if (![...waypointIdsByLoad.keys()].every(hasCrew)) {
    for (const state of listCrewlessStates(states, steps)) {
      findings.push({ cause: { kind: 'noCrew', waypointIds: getStateWaypointIds(state, mission) } });
    }
  }
  return mergeFindings(findings);
}
