import { mergeOperatorData } from '../aircraft/mergeOperatorData';
import { buildRoutePath } from '../route/routePath';
import { MINUTES_PER_HOUR } from '../units/conversionFactors';
import { listActivities } from './activities';
import { computeLegs } from './computeLegs';
import { computeRows } from './computeRows';
import { computeSteps, listStates } from './computeSteps';
import { computeTotals } from './computeTotals';
import { computeFuelBreakdowns } from './fuelBreakdowns';
import type { MissionPlan, PlanInput } from './missionPlan';
import type { PlanContext } from './planContext';
import { createPlanWarnings } from './planWarning';
import { resolveWaypoints } from './routeAltitudes';
import { assignRowStatuses } from './rowStatus';
import { computeSchedule } from './schedule';
import { computeSectors } from './sectors';
import { findBalanceWarnings } from './warnings/findBalanceWarnings';
import { findFuelWarnings } from './warnings/findFuelWarnings';
import { findLoadWarnings } from './warnings/findLoadWarnings';
import { findPerformanceWarnings } from './warnings/findPerformanceWarnings';
import { findRouteWarnings } from './warnings/findRouteWarnings';
import { createWeatherResolver } from './weatherResolver';

/** The one source of a mission's times, fuel, weights, margins and warnings. See docs/computation-rules.md. */
export function computeMissionPlan({ mission, aircraft, typeModel, weather, terrain }: PlanInput): MissionPlan {
  const model = mergeOperatorData(aircraft, typeModel);
  const route = resolveWaypoints(mission.waypoints, terrain);
  const resolveWeather = createWeatherResolver(mission.manualWeather, weather, route[0]?.groundElevationFt ?? null);
  const activities = listActivities(route, buildRoutePath(mission.waypoints), aircraft, model);
  const schedule = computeSchedule(activities, Date.parse(mission.departureAt), aircraft, resolveWeather);
  const reserveFuelKg = (mission.settings.reserveMin * model.fuelBurnKgPerH) / MINUTES_PER_HOUR;
  const context: PlanContext = { mission, aircraft, model, route, schedule, reserveFuelKg, resolveWeather };

  const legs = computeLegs(activities, context);
  const { takeOff, steps } = computeSteps(context);
  const states = listStates(takeOff, steps);
  const sectors = computeSectors(takeOff, steps, context);
  const fuelBreakdowns = computeFuelBreakdowns(steps, context);
  const rows = computeRows({ legs, steps, takeOff, sectors }, context);
  const totals = computeTotals({ rows, legs, steps, takeOff, sectors }, context);

  const warnings = createPlanWarnings([
    ...findRouteWarnings(rows, weather !== null, context),
    ...findFuelWarnings(fuelBreakdowns, context),
    ...findBalanceWarnings(states, context),
    ...findLoadWarnings(states, steps, context),
    ...findPerformanceWarnings(rows, model),
  ]);
  assignRowStatuses(rows, warnings);

  return {
    mission,
    aircraft,
    typeModel,
    weather,
    terrain,
    model,
    rows,
    legs,
    steps,
    takeOff,
    states,
    sectors,
    fuelBreakdowns,
    totals,
    warnings,
  };
}
