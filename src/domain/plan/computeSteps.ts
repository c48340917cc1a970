import { assessBalance } from '../loading/assessBalance';
import { getStartFuelKg } from '../mission/loadEdits';
import { MINUTES_PER_HOUR, MS_PER_SECOND } from '../units/conversionFactors';
import { computeAlternateLeg } from './alternateLeg';
import { assignMinimumFuel, type StepDraft } from './minimumFuel';
import type { PlanContext } from './planContext';
import { createLoadPlanner } from './planLoad';
import type { PlanLoad, PlanState, PlanStep } from './planStep';
import { computeWorstCaseBurnFraction, WORST_CASE_BURN_FRACTION } from './worstCase';

interface FuelLevel {
  readonly plannedKg: number;
  readonly worstCaseKg: number;
}

function burnFuel({ plannedKg, worstCaseKg }: FuelLevel, usedKg: number, worstCaseFraction: number): FuelLevel {
  return { plannedKg: plannedKg - usedKg, worstCaseKg: worstCaseKg - usedKg * worstCaseFraction };
}

/** An aircraft that has more than `fillToKg` keeps it. */
function fillFuel(level: FuelLevel, fillToKg: number | null): FuelLevel {
  if (fillToKg === null) return level;
  return { plannedKg: Math.max(level.plannedKg, fillToKg), worstCaseKg: Math.max(level.worstCaseKg, fillToKg) };
}

/** Carries fuel, load, weight and balance through the schedule. */
export function computeSteps(context: PlanContext): { takeOff: PlanState; steps: PlanStep[] } {
  const { mission, aircraft, model, schedule, resolveWeather } = context;
  const { departureLoad, applyAction } = createLoadPlanner(mission, aircraft, model);

  function createState(waypointIndex: number, timeMs: number, level: FuelLevel, load: PlanLoad): PlanState {
    const fuelOnBoardKg = Math.max(0, level.plannedKg);
    const balance = assessBalance(model, load.zeroFuelLoad, fuelOnBoardKg);
    return {
      waypointIndex,
      timeMs: Math.round(timeMs / MS_PER_SECOND) * MS_PER_SECOND,
      fuelKg: level.plannedKg,
      weightKg: balance.weightKg,
      worstCaseWeightKg: balance.weightKg + Math.max(0, level.worstCaseKg - fuelOnBoardKg),
      balance,
      load,
    };
  }

  const startFuelKg = getStartFuelKg(mission);
  const startLevel = { plannedKg: startFuelKg, worstCaseKg: startFuelKg };
  let level = burnFuel(startLevel, mission.settings.taxiFuelKg, WORST_CASE_BURN_FRACTION);
  const takeOff = createState(0, Date.parse(mission.departureAt), level, departureLoad);
  const steps: StepDraft[] = [];
  let start = takeOff;

  for (const entry of schedule.entries) {
    const { activity, durationMin, distanceNm, flights, endTimeMs } = entry;
    const { kind, action, fuelBurnKgPerH } = activity;
    const waypointIndex = activity.location.waypoint.seq;
    const fuelUsedKg = (fuelBurnKgPerH * durationMin) / MINUTES_PER_HOUR;
    const burnedLevel = burnFuel(level, fuelUsedKg, computeWorstCaseBurnFraction(entry, mission.waypoints));
    const endLevel = fillFuel(burnedLevel, action?.kind === 'landing' ? action.params.fillToFuelKg : null);
    const { itemsOn, itemsOff, loadedLoad, endLoad } = applyAction(start.load, action);
    const end = createState(waypointIndex, endTimeMs, endLevel, endLoad);
    const cruiseBurnKgPerH = start.load.configuration?.fuelBurnKgPerH ?? model.fuelBurnKgPerH;

    steps.push({
      kind,
      waypointIndex,
      action,
      flights,
      distanceNm,
      durationMin,
      fuelBurnKgPerH,
      fuelUsedKg,
      upliftKg: endLevel.plannedKg - burnedLevel.plannedKg,
      itemsOn,
      itemsOff,
      start,
      loaded: kind === 'hover' && loadedLoad ? createState(waypointIndex, start.timeMs, level, loadedLoad) : null,
      end,
      alternateLeg: computeAlternateLeg(activity, start.timeMs, cruiseBurnKgPerH, resolveWeather),
      minimumFuelKg: null,
      timeOnScene: null,
    });
    start = end;
    level = endLevel;
  }

  assignMinimumFuel(steps, context);
  return { takeOff, steps };
}

/** Returns `first`, then every later state of `steps`. */
export function listStates(first: PlanState, steps: readonly PlanStep[]): PlanState[] {
  const states = [first];
  for (const { loaded, end } of steps) {
    if (loaded) states.push(loaded);
    states.push(end);
  }
  return states;
}
