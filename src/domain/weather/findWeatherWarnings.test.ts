import { describe, expect, it } from 'vitest';

import { createMissionFixture, createRoutePointFixture } from '../../../dev/testing/missionFixtures';
import { planOverTerrain } from '../../../dev/testing/terrainFixtures';
import { createBoxRing, createSigmetFixture, createWeatherSetFixture } from '../../../dev/testing/weatherFixtures';
import { findWeatherWarnings } from './findWeatherWarnings';
import type { WeatherSet } from './weatherSet';

const SIGMET = createSigmetFixture({ polygon: createBoxRing({ west: 177, south: -52, east: -177, north: -48 }) });

/** Flies along 50°S from 16:00Z. The default leg takes 39 minutes. */
async function findWarnings(weather: WeatherSet, { lons = [179, -179], now = '2027-01-10T15:30Z' } = {}) {
  const plan = await planOverTerrain(
    createMissionFixture({ points: lons.map((lon) => createRoutePointFixture({ lat: -50, lon })) }),
  );
  return findWeatherWarnings(plan, weather, Date.parse(now));
}

describe('findWeatherWarnings', () => {
  it('warns for a leg from 179°E to 179°W in a SIGMET from 177°E to 177°W', async () => {
    expect(await findWarnings(createWeatherSetFixture({ reports: [SIGMET] }))).toEqual([
      { kind: 'sigmet', waypointIds: ['waypoint-1'], sigmet: SIGMET },
    ]);
  });

  it('does not warn for a leg from 1°E to 1°W', async () => {
    expect(await findWarnings(createWeatherSetFixture({ reports: [SIGMET] }), { lons: [1, -1] })).toEqual([]);
  });

  it('warns for a leg that crosses the polygon with both ends outside', async () => {
    expect(await findWarnings(createWeatherSetFixture({ reports: [SIGMET] }), { lons: [176, -176] })).toHaveLength(1);
  });

  it.each([
    ['ends before the departure', { validTo: '2027-01-10T15:59:00Z' }, 0],
    ['starts during the flight', { validFrom: '2027-01-10T16:30:00Z' }, 1],
    ['starts after the landing', { validFrom: '2027-01-10T16:45:00Z' }, 0],
  ])('compares the validity of a SIGMET that %s', async (_description, validity, expectedCount) => {
    expect(await findWarnings(createWeatherSetFixture({ reports: [{ ...SIGMET, ...validity }] }))).toHaveLength(
      expectedCount,
    );
  });

  it('cautions that SIGMETs are unknown after a failed request', async () => {
    expect(await findWarnings(createWeatherSetFixture({ incompleteReportTypes: ['SIGMET'] }))).toMatchObject([
      { kind: 'sigmetsUnknown', reason: 'requestFailed' },
    ]);
  });

  it('cautions that SIGMETs are unknown where the route has left the downloaded area', async () => {
    const weather = createWeatherSetFixture({ bounds: { west: 178, south: -51, east: 179.5, north: -49 } });

    expect(await findWarnings(weather)).toMatchObject([{ kind: 'sigmetsUnknown', reason: 'outsideArea' }]);
  });

  it.each([
    ['2027-01-10T21:00Z', []],
    ['2027-01-10T21:01Z', [{ kind: 'staleWeather' }]],
  ])('judges weather from 15:00Z at %s', async (now, expectedWarnings) => {
    expect(await findWarnings(createWeatherSetFixture(), { now })).toMatchObject(expectedWarnings);
  });
});
