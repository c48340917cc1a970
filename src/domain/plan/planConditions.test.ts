import { describe, expect, it } from 'vitest';

import { createMissionFixture, createNorthboundPoints } from '../../../dev/testing/missionFixtures';
import {
  addHover,
  addSearch,
  computePlanFixture,
  getTimeAfterDeparture,
  getWarning,
  listArrivalMinutes,
} from '../../../dev/testing/planFixtures';
import { createWeatherSetFixture } from '../../../dev/testing/weatherFixtures';
import type { Mission } from '../mission/mission';
import { updateWaypoint } from '../mission/waypointEdits';
import type { RouteTerrain, TerrainClearance } from '../terrain/routeTerrain';

const ROUTE = createMissionFixture({ points: createNorthboundPoints([20, 20], { elevationFt: 1000 }) });

function createTerrain(firstLeg: Pick<TerrainClearance, 'safeAltFt' | 'knownSafeAltFt'>): RouteTerrain {
  return {
    groundElevationFtByWaypointId: new Map([['waypoint-1', 4000]]),
    legClearanceByWaypointId: new Map([
      ['waypoint-1', { ...firstLeg, highestPoint: null, hasObstacleData: true, scans: [] }],
    ]),
    patternClearanceByActionId: new Map(),
  };
}

describe('altitudes', () => {
  const terrain = createTerrain({ safeAltFt: 5200, knownSafeAltFt: 5200 });
  const offAirportRoute = updateWaypoint(ROUTE, 'waypoint-1', { elevationFt: null });

  it.each([
    ['1,500 ft above the departure without terrain data', ROUTE, null, [2500, 2500]],
    ['the safe altitude, and keep it where the data ends', ROUTE, terrain, [5200, 5200]],
    [
      'the safe altitude of the known part of a leg',
      ROUTE,
      createTerrain({ safeAltFt: null, knownSafeAltFt: 4600 }),
      [4600, 4600],
    ],
    [
      'the altitude that the pilot set',
      updateWaypoint(ROUTE, 'waypoint-1', { cruiseAltFt: 4500 }),
      terrain,
      [4500, 4500],
    ],
  ])('of legs follow %s', (_, mission, routeTerrain, expectedAltitudesFt) => {
    expect(computePlanFixture(mission, { terrain: routeTerrain }).legs.map(({ altFt }) => altFt)).toEqual(
      expectedAltitudesFt,
    );
  });

  it('are the elevation at a site, and the terrain plus the height at a hover', () => {
    const plan = computePlanFixture(addHover(offAirportRoute, 1, { heightFt: 80 }), { terrain });

    expect(plan.rows.map(({ altFt }) => altFt)).toEqual([1000, 4080, 1000]);
  });

  it('measure the height of a search from the ground at its waypoint', () => {
    const plan = computePlanFixture(addSearch(offAirportRoute, 1, { altitudeFt: 500, altitudeReference: 'agl' }), {
      terrain,
    });

    expect(plan.legs[1]?.altFt).toBe(4500);
  });

  it('are unknown, not sea level, without any elevation', () => {
    const plan = computePlanFixture(
      createMissionFixture({ points: createNorthboundPoints([20, 20], { elevationFt: null }) }),
    );

    expect(plan.rows.map(({ altFt }) => altFt)).toEqual([null, null, null]);
  });
});

describe('weather', () => {
  const forecast = createWeatherSetFixture({ windDirDeg: 0, windKt: 40, isaDeviationC: 10, qnhHpa: 1000 });
  const manualMission: Mission = {
    ...ROUTE,
    manualWeather: { wind: { windDirDeg: 180, windKt: 30 }, tempC: 30, qnhHpa: 1020 },
  };

  it.each([
    ['standard', ROUTE, null, 13, 1013.25],
    ['forecast', ROUTE, forecast, 23, 1000],
    ['manual', manualMission, forecast, 30, 1020],
    ['waypoint', updateWaypoint(manualMission, 'waypoint-0', { tempC: 35, qnhHpa: 990 }), forecast, 35, 990],
  ])('takes temperature and QNH from the source "%s"', (source, mission, weather, tempC, qnhHpa) => {
    expect(computePlanFixture(mission, { weather }).rows[0]?.estimate?.governingHover.air).toMatchObject({
      tempC: expect.closeTo(tempC, 1),
      tempSource: source,
      qnhHpa: expect.closeTo(qnhHpa),
      qnhSource: source,
    });
  });

  it('applies the standard lapse rate to the manual temperature', () => {
    expect(computePlanFixture(manualMission).rows[1]?.estimate?.governingHover.air?.tempC).toBeCloseTo(
      30 - 1.5 * 1.98,
      1,
    );
  });

  it('reproduces the pressure altitude of FAA-H-8083-25 for 5,883 ft and 30.10 inHg', () => {
    const plan = computePlanFixture(updateWaypoint(ROUTE, 'waypoint-0', { altFt: 5883, qnhHpa: 1019.3 }));

    expect(plan.rows[0]?.estimate?.governingHover.air?.pressureAltFt).toBeCloseTo(5718, 0);
  });

  it('slows the legs in a forecast headwind', () => {
    expect(listArrivalMinutes(computePlanFixture(ROUTE, { weather: forecast }))).toEqual([0, 15, 30]);
  });

  it('prefers the manual wind to the forecast', () => {
    expect(listArrivalMinutes(computePlanFixture(manualMission, { weather: forecast }))).toEqual([0, 8, 16]);
  });

  it('gives each 25 NM of a long leg the wind of its own time', () => {
    const weather = createWeatherSetFixture({ windDirDeg: 0, windKt: 20, endAt: getTimeAfterDeparture(15) });
    const plan = computePlanFixture(createMissionFixture({ points: createNorthboundPoints([48]) }), { weather });

    // 24 NM at 100 kt, then 24 NM at 120 kt in calm air after the forecast ends.
    expect(plan.totals.durationMin).toBeCloseTo(14.4 + 12);
  });

  it('names the waypoints that are outside the forecast', () => {
    const plan = computePlanFixture(ROUTE, { weather: createWeatherSetFixture({ endAt: getTimeAfterDeparture(12) }) });

    expect(getWarning(plan, 'outsideForecast')).toMatchObject({ severity: 'caution', waypointIds: ['waypoint-2'] });
  });

  it('is a caution when there is none', () => {
    expect(computePlanFixture(ROUTE).warnings).toMatchObject([
      { kind: 'noWeather', severity: 'caution', assumed: 'windAndTemperature' },
    ]);
  });

  it('is no caution with a manual wind and temperature', () => {
    expect(computePlanFixture(manualMission).warnings).toEqual([]);
  });
});
