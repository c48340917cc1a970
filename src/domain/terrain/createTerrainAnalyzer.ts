import { LRUCache } from 'lru-cache';

import type { PlanningSettings, Waypoint } from '../mission/mission';
import { buildRoutePath, type PathLeg } from '../route/routePath';
import type { CorridorScan, RouteTerrain, TerrainClearance } from './routeTerrain';
import { sampleGroundProfile } from './sampleGroundProfile';
import { scanCorridor, type TerrainSources } from './scanCorridor';
import { computeTerrainClearance } from './terrainClearance';

/** About 20,000 NM of legs in 10 MB. */
const MAX_CACHED_SECTION_COUNT = 100_000;

export type CorridorSettings = Pick<PlanningSettings, 'corridorHalfWidthNm' | 'clearanceFt'>;

export interface TerrainAnalyzer {
  /** `beforeScan` runs before each leg that is not cached. It can yield to the user interface, or reject to cancel. */
  analyzeRoute(
    waypoints: readonly Waypoint[],
    settings: CorridorSettings,
    beforeScan?: () => Promise<void>,
  ): Promise<RouteTerrain>;
}

function formatScanKey({ from, to }: PathLeg, halfWidthNm: number): string {
  return `${from.lat},${from.lon},${to.lat},${to.lon},${halfWidthNm}`;
}

/** Caches each leg's corridor, so that an edit scans only the legs that it moved. */
export function createTerrainAnalyzer(sources: TerrainSources): TerrainAnalyzer {
  const scanCache = new LRUCache<string, CorridorScan>({
    maxSize: MAX_CACHED_SECTION_COUNT,
    sizeCalculation: (scan) => scan.sections.length,
  });

  async function loadGroundElevations(waypoints: readonly Waypoint[]): Promise<Map<string, number>> {
    const elevationsFt = await sampleGroundProfile(sources.elevationReader, waypoints);
    const elevationFtByWaypointId = new Map<string, number>();
    waypoints.forEach(({ id }, index) => {
      const elevationFt = elevationsFt[index] ?? null;
      if (elevationFt !== null) elevationFtByWaypointId.set(id, Math.round(elevationFt));
    });
    return elevationFtByWaypointId;
  }

  return {
    async analyzeRoute(waypoints, { corridorHalfWidthNm, clearanceFt }, beforeScan) {
      const legClearanceByWaypointId = new Map<string, TerrainClearance>();
      const scansByActionId = new Map<string, CorridorScan[]>();
      for (const leg of buildRoutePath(waypoints)) {
        const key = formatScanKey(leg, corridorHalfWidthNm);
        let scan = scanCache.get(key);
        if (!scan) {
          await beforeScan?.();
          scan = await scanCorridor(sources, leg, corridorHalfWidthNm);
          scanCache.set(key, scan);
        }
        if (leg.actionId === null)
          legClearanceByWaypointId.set(leg.waypointId, computeTerrainClearance([scan], clearanceFt));
        else scansByActionId.set(leg.actionId, [...(scansByActionId.get(leg.actionId) ?? []), scan]);
      }
      return {
        groundElevationFtByWaypointId: await loadGroundElevations(waypoints),
        legClearanceByWaypointId,
        patternClearanceByActionId: new Map(
          [...scansByActionId].map(([actionId, scans]) => [actionId, computeTerrainClearance(scans, clearanceFt)]),
        ),
      };
    },
  };
}
