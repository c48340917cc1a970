import { describe, expect, it } from 'vitest';

import {
  createMissionFixture,
  createNorthboundPoints,
  createRoutePointFixture,
} from '../../../dev/testing/missionFixtures';
import { addHover, addSearch } from '../../../dev/testing/planFixtures';
import type { Mission } from '../mission/mission';
import { buildRoutePath } from './routePath';

const MISSION = createMissionFixture({ points: createNorthboundPoints([10, 20]) });
const FIVE_NM_NORTH = {
  type: 'expandingSquare',
  courseTrueDeg: 0,
  turnDirection: 'right',
  trackSpacingNm: 5,
  legCount: 1,
} as const;

function describeLegs({ waypoints }: Mission): string[] {
  return buildRoutePath(waypoints).map(({ kind, distanceNm }) => `${kind} ${Math.round(distanceNm)}`);
}

describe('buildRoutePath', () => {
  it('takes the shorter arc across the antimeridian', () => {
    const points = [179.5, -179.5].map((lon) => createRoutePointFixture({ lat: -17, lon }));

    expect(buildRoutePath(createMissionFixture({ points }).waypoints)).toMatchObject([
      { distanceNm: expect.closeTo(57.5, 1), courseTrueDeg: expect.closeTo(90, 0) },
    ]);
  });

  it('continues from the end of a pattern', () => {
    expect(describeLegs(addSearch(MISSION, 1, { pattern: FIVE_NM_NORTH }))).toEqual([
      'transit 10',
      'pattern 5',
      'transit 15',
    ]);
  });

  it('returns to the waypoint for a hover that follows a pattern', () => {
    const mission = addHover(addSearch(MISSION, 1, { pattern: FIVE_NM_NORTH }), 1);

    expect(describeLegs(mission)).toEqual(['transit 10', 'pattern 5', 'patternReturn 5', 'transit 20']);
  });

  it('returns to the destination to land after a pattern there', () => {
    expect(describeLegs(addSearch(MISSION, 2, { pattern: FIVE_NM_NORTH })).slice(2)).toEqual([
      'pattern 5',
      'patternReturn 5',
    ]);
  });

  it('adds no return leg to a pattern that ends at its datum', () => {
    const mission = addSearch(MISSION, 2, {
      pattern: { type: 'sectorSearch', courseTrueDeg: 0, turnDirection: 'right', radiusNm: 2 },
    });

    expect(describeLegs(mission).pop()).toBe('pattern 2');
  });
});
