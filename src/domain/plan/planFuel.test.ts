import { describe, expect, it } from 'vitest';

import {
  createLoadItemFixture,
  createMissionFixture,
  createNorthboundPoints,
  type MissionFixtureOptions,
} from '../../../dev/testing/missionFixtures';
import {
  addConfigChange,
  addHover,
  addLanding,
  computePlanFixture,
  getTimeAfterDeparture,
  getWarning,
  listArrivalFuelKg,
  listWarningKinds,
} from '../../../dev/testing/planFixtures';
import { computeDestination } from '../geodesy/geodesic';
import type { Alternate } from '../mission/legAction';
import { setStartFuelKg } from '../mission/loadEdits';
import { DEFAULT_PLANNING_SETTINGS, NO_MANUAL_WEATHER, type Mission } from '../mission/mission';
import { listFuelPoints } from './fuelTrace';
import { computeMaximumStartFuel, computeMinimumStartFuelKg } from './startFuelRange';

/** The legs burn 150 and 300 kg, and the reserve is 300 kg. */
const POINTS = createNorthboundPoints([30, 60]);

function createFuelledMission(fuelKg: number, options: MissionFixtureOptions = {}): Mission {
  return createMissionFixture({ points: POINTS, fuelKg, ...options });
}

function createAlternate(waypointIndex: number, distanceNm: number): Alternate {
  return { ...computeDestination(POINTS[waypointIndex], 90, distanceNm), name: 'ALT', navRef: null };
}

function createHookLoad(weightKg: number) {
  return createLoadItemFixture({ kind: 'cargo', seat: 'hook', weightKg });
}

describe('fuel on board', () => {
  const mission = createFuelledMission(1000);

  it.each([
    ['no action', mission, 550],
    ['a hover of 10 min', addHover(mission, 1, { durationMin: 10 }), 450],
    ['a hover of 10 min at its own 900 kg/h', addHover(mission, 1, { durationMin: 10, fuelBurnKgPerH: 900 }), 400],
    ['6 min on the ground with rotors running', addLanding(mission, 1, { durationMin: 6 }), 490],
    [
      '6 min on the ground with rotors stopped',
      addLanding(mission, 1, { durationMin: 6, isRotorsRunning: false }),
      550,
    ],
    ['a configuration that burns 700 kg/h', addConfigChange(mission, 1, { fuelBurnKgPerH: 700 }), 500],
    ['a fill to 1,200 kg', addLanding(mission, 1, { durationMin: 6, fillToFuelKg: 1200 }), 900],
    ['a fill to less than is on board', addLanding(mission, 1, { fillToFuelKg: 700 }), 550],
  ])('after %s', (_, editedMission, expectedLandingFuelKg) => {
    expect(listArrivalFuelKg(computePlanFixture(editedMission))).toEqual([1000, 850, expectedLandingFuelKg]);
  });

  it('is less the taxi fuel at take-off', () => {
    const settings = { ...DEFAULT_PLANNING_SETTINGS, taxiFuelKg: 40 };

    expect(listArrivalFuelKg(computePlanFixture({ ...mission, settings }))).toEqual([960, 810, 510]);
  });

  it('has a chart point at the time that the tanks run dry', () => {
    expect(listFuelPoints(computePlanFixture(createFuelledMission(300)))[2]).toEqual({
      timeMs: expect.closeTo(Date.parse(getTimeAfterDeparture(30)), 0),
      fuelKg: 0,
    });
  });
});

describe('minimum fuel', () => {
  it('is taxi, trip, contingency, alternate and reserve', () => {
    const settings = { ...DEFAULT_PLANNING_SETTINGS, taxiFuelKg: 40, contingencyPct: 10 };
    const mission = addLanding(createFuelledMission(1000, { settings }), 2, { alternate: createAlternate(2, 20) });

    expect(computePlanFixture(mission).fuelBreakdowns).toMatchObject([
      {
        taxiKg: 40,
        tripKg: expect.closeTo(450),
        contingencyKg: expect.closeTo(45),
        alternateKg: expect.closeTo(100),
        reserveKg: 300,
        minimumKg: expect.closeTo(935),
        extraKg: expect.closeTo(65),
      },
    ]);
  });

  it('covers the trip only as far as the next uplift', () => {
    const { fuelBreakdowns } = computePlanFixture(addLanding(createFuelledMission(500), 1, { fillToFuelKg: 900 }));

    expect(fuelBreakdowns.map(({ minimumKg }) => Math.round(minimumKg))).toEqual([150 + 300, 300 + 300]);
  });

  it.each([
    [20, 150 + 300 + 300],
    [80, 150 + 400 + 300],
  ])('covers the longer of the next leg and an intermediate alternate at %d NM', (distanceNm, expectedMinimumKg) => {
    const mission = addLanding(createFuelledMission(1000), 1, { alternate: createAlternate(1, distanceNm) });

    expect(computePlanFixture(mission).fuelBreakdowns[0]?.minimumKg).toBeCloseTo(expectedMinimumKg);
  });

  it('gives the extra time on scene and the time to leave', () => {
    const plan = computePlanFixture(addHover(createFuelledMission(1005), 1, { durationMin: 10 }));

    // 755 kg remain 25 min after the departure, and 600 kg are needed.
    expect(plan.steps[1]?.timeOnScene).toEqual({
      extraTimeMin: expect.closeTo(15.5),
      leaveAtMs: expect.closeTo(Date.parse(getTimeAfterDeparture(40.5)), -1),
      leaveFuelKg: expect.closeTo(600),
    });
  });
});

describe('fuel warnings', () => {
  it.each([
    [450, ['fuelExhausted']],
    [749, ['fuelBelowReserve']],
    [750, []],
    [2297, []],
    [2298, ['fuelAboveCapacity']],
  ])('with %d kg at engine start are %j', (fuelKg, expectedKinds) => {
    expect(listWarningKinds(computePlanFixture(createFuelledMission(fuelKg)))).toEqual(expectedKinds);
  });

  it('treat a landing with no fuel as an error when the reserve is 0 min', () => {
    const settings = { ...DEFAULT_PLANNING_SETTINGS, reserveMin: 0 };

    expect(listWarningKinds(computePlanFixture(createFuelledMission(450, { settings })))).toEqual(['fuelExhausted']);
  });

  it('test the reserve before an uplift', () => {
    const plan = computePlanFixture(addLanding(createFuelledMission(480), 1, { durationMin: 5, fillToFuelKg: 2000 }));

    expect(getWarning(plan, 'fuelBelowReserve')).toMatchObject({
      waypointIds: ['waypoint-1'],
      lowestFuelKg: expect.closeTo(280),
    });
  });

  it('do not block when only the contingency is missing', () => {
    const settings = { ...DEFAULT_PLANNING_SETTINGS, contingencyPct: 10 };

    expect(getWarning(computePlanFixture(createFuelledMission(780, { settings })), 'belowMinimumFuel').severity).toBe(
      'warning',
    );
  });

  it('lead to the landing whose uplift exceeds the capacity', () => {
    const plan = computePlanFixture(addLanding(createFuelledMission(1000), 1, { fillToFuelKg: 2500 }));

    expect(getWarning(plan, 'fuelAboveCapacity')).toMatchObject({ target: 'route', waypointIds: ['waypoint-1'] });
  });
});

describe('computeMinimumStartFuelKg', () => {
  it.each([
    ['the whole trip', createFuelledMission(2000), 750],
    ['the trip to an uplift', addLanding(createFuelledMission(2000), 1, { fillToFuelKg: 900 }), 450],
    [
      'the whole trip when the fill is below the reserve',
      addLanding(createFuelledMission(2000), 1, { fillToFuelKg: 100 }),
      750,
    ],
  ])('covers %s', (_, mission, expectedFuelKg) => {
    expect(computeMinimumStartFuelKg(computePlanFixture(mission))).toBe(expectedFuelKg);
  });

  it('returns null without a route', () => {
    expect(computeMinimumStartFuelKg(computePlanFixture(createMissionFixture({ points: [] })))).toBeNull();
  });
});

describe('computeMaximumStartFuel', () => {
  it('fills the tanks of a light aircraft', () => {
    expect(computeMaximumStartFuel(computePlanFixture(createFuelledMission(800)))).toEqual({
      fuelKg: 2297,
      limitedBy: 'capacity',
    });
  });

  it('stops at MTOW', () => {
    const mission = createFuelledMission(800, {
      payload: [createHookLoad(3000)],
      manualWeather: { ...NO_MANUAL_WEATHER, tempC: 10 },
    });

    expect(computeMaximumStartFuel(computePlanFixture(mission))).toEqual({
      fuelKg: 11_000 - 6700 - 85 - 3000,
      limitedBy: 'mtow',
    });
  });

  it('stops at the last kilogram that passes the worst case of every hover', () => {
    const points = createNorthboundPoints([30, 60], { elevationFt: 6000 });
    const mission = addHover(createFuelledMission(800, { points, payload: [createHookLoad(1000)] }), 1);
    const { fuelKg } = computeMaximumStartFuel(computePlanFixture(mission));

    const warningKinds = [fuelKg, fuelKg + 1].map((startFuelKg) =>
      listWarningKinds(computePlanFixture(setStartFuelKg(mission, startFuelKg))),
    );

    expect(warningKinds).toEqual([[], ['hoverWorstCase']]);
  });
});
