import { LRUCache } from 'lru-cache';

import { appendToGroup } from '../collections/groupBy';
import { solveGeodesic } from '../geodesy/geodesic';
import type { PlanningSettings, Waypoint } from '../mission/mission';
import { listPathSegments } from '../route/routePath';
import type { CorridorScan, RouteTerrain, TerrainClearance } from './routeTerrain';
import { sampleGroundProfile } from './sampleGroundProfile';
import { scanCorridor, type TerrainSources } from './scanCorridor';
import { computeTerrainClearance } from './terrainClearance';

/** About 20,000 NM of legs. */
const MAX_CACHED_SECTION_COUNT = 100_000;

export interface TerrainAnalyzer {
  /** `beforeScan` runs before each leg that is not cached. It can yield to the user interface, or reject to cancel. */
  analyzeRoute(
    waypoints: readonly Waypoint[],
    settings: Pick<PlanningSettings, 'corridorHalfWidthNm' | 'clearanceFt'>,
    beforeScan?: () => Promise<void>,
  ): Promise<RouteTerrain>;
}

/** Caches each leg's corridor and each waypoint's ground, so that an edit reads only what it moved. */
export function createTerrainAnalyzer(sources: TerrainSources): TerrainAnalyzer {
  const groundCache = new WeakMap<Waypoint, number | null>();
  const scanCache = new LRUCache<string, CorridorScan>({
    maxSize: MAX_CACHED_SECTION_COUNT,
    sizeCalculation: (scan) => scan.sections.length,
  });

  async function loadGroundElevations(waypoints: readonly Waypoint[]): Promise<Map<string, number>> {
    const newWaypoints = waypoints.filter((waypoint) => !groundCache.has(waypoint));
    const elevationsFt = await sampleGroundProfile(sources.elevationReader, newWaypoints);
    newWaypoints.forEach((waypoint, index) => groundCache.set(waypoint, elevationsFt[index] ?? null));

    const elevationFtByWaypointId = new Map<string, number>();
    for (const waypoint of waypoints) {
      const elevationFt = groundCache.get(waypoint) ?? null;
      if (elevationFt !== null) elevationFtByWaypointId.set(waypoint.id, Math.round(elevationFt));
    }
    return elevationFtByWaypointId;
  }

  return {
    async analyzeRoute(waypoints, { corridorHalfWidthNm, clearanceFt }, beforeScan) {
      const legClearanceByWaypointId = new Map<string, TerrainClearance>();
      const scansByActionId = new Map<string, CorridorScan[]>();
      for (const { from, to, waypointId, actionId } of listPathSegments(waypoints)) {
        const key = [from.lat, from.lon, to.lat, to.lon, corridorHalfWidthNm].join();
        let scan = scanCache.get(key);
        if (!scan) {
          await beforeScan?.();
          scan = await scanCorridor(sources, { from, to, ...solveGeodesic(from, to) }, corridorHalfWidthNm);
          scanCache.set(key, scan);
        }
        if (actionId === null) legClearanceByWaypointId.set(waypointId, computeTerrainClearance([scan], clearanceFt));
        else appendToGroup(scansByActionId, actionId, scan);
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
