import { test } from '@playwright/test';

import { openTab, pressButton, setOffline } from '../support/appDriver';
import { launchTrainingPilot } from '../support/launchTrainingPilot';
import { BOUNDARY_VIEWPORTS, captureScreen } from './support/captureScreen';
import { captureSheet, fillField, LONG_NAME, selectDevOption, waitForText } from './support/screenActions';

test('the mission list, mission details, and empty and locked missions', async ({ page }) => {
  await launchTrainingPilot(page);

  await test.step('list', async () => {
    await waitForText(page, 'Coastal patrol');
    await captureScreen(page, 'missions');
    await page.getByRole('searchbox').fill('glacier');
    await captureScreen(page, 'missions-no-match', BOUNDARY_VIEWPORTS);
    await pressButton(page, 'Show all');
  });

  await test.step('flown and archived mission', async () => {
    await pressButton(page, 'Coastal patrol, Flown');
    await captureScreen(page, 'route-flown');
    await openTab(page, 'Performance');
    await pressButton(page, 'Mission options');
    await captureScreen(page, 'mission-menu', BOUNDARY_VIEWPORTS);
    await pressButton(page, 'Archive');
    await captureScreen(page, 'performance-archived', BOUNDARY_VIEWPORTS);
    await pressButton(page, 'Back');
  });

  await test.step('new mission with a long name', async () => {
    await pressButton(page, 'New mission');
    await fillField(page, 'Mission name', LONG_NAME);
    await captureScreen(page, 'mission-details');
    await captureSheet(page, /^Departure: /, 'mission-date-picker');
    await pressButton(page, 'Create mission');
    for (const tabName of ['Route', 'Loading', 'Weather', 'Performance', 'Documents']) {
      await openTab(page, tabName);
      await captureScreen(page, `${tabName.toLowerCase()}-empty`, BOUNDARY_VIEWPORTS);
    }
    await pressButton(page, 'Back');
    await setOffline(page, true);
    await captureScreen(page, 'missions-offline-long-name', BOUNDARY_VIEWPORTS);
    await setOffline(page, false);
  });

  await test.step('expired subscription', async () => {
    await selectDevOption(page, 'Subscription', 'Expired');
    await pressButton(page, 'Renew');
    await captureScreen(page, 'subscription-gate');
    await pressButton(page, 'View missions read-only');
    await captureScreen(page, 'missions-read-only', BOUNDARY_VIEWPORTS);
    await pressButton(page, 'Larch Valley search, Draft');
    for (const tabName of ['Route', 'Loading', 'Weather', 'Performance', 'Documents']) {
      await openTab(page, tabName);
      await captureScreen(page, `${tabName.toLowerCase()}-read-only`, BOUNDARY_VIEWPORTS);
    }
    await openTab(page, 'Aircraft');
    await captureScreen(page, 'aircraft-read-only', BOUNDARY_VIEWPORTS);
  });
});
