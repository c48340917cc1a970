import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { missionArbitrary } from '../../dev/testing/missionArbitraries';
import { createMissionFixture, createRoutePointFixture } from '../../dev/testing/missionFixtures';
import { addSearch } from '../../dev/testing/planFixtures';
import { updateConstraint } from '../domain/mission/waypointEdits';
import { missionSchema } from './missionSchema';

const MISSION = createMissionFixture();

function createMissionAt(lat: number, lon: number) {
  return createMissionFixture({ points: [createRoutePointFixture({ lat, lon })] });
}

describe('missionSchema', () => {
  it('returns a seeded random mission unchanged from its JSON', () => {
    const property = fc.property(missionArbitrary, (mission) => {
      expect(missionSchema.parse(JSON.parse(JSON.stringify(mission)))).toEqual(mission);
    });

    fc.assert(property, { seed: 2 });
  });

  it.each([
    ['the pole on the antimeridian', createMissionAt(-90, 180)],
    ['200 kt', updateConstraint(MISSION, 'waypoint-1', { speedKt: 200 })],
    ['a search at 0 kt', addSearch(MISSION, 1, { speedKt: 0 })],
  ])('accepts %s', (_, mission) => {
    expect(missionSchema.safeParse(mission).success).toBe(true);
  });

  it.each([
    ['waypoints.0.lat', createMissionAt(90.1, 0)],
    ['waypoints.0.lon', createMissionAt(0, -180.1)],
    ['waypoints.1.constraint.speedKt', updateConstraint(MISSION, 'waypoint-1', { speedKt: 201 })],
    ['waypoints.1.actions.0.params.speedKt', addSearch(MISSION, 1, { speedKt: -1 })],
    ['waypoints', { ...MISSION, waypoints: MISSION.waypoints.slice(1) }],
    ['loadItems', { ...MISSION, loadItems: [] }],
  ])('rejects an invalid %s', (expectedPath, mission) => {
    expect(missionSchema.safeParse(mission).error?.issues.map(({ path }) => path.join('.'))).toEqual([expectedPath]);
  });
});
