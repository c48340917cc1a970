import { describe, expect, it } from 'vitest';

import { createMissionFixture, createRoutePointFixture } from '../../../dev/testing/missionFixtures';
import type { Mission } from '../mission/mission';
import { placePoint, type Placement } from './pointPlacement';
import { createPositionPoint } from './positionPoint';

/** Abeam the second leg of the fixture, which runs north from 44.43° to 44.90°. */
const UNNAMED_POINT = createPositionPoint('', { lat: 44.7, lon: -35.2 });

function listNamesAfter(mission: Mission, placement: Placement): string[] {
  return placePoint(mission, UNNAMED_POINT, placement, 'new').waypoints.map(({ name }) => name);
}

describe('placePoint', () => {
  it.each([
    [{ kind: 'append' }, ['A', 'B', 'C', 'WP1']],
    [{ kind: 'enRoute' }, ['A', 'B', 'WP1', 'C']],
    [{ kind: 'insert', index: 1 }, ['A', 'WP1', 'B', 'C']],
  ] as const)('applies the placement %j', (placement, expectedNames) => {
    expect(listNamesAfter(createMissionFixture(), placement)).toEqual(expectedNames);
  });

  it.each([
    ['airport', ['landing']],
    ['heliport', ['landing']],
    ['userSite', ['landing']],
    ['position', []],
  ] as const)('gives a destination of kind %s the actions %j when the route returns from it', (kind, expectedKinds) => {
    const base = createRoutePointFixture();
    const mission = createMissionFixture({ points: [base, createRoutePointFixture({ kind, lat: 45 })] });

    const { waypoints } = placePoint(mission, base, { kind: 'return', landingActionId: 'landing' }, 'new');

    expect(waypoints[1].actions.map((action) => action.kind)).toEqual(expectedKinds);
  });

  it('gives a new position the first unused name', () => {
    const points = ['WP1', 'WP3'].map((name) => ({ ...UNNAMED_POINT, name }));

    expect(listNamesAfter(createMissionFixture({ points }), { kind: 'append' })).toEqual(['WP1', 'WP3', 'WP2']);
  });

  it('keeps the name of a position that moves', () => {
    const mission = createMissionFixture({ points: [createPositionPoint('DATUM', { lat: 44, lon: -35 })] });

    expect(listNamesAfter(mission, { kind: 'replace', waypointId: 'waypoint-0' })).toEqual(['DATUM']);
  });

  it('drops the name and elevation of an airport that moves', () => {
    const mission = placePoint(
      createMissionFixture(),
      UNNAMED_POINT,
      { kind: 'replace', waypointId: 'waypoint-1' },
      'new',
    );

    expect(mission.waypoints[1]).toMatchObject({ name: 'WP1', kind: 'position', elevationFt: null, lat: 44.7 });
  });
});
