import { MS_PER_MINUTE } from '../units/conversionFactors';
import type { Activity } from './activities';
import { computeLegFlight, type FlightParameters } from './legFlight';
import type { LegFlight } from './planStep';
import type { LegNotFlyable } from './warningCause';
import type { WeatherResolver } from './weatherResolver';

export interface TimedActivity {
  readonly activity: Activity;
  readonly durationMin: number;
  readonly distanceNm: number;
  readonly endTimeMs: number;
  /** One for each of the activity's legs. */
  readonly flights: readonly LegFlight[];
}

export interface Timeline {
  /** Stops before the activity that has the `failure`. */
  readonly entries: readonly TimedActivity[];
  /** Infinite after a failure. */
  readonly endTimeMs: number;
  readonly failure: LegNotFlyable | null;
}

function adjustSpeed(activity: Activity, adjustedSpeedKt: number | null): FlightParameters {
  const { altFt, fuelBurnKgPerH, maxAdjustedSpeedKt } = activity;
  if (adjustedSpeedKt === null || maxAdjustedSpeedKt === null) return activity;
  return { altFt, fuelBurnKgPerH, trueAirspeedKt: Math.min(adjustedSpeedKt, maxAdjustedSpeedKt) };
}

/** `adjustedSpeedKt` replaces the speed of every leg that has no speed constraint. */
export function computeTimeline(
  activities: readonly Activity[],
  startTimeMs: number,
  adjustedSpeedKt: number | null,
  resolveWeather: WeatherResolver,
): Timeline {
  const entries: TimedActivity[] = [];
  let endTimeMs = startTimeMs;

  for (const activity of activities) {
    const parameters = adjustSpeed(activity, adjustedSpeedKt);
    const flights: LegFlight[] = [];
    let durationMin = activity.fixedDurationMin;
    let distanceNm = 0;
    for (const leg of activity.legs) {
      const flight = computeLegFlight(leg, parameters, endTimeMs + durationMin * MS_PER_MINUTE, resolveWeather);
      if ('isFailure' in flight) {
        const { trueAirspeedKt, wind } = flight;
        const legKind = leg.kind === 'transit' ? 'transit' : 'pattern';
        const failure: LegNotFlyable = {
          kind: 'legNotFlyable',
          waypointIds: [leg.waypointId],
          legKind,
          trueAirspeedKt,
          wind,
        };
        return { entries, endTimeMs: Infinity, failure };
      }
      flights.push(flight);
      durationMin += flight.durationMin;
      distanceNm += leg.distanceNm;
    }
    endTimeMs += durationMin * MS_PER_MINUTE;
    entries.push({ activity, durationMin, distanceNm, endTimeMs, flights });
  }
  return { entries, endTimeMs, failure: null };
}
