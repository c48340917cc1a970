import { describe, expect, it, vi } from 'vitest';

import {
  createNorthboundMission,
  createRidgeFixture,
  createTerrainSourcesFixture,
} from '../../../dev/testing/terrainFixtures';
import { createTerrainAnalyzer } from './createTerrainAnalyzer';

describe('createTerrainAnalyzer', () => {
  it.each([
    { elevationFt: 2500, clearanceFt: 500, expectedSafeAltFt: 3000 },
    { elevationFt: 2503, clearanceFt: 500, expectedSafeAltFt: 3100 },
    { elevationFt: 1250, clearanceFt: 1000, expectedSafeAltFt: 2300 },
  ])(
    'gives $expectedSafeAltFt ft over $elevationFt ft with $clearanceFt ft of clearance',
    async ({ elevationFt, clearanceFt, expectedSafeAltFt }) => {
      const analyzer = createTerrainAnalyzer(createTerrainSourcesFixture(createRidgeFixture(4, 5, elevationFt)));

      const terrain = await analyzer.analyzeRoute(createNorthboundMission([10]).waypoints, {
        corridorHalfWidthNm: 0.5,
        clearanceFt,
      });

      expect(terrain.legClearanceByWaypointId.get('waypoint-1')?.safeAltFt).toBe(expectedSafeAltFt);
    },
  );

  it('has no ground elevation for a waypoint on a void', async () => {
    const { waypoints, settings } = createNorthboundMission([10]);

    const terrain = await createTerrainAnalyzer(
      createTerrainSourcesFixture(createRidgeFixture(9, 11, null)),
    ).analyzeRoute(waypoints, settings);

    expect([...terrain.groundElevationFtByWaypointId]).toEqual([['waypoint-0', 0]]);
  });

  it('scans only the two adjacent legs after a waypoint moves', async () => {
    const { waypoints, settings } = createNorthboundMission([5, 5, 5, 5]);
    const analyzer = createTerrainAnalyzer(createTerrainSourcesFixture());
    await analyzer.analyzeRoute(waypoints, settings);
    const beforeScan = vi.fn(async () => undefined);

    await analyzer.analyzeRoute(
      waypoints.map((waypoint) => (waypoint.seq === 2 ? { ...waypoint, lon: 0.01 } : waypoint)),
      settings,
      beforeScan,
    );

    expect(beforeScan).toHaveBeenCalledTimes(2);
  });

  it('scans every leg again after the corridor width changes', async () => {
    const { waypoints, settings } = createNorthboundMission([5, 5, 5]);
    const analyzer = createTerrainAnalyzer(createTerrainSourcesFixture());
    await analyzer.analyzeRoute(waypoints, settings);
    const beforeScan = vi.fn(async () => undefined);

    await analyzer.analyzeRoute(waypoints, { ...settings, corridorHalfWidthNm: 1 }, beforeScan);

    expect(beforeScan).toHaveBeenCalledTimes(3);
  });
});
