import { expect, it } from 'vitest';

import { createMissionFixture } from '../../../dev/testing/missionFixtures';
import { moveDeparture } from './moveDeparture';
import { updateConstraint } from './waypointEdits';

const MISSION = updateConstraint(createMissionFixture({ departureAt: '2027-01-10T16:00:00.000Z' }), 'waypoint-1', {
  timeAt: '2027-01-10T16:30:00.000Z',
});

it.each([
  ['2027-01-10T15:45:00.000Z', '2027-01-10T16:30:00.000Z'],
  ['2027-01-11T15:45:00.000Z', '2027-01-11T16:30:00.000Z'],
  ['2027-01-08T16:00:00.000Z', '2027-01-08T16:30:00.000Z'],
])('for a departure moved to %s, requires the arrival at %s', (departureAt, expectedTimeAt) => {
  expect(moveDeparture(MISSION, departureAt).waypoints[1]?.constraint.timeAt).toBe(expectedTimeAt);
});
