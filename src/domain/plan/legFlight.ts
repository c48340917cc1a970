import { normalizeSignedAngleDeg } from '../geodesy/angles';
import { computeDestination, solveGeodesic } from '../geodesy/geodesic';
import type { PathLeg } from '../route/routePath';
import { solveWindTriangle } from '../route/windTriangle';
import { MINUTES_PER_HOUR, MS_PER_HOUR } from '../units/conversionFactors';
import type { LegFlight, PlanWeather, PlanWind } from './planStep';
import type { WeatherResolver } from './weatherResolver';

const MAX_SEGMENT_LENGTH_NM = 25;

type Segment = Pick<PathLeg, 'from' | 'to' | 'distanceNm' | 'courseTrueDeg'>;

export interface FlightParameters {
  readonly altFt: number | null;
  readonly trueAirspeedKt: number;
  readonly fuelBurnKgPerH: number;
}

export interface FlightFailure {
  readonly isFailure: true;
  readonly trueAirspeedKt: number;
  readonly wind: PlanWind;
}

function splitLeg(leg: Segment): Segment[] {
  const segmentCount = Math.ceil(leg.distanceNm / MAX_SEGMENT_LENGTH_NM);
  const distanceNm = leg.distanceNm / segmentCount;
  const segments: Segment[] = [];
  let { from } = leg;
  for (let segmentIndex = 0; segmentIndex < segmentCount; segmentIndex++) {
    const to = computeDestination(leg.from, leg.courseTrueDeg, (segmentIndex + 1) * distanceNm);
    segments.push({ from, to, distanceNm, courseTrueDeg: solveGeodesic(from, to).courseTrueDeg });
    from = to;
  }
  return segments;
}

/** Samples the mean of the end positions, at the still-air time of the midpoint. */
function resolveMidpointWeather(
  { from, to, distanceNm }: Segment,
  { altFt, trueAirspeedKt }: FlightParameters,
  startTimeMs: number,
  resolveWeather: WeatherResolver,
): PlanWeather {
  const lon = normalizeSignedAngleDeg(from.lon + normalizeSignedAngleDeg(to.lon - from.lon) / 2);
  const stillAirDurationMs = trueAirspeedKt > 0 ? (distanceNm / trueAirspeedKt) * MS_PER_HOUR : 0;
  return resolveWeather({ lat: (from.lat + to.lat) / 2, lon }, altFt, startTimeMs + stillAirDurationMs / 2);
}

function computeSegmentFlight(
  segment: Segment,
  parameters: FlightParameters,
  startTimeMs: number,
  resolveWeather: WeatherResolver,
): LegFlight | FlightFailure {
  const { distanceNm, courseTrueDeg } = segment;
  const { trueAirspeedKt, fuelBurnKgPerH } = parameters;
  const { wind, air } = resolveMidpointWeather(segment, parameters, startTimeMs, resolveWeather);
  const solution = solveWindTriangle({
    courseTrueDeg,
    trueAirspeedKt,
    windDirDeg: wind.windDirDeg,
    windKt: wind.windKt,
  });
  if (!solution && distanceNm > 0) return { isFailure: true, trueAirspeedKt, wind };

  const durationH = solution ? distanceNm / solution.groundSpeedKt : 0;
  return {
    wind,
    air,
    startTimeMs,
    durationMin: durationH * MINUTES_PER_HOUR,
    trueAirspeedKt,
    groundSpeedKt: solution?.groundSpeedKt ?? 0,
    headingTrueDeg: solution?.headingTrueDeg ?? courseTrueDeg,
    fuelUsedKg: durationH * fuelBurnKgPerH,
  };
}

/** A leg over 25 NM is flown as equal segments, each with the wind of its own position and time. */
export function computeLegFlight(
  leg: Segment,
  parameters: FlightParameters,
  startTimeMs: number,
  resolveWeather: WeatherResolver,
): LegFlight | FlightFailure {
  if (leg.distanceNm <= MAX_SEGMENT_LENGTH_NM)
    return computeSegmentFlight(leg, parameters, startTimeMs, resolveWeather);

  const [firstSegment = leg, ...laterSegments] = splitLeg(leg);
  const firstFlight = computeSegmentFlight(firstSegment, parameters, startTimeMs, resolveWeather);
  if ('isFailure' in firstFlight) return firstFlight;

  let durationH = firstFlight.durationMin / MINUTES_PER_HOUR;
  for (const segment of laterSegments) {
    const flight = computeSegmentFlight(segment, parameters, startTimeMs + durationH * MS_PER_HOUR, resolveWeather);
    if ('isFailure' in flight) return flight;
    durationH += flight.durationMin / MINUTES_PER_HOUR;
  }
  return {
    ...firstFlight,
    durationMin: durationH * MINUTES_PER_HOUR,
    groundSpeedKt: leg.distanceNm / durationH,
    fuelUsedKg: durationH * parameters.fuelBurnKgPerH,
  };
}
