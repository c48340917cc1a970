import type { Aircraft } from '../aircraft/aircraft';
import type { LatLon } from '../geodesy/latLon';
import { getStartFuelKg } from '../mission/loadEdits';
import type { Mission } from '../mission/mission';
import type { Ownship } from '../position/ownship';
import { advanceFuel } from './advanceFuel';
import { createFlightContext, type Flight, type FlightContext, isUnderway, NO_FLIGHT } from './flight';
import { createFuelEstimate } from './fuelEstimate';
import { applyLegEvent } from './guidance';
import { detectLegEvent, FORWARD_FLIGHT_SPEED_KT, type LegEvent } from './sequencing';

/** A landing action at the departure can refuel before the first take-off. */
function computeTakeOffFuelKg(mission: Mission): number {
  const fillLevelsKg = (mission.waypoints[0]?.actions ?? []).flatMap((action) =>
    action.kind === 'landing' ? (action.params.fillToFuelKg ?? []) : [],
  );
  return Math.max(0, getStartFuelKg(mission) - mission.settings.taxiFuelKg, ...fillLevelsKg);
}

/** No guidance state survives. In the air, the same aircraft keeps its fuel estimate. */
export function selectMission(
  context: FlightContext,
  mission: Mission,
  aircraft: Aircraft | null,
  nowMs: number,
): Flight {
  const { flight } = context;
  const selected = { ...NO_FLIGHT, mission: { ...mission, aircraftSnapshot: aircraft }, aircraft };
  if (isUnderway(context) && flight.fuel && flight.aircraft?.id === aircraft?.id) {
    return { ...selected, fuel: flight.fuel, departedFrom: flight.departedFrom };
  }
  return { ...selected, fuel: aircraft && createFuelEstimate(computeTakeOffFuelKg(mission), 0, nowMs) };
}

/** In the air, the aircraft keeps its fuel estimate and its present load. */
export function clearMission(context: FlightContext): Flight {
  const { flight, zeroFuelWeightKg } = context;
  const { aircraft, fuel, departedFrom } = flight;
  if (!isUnderway(context)) return NO_FLIGHT;

  const payloadKg = aircraft && zeroFuelWeightKg !== null ? zeroFuelWeightKg - aircraft.emptyWeightKg : null;
  return { ...NO_FLIGHT, aircraft, payloadKg, fuel, departedFrom };
}

/** Returns `context.flight` itself when the fix changes nothing. */
export function advanceFlight(context: FlightContext, ownship: Ownship, nowMs: number): Flight {
  const event = context.active && detectLegEvent(context.active, ownship);
  const sequencedContext = event
    ? createFlightContext(applyFlightEvent(context, event, ownship), context.plan)
    : context;
  const { flight } = sequencedContext;
  if (flight.departedFrom) return advanceFuel(sequencedContext, ownship, nowMs);
  if ((ownship.gsKt ?? 0) < FORWARD_FLIGHT_SPEED_KT) return flight;
  return { ...advanceFuel(sequencedContext, ownship, nowMs), departedFrom: { lat: ownship.lat, lon: ownship.lon } };
}

/** `position` is where the aircraft is, when that is known. */
export function applyFlightEvent(
  { flight, active, phase, routeLegs }: FlightContext,
  event: LegEvent,
  position?: LatLon,
): Flight {
  if (!active) return flight;

  const guidance = applyLegEvent(flight.guidance, active, event);
  if (event !== 'arrived' || guidance.diversion) return { ...flight, guidance };

  const { lat, lon } = position ?? active.leg.to;
  const fuelKg = phase?.fillToFuelKg ?? null;
  const stopActionIds = routeLegs[guidance.legIndex]?.stopActions.map(({ id }) => id) ?? [];
  return {
    ...flight,
    guidance,
    reachedActionIds: [...new Set([...flight.reachedActionIds, ...stopActionIds])],
    pendingUplift: fuelKg === null ? flight.pendingUplift : { lat, lon, fuelKg },
  };
}

/** A gauge reading at a refuelling stop replaces the planned uplift. */
export function correctFuel(flight: Flight, fuelKg: number, nowMs: number): Flight {
  return { ...flight, fuel: createFuelEstimate(fuelKg, flight.fuel?.burnKgPerH ?? 0, nowMs), pendingUplift: null };
}
