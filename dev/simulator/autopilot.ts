import { sumBy } from '../../src/domain/collections/sumBy';
import { normalizeBearingDeg, normalizeSignedAngleDeg } from '../../src/domain/geodesy/angles';
import { computeDestination, solveGeodesic } from '../../src/domain/geodesy/geodesic';
import type { LatLon } from '../../src/domain/geodesy/latLon';
import type { FlightContext } from '../../src/domain/guidance/flight';
import { clampNumber } from '../../src/domain/math/clampNumber';
import type { PositionFix } from '../../src/domain/position/positionFix';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../../src/domain/units/conversionFactors';

const DEFAULT_SPEED_KT = 120;
const SEARCH_SPEED_KT = 70;
const DEFAULT_HEIGHT_FT = 1500;
const ACCELERATION_KT_PER_S = 4;
const TURN_RATE_DEG_PER_S = 12;
const VERTICAL_RATE_FT_PER_S = 25;
const APPROACH_GRADIENT_FT_PER_NM = 600;
/** The approach speed is this factor times the square root of the distance in NM: a constant deceleration. */
const APPROACH_SPEED_FACTOR = 110;
const STOP_RADIUS_NM = 0.03;

export interface SimulatedAircraft extends LatLon {
  readonly altFt: number;
  readonly gsKt: number;
  readonly trackTrueDeg: number;
  /** Held where the plan gives no altitude. */
  readonly cruiseAltFt: number;
  /** Time since the arrival at the active hover or landing point. */
  readonly stoppedSeconds: number;
}

interface AutopilotTarget {
  readonly trackTrueDeg: number;
  readonly gsKt: number;
  readonly altFt: number;
}

export function createParkedAircraft({ lat, lon }: LatLon, elevationFt: number): SimulatedAircraft {
  return {
    lat,
    lon,
    altFt: elevationFt,
    gsKt: 0,
    trackTrueDeg: 0,
    cruiseAltFt: elevationFt + DEFAULT_HEIGHT_FT,
    stoppedSeconds: 0,
  };
}

export function convertAircraftToFix({ lat, lon, altFt, gsKt, trackTrueDeg }: SimulatedAircraft): PositionFix {
  return { lat, lon, altFt, gsKt, trackTrueDeg, altitudeDatum: 'msl', timeMs: null };
}

/** Flies the app's own guidance for `stepSeconds`, so it also follows a direct-to or a search that starts in flight. */
export function advanceAircraft(
  aircraft: SimulatedAircraft,
  context: FlightContext,
  stepSeconds: number,
  altitudeOffsetFt = 0,
): SimulatedAircraft {
  const { guidance } = context.flight;
  const cruiseAltFt = context.plan?.legs[guidance.legIndex]?.altFt ?? aircraft.cruiseAltFt;
  const target = selectTarget(aircraft, context, cruiseAltFt + altitudeOffsetFt);

  const turnDeg = normalizeSignedAngleDeg(target.trackTrueDeg - aircraft.trackTrueDeg);
  const maxTurnDeg = aircraft.gsKt < SEARCH_SPEED_KT / 2 ? 180 : TURN_RATE_DEG_PER_S * stepSeconds;
  const trackTrueDeg = normalizeBearingDeg(aircraft.trackTrueDeg + limitMagnitude(turnDeg, maxTurnDeg));
  const gsKt = aircraft.gsKt + limitMagnitude(target.gsKt - aircraft.gsKt, ACCELERATION_KT_PER_S * stepSeconds);
  return {
    ...computeDestination(aircraft, trackTrueDeg, (gsKt * stepSeconds) / SECONDS_PER_HOUR),
    altFt: aircraft.altFt + limitMagnitude(target.altFt - aircraft.altFt, VERTICAL_RATE_FT_PER_S * stepSeconds),
    gsKt,
    trackTrueDeg,
    cruiseAltFt,
    stoppedSeconds: context.active?.hasArrived ? aircraft.stoppedSeconds + stepSeconds : 0,
  };
}

function selectTarget(
  aircraft: SimulatedAircraft,
  { flight, plan, routeLegs, active }: FlightContext,
  cruiseAltFt: number,
): AutopilotTarget {
  if (!active) return aircraft;

  const legIndex = flight.guidance.diversion ? -1 : flight.guidance.legIndex;
  const routeLeg = routeLegs[legIndex];
  const cruiseSpeedKt =
    plan?.legs[legIndex]?.flight?.groundSpeedKt ?? (active.leg.pattern ? SEARCH_SPEED_KT : DEFAULT_SPEED_KT);
  const stopSeconds = sumBy(routeLeg?.stopActions ?? [], ({ durationMin }) => durationMin * SECONDS_PER_MINUTE);
  const departingLeg = active.hasArrived && aircraft.stoppedSeconds >= stopSeconds ? active.nextLeg : null;
  const { distanceNm, courseTrueDeg } = solveGeodesic(aircraft, (departingLeg ?? active.leg).to);
  if (departingLeg || active.leg.stopKind === null)
    return { trackTrueDeg: courseTrueDeg, gsKt: cruiseSpeedKt, altFt: cruiseAltFt };

  const stopAltFt = (routeLeg && plan?.rows[routeLeg.waypointIndex]?.altFt) ?? cruiseAltFt;
  return {
    trackTrueDeg: distanceNm > STOP_RADIUS_NM ? courseTrueDeg : aircraft.trackTrueDeg,
    gsKt: distanceNm > STOP_RADIUS_NM ? Math.min(cruiseSpeedKt, APPROACH_SPEED_FACTOR * Math.sqrt(distanceNm)) : 0,
    altFt: Math.min(cruiseAltFt, stopAltFt + distanceNm * APPROACH_GRADIENT_FT_PER_NM),
  };
}

function limitMagnitude(value: number, limit: number): number {
  return clampNumber(value, -limit, limit);
}
