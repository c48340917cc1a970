import { solveGeodesic } from '../geodesy/geodesic';
import type { LatLon } from '../geodesy/latLon';
import { MS_PER_HOUR } from '../units/conversionFactors';
import { computeReserveFuelKg, type FlightContext } from './flight';
import { computeFuelOnBoardKg } from './fuelEstimate';

export interface SceneCountdown {
  /** Negative once the fuel is below `leaveFuelKg`. */
  readonly remainingMs: number;
  readonly leaveFuelKg: number;
}

/** Returns null outside a hover or a search, and when the fuel is unknown. */
export function computeSceneCountdown(context: FlightContext, position: LatLon, nowMs: number): SceneCountdown | null {
  const { flight, active } = context;
  const isOnScene = active && (active.leg.pattern !== null || (active.hasArrived && active.leg.stopKind === 'hover'));
  if (!isOnScene || !flight.fuel || flight.fuel.burnKgPerH === 0) return null;

  const leaveFuelKg = computeLeaveFuelKg(context, position);
  if (leaveFuelKg === null) return null;
  const spareFuelKg = computeFuelOnBoardKg(flight.fuel, nowMs) - leaveFuelKg;
  return { remainingMs: (spareFuelKg / flight.fuel.burnKgPerH) * MS_PER_HOUR, leaveFuelKg };
}

/**
 * A diversion adds the still-air flight back to the active waypoint. With no route, the minimum is the flight back to
 * the point of departure plus the reserve.
 */
function computeLeaveFuelKg(context: FlightContext, position: LatLon): number | null {
  const { flight, phase, routeLegs, flightBurnKgPerH } = context;
  const { guidance, aircraft, departedFrom } = flight;
  const routeLeg = routeLegs[guidance.legIndex];
  const minimumFuelKg = routeLeg ? (phase?.leaveFuelKg ?? null) : computeReserveFuelKg(context);
  if (!guidance.diversion) return minimumFuelKg;

  const returnPosition = routeLeg?.to ?? departedFrom;
  if (minimumFuelKg === null || flightBurnKgPerH === null || !returnPosition || !aircraft) return null;
  const returnTimeH = solveGeodesic(position, returnPosition).distanceNm / aircraft.cruiseSpeedKt;
  return minimumFuelKg + returnTimeH * flightBurnKgPerH;
}
