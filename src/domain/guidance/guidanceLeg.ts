import type { GeodesicLeg } from '../geodesy/chords';
import { solveGeodesic } from '../geodesy/geodesic';
import type { LatLon } from '../geodesy/latLon';
import type { HoverAction, LandingAction, SarPattern } from '../mission/legAction';
import type { RoutePoint, Waypoint, WaypointKind } from '../mission/mission';
import { buildRoutePath, type PathLeg } from '../route/routePath';
import { expandSarPattern } from '../route/sarPattern';

export type StopKind = 'hover' | 'landing';

const STOP_KINDS: Partial<Record<WaypointKind, StopKind>> = {
  airport: 'landing',
  heliport: 'landing',
  userSite: 'landing',
  userPoint: 'hover',
};

interface TargetDescription {
  readonly name: string;
  readonly description: string | null;
  /** What the aircraft does there; null when it flies on. */
  readonly stopKind: StopKind | null;
}

export interface GuidanceTarget extends LatLon, TargetDescription {}

export interface GuidanceLeg extends GeodesicLeg, TargetDescription {
  /** The leg ends at an airport of the route, where the landing can be far from the reference point. */
  readonly isToAirport: boolean;
  /** Set on the legs of a SAR pattern. `legNumber` counts from 1. */
  readonly pattern: { readonly legNumber: number; readonly legCount: number } | null;
}

export interface RouteLeg extends GuidanceLeg, PathLeg {
  readonly stopActions: readonly (HoverAction | LandingAction)[];
}

/** Returns one leg for each leg of `buildRoutePath`, at the same index. */
export function buildRouteLegs(waypoints: readonly Waypoint[]): RouteLeg[] {
  const groups = groupPathLegs(buildRoutePath(waypoints));
  return groups.flatMap((group) => {
    const legCount = group.filter(({ kind }) => kind === 'pattern').length;
    return group.flatMap((leg, indexInGroup) => {
      const waypoint = waypoints[leg.waypointIndex];
      if (!waypoint) return [];

      const isGroupEnd = leg === group.at(-1);
      const stopActions = isGroupEnd ? listStopActions(waypoint, leg.actionId) : [];
      const isFinalLeg = isGroupEnd && group === groups.at(-1);
      return {
        ...leg,
        name: waypoint.name,
        description: waypoint.description,
        isToAirport: waypoint.kind === 'airport',
        pattern: leg.kind === 'pattern' ? { legNumber: indexInGroup + 1, legCount } : null,
        stopKind: stopActions[0]?.kind ?? (isFinalLeg ? 'landing' : null),
        stopActions,
      };
    });
  });
}

/** Returns the leg from `from` to `target`, then the legs of the pattern that commences there. */
export function buildDiversionLegs(from: LatLon, target: GuidanceTarget, pattern: SarPattern | null): GuidanceLeg[] {
  const turnPoints = pattern ? expandSarPattern(target, pattern) : [];
  const ends = [{ lat: target.lat, lon: target.lon }, ...turnPoints];
  return ends.map((to, legIndex) => ({
    ...createGeodesicLeg(ends[legIndex - 1] ?? from, to),
    name: target.name,
    description: target.description,
    isToAirport: false,
    stopKind: pattern ? null : target.stopKind,
    pattern: legIndex > 0 ? { legNumber: legIndex, legCount: turnPoints.length } : null,
  }));
}

/** The aircraft is expected to land at a site, to hover over a user point, and to fly over anything else. */
export function convertRoutePointToTarget(point: Omit<RoutePoint, 'navRef' | 'elevationFt'>): GuidanceTarget {
  const { lat, lon, name, description, kind } = point;
  return { lat, lon, name, description, stopKind: STOP_KINDS[kind] ?? null };
}

export function createGeodesicLeg(from: LatLon, to: LatLon): GeodesicLeg {
  return { from, to, ...solveGeodesic(from, to) };
}

/** A group is one transit leg, or the legs of one pattern with its return leg. */
function groupPathLegs(path: readonly PathLeg[]): PathLeg[][] {
  const groups: PathLeg[][] = [];
  for (const leg of path) {
    const lastGroup = groups.at(-1);
    if (leg.actionId !== null && lastGroup?.[0]?.actionId === leg.actionId) lastGroup.push(leg);
    else groups.push([leg]);
  }
  return groups;
}

/** Returns the hovers and landings from the arrival, or the end of pattern `actionId`, up to the next pattern. */
function listStopActions({ actions }: Waypoint, actionId: string | null): (HoverAction | LandingAction)[] {
  const stopActions: (HoverAction | LandingAction)[] = [];
  for (const action of actions.slice(actions.findIndex(({ id }) => id === actionId) + 1)) {
    if (action.kind === 'sarPattern') break;
    if (action.kind !== 'configChange') stopActions.push(action);
  }
  return stopActions;
}
