import { screen } from '@testing-library/react-native';

import { createAircraftFixture } from '../../dev/testing/aircraftFixtures';
import { createFakeServices } from '../../dev/testing/createFakeServices';
import { fillField, openMission, pressButton, pressControl, renderApp } from '../../dev/testing/jest/renderApp';
import { createMissionFixture } from '../../dev/testing/missionFixtures';

const aircraft = createAircraftFixture();
const mission = createMissionFixture({ name: 'Shuttle', aircraftId: aircraft.id });

function renderWithMission() {
  return renderApp({ aircraft: [aircraft], missions: [mission] });
}

function restartApp({ fileStore }) {
  screen.unmount();
  return renderApp({ services: createFakeServices(fileStore) });
}

async function renameMission(name) {
  await openMission(mission);
  await pressButton('Mission options');
  await pressButton('Mission details');
  await fillField('Mission name', name);
  await pressButton('Save');
}

it('acceptance 1: shows "No missions yet" for a new account with an active subscription', async () => {
  await renderApp();

  expect(await screen.findByRole('heading', { name: 'No missions yet' })).toBeOnTheScreen();
});

it('shows an empty state when the search matches no mission', async () => {
  await renderWithMission();

  await fillField('Search missions', 'survey');

  expect(screen.getByText('No missions match')).toBeOnTheScreen();
});

it('flags a planned mission that has an unacknowledged error', async () => {
  const lowFuelMission = createMissionFixture({ aircraftId: aircraft.id, status: 'planned', fuelKg: 300 });

  await renderApp({ aircraft: [aircraft], missions: [lowFuelMission] });

  expect(await screen.findByText('New warning')).toBeOnTheScreen();
});

it('restores a deleted mission on Undo', async () => {
  await renderWithMission();
  await pressButton('Options for Shuttle');
  await pressButton('Delete');
  await screen.findByText('No missions yet');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Shuttle, Draft' })).toBeOnTheScreen();
});

it('lists an archived mission under the Archived filter', async () => {
  await renderWithMission();
  await pressButton('Options for Shuttle');
  await pressButton('Archive');

  await pressButton('Status: All');
  await pressButton('Archived');

  expect(screen.getByRole('button', { name: 'Shuttle, Archived' })).toBeOnTheScreen();
});

it('opens a duplicate in the editor', async () => {
  await renderWithMission();
  await pressButton('Options for Shuttle');

  await pressButton('Duplicate');

  expect(await screen.findByRole('heading', { name: 'Shuttle (copy)' })).toBeOnTheScreen();
});

it('shows distances in the unit chosen in Settings', async () => {
  await renderWithMission();
  await pressControl('tab', 'Settings');

  await pressControl('radio', 'km');
  await pressControl('tab', 'Missions');

  // 42 NM × 1.852 = 77.8 km
  expect(screen.getByText(/78 km/)).toBeOnTheScreen();
});

describe('storage', () => {
  it('keeps an edit across a restart', async () => {
    const { services } = await renderWithMission();
    await renameMission('Renamed');

    await restartApp(services);

    expect(screen.getByText('Renamed')).toBeOnTheScreen();
  });

  it('still shows a failed save after its message is hidden', async () => {
    const { services } = await renderWithMission();
    services.fileStore.capacityBytes = 0;
    await renameMission('Renamed');

    await pressButton('Hide this message');

    expect(screen.getByRole('button', { name: 'Not saved' })).toBeOnTheScreen();
  });

  it('saves on Retry an edit that failed on a full disk', async () => {
    const { services } = await renderWithMission();
    services.fileStore.capacityBytes = 0;
    await renameMission('Renamed');
    await screen.findByText('Your latest changes are not saved');

    services.fileStore.capacityBytes = Infinity;
    await pressButton('Retry saving');
    await restartApp(services);

    expect(screen.getByText('Renamed')).toBeOnTheScreen();
  });

  it.each(['missions/mission-1', 'aircraft/aircraft-1', 'userPoints/point-1', 'traces/trace-1'])(
    'reports a damaged %s file and opens the other records',
    async (documentPath) => {
      const { services, scope } = await renderWithMission();
      await services.fileStore.writeFile(`${scope.directory}/${documentPath}.99.json`, '{"formatVer');

      await restartApp(services);

      expect(screen.getByText('A saved file is damaged')).toBeOnTheScreen();
      expect(screen.getByText('Shuttle')).toBeOnTheScreen();
    },
  );
});
