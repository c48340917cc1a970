import { describe, expect, it } from 'vitest';

import { createAirspaceFixture } from '../../../dev/testing/packFixtures';
import {
  createBandBox,
  createNorthboundMission,
  createTerrainFixture,
  createTerrainSourcesFixture,
  planOverTerrain,
} from '../../../dev/testing/terrainFixtures';
import { updateWaypoint } from '../mission/waypointEdits';
import type { Airspace, AirspaceLimit } from '../navdb/airspace';
import { buildRouteProfile } from '../terrain/buildRouteProfile';
import { findAirspacePassages } from './findAirspacePassages';
import { findAirspaceWarnings } from './findAirspaceWarnings';
import { listEnteredAirspace } from './listEnteredAirspace';

function createLimit(altitudeFt: number, reference: AirspaceLimit['reference'] = 'msl'): AirspaceLimit {
  return { altitudeFt, reference };
}

function createBand(startNm: number, endNm: number, overrides: Partial<Airspace> = {}) {
  return createAirspaceFixture({ box: createBandBox(startNm, endNm), ...overrides });
}

/** Two legs of 20 NM at 4,000 ft. The path climbs for the first 8 NM and descends for the last 8 NM. */
async function findPassages(
  airspaces: Airspace[],
  { groundElevationFt = 0, qnhHpa = null }: Record<string, number | null> = {},
) {
  const mission = ['waypoint-1', 'waypoint-2'].reduce(
    (current, waypointId) => updateWaypoint(current, waypointId, { cruiseAltFt: 4000 }),
    createNorthboundMission([20, 20], { manualWeather: { wind: null, tempC: null, qnhHpa } }),
  );
  const plan = await planOverTerrain(
    mission,
    createTerrainSourcesFixture(
      createTerrainFixture(() => groundElevationFt),
      { airspaces },
    ),
  );
  return findAirspacePassages(buildRouteProfile(plan, plan.terrain));
}

describe('findAirspacePassages', () => {
  it.each([
    ['through it', { upperLimit: createLimit(5000) }, {}, true],
    ['at its upper limit', { upperLimit: createLimit(4000) }, {}, true],
    ['over it', { upperLimit: createLimit(3900) }, {}, false],
    ['under it', { lowerLimit: createLimit(4100) }, {}, false],
    [
      'below 3,000 ft above 1,250 ft ground',
      { upperLimit: createLimit(3000, 'agl') },
      { groundElevationFt: 1250 },
      true,
    ],
    [
      'above 2,000 ft above 1,250 ft ground',
      { upperLimit: createLimit(2000, 'agl') },
      { groundElevationFt: 1250 },
      false,
    ],
    ['near a height above unknown ground', { upperLimit: createLimit(500, 'agl') }, { groundElevationFt: null }, true],
    ['under FL045 at QNH 1013', { lowerLimit: createLimit(4500, 'flightLevel') }, {}, false],
    ['above FL045 at QNH 983, 840 ft lower', { lowerLimit: createLimit(4500, 'flightLevel') }, { qnhHpa: 983 }, true],
  ])('decides the entry of a path %s', async (_description, limits, conditions, isEntryExpected) => {
    const passages = await findPassages([createBand(12, 16, limits)], conditions);

    expect(passages.map(({ entryNm }) => entryNm !== null)).toEqual([isEntryExpected]);
  });

  it('finds the point where the descent enters from above', async () => {
    const [passage] = await findPassages([createBand(30, 45, { upperLimit: createLimit(1950) })]);

    // 1,950 ft is 3.9 NM before the landing, in the section that starts at 36 NM.
    expect(passage?.entryNm).toBeCloseTo(36);
  });

  it('finds a volume that is narrower than a section', async () => {
    expect(await findPassages([createBand(12.05, 12.07)])).toMatchObject([{ entryNm: expect.closeTo(12.05) }]);
  });

  it('joins the passage through a volume that contains a waypoint', async () => {
    expect(await findPassages([createBand(15, 25)])).toMatchObject([
      { startNm: expect.closeTo(15), endNm: expect.closeTo(25), enteringWaypointIds: ['waypoint-1', 'waypoint-2'] },
    ]);
  });
});

describe('listEnteredAirspace', () => {
  it('lists the shelves of one airspace once, in the order of entry', async () => {
    const passages = await findPassages([
      createBand(20, 30, { id: 'core', name: 'Capital', type: 'classB' }),
      createBand(12, 20, { id: 'shelf', name: 'Capital', type: 'classB' }),
      createBand(2, 4, { name: 'Range' }),
    ]);

    expect(listEnteredAirspace(passages).map(({ airspace }) => airspace.name)).toEqual(['Range', 'Capital']);
  });
});

describe('findAirspaceWarnings', () => {
  it('warns for entered special use airspace only', async () => {
    const passages = await findPassages([
      createBand(10, 12, { name: 'Entered' }),
      createBand(14, 16, { name: 'Overflown', upperLimit: createLimit(1000) }),
      createBand(22, 24, { name: 'Controlled', type: 'classD' }),
    ]);

    expect(findAirspaceWarnings(passages)).toMatchObject([
      { airspace: { name: 'Entered' }, waypointIds: ['waypoint-1'] },
    ]);
  });
});
