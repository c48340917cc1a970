import { expect, it } from 'vitest';

import { buildFmsExportFixture, createNamedPoints, createNumberedPoints } from '../../../dev/testing/fmsFixtures';
import { createMissionFixture, createNorthboundPoints } from '../../../dev/testing/missionFixtures';
import { addHover } from '../../../dev/testing/planFixtures';
import { createUserPointFixture } from '../../../dev/testing/userPointFixtures';
import type { Mission } from '../mission/mission';
import { updateWaypoint } from '../mission/waypointEdits';
import { METRES_PER_NM } from '../units/conversionFactors';
import type { FmsExportInput } from './buildFmsExport';
import { reviewFmsExport } from './reviewFmsExport';

function reviewMission(mission: Mission, overrides: Partial<FmsExportInput> = {}) {
  return reviewFmsExport(buildFmsExportFixture(mission, overrides), mission.waypoints);
}

it.each([
  [160, ['A', 'B']],
  [250, []],
])('reports GTN user waypoints %i m apart as merged: %j', (separationM, expectedNames) => {
  const points = createNorthboundPoints([separationM / METRES_PER_NM, 5]);

  const { mergeTargets } = reviewMission(createMissionFixture({ points }));

  expect([...mergeTargets.keys()].map(({ name }) => name)).toEqual(expectedNames);
});

it('reports a shortened name but not a change of case', () => {
  const { renamedWaypoints } = reviewMission(
    createMissionFixture({ points: createNamedPoints(['Lake', 'Chatfield']) }),
  );

  expect([...renamedWaypoints].map(({ name }) => name)).toEqual(['Chatfield']);
});

it('lists only the kinds of action that the mission has as omitted', () => {
  expect(reviewMission(addHover(createMissionFixture(), 1)).omittedData).toEqual([
    'altitudes',
    'speeds',
    'times',
    'hovers',
  ]);
});

it('counts an airway leg that is exported as direct', () => {
  const mission = updateWaypoint(createMissionFixture(), 'waypoint-1', { airway: 'V1' });

  expect(reviewMission(mission).directAirwayLegCount).toBe(1);
});

it.each([
  [999, 0],
  [1000, 1],
])('finds that %i route points and one user point exceed the capacity by %i', (pointCount, expectedCount) => {
  const mission = createMissionFixture({ points: createNumberedPoints(pointCount) });

  expect(reviewMission(mission, { userPoints: [createUserPointFixture()] }).excessUserWaypointCount).toBe(
    expectedCount,
  );
});
