import type { Aircraft } from '../aircraft/aircraft';
import { getStartFuelKg } from '../mission/loadEdits';
import type { Mission } from '../mission/mission';
import type { Ownship } from '../position/ownship';
import { MIN_NAVIGATION_SPEED_KT } from '../position/positionFix';
import { createFlightContext, type Flight, type FlightContext, isUnderway, NO_FLIGHT } from './flight';
import { createFuelEstimate, setBurnRate } from './fuelEstimate';
import { applyLegEvent, type Guidance } from './guidance';
import { detectLegEvent, FORWARD_FLIGHT_SPEED_KT, type LegEvent } from './sequencing';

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
  const takeOffFuelKg = Math.max(0, getStartFuelKg(mission) - mission.settings.taxiFuelKg);
  return { ...selected, fuel: aircraft && createFuelEstimate(takeOffFuelKg, 0, nowMs) };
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
  const sequencedContext = event ? createFlightContext(applyFlightEvent(context, event, nowMs), context.plan) : context;
  const { flight } = sequencedContext;
  if (flight.departedFrom === null && (ownship.gsKt ?? 0) < FORWARD_FLIGHT_SPEED_KT) return flight;

  const departedFrom = flight.departedFrom ?? { lat: ownship.lat, lon: ownship.lon };
  const fuel = flight.fuel && setBurnRate(flight.fuel, selectBurnKgPerH(sequencedContext, ownship), nowMs);
  return departedFrom === flight.departedFrom && fuel === flight.fuel ? flight : { ...flight, departedFrom, fuel };
}

export function applyFlightEvent(context: FlightContext, event: LegEvent, nowMs: number): Flight {
  const { flight, active, flightBurnKgPerH } = context;
  if (!active) return flight;

  const guidance = applyLegEvent(flight.guidance, active, event);
  const fuelKg = getRefuelledFuelKg(context, guidance);
  return {
    ...flight,
    guidance,
    fuel: fuelKg === null ? flight.fuel : createFuelEstimate(fuelKg, flightBurnKgPerH ?? 0, nowMs),
  };
}

/** Returns the planned fuel when `nextGuidance` leaves a refuelling stop at which the aircraft has landed, else null. */
export function getRefuelledFuelKg({ flight, phase }: FlightContext, nextGuidance: Guidance): number | null {
  const isLeavingStop = flight.guidance.hasArrived && nextGuidance.legIndex > flight.guidance.legIndex;
  return isLeavingStop && phase ? phase.fillToFuelKg : null;
}

function selectBurnKgPerH({ flight, phase, flightBurnKgPerH }: FlightContext, { gsKt }: Ownship): number {
  const isAtRouteStop = flight.guidance.hasArrived && flight.guidance.diversion === null;
  const isStationary = gsKt !== null && gsKt < MIN_NAVIGATION_SPEED_KT;
  return phase && isAtRouteStop && isStationary ? phase.stationaryBurnKgPerH : (flightBurnKgPerH ?? 0);
}
