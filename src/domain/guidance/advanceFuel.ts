import { solveGeodesic } from '../geodesy/geodesic';
import type { LatLon } from '../geodesy/latLon';
import type { Ownship } from '../position/ownship';
import { MIN_NAVIGATION_SPEED_KT } from '../position/positionFix';
import { MS_PER_HOUR } from '../units/conversionFactors';
import type { Flight, FlightContext } from './flight';
import { createFuelEstimate, setBurnRate } from './fuelEstimate';
import { DEPARTURE_RADIUS_NM, MIN_TRANSIT_SPEED_KT } from './sequencing';

/** Selects the burn rate, and applies a planned uplift on leaving its site. Returns `context.flight` when neither changes. */
export function advanceFuel(context: FlightContext, ownship: Ownship, nowMs: number): Flight {
  const { flight, routeLegs } = context;
  const { fuel, aircraft, pendingUplift, guidance } = flight;
  if (!fuel || !aircraft) return flight;

  const burnKgPerH = selectBurnKgPerH(context, ownship);
  const estimateTakeOffMs = (site: LatLon): number =>
    nowMs - (solveGeodesic(site, ownship).distanceNm / aircraft.cruiseSpeedKt) * MS_PER_HOUR;

  if (pendingUplift && solveGeodesic(pendingUplift, ownship).distanceNm > DEPARTURE_RADIUS_NM) {
    const refuelledEstimate = createFuelEstimate(pendingUplift.fuelKg, burnKgPerH, estimateTakeOffMs(pendingUplift));
    return { ...flight, fuel: refuelledEstimate, pendingUplift: null };
  }
  if (burnKgPerH === fuel.burnKgPerH) return flight;

  // At transit speed with no burn yet, the take-off happened while the app had no position.
  const isTakeOffMissed = fuel.burnKgPerH === 0 && (ownship.gsKt ?? 0) >= MIN_TRANSIT_SPEED_KT;
  const routeLeg = routeLegs[guidance.legIndex];
  const changedAtMs = isTakeOffMissed && routeLeg ? estimateTakeOffMs(routeLeg.from) : nowMs;
  return { ...flight, fuel: setBurnRate(fuel, burnKgPerH, changedAtMs) };
}

function selectBurnKgPerH({ flight, phase, flightBurnKgPerH }: FlightContext, { gsKt }: Ownship): number {
  const isAtRouteStop = flight.guidance.hasArrived && flight.guidance.diversion === null;
  const isStationary = gsKt !== null && gsKt < MIN_NAVIGATION_SPEED_KT;
  return phase && isAtRouteStop && isStationary ? phase.stationaryBurnKgPerH : (flightBurnKgPerH ?? 0);
}
