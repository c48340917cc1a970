import { test } from '@playwright/test';

import { openTab, pressButton, setOffline } from '../support/appDriver';
import { launchTrainingPilot } from '../support/launchTrainingPilot';
import { BOUNDARY_VIEWPORTS, captureScreen } from './support/captureScreen';
import { captureSheet, selectDevOption, setServerFailing, suspendEndpoint, waitForText } from './support/screenActions';

test('documents, FMS export and IFR options', async ({ page }) => {
  await launchTrainingPilot(page);
  await pressButton(page, 'Larch Valley search, Draft');

  await test.step('documents', async () => {
    await openTab(page, 'Documents');
    await captureScreen(page, 'documents');
    await captureSheet(page, 'ICAO flight plan', 'icao-flight-plan');
  });

  await test.step('FMS export', async () => {
    await pressButton(page, 'Export to FMS');
    await captureScreen(page, 'fms');
    await selectDevOption(page, 'Simulated card', 'Disconnected');
    await pressButton(page, 'Export to GTN');
    await waitForText(page, 'No connection to the card');
    await captureScreen(page, 'fms-failed', BOUNDARY_VIEWPORTS);
    await selectDevOption(page, 'Simulated card', 'Connected');
    await pressButton(page, 'Retry');
    await waitForText(page, 'Exported to the card');
    await captureScreen(page, 'fms-exported', BOUNDARY_VIEWPORTS);
  });

  await test.step('IFR options', async () => {
    await openTab(page, 'Route');
    const abortRequests = await suspendEndpoint(page, 'ifrRoutes');
    await pressButton(page, 'IFR router');
    await captureScreen(page, 'ifr-loading', BOUNDARY_VIEWPORTS);
    await setServerFailing(page, true);
    await abortRequests();
    await pressButton(page, 'Retry');
    await waitForText(page, 'Something went wrong on our side');
    await captureScreen(page, 'ifr-failed', BOUNDARY_VIEWPORTS);
    await setServerFailing(page, false);
    await setOffline(page, true);
    await captureScreen(page, 'ifr-offline', BOUNDARY_VIEWPORTS);
    await openTab(page, 'Route');
    await setOffline(page, false);
    await pressButton(page, 'IFR router');
    await page.getByRole('radio', { name: /^Option A/ }).waitFor();
    await captureScreen(page, 'ifr');
  });
});
