import type { Aircraft } from '../aircraft/aircraft';
import { MS_PER_MINUTE } from '../units/conversionFactors';
import { createActivity, isInboundKind, type Activity } from './activities';
import { computeTimeline, type TimedActivity, type Timeline } from './timeline';
import type { LegNotFlyable, TimeConstraintMissed } from './warningCause';
import type { WeatherResolver } from './weatherResolver';

/** Plan times are rounded to the second, so an arrival within this tolerance equals the required time. */
const ARRIVAL_TOLERANCE_MS = 400;
const MAX_ITERATION_COUNT = 40;

export interface Schedule {
  readonly entries: readonly TimedActivity[];
  readonly failure: LegNotFlyable | null;
  readonly missedConstraints: readonly TimeConstraintMissed[];
}

/** Rounded up to the minute. */
export function computeDelayMin({ earliestAtMs, requiredAtMs }: TimeConstraintMissed): number {
  return Math.ceil((earliestAtMs - requiredAtMs - ARRIVAL_TOLERANCE_MS) / MS_PER_MINUTE);
}

/** Returns the timeline that ends at `requiredAtMs`, or that of the nearest speed in the aircraft's cruise range. */
function solveArrivalTime(
  computeAtSpeed: (speedKt: number) => Timeline,
  requiredAtMs: number,
  aircraft: Aircraft,
): Timeline {
  let lateSpeedKt = aircraft.minCruiseSpeedKt;
  let earlySpeedKt = aircraft.maxCruiseSpeedKt;
  const slowest = computeAtSpeed(lateSpeedKt);
  if (slowest.endTimeMs <= requiredAtMs) return slowest;

  let early = computeAtSpeed(earlySpeedKt);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    if (early.endTimeMs >= requiredAtMs - ARRIVAL_TOLERANCE_MS) break;

    const speedKt = (lateSpeedKt + earlySpeedKt) / 2;
    const candidate = computeAtSpeed(speedKt);
    if (candidate.endTimeMs > requiredAtMs) {
      lateSpeedKt = speedKt;
    } else {
      earlySpeedKt = speedKt;
      early = candidate;
    }
  }
  return early;
}

function createHolding(arrival: Activity, startTimeMs: number, endTimeMs: number): TimedActivity {
  const durationMin = (endTimeMs - startTimeMs) / MS_PER_MINUTE;
  const activity = createActivity('holding', arrival, { fixedDurationMin: durationMin });
  return { activity, durationMin, distanceNm: 0, endTimeMs, flights: [] };
}

/** Returns the required time of a waypoint for the last of its inbound activities, and null for any other activity. */
function getRequiredAtMs(activity: Activity, nextActivity: Activity | undefined): number | null {
  const { timeAt } = activity.location.waypoint.constraint;
  const isArrival = isInboundKind(activity.kind) && nextActivity?.kind !== 'overheadDescent';
  return timeAt !== null && isArrival ? Date.parse(timeAt) : null;
}

/** Each time constraint sets the speed of the unconstrained legs since the last fixed time. */
export function computeSchedule(
  activities: readonly Activity[],
  departureAtMs: number,
  aircraft: Aircraft,
  resolveWeather: WeatherResolver,
): Schedule {
  const entries: TimedActivity[] = [];
  const missedConstraints: TimeConstraintMissed[] = [];
  let startIndex = 0;
  let startTimeMs = departureAtMs;

  for (let index = 0; index < activities.length; index++) {
    const activity = activities[index];
    const requiredAtMs = activity ? getRequiredAtMs(activity, activities[index + 1]) : null;
    if (!activity || requiredAtMs === null) continue;

    const section = activities.slice(startIndex, index + 1);
    const computeAtSpeed = (speedKt: number): Timeline =>
      computeTimeline(section, startTimeMs, speedKt, resolveWeather);
    const { entries: sectionEntries, endTimeMs, failure } = solveArrivalTime(computeAtSpeed, requiredAtMs, aircraft);
    entries.push(...sectionEntries);
    if (failure) return { entries, failure, missedConstraints };

    if (endTimeMs < requiredAtMs - ARRIVAL_TOLERANCE_MS) entries.push(createHolding(activity, endTimeMs, requiredAtMs));
    if (endTimeMs > requiredAtMs + ARRIVAL_TOLERANCE_MS) {
      missedConstraints.push({
        kind: 'timeConstraintMissed',
        waypointIds: [activity.location.waypoint.id],
        requiredAtMs,
        earliestAtMs: endTimeMs,
        canMoveDeparture: startIndex === 0,
      });
    }
    startIndex = index + 1;
    startTimeMs = Math.max(endTimeMs, requiredAtMs);
  }

  const remainder = computeTimeline(activities.slice(startIndex), startTimeMs, null, resolveWeather);
  return { entries: entries.concat(remainder.entries), failure: remainder.failure, missedConstraints };
}
