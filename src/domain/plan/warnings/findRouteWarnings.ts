import { MIN_WAYPOINT_COUNT } from '../../mission/missionLimits';
import { isSiteRole } from '../../route/waypointRole';
import type { PlanContext } from '../planContext';
import type { PlanRow } from '../planRow';
import type { LegNotFlyable, WarningCause } from '../warningCause';

function isWindAssumed({ steps, estimate }: PlanRow): boolean {
  if (estimate?.hoverChecks.some(({ wind }) => wind.source === 'standard')) return true;
  return steps.some(({ flights }) => flights.some(({ wind }) => wind.source === 'standard'));
}

export function isSiteTemperatureAssumed({ role, estimate }: PlanRow): boolean {
  return isSiteRole(role) && estimate?.governingHover.air?.tempSource === 'standard';
}

function findAssumedWeatherWarnings(rows: readonly PlanRow[], hasForecast: boolean): WarningCause[] {
  const affectedRows = rows.filter((row) => isWindAssumed(row) || isSiteTemperatureAssumed(row));
  if (affectedRows.length === 0) return [];

  const waypointIds = affectedRows.map(({ waypoint }) => waypoint.id);
  if (hasForecast) return [{ kind: 'outsideForecast', waypointIds }];
  if (!affectedRows.some(isWindAssumed)) return [{ kind: 'noWeather', waypointIds, assumed: 'temperature' }];
  return [
    {
      kind: 'noWeather',
      waypointIds,
      assumed: affectedRows.some(isSiteTemperatureAssumed) ? 'windAndTemperature' : 'wind',
    },
  ];
}

function findAlternateFailures(rows: readonly PlanRow[]): LegNotFlyable[] {
  const failures: LegNotFlyable[] = [];
  for (const { waypoint, steps } of rows) {
    for (const { alternateLeg } of steps) {
      if (!alternateLeg || alternateLeg.flight) continue;
      const { trueAirspeedKt, wind } = alternateLeg;
      failures.push({ kind: 'legNotFlyable', waypointIds: [waypoint.id], legKind: 'alternate', trueAirspeedKt, wind });
    }
  }
  return failures;
}

export function findRouteWarnings(
  rows: readonly PlanRow[],
  hasForecast: boolean,
  { schedule }: PlanContext,
): WarningCause[] {
  if (rows.length < MIN_WAYPOINT_COUNT) return [{ kind: 'tooFewWaypoints', waypointIds: [] }];
  return [
    ...(schedule.failure ? [schedule.failure] : []),
    ...findAlternateFailures(rows),
    ...schedule.missedConstraints,
    ...findAssumedWeatherWarnings(rows, hasForecast),
  ];
}
