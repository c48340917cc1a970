import type { PathLeg } from '../route/routePath';
import type { CorridorPoint, CorridorScan, RouteTerrain, TerrainClearance } from './routeTerrain';

const ALTITUDE_STEP_FT = 100;
/** Absorbs the rounding error of the conversion from metres, so that 1,524 m counts as exactly 5,000 ft. */
const ROUNDING_TOLERANCE_FT = 1e-6;

export function roundUpAltitudeFt(altitudeFt: number): number {
  return Math.ceil((altitudeFt - ROUNDING_TOLERANCE_FT) / ALTITUDE_STEP_FT) * ALTITUDE_STEP_FT;
}

export function computeSafeAltFt(elevationFt: number, clearanceFt: number): number {
  return roundUpAltitudeFt(elevationFt + clearanceFt);
}

export function selectHigherPoint(first: CorridorPoint | null, second: CorridorPoint | null): CorridorPoint | null {
  if (!first || !second) return first ?? second;
  return second.elevationFt > first.elevationFt ? second : first;
}

export function computeTerrainClearance(scans: readonly CorridorScan[], clearanceFt: number): TerrainClearance {
  const highestPoint = scans.map((scan) => scan.highestPoint).reduce(selectHigherPoint, null);
  const knownSafeAltFt = highestPoint && computeSafeAltFt(highestPoint.elevationFt, clearanceFt);
  return {
    safeAltFt: scans.every((scan) => scan.unknownFraction === 0) ? knownSafeAltFt : null,
    knownSafeAltFt,
    highestPoint,
    hasObstacleData: scans.every((scan) => scan.hasObstacleData),
    scans,
  };
}

/** Returns the clearance of a transit leg, or of the whole pattern that `leg` is a part of. */
export function findTerrainClearance(terrain: RouteTerrain | null, leg: PathLeg): TerrainClearance | null {
  if (leg.actionId === null) return terrain?.legClearanceByWaypointId.get(leg.waypointId) ?? null;
  return terrain?.patternClearanceByActionId.get(leg.actionId) ?? null;
}
