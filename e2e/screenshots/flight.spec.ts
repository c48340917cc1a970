import { test } from '@playwright/test';

import { pressButton, VIEWPORTS } from '../support/appDriver';
import { launchTrainingPilot } from '../support/launchTrainingPilot';
import { captureScreen, FLIGHT_VIEWPORTS } from './support/captureScreen';
import { captureSheet, selectDevOption, waitForText } from './support/screenActions';

const PANEL_VIEWPORTS = ['smallPhone', 'landscapePhone'] as const;

// The map redraws continuously in flight, which is slow in a large window without a GPU.
test.use({ viewport: VIEWPORTS.smallPhone });

test('the moving map and its tools', async ({ page }) => {
  await launchTrainingPilot(page);
  await pressButton(page, 'Options for Larch Valley search');
  await pressButton(page, 'Fly this mission');
  await pressButton(page, 'Start trace');
  await page.getByLabel(/^Speed: \d{2,} kt/).waitFor();
  await selectDevOption(page, 'Speed-up', 'Freeze');

  await captureScreen(page, 'flight', FLIGHT_VIEWPORTS);
  await captureSheet(page, 'Nearest landing site', 'flight-nearest', FLIGHT_VIEWPORTS);
  await pressButton(page, 'Mark position');
  await captureSheet(page, 'Flight menu', 'flight-menu', PANEL_VIEWPORTS);
  for (const panelName of ['Route', 'Fuel', 'Marks']) {
    await pressButton(page, 'Flight menu');
    await captureSheet(page, panelName, `flight-${panelName.toLowerCase()}`, PANEL_VIEWPORTS);
  }

  await selectDevOption(page, 'Position', 'Drop-out');
  await waitForText(page, 'Position lost');
  await captureScreen(page, 'flight-position-lost', FLIGHT_VIEWPORTS);
});
