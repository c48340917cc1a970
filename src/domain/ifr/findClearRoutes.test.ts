import { expect, it } from 'vitest';

import {
  ALPHA,
  BRAVO,
  createAirwayFixture,
  createGridFix,
  DELTA,
  findClearFixtureRoutes,
  WEST_AIRPORT,
} from '../../../dev/testing/ifrFixtures';
import { createElevationFixture } from '../../../dev/testing/packFixtures';
import type { LatLon } from '../geodesy/latLon';

const V1 = createAirwayFixture('V1', [ALPHA, BRAVO, DELTA]);
const HILL_RADIUS_DEG = 0.01;

/** Sea-level ground around the departure, with one hill. */
function createHillReader(hill: LatLon, elevationM: number) {
  return createElevationFixture({
    bounds: { west: -93, south: 34, east: -91, north: 36 },
    samplesPerDegree: 240,
    getElevationM: ({ lat, lon }) => (Math.hypot(lat - hill.lat, lon - hill.lon) < HILL_RADIUS_DEG ? elevationM : 0),
  });
}

const BESIDE_ALPHA = createGridFix('HILL', 0, 3.5);

it.each([
  // 762 m is 2,500 ft, and 1,524 m is 5,000 ft.
  [762, 3500, 5000],
  [1524, 7000, 7000],
])(
  'clears a hill of %i m beside the direct leg from %i ft, at the level %i ft',
  async (elevationM, minAltFt, altFt) => {
    const { routes } = await findClearFixtureRoutes(V1, {}, createHillReader(BESIDE_ALPHA, elevationM));

    expect(routes[0].departureLeg).toMatchObject({ minAltFt, altFt, hasTerrainData: true });
  },
);

it('ignores a hill 6 NM from the direct leg', async () => {
  const { routes } = await findClearFixtureRoutes(V1, {}, createHillReader(createGridFix('HILL', 0, 6), 1524));

  expect(routes[0].departureLeg).toMatchObject({ minAltFt: 1100, altFt: 3000 });
});

it('reports a direct leg outside the elevation packs as unchecked', async () => {
  const { routes } = await findClearFixtureRoutes(V1, {}, createHillReader(BESIDE_ALPHA, 0));

  expect(routes[0].arrivalLeg.hasTerrainData).toBe(false);
});

it('clears the elevation of the site without terrain data', async () => {
  const { routes } = await findClearFixtureRoutes(V1, { departure: { ...WEST_AIRPORT, elevationFt: 4500 } });

  expect(routes[0].departureLeg.altFt).toBe(7000);
});

it('joins at another fix when the direct leg needs more than the ceiling', async () => {
  const segments = [...V1, ...createAirwayFixture('V7', [createGridFix('OTHER', -4, -3), ALPHA])];

  const { routes } = await findClearFixtureRoutes(segments, { ceilingFt: 5000 }, createHillReader(BESIDE_ALPHA, 1524));

  expect(routes.map(({ departureLeg }) => departureLeg.fixIdent)).toEqual(['OTHER']);
});

it('gives the required ceiling when terrain obstructs every direct leg', async () => {
  const result = await findClearFixtureRoutes(V1, { ceilingFt: 5000 }, createHillReader(BESIDE_ALPHA, 1524));

  expect(result).toMatchObject({ routes: [], noRouteReason: { kind: 'terrain', requiredCeilingFt: 7000 } });
});

it('includes the direct legs in the required ceiling when the airway is also too high', async () => {
  const result = await findClearFixtureRoutes(V1, { ceilingFt: 2000 }, createHillReader(BESIDE_ALPHA, 1524));

  expect(result.noRouteReason).toEqual({ kind: 'terrain', requiredCeilingFt: 7000 });
});
