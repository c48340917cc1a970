import { type Page, test } from '@playwright/test';

import { openTab, pressButton, VIEWPORTS } from '../support/appDriver';
import { launchTrainingPilot } from '../support/launchTrainingPilot';
import { captureScreen } from './support/captureScreen';

const FONT_SCALE = 1.3;

test.use({ viewport: VIEWPORTS.phone });

function capturePhone(page: Page, name: string) {
  return captureScreen(page, `large-text-${name.toLowerCase()}`, ['phone']);
}

test('a phone at 130% text size', async ({ page }) => {
  await launchTrainingPilot(page);
  // React Native Web ignores the font scale. It marks each outermost Text with dir="auto"; tab labels scale to 110%.
  await page.addStyleTag({
    content: `div[dir=auto], h1[dir=auto] { zoom: ${FONT_SCALE} } [role=tab] div[dir=auto] { zoom: 1.1 }`,
  });

  for (const tabName of ['Aircraft', 'Traces', 'More']) {
    await openTab(page, tabName);
    await capturePhone(page, tabName);
  }
  await pressButton(page, 'Settings');
  await capturePhone(page, 'settings');
  await openTab(page, 'More');
  await pressButton(page, 'Data packs');
  await capturePhone(page, 'packs');
  await openTab(page, 'Missions');
  await capturePhone(page, 'missions');

  await pressButton(page, 'Larch Valley search, Draft');
  for (const tabName of ['Route', 'Loading', 'Weather', 'Performance', 'Documents']) {
    await openTab(page, tabName);
    await capturePhone(page, tabName);
  }

  await pressButton(page, 'Mission options');
  await pressButton(page, 'Fly this mission');
  await page.getByLabel(/^Speed: \d+ kt/).waitFor();
  // Instruments are sized to the window and set allowFontScaling to false.
  await page.addStyleTag({ content: '[role=group] div[dir=auto] { zoom: 1 }' });
  await capturePhone(page, 'flight');
  await pressButton(page, 'Nearest landing site');
  await capturePhone(page, 'nearest');
});
