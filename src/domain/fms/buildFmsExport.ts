import type { Mission } from '../mission/mission';
import type { Navdb } from '../navdb/navdb';
import { convertUserPointToRoutePoint, type UserPointFields } from '../userPoints/userPoint';
import { createIdentifierAllocator } from './createIdentifierAllocator';
import { findPublishedWaypoint } from './findPublishedWaypoint';
import {
  MAX_PART_POINT_COUNTS,
  type FmsExport,
  type FmsRoutePoint,
  type FmsVersion,
  type FmsWaypoint,
} from './fmsExport';
import { createSourcePoint, listRouteSourcePoints, type SourcePoint } from './sourcePoints';

export interface FmsExportInput {
  readonly mission: Mission;
  readonly userPoints: readonly UserPointFields[];
  readonly version: FmsVersion;
  readonly navdb: Navdb;
}

function formatPointKey({ point }: SourcePoint): string {
  return `${point.navRef ?? point.name}:${point.lat}:${point.lon}`;
}

/** The resolver returns the same object for a point that recurs, such as the base of a round trip. */
function createWaypointResolver(
  sourcePoints: readonly SourcePoint[],
  { version, navdb }: FmsExportInput,
): (sourcePoint: SourcePoint) => FmsWaypoint {
  const waypointsByKey = new Map<string, FmsWaypoint>();
  const tableKeys = new Set<string>();
  for (const sourcePoint of sourcePoints) {
    const waypoint = findPublishedWaypoint(sourcePoint.point, navdb);
    if (!waypoint) continue;
    // A G1000 file addresses a waypoint by these three fields, so a namesake that shares them becomes a user waypoint.
    const tableKey = `${waypoint.identifier}:${waypoint.type}:${waypoint.icaoRegion}`;
    if (version === 'g1000' && tableKeys.has(tableKey)) continue;
    tableKeys.add(tableKey);
    waypointsByKey.set(formatPointKey(sourcePoint), waypoint);
  }
  const publishedIdentifiers = [...waypointsByKey.values()].map(({ identifier }) => identifier);
  const allocateIdentifier = createIdentifierAllocator(version, sourcePoints, publishedIdentifiers);

  function createUserWaypoint(sourcePoint: SourcePoint): FmsWaypoint {
    const { name, lat, lon } = sourcePoint.point;
    const isPatternPoint = sourcePoint.patternKey !== null;
    return {
      identifier: allocateIdentifier(sourcePoint),
      type: 'user',
      icaoRegion: null,
      name,
      lat,
      lon,
      isPatternPoint,
    };
  }

  return (sourcePoint) => {
    const key = formatPointKey(sourcePoint);
    const waypoint = waypointsByKey.get(key) ?? createUserWaypoint(sourcePoint);
    waypointsByKey.set(key, waypoint);
    return waypoint;
  };
}

function isAirwayFix({ type }: FmsWaypoint): boolean {
  return type !== 'user' && type !== 'airport';
}

function removeInvalidAirways(points: readonly FmsRoutePoint[]): FmsRoutePoint[] {
  return points.map(({ waypoint, airway }, index) => {
    const previous = points[index - 1];
    const isBetweenFixes = previous !== undefined && isAirwayFix(previous.waypoint) && isAirwayFix(waypoint);
    return { waypoint, airway: isBetweenFixes && /^[A-Z0-9]+$/.test(airway ?? '') ? airway : null };
  });
}

function splitRoute(points: readonly FmsRoutePoint[], maxPointCount: number): FmsRoutePoint[][] {
  const parts: FmsRoutePoint[][] = [];
  for (let startIndex = 0; startIndex < points.length - 1; startIndex += maxPointCount - 1) {
    parts.push(points.slice(startIndex, startIndex + maxPointCount));
  }
  return parts;
}

/** Converts a mission's flown path and the chosen user points into the waypoints and flight plans of one FMS version. */
export function buildFmsExport(input: FmsExportInput): FmsExport {
  const { mission, userPoints, version } = input;
  const routeSources = listRouteSourcePoints(mission.waypoints);
  const userPointSources = userPoints.map((userPoint) => createSourcePoint(convertUserPointToRoutePoint(userPoint)));
  const resolveWaypoint = createWaypointResolver([...routeSources, ...userPointSources], input);

  const route = routeSources.map((source) => ({
    waypoint: resolveWaypoint(source),
    // The G1000's format has no element for an airway.
    airway: version === 'gtn' ? source.airway : null,
  }));
  const routeWaypoints = new Set(route.map(({ waypoint }) => waypoint));
  const chosenWaypoints = new Set(userPointSources.map(resolveWaypoint));
  const offRouteWaypoints = [...chosenWaypoints].filter((waypoint) => !routeWaypoints.has(waypoint));
  return {
    version,
    missionName: mission.name,
    missionUpdatedAt: mission.updatedAt,
    parts: splitRoute(route, MAX_PART_POINT_COUNTS[version]).map(removeInvalidAirways),
    offRouteWaypoints,
    userWaypoints: [...routeWaypoints, ...offRouteWaypoints].filter(({ type }) => type === 'user'),
  };
}
