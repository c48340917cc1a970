import type { Waypoint } from '../mission/mission';
import type { FlownLeg } from '../route/flownRoute';
import type { CorridorScan, TerrainClearance } from './routeTerrain';

/** A point of the flown path. `distanceNm` is measured along it from the departure. */
export interface ProfilePoint {
  readonly distanceNm: number;
  readonly altFt: number;
}

export interface DistanceRange {
  readonly startNm: number;
  readonly endNm: number;
}

/** A leg with its terrain. `clearance` and `scan` are null until the leg has been analysed. */
export interface TerrainLeg {
  readonly leg: FlownLeg;
  readonly clearance: TerrainClearance | null;
  readonly scan: CorridorScan | null;
  /** Set on a SAR pattern that is flown at a height above ground. */
  readonly heightAboveGroundFt: number | null;
}

export interface ProfileLeg extends TerrainLeg {
  /** An overhead climb or descent is two points at one distance. Empty when the leg's altitude is unknown. */
  readonly path: readonly ProfilePoint[];
  readonly overheadClimbFt: number;
  readonly overheadDescentFt: number;
}

/** A height that cannot be gained or lost on the leg at the aircraft's rate while keeping the clearance. */
export interface OverheadNote {
  readonly waypointId: string;
  readonly direction: 'climb' | 'descent';
  readonly heightFt: number;
  readonly durationMin: number;
}

export interface ProfileWaypoint {
  readonly waypoint: Waypoint;
  readonly distanceNm: number;
  readonly altFt: number | null;
}

export interface RouteProfile {
  readonly distanceNm: number;
  readonly clearanceFt: number;
  readonly legs: readonly ProfileLeg[];
  readonly waypoints: readonly ProfileWaypoint[];
  readonly overheadNotes: readonly OverheadNote[];
}

export function convertFractionToDistanceNm(leg: FlownLeg, legFraction: number): number {
  return leg.startDistanceNm + legFraction * leg.distanceNm;
}

/** Returns the altitude at `distanceNm` on the straight line through two points at different distances. */
export function interpolateAltFt(start: ProfilePoint, end: ProfilePoint, distanceNm: number): number {
  return (
    start.altFt + ((end.altFt - start.altFt) * (distanceNm - start.distanceNm)) / (end.distanceNm - start.distanceNm)
  );
}
