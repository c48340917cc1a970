import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { createAircraftFixture } from '../../../dev/testing/aircraftFixtures';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { openMission, pressButton, renderApp } from '../../../dev/testing/jest/renderApp';
import { createMissionFixture } from '../../../dev/testing/missionFixtures';
import { createGpxText, parseRouteFileText } from '../../../dev/testing/routeFileFixtures';
import { createUserPointFixture } from '../../../dev/testing/userPointFixtures';
import { getMissionStore, getUserPointStore } from '../records';

const AIRCRAFT = createAircraftFixture({ id: 'aircraft-1' });
const MISSION = createMissionFixture();
const SAVED_POINT = createUserPointFixture({ name: 'LZ', lat: 46.5, lon: 7.75 });

async function pickFile(text: string) {
  const services = createFakeServices();
  services.documentService.pickedFile = { name: 'attachment', bytes: strToU8(text) };
  const app = await renderApp({
    services,
    aircraft: [AIRCRAFT],
    seedData: (scope) => getUserPointStore(scope).saveRecord(SAVED_POINT),
  });
  await pressButton('More mission tools');
  await pressButton('Import from file');
  return app;
}

async function exportGpx(services = createFakeServices()) {
  await renderApp({ services, aircraft: [AIRCRAFT], missions: [MISSION] });
  await openMission(MISSION);
  await pressButton('Mission options');
  await pressButton('Export GPX');
  return services.documentService.sharedFiles;
}

describe('import', () => {
  it('creates a mission from a GPX route in a file with no extension', async () => {
    const { scope } = await pickFile(
      createGpxText(
        '<rte><name>Patrol</name><rtept lat="46" lon="7"><name>Hütte</name></rtept><rtept lat="46.2" lon="7"/></rte>',
      ),
    );

    await pressButton('Use this route');
    await pressButton('Create mission');

    expect(getMissionStore(scope).listRecords()).toMatchObject([
      { name: 'Patrol', waypoints: [{ name: 'Hütte' }, { name: 'WP2' }] },
    ]);
  });

  it('lists a skipped row before anything is saved', async () => {
    const { scope } = await pickFile('name,lat,lon\nPad,46.1,7.1\nMast,,7.2');

    expect(await screen.findByText('Row 3 · Mast')).toBeOnTheScreen();
    expect(screen.getByText('No coordinates')).toBeOnTheScreen();
    expect(getUserPointStore(scope).listRecords()).toEqual([SAVED_POINT]);
  });

  it('adds only the user points that are not already saved', async () => {
    const { scope } = await pickFile('name,lat,lon\nLZ,46.5,7.75\nLZ,46.6,7.75');

    await pressButton('Import points');
    await screen.findByText('1 user point added');

    expect(
      getUserPointStore(scope)
        .listRecords()
        .map(({ lat }) => lat),
    ).toEqual([46.5, 46.6]);
  });

  it('removes the imported user points with Undo', async () => {
    const { scope } = await pickFile('name,lat,lon\nPad,46.1,7.1\nMast,46.2,7.2');

    await pressButton('Import points');
    await pressButton('Undo');

    expect(getUserPointStore(scope).listRecords()).toEqual([SAVED_POINT]);
  });

  it('names the line at which a file is cut off', async () => {
    await pickFile('<gpx>\n<rte>\n<rtept lat="46"');

    expect(await screen.findByText('The file is damaged or cut off at line 3. Export it again.')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shares the route as a GPX file named after the mission', async () => {
    const [{ fileName, content }] = await exportGpx();

    expect(fileName).toBe('Test mission.gpx');
    expect(parseRouteFileText(String(content)).routes[0].waypoints.map(({ name }) => name)).toEqual(['A', 'B', 'C']);
  });

  it('leads to the Subscription gate when the subscription has expired', async () => {
    const services = createFakeServices();
    services.subscriptionService.status = 'expired';

    expect(await exportGpx(services)).toEqual([]);
    expect(await screen.findByRole('heading', { name: /subscription has expired/i })).toBeOnTheScreen();
  });
});
