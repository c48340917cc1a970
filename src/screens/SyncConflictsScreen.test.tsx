import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createAircraftFixture } from '../../dev/testing/aircraftFixtures';
import { createFakeServices } from '../../dev/testing/createFakeServices';
import { emitForegroundEvent } from '../../dev/testing/jest/emitForegroundEvent';
import { pressButton, renderApp, TEST_USER_ID } from '../../dev/testing/jest/renderApp';
import { createMissionFixture } from '../../dev/testing/missionFixtures';
import { createMemorySyncServer, launchSyncDevice } from '../../dev/testing/syncFixtures';
import { ApiError } from '../api/ApiError';
import { syncEndpoint } from '../contract/syncEndpoint';
import { setStartFuelKg } from '../domain/mission/loadEdits';
import type { Mission } from '../domain/mission/mission';
import { getMissionStore } from '../features/records';

const aircraft = createAircraftFixture({ userId: TEST_USER_ID });
const mission = createMissionFixture({ userId: TEST_USER_ID, aircraftId: aircraft.id, name: 'Lake search' });

/** Launches an app that has pulled `mission` from the planner's device. */
async function renderSyncedApp() {
  const services = createFakeServices();
  const planner = await launchSyncDevice(createMemorySyncServer(services.apiClient).apiClient, {
    userId: TEST_USER_ID,
  });
  async function pushPlannerEdit(editedMission: Mission) {
    await planner.missions.saveRecord(editedMission);
    await planner.runCycle();
  }
  await planner.aircraft.saveRecord(aircraft);
  await pushPlannerEdit(mission);

  const { scope } = await renderApp({ services });
  await screen.findByText('Synced just now');
  return {
    services,
    scope,
    planner,
    pushPlannerEdit,
    saveLocalEdit: (editedMission: Mission) => act(() => getMissionStore(scope).saveRecord(editedMission)),
    setOnline: (isOnline: boolean) => act(async () => services.networkMonitor.setOnline(isOnline)),
  };
}

async function renderFuelConflict() {
  const { pushPlannerEdit, saveLocalEdit, setOnline } = await renderSyncedApp();
  await setOnline(false);
  await saveLocalEdit(setStartFuelKg(mission, 1200));
  await pushPlannerEdit(setStartFuelKg(mission, 1800));
  await setOnline(true);
  await pressButton('Review');
}

describe('sync', () => {
  it('pushes an edit automatically', async () => {
    const { planner, saveLocalEdit } = await renderSyncedApp();

    await saveLocalEdit({ ...mission, name: 'Edited' });

    await screen.findByText('Synced', {}, { timeout: 10_000 });
    await planner.pullChanges();
    expect(planner.missions.getRecord(mission.id)?.name).toBe('Edited');
  });

  it.each([
    ['returning to the foreground', emitForegroundEvent],
    ['pull-to-refresh', () => act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())],
  ])('pulls on %s', async (_description, triggerSync) => {
    const { pushPlannerEdit } = await renderSyncedApp();
    await pushPlannerEdit({ ...mission, name: 'Renamed' });

    await triggerSync();

    expect(await screen.findByText('Renamed')).toBeOnTheScreen();
  });

  it('shows a notice and stays on the list after a 403', async () => {
    const { services, saveLocalEdit } = await renderSyncedApp();
    services.subscriptionService.status = 'expired';
    services.apiClient.setHandler(syncEndpoint, () => Promise.reject(new ApiError('subscriptionRequired', 'Lapsed')));

    await saveLocalEdit({ ...mission, name: 'Edited' });

    expect(await screen.findByText('1 change is kept on this device', {}, { timeout: 10_000 })).toBeOnTheScreen();
    expect(screen.queryByText('Your subscription has expired')).toBeNull();
  });

  it('asks to sign in again and keeps the missions when the session is lost', async () => {
    const { services } = await renderSyncedApp();
    jest
      .spyOn(services.subscriptionService, 'getStatus')
      .mockRejectedValue(new ApiError('unauthenticated', 'No token'));

    await emitForegroundEvent();

    expect(await screen.findByText('Sign in again to sync')).toBeOnTheScreen();
    expect(screen.getByText(mission.name)).toBeOnTheScreen();
  });
});

describe('conflicts', () => {
  it('shows the differing values side by side', async () => {
    await renderFuelConflict();

    expect(await screen.findByLabelText('This device: 1,200 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Other device: 1,800 kg')).toBeOnTheScreen();
  });

  it('lists two missions after Keep both', async () => {
    await renderFuelConflict();

    await pressButton('Keep both');
    await pressButton('Back to Missions');

    expect(await screen.findByText('Lake search (copy)')).toBeOnTheScreen();
    expect(screen.getByText('Lake search')).toBeOnTheScreen();
  });
});
