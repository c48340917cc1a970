import { describe, expect, it } from 'vitest';

import {
  createNorthboundMission,
  createRidgeFixture,
  createTerrainFixture,
  createTerrainSourcesFixture,
  planOverTerrain,
} from '../../../dev/testing/terrainFixtures';
import type { ElevationReader } from '../elevation/elevationReader';
import { createHoverAction, createSarPatternAction, saveAction } from '../mission/actionEdits';
import type { Mission } from '../mission/mission';
import { updateWaypoint } from '../mission/waypointEdits';
import { buildRouteProfile } from './buildRouteProfile';
import { sampleProfile } from './sampleProfile';

// The fixture aircraft climbs and descends 500 ft per NM.
async function buildProfile(mission: Mission, elevationReader?: ElevationReader) {
  const plan = await planOverTerrain(mission, createTerrainSourcesFixture(elevationReader));
  return buildRouteProfile(plan, plan.terrain);
}

describe('buildRouteProfile', () => {
  it.each([
    [0, 0],
    [2, 1000],
    [4, 2000],
    [16, 2000],
    [19, 500],
  ])(
    'climbs at the start and descends at the end of a 20 NM leg: at %d NM it is at %d ft',
    async (distanceNm, expectedAltFt) => {
      const profile = await buildProfile(
        updateWaypoint(createNorthboundMission([20]), 'waypoint-1', { cruiseAltFt: 2000 }),
      );

      expect(sampleProfile(profile, distanceNm)?.altFt).toBeCloseTo(expectedAltFt);
    },
  );

  it('has no overhead notes over flat ground', async () => {
    expect((await buildProfile(createNorthboundMission([20]))).overheadNotes).toEqual([]);
  });

  // The corridor meets the ridge 2 NM from the site. 2,500 + 500 ft are needed there, and the rate gives 1,000 ft.
  it.each([
    { ridgeStartNm: 2.1, waypointId: 'waypoint-0', direction: 'climb' },
    { ridgeStartNm: 16.9, waypointId: 'waypoint-1', direction: 'descent' },
  ])(
    'notes an overhead $direction when a ridge is too close to the site',
    async ({ ridgeStartNm, ...expectedNote }) => {
      const profile = await buildProfile(
        createNorthboundMission([20]),
        createRidgeFixture(ridgeStartNm, ridgeStartNm + 1, 2500),
      );

      expect(profile.overheadNotes).toEqual([{ ...expectedNote, heightFt: 2000, durationMin: 2 }]);
    },
  );

  it('keeps the clearance over rough terrain except within 1 NM of a site', async () => {
    const getElevationFt = (northNm: number) => 3000 * Math.abs(Math.sin(northNm * 1.7)) + 100 * northNm;
    const profile = await buildProfile(
      createNorthboundMission([3, 2, 9, 6]),
      createTerrainFixture(({ northNm }) => getElevationFt(northNm)),
    );

    const clearancesFt = Array.from({ length: 180 }, (_, index) => 1.05 + index / 10).map(
      (distanceNm) => Number(sampleProfile(profile, distanceNm)?.altFt) - getElevationFt(distanceNm),
    );

    expect(Math.min(...clearancesFt)).toBeGreaterThanOrEqual(499);
  });

  it('descends to the hover height at a hover waypoint', async () => {
    const profile = await buildProfile(
      saveAction(createNorthboundMission([10, 10]), createHoverAction('hover-1', 'waypoint-1')),
    );

    expect(sampleProfile(profile, 10)?.altFt).toBeCloseTo(50);
  });

  it('places a hover that follows a search at the end of the pattern', async () => {
    const actions = [createSarPatternAction('search-1', 'waypoint-1'), createHoverAction('hover-1', 'waypoint-1')];

    const profile = await buildProfile(actions.reduce(saveAction, createNorthboundMission([10, 10])));

    expect(profile.waypoints[1]).toMatchObject({ altFt: 50, distanceNm: expect.closeTo(profile.distanceNm - 10) });
  });

  it('descends from the cruise altitude to the search height at the descent rate', async () => {
    const mission = updateWaypoint(createNorthboundMission([10, 10]), 'waypoint-1', { cruiseAltFt: 2500 });

    const profile = await buildProfile(saveAction(mission, createSarPatternAction('search-1', 'waypoint-1')));

    // The search is flown at 500 ft above the ground and 70 kt, so 0.7 NM take 0.6 min.
    expect([10.7, 14].map((distanceNm) => sampleProfile(profile, distanceNm)?.altFt)).toEqual([
      expect.closeTo(1900),
      500,
    ]);
  });

  it('draws a leg that is planned too low at its planned altitude', async () => {
    const mission = updateWaypoint(createNorthboundMission([20]), 'waypoint-1', { cruiseAltFt: 1500 });

    expect(sampleProfile(await buildProfile(mission, createRidgeFixture(9, 11, 2500)), 10)?.altFt).toBe(1500);
  });

  it('gives finite altitudes for a leg of zero length', async () => {
    const profile = await buildProfile(createNorthboundMission([5, 0, 5]));

    expect(profile.legs[1]?.path.map(({ altFt }) => altFt)).toEqual([500, 500]);
  });
});
