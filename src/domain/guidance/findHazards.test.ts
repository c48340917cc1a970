import { describe, expect, it } from 'vitest';

import {
  createOffsetMission,
  createOwnshipAt,
  getOffsetPosition,
  type OffsetNm,
} from '../../../dev/testing/flightFixtures';
import {
  createAirspaceFixture,
  createElevationFixture,
  createNavdbFixture,
  createObstacleFixture,
} from '../../../dev/testing/packFixtures';
import { createSarPatternAction, saveAction } from '../mission/actionEdits';
import type { Airspace } from '../navdb/airspace';
import type { NavdbContent } from '../navdb/navdb';
import type { Ownship } from '../position/ownship';
import { findHazards, isAdvisoryInhibited, projectPath } from './findHazards';
import { getActiveGuidance, INITIAL_GUIDANCE } from './guidance';
import { buildRouteLegs } from './guidanceLeg';
import { loadTerrainAhead } from './terrainAhead';

// Sea level up to 5 NM north of the origin, then a plateau at 1,524 m (5,000 ft).
const PLATEAU_EDGE_LAT = getOffsetPosition([0, 5]).lat;
const elevationReader = createElevationFixture({
  bounds: { west: -36, south: 44, east: -35, north: 45 },
  getElevationM: ({ lat }) => (lat >= PLATEAU_EDGE_LAT ? 1524 : 0),
});

/** By default northbound at 120 kt, so 60 s is 2 NM. */
async function detectHazards(ownship: Ownship, content: Partial<NavdbContent> = {}) {
  const path = projectPath(ownship);
  return path ? findHazards(path, await loadTerrainAhead(elevationReader, ownship), createNavdbFixture(content)) : [];
}

describe('terrain', () => {
  it('is reported with its distance and elevation', async () => {
    expect(await detectHazards(createOwnshipAt([0, 3.5], { altFt: 4000 }))).toMatchObject([
      { kind: 'terrain', distanceNm: expect.closeTo(1.5, 1), elevationFt: expect.closeTo(5000, 0) },
    ]);
  });

  it.each<[string, OffsetNm, Partial<Ownship>, number]>([
    ['63 s ahead', [0, 2.9], { altFt: 4000 }, 0],
    ['99 ft below the path', [0, 3.5], { altFt: 5099 }, 1],
    ['101 ft below the path', [0, 3.5], { altFt: 5101 }, 0],
    ['that a descent will reach', [0, 3.5], { altFt: 5500, verticalSpeedFtPerMin: -500 }, 1],
    ['behind the aircraft', [0, 4.5], { altFt: 4000, trackTrueDeg: 180 }, 0],
    ['below a climb-out at 40 ft', [0, 0], { altFt: 40, verticalSpeedFtPerMin: 500 }, 0],
    ['that rises ahead of flight at 40 ft', [0, 3.5], { altFt: 40 }, 1],
    ['with no altitude above sea level', [0, 3.5], { altFt: null }, 0],
  ])('%s', async (_, offset, overrides, expectedCount) => {
    expect(await detectHazards(createOwnshipAt(offset, overrides))).toHaveLength(expectedCount);
  });

  it('is unknown, not sea level, outside the elevation pack', async () => {
    expect((await loadTerrainAhead(elevationReader, createOwnshipAt([0, -60]))).groundElevationFt).toBeNull();
  });
});

describe('an obstacle with its top at 1,500 ft', () => {
  it.each<[string, OffsetNm, number, number]>([
    ['on the path', [0.05, 1.5], 1550, 1],
    ['well below the path', [0.05, 1.5], 1700, 0],
    ['beside the path', [0.11, 1.5], 1400, 0],
    ['behind the aircraft', [0, -0.05], 1400, 0],
  ])('%s', async (_, offset, altFt, expectedCount) => {
    const obstacles = [createObstacleFixture(getOffsetPosition(offset))];

    expect(await detectHazards(createOwnshipAt([0, 0], { altFt }), { obstacles })).toHaveLength(expectedCount);
  });
});

describe('airspace 1 NM ahead, from the surface to 12,000 ft', () => {
  it.each<[Airspace['type'], number | null, number]>([
    ['restricted', 9000, 1],
    ['prohibited', 9000, 1],
    ['restricted', 12_500, 0],
    ['restricted', null, 1],
    ['classD', 9000, 0],
  ])('of type %s at altFt %s gives %i hazards', async (type, altFt, expectedCount) => {
    const box = { west: -36, east: -35, south: getOffsetPosition([0, 1]).lat, north: 45 };
    const airspaces = [createAirspaceFixture({ type, box })];

    expect(await detectHazards(createOwnshipAt([0, 0], { altFt }), { airspaces })).toHaveLength(expectedCount);
  });
});

describe('isAdvisoryInhibited', () => {
  const mission = saveAction(createOffsetMission([0, 10], [0, 20]), createSarPatternAction('search', 'waypoint-1'));
  const routeLegs = buildRouteLegs(mission.waypoints);

  it.each<[string, number, OffsetNm, boolean]>([
    ['near a fly-over waypoint', 0, [0, 9.5], false],
    ['in a SAR pattern', 1, [0, 10], true],
    ['3 NM from an abandoned SAR pattern', 1, [0, 7], false],
    ['5 NM from the landing', 11, [0, 15], false],
    ['2 NM from the landing', 11, [0, 18], true],
  ])('%s', (_, legIndex, offset, expected) => {
    const path = projectPath(createOwnshipAt(offset));

    expect(path && isAdvisoryInhibited(getActiveGuidance(routeLegs, { ...INITIAL_GUIDANCE, legIndex }), path)).toBe(
      expected,
    );
  });
});
