import { normalizeSignedAngleDeg } from '../geodesy/angles';
import { solveGeodesic } from '../geodesy/geodesic';
import type { LatLon } from '../geodesy/latLon';
import { clampNumber } from '../math/clampNumber';
import type { Ownship } from '../position/ownship';
import { MIN_NAVIGATION_SPEED_KT } from '../position/positionFix';
import type { GuidanceLeg } from './guidanceLeg';

/** Separates a hover or a landing from forward flight, so that a reconnaissance pass is not an arrival. */
export const FORWARD_FLIGHT_SPEED_KT = 15;
/** Above this ground speed the aircraft is neither taking off nor manoeuvring at a site. */
export const MIN_TRANSIT_SPEED_KT = 40;
const ARRIVAL_RADIUS_NM = 0.25;
export const DEPARTURE_RADIUS_NM = 0.5;
/** Added to both radii for a landing at an airport. */
const AIRPORT_RADIUS_NM = 1.25;
const RIGHT_ANGLE_DEG = 90;
const EARLY_TURN_RADIUS_NM = 1;

export interface ActiveGuidance {
  readonly leg: GuidanceLeg;
  readonly nextLeg: GuidanceLeg | null;
  /** The aircraft is at the hover or landing point that ends `leg`. */
  readonly hasArrived: boolean;
}

/** `left` follows `arrived` at a hover or landing point; `passed` ends every other leg. */
export type LegEvent = 'arrived' | 'left' | 'passed';

export function detectLegEvent({ leg, nextLeg, hasArrived }: ActiveGuidance, ownship: Ownship): LegEvent | null {
  if (ownship.gsKt === null) return null;

  if (leg.stopKind === null) {
    if (!nextLeg || ownship.gsKt < MIN_NAVIGATION_SPEED_KT) return null;
    return isPastBisector(leg, nextLeg, ownship) || hasTurnedEarly(leg, nextLeg, ownship) ? 'passed' : null;
  }

  const { distanceNm } = solveGeodesic(ownship, leg.to);
  const isAirportLanding = leg.isToAirport && leg.stopKind === 'landing';
  const siteRadiusNm = isAirportLanding ? Math.min(AIRPORT_RADIUS_NM, leg.distanceNm / 4) : 0;
  const isAtSite = ownship.gsKt < FORWARD_FLIGHT_SPEED_KT && distanceNm <= siteRadiusNm + ARRIVAL_RADIUS_NM;
  if (isAtSite) return hasArrived ? null : 'arrived';
  const departureRadiusNm = Math.min(siteRadiusNm + DEPARTURE_RADIUS_NM, (nextLeg?.distanceNm ?? Infinity) / 2);
  return hasArrived && distanceNm > departureRadiusNm ? 'left' : null;
}

/** The bisector of a reversal lies along the leg itself, so a turn of more than 90° uses the bisector of a 90° turn. */
export function isPastBisector(leg: GuidanceLeg, nextLeg: GuidanceLeg, position: LatLon): boolean {
  if (leg.distanceNm === 0) return true;
  const turnDeg = clampNumber(computeTurnDeg(leg, nextLeg), -RIGHT_ANGLE_DEG, RIGHT_ANGLE_DEG);
  const normalDeg = leg.finalCourseTrueDeg + turnDeg / 2;
  return computeAngleBetweenDeg(solveGeodesic(leg.to, position).courseTrueDeg, normalDeg) < RIGHT_ANGLE_DEG;
}

/** A sharp turn that starts just short of the waypoint never crosses that bisector. */
function hasTurnedEarly(leg: GuidanceLeg, nextLeg: GuidanceLeg, ownship: Ownship): boolean {
  if (ownship.trackTrueDeg === null || Math.abs(computeTurnDeg(leg, nextLeg)) <= RIGHT_ANGLE_DEG) return false;
  const isNearWaypoint =
    solveGeodesic(ownship, leg.to).distanceNm <= Math.min(EARLY_TURN_RADIUS_NM, leg.distanceNm / 4);
  return isNearWaypoint && computeAngleBetweenDeg(ownship.trackTrueDeg, nextLeg.courseTrueDeg) < RIGHT_ANGLE_DEG / 2;
}

function computeTurnDeg(leg: GuidanceLeg, nextLeg: GuidanceLeg): number {
  return nextLeg.distanceNm === 0 ? 0 : normalizeSignedAngleDeg(nextLeg.courseTrueDeg - leg.finalCourseTrueDeg);
}

function computeAngleBetweenDeg(firstDeg: number, secondDeg: number): number {
  return Math.abs(normalizeSignedAngleDeg(firstDeg - secondDeg));
}
