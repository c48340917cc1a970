import { act, screen } from '@testing-library/react-native';
import { strFromU8, strToU8 } from 'fflate';

import type { FakeFmsLink } from '../../../dev/services/FakeFmsLink';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { fillField, openMission, pressButton, pressControl, renderApp } from '../../../dev/testing/jest/renderApp';
import { createMissionFixture } from '../../../dev/testing/missionFixtures';
import { ROUND_FIGURE_AIRCRAFT } from '../../../dev/testing/planFixtures';
import { createUserPointFixture } from '../../../dev/testing/userPointFixtures';
import { getMissionStore, getUserPointStore } from '../../features/records';

const MISSION = createMissionFixture({ status: 'planned' });
const OTHER_AIRCRAFT = { ...ROUND_FIGURE_AIRCRAFT, id: 'aircraft-2', registration: 'N2HL' };
const OTHER_MISSION = createMissionFixture({ id: 'mission-2', name: 'Other mission', aircraftId: OTHER_AIRCRAFT.id });

async function openFmsExport(options: Parameters<typeof renderApp>[0] = {}, mission = MISSION) {
  const app = await renderApp({ aircraft: [ROUND_FIGURE_AIRCRAFT, OTHER_AIRCRAFT], missions: [mission], ...options });
  await openMission(mission, 'Documents');
  await pressButton('Export to FMS');
  return { ...app, ...app.services.fmsLinks };
}

async function restartApp({ fileStore }: ReturnType<typeof createFakeServices>, mission: typeof MISSION) {
  screen.unmount();
  await openFmsExport({ services: createFakeServices(fileStore) }, mission);
}

function listCardPaths({ store }: FakeFmsLink) {
  return Object.keys(store.getState().files);
}

function readUserWaypointFile({ store }: FakeFmsLink) {
  return strFromU8(store.getState().files['user.wpt']);
}

describe('FMS export', () => {
  it('acceptance 12: exporting with the link disconnected shows an error and leaves the mission unchanged', async () => {
    const { scope, cable } = await openFmsExport();
    const expectedJson = JSON.stringify(getMissionStore(scope).getRecord(MISSION.id));
    cable.store.setState({ fault: 'disconnected' });

    await pressButton('Export to GTN');

    expect(await screen.findByRole('alert', { name: /No connection to the card/ })).toBeOnTheScreen();
    expect(getMissionStore(scope).getRecord(MISSION.id)).toEqual({ ...JSON.parse(expectedJson), status: 'planned' });
  });

  it('completes on Retry after the link dropped in mid-transfer', async () => {
    const { cable } = await openFmsExport({ device: 'phone' });
    cable.store.setState({ fault: 'dropOut' });
    await pressButton('Export to GTN');
    await screen.findByText('No connection to the card');

    cable.store.setState({ fault: 'none' });
    await pressButton('Retry');

    expect(await screen.findByText(/Import the user waypoints first/)).toBeOnTheScreen();
    expect(listCardPaths(cable)).toEqual(['user.wpt', 'FPL/TEST_MISSION.gfp']);
  });

  it('exports over the wireless link once an address is entered', async () => {
    const { wireless } = await openFmsExport();
    await pressControl('radio', 'Garmin G1000H / NXi');
    await pressControl('radio', 'Wireless');
    expect(screen.getByRole('button', { name: 'Export to G1000H' })).toBeDisabled();

    await fillField('Wireless address', '127.0.0.1');
    await pressButton('Export to G1000H');

    await screen.findByText('Exported to the card');
    expect(listCardPaths(wireless)).toEqual(['TEST_MISSION.fpl']);
  });

  it.each([
    ['Garmin G1000H / NXi', 'the same', MISSION],
    ['Garmin GTN 650/750', 'another', OTHER_MISSION],
  ])('preselects %s for %s aircraft after a restart', async (expectedName, _description, mission) => {
    const { services } = await openFmsExport();
    await pressControl('radio', 'Garmin G1000H / NXi');

    await restartApp(services, mission);

    expect(await screen.findByRole('radio', { name: expectedName })).toBeChecked();
  });

  it('exports only the chosen user points', async () => {
    const userPoints = [createUserPointFixture(), createUserPointFixture({ id: 'lake', name: 'Lake', lat: 44.6 })];
    const { cable } = await openFmsExport({ seedData: (scope) => getUserPointStore(scope).saveRecords(userPoints) });

    await pressButton('Choose user points');
    await pressControl('checkbox', 'Lake');
    await pressButton('Done');
    await pressButton('Export to GTN');

    await screen.findByText('Exported to the card');
    expect(readUserWaypointFile(cable).match(/^\w+/gm)).toEqual(['A', 'B', 'C', 'LAKE']);
  });

  it.each([
    ['Do not export', 'Export cancelled', /^OLD$/],
    ['Replace', 'Exported to the card', /^A,A,44\.2/],
  ])('follows the answer "%s" when the card has another user.wpt', async (answer, expectedText, expectedContent) => {
    const { cable } = await openFmsExport();
    cable.store.setState({ files: { 'user.wpt': strToU8('OLD') } });

    await pressButton('Export to GTN');
    await pressButton(answer);

    await screen.findByText(expectedText);
    expect(readUserWaypointFile(cable)).toMatch(expectedContent);
  });

  it('writes nothing when the export is cancelled while connecting', async () => {
    const { cable } = await openFmsExport();
    let resolveLatency;
    const latency = new Promise<void>((resolve) => (resolveLatency = resolve));
    cable.waitForLatency = () => latency;
    await pressButton('Export to GTN');

    await pressButton('Cancel');
    await act(async () => resolveLatency());

    await screen.findByText('Export cancelled');
    expect(listCardPaths(cable)).toEqual([]);
  });

  it('opens the subscription gate instead of exporting when the subscription has expired', async () => {
    const services = createFakeServices();
    services.subscriptionService.status = 'expired';
    const { cable } = await openFmsExport({ services });

    await pressButton('Export to GTN');

    expect(await screen.findByRole('heading', { name: 'Your subscription has expired' })).toBeOnTheScreen();
    expect(listCardPaths(cable)).toEqual([]);
  });
});
