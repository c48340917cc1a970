import { describe, expect, it } from 'vitest';

import {
  createOffsetMission,
  createOwnshipAt,
  FLIGHT_START_MS,
  startFlightFixture,
} from '../../../dev/testing/flightFixtures';
import type { Mission } from '../mission/mission';
import { updateConstraint } from '../mission/waypointEdits';
import type { Ownship } from '../position/ownship';
import { createGeodesicLeg } from './guidanceLeg';
import { computeCrossTrackNm, computeNavigationData } from './navigationData';

const MINUTE_MS = 60_000;
const mission = createOffsetMission([0, 50], [0, 110]);

function computeData(flownMission: Mission, ownship: Ownship) {
  return computeNavigationData(startFlightFixture(flownMission), ownship, FLIGHT_START_MS, FLIGHT_START_MS);
}

describe('computeNavigationData', () => {
  it('gives 20 min for 50 NM at a measured 150 kt when 80 kt was planned', () => {
    const data = computeData(
      updateConstraint(mission, 'waypoint-1', { speedKt: 80 }),
      createOwnshipAt([0, 0], { gsKt: 150 }),
    );

    expect(data?.timeToGoMs).toBeCloseTo(20 * MINUTE_MS, 0);
  });

  it('subtracts the burn to the waypoint from the fuel on board', () => {
    expect(computeData(mission, createOwnshipAt([0, 0], { gsKt: 100 }))?.arrivalFuelKg).toBeCloseTo(1500 - 712 / 2, 3);
  });

  it.each([
    [1, 60],
    [0.2, 20],
    [0.02, 1],
  ])('keeps the distance live %d NM out at %i kt', (distanceNm, gsKt) => {
    expect(computeData(mission, createOwnshipAt([0, 50 - distanceNm], { gsKt }))?.distanceNm).toBeCloseTo(
      distanceNm,
      5,
    );
  });

  it('has no time in the hover', () => {
    expect(computeData(mission, createOwnshipAt([0, 49.98], { gsKt: 4.9 }))).toMatchObject({
      timeToGoMs: null,
      etaMs: null,
    });
  });

  it('adds the planned time of later legs to find the delay at a time constraint', () => {
    const timeAt = new Date(FLIGHT_START_MS + 55 * MINUTE_MS).toISOString();
    const constrainedMission = updateConstraint(mission, 'waypoint-2', { timeAt, speedKt: 120 });

    // 50 NM at a measured 100 kt and 60 NM at the planned 120 kt take 60 min.
    expect(computeData(constrainedMission, createOwnshipAt([0, 0], { gsKt: 100 }))?.delayMs).toBeCloseTo(
      5 * MINUTE_MS,
      -2,
    );
  });
});

describe('computeCrossTrackNm', () => {
  it('is positive right of course, as in the Aviation Formulary example', () => {
    const leg = createGeodesicLeg({ lat: 33.95, lon: -118.4 }, { lat: 40 + 38 / 60, lon: -73 - 47 / 60 });

    // The published 7.45 NM is for a sphere.
    expect(computeCrossTrackNm(leg, { lat: 34.5, lon: -116.5 })).toBeCloseTo(7.45, 0);
  });
});
