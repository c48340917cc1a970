import type { CorridorPoint } from './routeTerrain';

export interface BelowSafeAltitudeWarning {
  readonly kind: 'belowSafeAltitude';
  /** The waypoint that the leg leads into, or that has the pattern. */
  readonly waypointIds: readonly [string];
  /** The SAR pattern; null for a transit leg. */
  readonly actionId: string | null;
  readonly altFt: number;
  readonly safeAltFt: number;
  readonly highestPoint: CorridorPoint;
}

/** One for the whole route. */
export interface NoTerrainDataWarning {
  readonly kind: 'noTerrainData';
  readonly waypointIds: readonly string[];
  /** Length of the flown path without terrain data. */
  readonly distanceNm: number;
}

/** A SAR pattern at a height above ground. */
export interface VisualTerrainSeparationWarning {
  readonly kind: 'visualTerrainSeparation';
  readonly waypointIds: readonly [string];
  readonly actionId: string;
  readonly heightFt: number;
}

export type TerrainWarning = BelowSafeAltitudeWarning | NoTerrainDataWarning | VisualTerrainSeparationWarning;
