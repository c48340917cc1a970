import { RADIANS_PER_DEGREE } from '../geodesy/angles';
import type { GeodesicLeg } from '../geodesy/chords';
import { solveGeodesic } from '../geodesy/geodesic';
import type { LatLon } from '../geodesy/latLon';
import type { Ownship } from '../position/ownship';
import { MIN_NAVIGATION_SPEED_KT } from '../position/positionFix';
import { MS_PER_HOUR } from '../units/conversionFactors';
import type { FlightContext } from './flight';
import { computeFuelOnBoardKg } from './fuelEstimate';

/** Live figures for the end of the active leg. Those that depend on ground speed are null below 5 kt. */
export interface NavigationData {
  readonly bearingTrueDeg: number;
  readonly distanceNm: number;
  /** Positive when the aircraft is right of the leg. */
  readonly crossTrackNm: number;
  readonly timeToGoMs: number | null;
  readonly etaMs: number | null;
  /** Negative when the fuel runs out first. */
  readonly arrivalFuelKg: number | null;
  /** Against the next time constraint; negative when early. */
  readonly delayMs: number | null;
}

/** A planar approximation about the leg's start, within 0.1% of the spherical result up to 250 NM from it. */
export function computeCrossTrackNm(leg: GeodesicLeg, position: LatLon): number {
  const { distanceNm, courseTrueDeg } = solveGeodesic(leg.from, position);
  return distanceNm * Math.sin((courseTrueDeg - leg.courseTrueDeg) * RADIANS_PER_DEGREE);
}

export function computeFuelAfterKg(context: FlightContext, nowMs: number, flightTimeMs: number | null): number | null {
  const { flight, flightBurnKgPerH } = context;
  if (!flight.fuel || flightBurnKgPerH === null || flightTimeMs === null) return null;
  return computeFuelOnBoardKg(flight.fuel, nowMs) - (flightBurnKgPerH * flightTimeMs) / MS_PER_HOUR;
}

/**
 * The active leg uses the measured ground speed, and later legs use the plan. Fuel follows `nowMs`, which never
 * decreases; the ETA follows `wallClockMs`, so that it is right after the system clock has been corrected.
 */
export function computeNavigationData(
  context: FlightContext,
  ownship: Ownship,
  nowMs: number,
  wallClockMs: number,
): NavigationData | null {
  const { active, timeConstraint } = context;
  if (!active) return null;

  const { distanceNm, courseTrueDeg } = solveGeodesic(ownship, active.leg.to);
  const { gsKt } = ownship;
  const timeToGoMs = gsKt !== null && gsKt >= MIN_NAVIGATION_SPEED_KT ? (distanceNm / gsKt) * MS_PER_HOUR : null;
  const etaMs = timeToGoMs === null ? null : wallClockMs + timeToGoMs;
  return {
    bearingTrueDeg: courseTrueDeg,
    distanceNm,
    crossTrackNm: computeCrossTrackNm(active.leg, ownship),
    timeToGoMs,
    etaMs,
    arrivalFuelKg: computeFuelAfterKg(context, nowMs, timeToGoMs),
    delayMs: timeConstraint && etaMs !== null ? etaMs + timeConstraint.remainingMs - timeConstraint.requiredAtMs : null,
  };
}
