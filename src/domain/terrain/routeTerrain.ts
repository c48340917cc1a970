import type { FractionRange } from '../geodesy/clipChordsToRing';
import type { LatLon } from '../geodesy/latLon';
import type { Airspace } from '../navdb/airspace';
import type { Obstacle } from '../navdb/obstacle';

/** A terrain cell or the top of an obstacle within a corridor. */
export interface CorridorPoint extends LatLon {
  readonly elevationFt: number;
  /** Null for terrain. */
  readonly obstacle: Obstacle | null;
  /** Position along the leg, from 0 to 1. */
  readonly legFraction: number;
}

/** One of the equal parts into which a leg's corridor is divided along its length. */
export interface CorridorSection {
  /** Highest known terrain or obstacle; null when nothing is known. */
  readonly maxElevationFt: number | null;
  /** Terrain on the centre line at the middle of the section; null when unknown. */
  readonly groundElevationFt: number | null;
  /** False when the section has a void cell or leaves the installed packs. */
  readonly isComplete: boolean;
}

/** A part of the centre line within an airspace's lateral limits. */
export interface AirspaceCrossing extends FractionRange {
  readonly airspace: Airspace;
}

/** The corridor of one geodesic. It depends only on the end points, the half width and the packs. */
export interface CorridorScan {
  readonly sections: readonly CorridorSection[];
  /** Share of the sections that are not complete, from 0 to 1. */
  readonly unknownFraction: number;
  readonly highestPoint: CorridorPoint | null;
  /** The highest obstacle of each section that has one, in the order flown. */
  readonly obstacles: readonly CorridorPoint[];
  readonly hasObstacleData: boolean;
  readonly airspaceCrossings: readonly AirspaceCrossing[];
  readonly hasAirspaceData: boolean;
}

/** The terrain under a transit leg or under a whole SAR pattern. */
export interface TerrainClearance {
  /** Null when any terrain in the corridor is unknown. */
  readonly safeAltFt: number | null;
  /** Safe altitude over the known part, so a lower bound. It equals `safeAltFt` when that is known. */
  readonly knownSafeAltFt: number | null;
  readonly highestPoint: CorridorPoint | null;
  readonly hasObstacleData: boolean;
  /** One for each path leg, in the order flown. */
  readonly scans: readonly CorridorScan[];
}

export interface RouteTerrain {
  /** A waypoint without terrain data has no entry. */
  readonly groundElevationFtByWaypointId: ReadonlyMap<string, number>;
  /** The transit leg into each waypoint. */
  readonly legClearanceByWaypointId: ReadonlyMap<string, TerrainClearance>;
  /** Each SAR pattern, with its return leg. */
  readonly patternClearanceByActionId: ReadonlyMap<string, TerrainClearance>;
}
