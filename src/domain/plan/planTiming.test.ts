import { describe, expect, it } from 'vitest';

import {
  createMissionFixture,
  createNorthboundPoints,
  createRoutePointFixture,
} from '../../../dev/testing/missionFixtures';
import {
  addConfigChange,
  addHover,
  addLanding,
  addSearch,
  computePlanFixture,
  getTimeAfterDeparture,
  getWarning,
  listArrivalMinutes,
  listWarningKinds,
  ROUND_FIGURE_AIRCRAFT,
} from '../../../dev/testing/planFixtures';
import { computeDestination } from '../geodesy/geodesic';
import { NO_MANUAL_WEATHER, type Mission } from '../mission/mission';
import { updateConstraint, updateWaypoint } from '../mission/waypointEdits';
import type { MissionPlan } from './missionPlan';

const MISSION = createMissionFixture({ points: createNorthboundPoints([30, 60]) });

function setWind(mission: Mission, windDirDeg: number, windKt: number): Mission {
  return { ...mission, manualWeather: { ...NO_MANUAL_WEATHER, wind: { windDirDeg, windKt } } };
}

function requireArrival(mission: Mission, waypointIndex: number, elapsedMin: number): Mission {
  return updateConstraint(mission, `waypoint-${waypointIndex}`, { timeAt: getTimeAfterDeparture(elapsedMin) });
}

function listSpeedsKt({ legs }: MissionPlan): (number | null)[] {
  return legs.map(({ flight }) => flight && Math.round(flight.trueAirspeedKt));
}

describe('leg times', () => {
  it.each([
    [90, [0, 20, 60]],
    [120, [0, 15, 45]],
  ])('flies legs of 30 and 60 NM at %d kt', (cruiseSpeedKt, expectedMinutes) => {
    const plan = computePlanFixture(MISSION, { aircraft: { ...ROUND_FIGURE_AIRCRAFT, cruiseSpeedKt } });

    expect(listArrivalMinutes(plan)).toEqual(expectedMinutes);
  });

  it('takes 65.5 min for 100 NM at 100 kt in a crosswind of 40 kt', () => {
    const mission = updateConstraint(createMissionFixture({ points: createNorthboundPoints([100]) }), 'waypoint-1', {
      speedKt: 100,
    });

    expect(computePlanFixture(setWind(mission, 90, 40)).legs[0]?.flight).toMatchObject({
      headingTrueDeg: expect.closeTo(24, 0),
      groundSpeedKt: expect.closeTo(91.7, 1),
      durationMin: expect.closeTo(65.5, 1),
    });
  });

  it('reproduces the 2.5 h of FAA-H-8083-25 for 220 NM on 090° in a wind of 045°/40', () => {
    const start = createRoutePointFixture({ lat: 0, lon: 0 });
    const mission = createMissionFixture({ points: [start, { ...start, ...computeDestination(start, 90, 220) }] });

    expect(Number(computePlanFixture(setWind(mission, 45, 40)).totals.durationMin) / 60).toBeCloseTo(2.5, 1);
  });

  it('gives 070°T at 23°S 47°W as 092°M', () => {
    const start = createRoutePointFixture({ lat: -23, lon: -47 });
    const mission = createMissionFixture({ points: [start, { ...start, ...computeDestination(start, 70, 20) }] });

    expect(computePlanFixture(mission).legs[0]?.courseMagneticDeg).toBeCloseTo(92, 0);
  });

  it('times each leg of a pattern in its own wind', () => {
    const pattern = {
      type: 'trackLine',
      courseTrueDeg: 0,
      turnDirection: 'right',
      legLengthNm: 10,
      trackSpacingNm: 2,
      isReturn: true,
    } as const;
    const plan = computePlanFixture(setWind(addSearch(MISSION, 1, { pattern, speedKt: 50 }), 0, 30));

    // 10 NM at 20 kt, 2 NM at 40 kt and 10 NM at 80 kt. In still air it takes 26.4 min.
    expect(plan.steps.find(({ kind }) => kind === 'sarPattern')?.durationMin).toBeCloseTo(30 + 3 + 7.5, 1);
  });

  it('counts ground time in the duration and not in the flight time', () => {
    const { totals } = computePlanFixture(addLanding(MISSION, 1, { durationMin: 20 }));

    expect(totals).toMatchObject({ durationMin: expect.closeTo(65), flightTimeMin: expect.closeTo(45) });
  });

  it('ends the mission at the final landing, before its ground time', () => {
    expect(computePlanFixture(addLanding(MISSION, 2, { durationMin: 20 })).totals.durationMin).toBeCloseTo(45);
  });

  it('adds an overhead descent before the arrival and an overhead climb after it', () => {
    const mission = updateWaypoint(MISSION, 'waypoint-1', { overheadDescentMin: 2, overheadClimbMin: 3 });

    expect(listArrivalMinutes(computePlanFixture(mission))).toEqual([0, 17, 50]);
  });

  it('keeps the cruise speed of a configuration until the next change', () => {
    const route = createMissionFixture({ points: createNorthboundPoints([10, 10, 10, 10]) });
    const mission = addConfigChange(addConfigChange(route, 1, { cruiseSpeedKt: 80 }), 3);

    expect(listSpeedsKt(computePlanFixture(mission))).toEqual([120, 80, 80, 120]);
  });
});

describe('a route that cannot be flown', () => {
  const zeroSpeedMission = updateConstraint(MISSION, 'waypoint-2', { speedKt: 0 });

  it.each([0, 1])('is an error with %d waypoints', (waypointCount) => {
    const mission = createMissionFixture({ points: createNorthboundPoints([]).slice(0, waypointCount) });

    expect(computePlanFixture(mission).warnings).toMatchObject([{ kind: 'tooFewWaypoints', severity: 'error' }]);
  });

  it('is an error at 0 kt', () => {
    expect(getWarning(computePlanFixture(zeroSpeedMission), 'legNotFlyable')).toMatchObject({
      severity: 'error',
      waypointIds: ['waypoint-2'],
    });
  });

  it('is an error when the wind exceeds the speed of a search', () => {
    const plan = computePlanFixture(setWind(addSearch(MISSION, 1, { speedKt: 40 }), 90, 45));

    expect(getWarning(plan, 'legNotFlyable')).toMatchObject({ legKind: 'pattern' });
  });

  it('leaves the later waypoints without an estimate', () => {
    expect(listArrivalMinutes(computePlanFixture(zeroSpeedMission))).toEqual([0, 15, null]);
  });

  it('leaves time, fuel and hover margin unknown in the totals', () => {
    expect(computePlanFixture(zeroSpeedMission).totals).toMatchObject({
      durationMin: null,
      landingFuelKg: null,
      hoverMarginKg: null,
      hoverStatus: 'noData',
    });
  });

  it('is no error at 0 kt over no distance', () => {
    const route = createMissionFixture({ points: createNorthboundPoints([0]) });

    expect(listWarningKinds(computePlanFixture(updateConstraint(route, 'waypoint-1', { speedKt: 0 })))).toEqual([]);
  });
});

describe('a time constraint', () => {
  it('sets one speed for the legs since the departure', () => {
    expect(listSpeedsKt(computePlanFixture(requireArrival(MISSION, 2, 54)))).toEqual([100, 100]);
  });

  it('is met to the second in a crosswind', () => {
    expect(listArrivalMinutes(computePlanFixture(setWind(requireArrival(MISSION, 2, 54), 70, 35))).pop()).toBe(54);
  });

  it('leaves a leg with a speed constraint at that speed', () => {
    const mission = updateConstraint(requireArrival(MISSION, 2, 70), 'waypoint-1', { speedKt: 60 });

    expect(listSpeedsKt(computePlanFixture(mission))).toEqual([60, 90]);
  });

  it('counts the actions on the way', () => {
    expect(listSpeedsKt(computePlanFixture(addHover(requireArrival(MISSION, 2, 70), 1, { durationMin: 10 })))).toEqual([
      90, 90,
    ]);
  });

  it('applies from the previous fixed time', () => {
    expect(listSpeedsKt(computePlanFixture(requireArrival(requireArrival(MISSION, 1, 20), 2, 45)))).toEqual([90, 144]);
  });

  it('does not exceed the cruise speed of a configuration', () => {
    const mission = addConfigChange(requireArrival(MISSION, 2, 54), 1, { cruiseSpeedKt: 90 });

    // 60 NM at 90 kt leave 14 min for 30 NM.
    expect(listSpeedsKt(computePlanFixture(mission))).toEqual([129, 90]);
  });

  it('holds for the time that remains at the minimum cruise speed', () => {
    const plan = computePlanFixture(requireArrival(MISSION, 1, 30));

    // 30 NM at 80 kt take 22.5 min.
    expect(plan.steps[1]).toMatchObject({
      kind: 'holding',
      durationMin: expect.closeTo(7.5),
      fuelUsedKg: expect.closeTo(75),
    });
  });

  it('warns with the earliest arrival when the maximum cruise speed is too slow', () => {
    // 90 NM at 150 kt take 36 min.
    expect(getWarning(computePlanFixture(requireArrival(MISSION, 2, 30)), 'timeConstraintMissed')).toMatchObject({
      severity: 'warning',
      earliestAtMs: expect.closeTo(Date.parse(getTimeAfterDeparture(36)), 0),
    });
  });

  it('is met when only the minimum cruise speed cannot hold the course', () => {
    const plan = computePlanFixture(setWind(requireArrival(MISSION, 1, 60), 0, 90));

    expect(listSpeedsKt(plan)[0]).toBe(120);
  });
});
