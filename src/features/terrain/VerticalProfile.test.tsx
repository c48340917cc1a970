import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createAircraftFixture } from '../../../dev/testing/aircraftFixtures';
import { openMission, pressButton, renderApp } from '../../../dev/testing/jest/renderApp';
import { createAirspaceFixture, createObstacleFixture } from '../../../dev/testing/packFixtures';
import {
  convertOffsetToPosition,
  createBandBox,
  createNorthboundMission,
  createRidgeFixture,
  createTerrainSourcesFixture,
} from '../../../dev/testing/terrainFixtures';
import { updateWaypoint } from '../../domain/mission/waypointEdits';
import type { TerrainSources } from '../../domain/terrain/scanCorridor';
import { getPackLibrary } from '../packs/library/packLibrary';

const MISSION = createNorthboundMission([20]);
const RIDGE = createRidgeFixture(9, 11, 2500);

async function openProfile(sources: TerrainSources, mission = MISSION) {
  const { scope } = await renderApp({
    aircraft: [createAircraftFixture({ id: 'aircraft-1', cruiseSpeedKt: 120 })],
    missions: [mission],
  });
  await act(async () => getPackLibrary(scope).store.setState(sources));
  await openMission(mission);
  fireEvent(await screen.findByTestId('vertical-profile'), 'layout', {
    nativeEvent: { layout: { width: 750, height: 200 } },
  });
}

describe('VerticalProfile', () => {
  it('resolves a conflict with one tap', async () => {
    await openProfile(createTerrainSourcesFixture(RIDGE), updateWaypoint(MISSION, 'waypoint-1', { cruiseAltFt: 2000 }));

    await pressButton('Raise to safe altitude');

    expect(await screen.findByText('Cruise clearance 500 ft')).toBeOnTheScreen();
  });

  it('shows "No terrain data" and no clearance when the elevation pack cannot be read', async () => {
    await openProfile(
      createTerrainSourcesFixture({ ...RIDGE, loadSampler: () => Promise.reject(new Error('read failed')) }),
    );

    expect(screen.getByTestId('vertical-profile')).toHaveTextContent(/No terrain data/);
    expect(screen.queryByText(/Cruise clearance/)).toBeNull();
  });

  it('selects the waypoint that a tapped leg leads to', async () => {
    await openProfile(createTerrainSourcesFixture(RIDGE));

    await act(async () =>
      fireGestureHandler(getByGestureTestId('profile-tap'), [
        { state: State.BEGAN, x: 200 },
        { state: State.ACTIVE, x: 200 },
      ]),
    );

    expect(screen.getByRole('button', { name: /\bB\b/, selected: true })).toBeOnTheScreen();
  });

  it('lists the entered airspace with its limits and entry time', async () => {
    await openProfile(
      createTerrainSourcesFixture(RIDGE, { airspaces: [createAirspaceFixture({ box: createBandBox(12.5, 14) })] }),
    );

    await pressButton('Terrain and airspace');

    expect(
      await screen.findByText(/Restricted area · Surface to 12,000 ft\s+Enters at 16:06Z, 12.5 NM/),
    ).toBeOnTheScreen();
  });

  it('names an obstacle that is the highest point of a leg', async () => {
    const obstacles = [
      createObstacleFixture({ ...convertOffsetToPosition(10), heightAglFt: 400, topElevationFt: 2900 }),
    ];
    await openProfile(createTerrainSourcesFixture(RIDGE, { obstacles }));

    await pressButton('Terrain and airspace');

    expect(await screen.findByText(/^Tower, 400 ft tall/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Safe: 3,400 ft')).toBeOnTheScreen();
  });

  it('adds the time of an overhead climb to the plan', async () => {
    await openProfile(createTerrainSourcesFixture(createRidgeFixture(2.1, 3, 2500)));

    await pressButton('Terrain and airspace');
    await pressButton('Add 2 min');
    await pressButton('Close');

    expect(await screen.findByLabelText('Time: 0:12')).toBeOnTheScreen();
  });
});
