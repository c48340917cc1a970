import type { RoutePoint } from '../../domain/mission/mission';
import { MAX_WAYPOINT_COUNT } from '../../domain/mission/missionLimits';
import { createRejection, normalizeName } from './importedPoint';
import type { NamedRoute, SkippedEntry } from './routeFile';

export interface UnparsedRoute<Entry> {
  readonly name: string;
  readonly entries: readonly Entry[];
}

/** Parses each route within the waypoint limit, and appends every other route to `skippedEntries`. */
export function collectRoutes<Entry>(
  unparsedRoutes: readonly UnparsedRoute<Entry>[],
  parseWaypoints: (entries: readonly Entry[]) => RoutePoint[],
  skippedEntries: SkippedEntry[],
): NamedRoute[] {
  return unparsedRoutes.flatMap(({ name: rawName, entries }, index) => {
    const name = normalizeName(rawName);
    const isTooLong = entries.length > MAX_WAYPOINT_COUNT;
    const waypoints = isTooLong ? [] : parseWaypoints(entries);
    if (waypoints.length > 0) return [{ name, waypoints }];

    const rejection = createRejection(isTooLong ? 'tooManyWaypoints' : 'noWaypoints', String(entries.length));
    skippedEntries.push({ ...rejection, kind: 'route', ordinal: index + 1, name });
    return [];
  });
}
