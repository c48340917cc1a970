import { assessCruisePower } from '../performance/power';
import { assessVne } from '../performance/vne';
import { computeSunTimes } from '../route/sunTimes';
import { isSiteRole } from '../route/waypointRole';
import { isInboundKind } from './activities';
import { listStates } from './computeSteps';
import { computeHoverCheck, selectWorseHoverCheck, type HoverEvent } from './hoverChecks';
import { computeCheckPower } from './hoverDetails';
import { indexByWaypoint } from './indexByWaypoint';
import { computeMinimumFuelBeforeKg } from './minimumFuel';
import type { MissionPlan } from './missionPlan';
import type { PlanContext } from './planContext';
import type { CheckStatus, CruiseCheck, PlanRow, RowEstimate } from './planRow';
import type { PlanAir, PlanState, PlanStep } from './planStep';
import { getWaypointAltFt, type ResolvedWaypoint } from './routeAltitudes';

type PlanFlight = Pick<MissionPlan, 'legs' | 'steps' | 'takeOff' | 'sectors'>;

/** The status follows from the warnings, which are found in the rows, so it is assigned afterwards. */
export interface RowDraft extends PlanRow {
  status: CheckStatus;
}

function createHoverEvent(phase: HoverEvent['phase'], action: HoverEvent['action'], state: PlanState): HoverEvent {
  return { waypointIndex: state.waypointIndex, phase, action, state };
}

function listHoverEvents({ steps, sectors }: PlanFlight): HoverEvent[] {
  const events: HoverEvent[] = [];
  for (const { startAction, takeOff, endAction, landing } of sectors) {
    events.push(createHoverEvent('takeOff', startAction, takeOff));
    if (landing) events.push(createHoverEvent('landing', endAction, landing));
  }
  for (const { action, start, loaded } of steps) {
    if (action?.kind === 'hover')
      events.push(createHoverEvent('hover', action, selectHeavierState(start, loaded ?? start)));
  }
  return events.sort((first, second) => first.state.timeMs - second.state.timeMs);
}

function selectHeavierState(first: PlanState, second: PlanState): PlanState {
  return second.weightKg > first.weightKg ? second : first;
}

/** `waypointAir` is given where the inbound leg is flown at the waypoint's altitude, so the pilot's entries apply. */
function listCruiseChecks(
  steps: readonly PlanStep[],
  waypointAir: PlanAir | null,
  { model }: PlanContext,
): CruiseCheck[] {
  const checks: CruiseCheck[] = [];
  for (const { kind, flights, start } of steps) {
    const flight = flights[0];
    if (!flight?.air) continue;

    const air = kind === 'transit' && waypointAir ? waypointAir : flight.air;
    const { trueAirspeedKt } = flight;
    const query = { pressureAltFt: air.pressureAltFt, tempC: air.tempC, weightKg: start.weightKg, trueAirspeedKt };
    checks.push({ air, trueAirspeedKt, power: assessCruisePower(model, query), vne: assessVne(model, query) });
  }
  return checks;
}

/** The state and the minimum fuel on arrival; null when the waypoint is not reached. */
function findArrival(
  waypointIndex: number,
  steps: readonly PlanStep[],
  flight: PlanFlight,
  context: PlanContext,
): Pick<PlanStep, 'end' | 'minimumFuelKg'> | null {
  if (waypointIndex > 0) return steps.filter((step) => isInboundKind(step.kind)).pop() ?? null;

  const firstStep = flight.steps[0];
  return { end: flight.takeOff, minimumFuelKg: firstStep ? computeMinimumFuelBeforeKg(firstStep, context) : null };
}

function computeEstimate(
  location: ResolvedWaypoint,
  steps: readonly PlanStep[],
  hoverEvents: readonly HoverEvent[],
  flight: PlanFlight,
  context: PlanContext,
): RowEstimate | null {
  const { waypoint, role } = location;
  const arrivalStep = findArrival(waypoint.seq, steps, flight, context);
  if (!arrivalStep) return null;

  const arrival = arrivalStep.end;
  const states = listStates(
    arrival,
    steps.filter((step) => !isInboundKind(step.kind)),
  );
  // A route of one waypoint has no sector, so its take-off has no event either.
  const events =
    hoverEvents.length > 0 ? hoverEvents : [createHoverEvent(role === 'takeOff' ? role : 'flyOver', null, arrival)];
  const hoverChecks = events.map((event) => computeHoverCheck(event, location, context));
  const governingHover = hoverChecks.reduce(selectWorseHoverCheck);
  const isSite = isSiteRole(role);
  const cruiseChecks = listCruiseChecks(steps, isSite ? null : governingHover.air, context);

  return {
    arrival,
    departure: steps[steps.length - 1]?.end ?? arrival,
    states,
    heaviest: states.reduce(selectHeavierState),
    minimumFuelKg: arrivalStep.minimumFuelKg,
    hoverChecks,
    governingHover,
    cruiseChecks,
    power: isSite ? computeCheckPower(context.model, governingHover) : (cruiseChecks[0]?.power ?? null),
    alternateLeg: steps.find((step) => step.alternateLeg !== null)?.alternateLeg ?? null,
    sunTimes: role === 'takeOff' || role === 'landing' ? computeSunTimes(waypoint, arrival.timeMs) : null,
  };
}

export function computeRows(flight: PlanFlight, context: PlanContext): RowDraft[] {
  const transitLegs = flight.legs.filter((leg) => leg.kind === 'transit');
  const getSteps = indexByWaypoint(flight.steps);
  const getHoverEvents = indexByWaypoint(listHoverEvents(flight));

  return context.route.map((location, index) => {
    const { waypoint, role, groundElevationFt } = location;
    const steps = getSteps(index);
    const estimate = computeEstimate(location, steps, getHoverEvents(index), flight, context);
    const leg = transitLegs[index - 1] ?? null;
    const altFt = getWaypointAltFt(location);
    return { waypoint, role, altFt, groundElevationFt, leg, steps, estimate, status: estimate ? 'passed' : 'noData' };
  });
}
