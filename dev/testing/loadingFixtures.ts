import { createLandingAction, saveAction } from '../../src/domain/mission/actionEdits';
import type { Mission } from '../../src/domain/mission/mission';
import { createMissionFixture, createNorthboundPoints, type MissionFixtureOptions } from './missionFixtures';

/** A to E, with the landings `landing-B`, `landing-C` and `landing-D` on the way. */
export function createShuttleFixture(options: MissionFixtureOptions = {}): Mission {
  const mission = createMissionFixture({ points: createNorthboundPoints([20, 20, 20, 20]), ...options });
  const { waypoints } = mission.waypoints
    .slice(1, -1)
    .map(({ id, name }) => createLandingAction(`landing-${name}`, id))
    .reduce(saveAction, mission);
  // saveAction reschedules a load whose landing does not exist yet, so only its waypoints are used.
  return { ...mission, waypoints };
}
