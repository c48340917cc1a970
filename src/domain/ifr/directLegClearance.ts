import { solveGeodesic } from '../geodesy/geodesic';
import type { RoutePoint } from '../mission/mission';
import { scanCorridor, type TerrainSources } from '../terrain/scanCorridor';
import { computeSafeAltFt } from '../terrain/terrainClearance';
import { METRES_PER_NM } from '../units/conversionFactors';

/** ICAO Annex 2 clears obstacles within 8 km, which includes the 4 NM of 14 CFR 91.177. */
const IFR_HALF_WIDTH_NM = 8000 / METRES_PER_NM;
const IFR_CLEARANCE_FT = 1000;
const HIGH_TERRAIN_CLEARANCE_FT = 2000;
/** The data has no designated mountainous areas, so elevation decides. */
const HIGH_TERRAIN_ELEVATION_FT = 3000;

export interface DirectLegClearance {
  /** Over the known terrain and obstacles, and the site itself. Null when no elevation is known. */
  readonly minAltFt: number | null;
  readonly hasTerrainData: boolean;
  readonly hasObstacleData: boolean;
}

export async function computeDirectLegClearance(
  sources: TerrainSources,
  from: RoutePoint,
  to: RoutePoint,
): Promise<DirectLegClearance> {
  const scan = await scanCorridor(sources, { from, to, ...solveGeodesic(from, to) }, IFR_HALF_WIDTH_NM);
  const elevationsFt = [scan.highestPoint, from, to].flatMap((point) => point?.elevationFt ?? []);
  const highestElevationFt = Math.max(...elevationsFt);
  const clearanceFt = highestElevationFt > HIGH_TERRAIN_ELEVATION_FT ? HIGH_TERRAIN_CLEARANCE_FT : IFR_CLEARANCE_FT;
  return {
    minAltFt: elevationsFt.length === 0 ? null : computeSafeAltFt(highestElevationFt, clearanceFt),
    hasTerrainData: scan.unknownFraction === 0,
    hasObstacleData: scan.hasObstacleData,
  };
}
