import { describe, expect, it } from 'vitest';

import {
  createNorthboundMission,
  createRidgeFixture,
  createTerrainFixture,
  createTerrainSourcesFixture,
  planOverTerrain,
} from '../../../dev/testing/terrainFixtures';
import type { ElevationReader } from '../elevation/elevationReader';
import { createSarPatternAction, saveAction } from '../mission/actionEdits';
import type { Mission } from '../mission/mission';
import { updateWaypoint } from '../mission/waypointEdits';
import { findTerrainWarnings } from './findTerrainWarnings';

const SEARCH = createSarPatternAction('search-1', 'waypoint-1');
const HILL_BESIDE_ROUTE = createTerrainFixture(({ eastNm }) => (eastNm < -1.2 ? 1250 : 0));

async function findWarnings(mission: Mission, elevationReader: ElevationReader) {
  const plan = await planOverTerrain(mission, createTerrainSourcesFixture(elevationReader));
  return findTerrainWarnings(plan, plan.terrain);
}

function createMissionAt(cruiseAltFt: number | null) {
  return updateWaypoint(createNorthboundMission([20]), 'waypoint-1', { cruiseAltFt });
}

describe('findTerrainWarnings', () => {
  it.each([null, 3000])('has no warning over a 2,500 ft ridge when cruiseAltFt is %s', async (cruiseAltFt) => {
    expect(await findWarnings(createMissionAt(cruiseAltFt), createRidgeFixture(9, 11, 2500))).toEqual([]);
  });

  it('warns when the cruise altitude is below the safe altitude', async () => {
    expect(await findWarnings(createMissionAt(2999), createRidgeFixture(9, 11, 2500))).toMatchObject([
      { kind: 'belowSafeAltitude', waypointIds: ['waypoint-1'], altFt: 2999, safeAltFt: 3000 },
    ]);
  });

  it('warns about the known part of a leg that is partly unknown', async () => {
    const reader = createTerrainFixture(({ northNm }) => (northNm < 15 ? 2500 : null));

    expect(await findWarnings(createMissionAt(2000), reader)).toMatchObject([
      { kind: 'belowSafeAltitude', safeAltFt: 3000 },
      { kind: 'noTerrainData', distanceNm: expect.closeTo(5, 0) },
    ]);
  });

  it('warns once for a search pattern that is too low for terrain beside the route', async () => {
    const mission = saveAction(createNorthboundMission([10, 10]), {
      ...SEARCH,
      params: { ...SEARCH.params, altitudeReference: 'msl' },
    });

    expect(await findWarnings(mission, HILL_BESIDE_ROUTE)).toMatchObject([
      { kind: 'belowSafeAltitude', actionId: 'search-1', safeAltFt: 1800 },
    ]);
  });

  it('gives only the visual separation caution for a pattern at a height above ground', async () => {
    const mission = saveAction(createNorthboundMission([10, 10]), SEARCH);

    expect(await findWarnings(mission, HILL_BESIDE_ROUTE)).toMatchObject([
      { kind: 'visualTerrainSeparation', heightFt: 500 },
    ]);
  });
});
