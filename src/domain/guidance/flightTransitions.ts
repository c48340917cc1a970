import type { Aircraft } from '../aircraft/aircraft';
import { getStartFuelKg } from '../mission/loadEdits';
import type { Mission } from '../mission/mission';
import type { Ownship } from '../position/ownship';
import { advanceFuel } from './advanceFuel';
import { createFlightContext, type Flight, type FlightContext, isUnderway, NO_FLIGHT } from './flight';
import { createFuelEstimate } from './fuelEstimate';
import { applyLegEvent } from './guidance';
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
  const sequencedContext = event ? createFlightContext(applyFlightEvent(context, event), context.plan) : context;
  const { flight } = sequencedContext;
  if (flight.departedFrom) return advanceFuel(sequencedContext, ownship, nowMs);
  if ((ownship.gsKt ?? 0) < FORWARD_FLIGHT_SPEED_KT) return flight;
  return { ...advanceFuel(sequencedContext, ownship, nowMs), departedFrom: { lat: ownship.lat, lon: ownship.lon } };
}

export function applyFlightEvent({ flight, active, phase }: FlightContext, event: LegEvent): Flight {
  if (!active) return flight;

  const guidance = applyLegEvent(flight.guidance, active, event);
  const fuelKg = event === 'arrived' && !guidance.diversion ? (phase?.fillToFuelKg ?? null) : null;
  return { ...flight, guidance, pendingUplift: fuelKg === null ? flight.pendingUplift : { ...active.leg.to, fuelKg } };
}

/** A gauge reading at a refuelling stop replaces the planned uplift. */
export function correctFuel(flight: Flight, fuelKg: number, nowMs: number): Flight {
  return { ...flight, fuel: createFuelEstimate(fuelKg, flight.fuel?.burnKgPerH ?? 0, nowMs), pendingUplift: null };
}
