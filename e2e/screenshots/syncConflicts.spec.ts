import { test } from '@playwright/test';

import { createAircraftFixture } from '../../dev/testing/aircraftFixtures';
import { createMissionFixture } from '../../dev/testing/missionFixtures';
import { createSignedInClient } from '../../dev/testing/serverFixtures';
import { launchSyncDevice } from '../../dev/testing/syncFixtures';
import { launchApp, pressButton, setOffline } from '../support/appDriver';
import { enterMailedCode } from '../support/enterMailedCode';
import { BOUNDARY_VIEWPORTS, captureScreen } from './support/captureScreen';
import { fillField, LONG_NAME } from './support/screenActions';

test('a mission edited on two devices', async ({ page }) => {
  const { apiClient, email, userId } = await createSignedInClient();
  const otherDevice = await launchSyncDevice(apiClient, { userId });
  await otherDevice.aircraft.saveRecord(createAircraftFixture({ userId, id: 'aircraft-1' }));
  await otherDevice.missions.saveRecord(createMissionFixture({ userId, name: 'Transfer' }));
  await otherDevice.runCycle();

  await launchApp(page);
  await enterMailedCode(page, email);
  await pressButton(page, 'I understand');
  await pressButton(page, 'Transfer, Draft');
  await setOffline(page, true);
  await pressButton(page, 'Mission options');
  await pressButton(page, 'Mission details');
  await fillField(page, 'Mission name', LONG_NAME);
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await otherDevice.missions.saveRecord(createMissionFixture({ userId, name: 'Transfer', fuelKg: 950 }));
  await otherDevice.runCycle();
  await setOffline(page, false);
  await page.getByRole('button', { name: 'Review' }).waitFor();
  await captureScreen(page, 'missions-conflict', BOUNDARY_VIEWPORTS);
  await pressButton(page, 'Review');
  await captureScreen(page, 'sync-conflicts');
  await pressButton(page, 'Keep both');
  await captureScreen(page, 'sync-conflicts-empty', BOUNDARY_VIEWPORTS);
});
