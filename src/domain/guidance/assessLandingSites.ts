import { computeMagneticVariationDeg, convertTrueToMagneticDeg } from '../geodesy/magneticVariation';
import { NO_MANUAL_WEATHER } from '../mission/mission';
import { assessHover, type HoverAssessment } from '../performance/assessHover';
import { selectHoverBasis } from '../performance/hoverLimit';
import { getHoverStatus } from '../plan/hoverChecks';
import type { CheckStatus } from '../plan/planRow';
import type { PlanAir } from '../plan/planStep';
import { createWeatherResolver } from '../plan/weatherResolver';
import { computeWorstCaseTempC, WORST_CASE_BURN_FRACTION } from '../plan/worstCase';
import type { Ownship } from '../position/ownship';
import { getDefaultMarginBasis } from '../route/waypointRole';
import { MS_PER_HOUR } from '../units/conversionFactors';
import { computeReserveFuelKg, type FlightContext } from './flight';
import type { LandingSite, NearbySite } from './landingSite';
import { computeFuelAfterKg } from './navigationData';
import { MIN_TRANSIT_SPEED_KT } from './sequencing';

export interface SiteHoverCheck {
  readonly assessment: HoverAssessment;
  readonly status: CheckStatus;
  readonly isIsaAssumed: boolean;
}

export interface SiteAssessment extends NearbySite {
  readonly bearingMagneticDeg: number;
  readonly timeToGoMs: number | null;
  readonly arrivalFuelKg: number | null;
  readonly isBelowReserve: boolean;
  /** Null when the weight or the site's elevation is unknown. */
  readonly hover: SiteHoverCheck | null;
}

/** Adds the time, the fuel on arrival and the hover margin at the arrival weight, by the rules of the plan. */
export function assessLandingSites(
  nearbySites: readonly NearbySite[],
  context: FlightContext,
  ownship: Ownship,
  nowMs: number,
): SiteAssessment[] {
  const { flight, plan } = context;
  const { gsKt } = ownship;
  const variationDeg = computeMagneticVariationDeg(ownship, nowMs);
  // From a hover the aircraft would accelerate to divert, so its cruise speed gives the time.
  const speedKt = gsKt !== null && gsKt >= MIN_TRANSIT_SPEED_KT ? gsKt : flight.aircraft?.cruiseSpeedKt;
  // A slow search speed overstates the burn to a site, which is conservative for fuel but not for weight.
  const fastestSpeedKt = Math.max(speedKt ?? 0, flight.aircraft?.cruiseSpeedKt ?? 0);
  const reserveFuelKg = computeReserveFuelKg(context) ?? 0;
  const resolveWeather = createWeatherResolver(
    flight.mission?.manualWeather ?? NO_MANUAL_WEATHER,
    plan?.weather ?? null,
    plan?.rows[0]?.groundElevationFt ?? null,
  );

  return nearbySites.map((nearbySite) => {
    const timeToGoMs = computeTimeToSiteMs(nearbySite, speedKt);
    const arrivalFuelKg = computeFuelAfterKg(context, nowMs, timeToGoMs);
    const maxArrivalFuelKg = computeFuelAfterKg(context, nowMs, computeTimeToSiteMs(nearbySite, fastestSpeedKt));
    const { air } = resolveWeather(nearbySite.site, nearbySite.site.elevationFt, nowMs + (timeToGoMs ?? 0));
    return {
      ...nearbySite,
      bearingMagneticDeg: convertTrueToMagneticDeg(nearbySite.bearingTrueDeg, variationDeg),
      timeToGoMs,
      arrivalFuelKg,
      isBelowReserve: arrivalFuelKg !== null && arrivalFuelKg < reserveFuelKg,
      hover:
        air && maxArrivalFuelKg !== null
          ? checkHover(context, nearbySite.site, air, Math.max(0, maxArrivalFuelKg))
          : null,
    };
  });
}

function computeTimeToSiteMs({ distanceNm }: NearbySite, speedKt: number | undefined): number | null {
  return speedKt ? (distanceNm / speedKt) * MS_PER_HOUR : null;
}

function checkHover(context: FlightContext, site: LandingSite, air: PlanAir, fuelKg: number): SiteHoverCheck | null {
  const { flight, model, phase, zeroFuelWeightKg } = context;
  if (!model || !flight.fuel || zeroFuelWeightKg === null) return null;

  const query = {
    basis: selectHoverBasis(getDefaultMarginBasis(site.kind), { isAirport: site.kind === 'airport', phase: 'landing' }),
    pressureAltFt: air.pressureAltFt,
    tempC: air.tempC,
    weightKg: zeroFuelWeightKg + fuelKg,
    penaltyKg: phase?.hoverPenaltyKg ?? 0,
  };
  const worstCase = {
    weightKg: query.weightKg + (flight.fuel.enteredFuelKg - fuelKg) * (1 - WORST_CASE_BURN_FRACTION),
    tempC: computeWorstCaseTempC(air),
  };
  const assessment = assessHover(model, query);
  return {
    assessment,
    status: getHoverStatus(assessment, assessHover(model, { ...query, ...worstCase })),
    isIsaAssumed: air.tempSource === 'standard',
  };
}
