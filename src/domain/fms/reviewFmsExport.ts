import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { LegAction } from '../mission/legAction';
import type { Waypoint } from '../mission/mission';
import { METRES_PER_KM } from '../units/conversionFactors';
import { MAX_USER_WAYPOINT_COUNT, type FmsExport, type FmsWaypoint } from './fmsExport';

/** A GTN merges user waypoints within 0.001 degree on both axes, and failures are reported at 160 m. */
export const MIN_GTN_SEPARATION_M = 200;

export type OmittedData = 'altitudes' | 'speeds' | 'times' | 'hovers' | 'landings' | 'alternates' | 'configChanges';

/** The differences between a mission and what the unit will hold. */
export interface FmsReview {
  /** Excludes pattern points, whose names are generated. */
  readonly renamedWaypoints: ReadonlySet<FmsWaypoint>;
  /** Maps each waypoint that the unit may merge to its nearest neighbour. */
  readonly mergeTargets: ReadonlyMap<FmsWaypoint, FmsWaypoint>;
  readonly patternPointCount: number;
  /** Airway legs that are exported as direct legs between the same points. */
  readonly directAirwayLegCount: number;
  readonly omittedData: readonly OmittedData[];
  /** The export must be refused while this is above 0. */
  readonly excessUserWaypointCount: number;
}

function findMergeTargets(waypoints: readonly FmsWaypoint[]): Map<FmsWaypoint, FmsWaypoint> {
  const spatialIndex = new KDBush(waypoints.length);
  for (const { lon, lat } of waypoints) spatialIndex.add(lon, lat);
  spatialIndex.finish();

  const mergeTargets = new Map<FmsWaypoint, FmsWaypoint>();
  for (const waypoint of waypoints) {
    const neighbour = around(spatialIndex, waypoint.lon, waypoint.lat, 2, MIN_GTN_SEPARATION_M / METRES_PER_KM)
      .map((index) => waypoints[index])
      .find((candidate) => candidate !== waypoint);
    if (neighbour) mergeTargets.set(waypoint, neighbour);
  }
  return mergeTargets;
}

function listOmittedData(actions: readonly LegAction[]): OmittedData[] {
  const omittedData: OmittedData[] = ['altitudes', 'speeds', 'times'];
  if (actions.some(({ kind }) => kind === 'hover')) omittedData.push('hovers');
  if (actions.some(({ kind }) => kind === 'landing')) omittedData.push('landings');
  if (actions.some((action) => action.kind === 'landing' && action.params.alternate)) omittedData.push('alternates');
  if (actions.some(({ kind }) => kind === 'configChange')) omittedData.push('configChanges');
  return omittedData;
}

function countAirwayLegs(points: readonly { readonly airway: string | null }[]): number {
  return points.slice(1).filter(({ airway }) => airway !== null).length;
}

function isRenamed({ identifier, name, isPatternPoint }: FmsWaypoint): boolean {
  return !isPatternPoint && identifier !== name.toUpperCase();
}

export function reviewFmsExport(
  { version, parts, userWaypoints }: FmsExport,
  waypoints: readonly Waypoint[],
): FmsReview {
  const excessUserWaypointCount = Math.max(0, userWaypoints.length - MAX_USER_WAYPOINT_COUNT);
  return {
    renamedWaypoints: new Set(userWaypoints.filter(isRenamed)),
    mergeTargets: version === 'gtn' && excessUserWaypointCount === 0 ? findMergeTargets(userWaypoints) : new Map(),
    patternPointCount: userWaypoints.filter(({ isPatternPoint }) => isPatternPoint).length,
    directAirwayLegCount: countAirwayLegs(waypoints) - countAirwayLegs(parts.flat()),
    omittedData: listOmittedData(waypoints.flatMap(({ actions }) => actions)),
    excessUserWaypointCount,
  };
}
