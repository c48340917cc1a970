import { describe, expect, it } from 'vitest';

import { createMissionFixture, createRoutePointFixture } from '../../../dev/testing/missionFixtures';
import { createNorthboundMission, planOverTerrain } from '../../../dev/testing/terrainFixtures';
import { createProviderInfoFixture, createWeatherDownloadFixture } from '../../../dev/testing/weatherFixtures';
import { createLandingAction, saveAction } from '../mission/actionEdits';
import { createWeatherQuery, findQueryProblem } from './weatherQuery';

describe('createWeatherQuery', () => {
  it('spans one degree for a leg from 179.5°E to 179.5°W', async () => {
    const points = [179.5, -179.5].map((lon) => createRoutePointFixture({ lat: -17, lon }));

    expect(createWeatherQuery(await planOverTerrain(createMissionFixture({ points })))?.bounds).toMatchObject({
      west: 179.5,
      east: -179.5,
    });
  });

  it('runs from the departure to the landing', async () => {
    const query = createWeatherQuery(await planOverTerrain(createNorthboundMission([60])));

    expect(query).toMatchObject({ startAt: '2027-01-10T16:00:00.000Z', endAt: '2027-01-10T16:30:00.000Z' });
  });

  it('includes an alternate in the area and the stations', async () => {
    const landing = createLandingAction('landing-1', 'waypoint-1');
    const alternate = { name: 'Alternate', navRef: 'XALT', lat: 0.1, lon: 0.9 };
    const mission = saveAction(createNorthboundMission([20]), { ...landing, params: { ...landing.params, alternate } });

    const query = createWeatherQuery(await planOverTerrain(mission));

    expect(query).toMatchObject({
      bounds: { east: expect.closeTo(0.9) },
      sites: [{ station: null }, { station: null }, { station: 'XALT' }],
    });
  });
});

describe('findQueryProblem', () => {
  const provider = createProviderInfoFixture({ pastHours: 0, forecastHours: 72 });

  it.each([
    ['2027-01-10T16:30Z', null],
    ['2027-01-10T17:01Z', 'inThePast'],
    ['2027-01-07T15:59Z', 'tooFarAhead'],
  ])('for a flight from 16:00Z to 17:00Z on 10 January, at %s returns %s', (now, expectedProblem) => {
    expect(findQueryProblem(createWeatherDownloadFixture(), provider, Date.parse(now))).toBe(expectedProblem);
  });

  it('refuses an area of more than 50 degrees', () => {
    const query = createWeatherDownloadFixture({ bounds: { west: 0, south: 0, east: 60, north: 1 } });

    expect(findQueryProblem(query, provider, Date.parse(query.startAt))).toBe('areaTooLarge');
  });
});
