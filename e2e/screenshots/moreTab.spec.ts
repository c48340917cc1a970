import { test } from '@playwright/test';

import { createGpxText } from '../../dev/testing/routeFileFixtures';
import { TRAINING_SITES } from '../../dev/trainingArea/trainingPoints';
import { openTab, pressButton, VIEWPORTS } from '../support/appDriver';
import { launchTrainingPilot } from '../support/launchTrainingPilot';
import { BOUNDARY_VIEWPORTS, captureScreen } from './support/captureScreen';
import { captureSheet, fillField, LONG_NAME, waitForText } from './support/screenActions';

test('data packs, settings and user points', async ({ page }) => {
  await launchTrainingPilot(page);

  await test.step('data packs and settings', async () => {
    await openTab(page, 'Data');
    await captureScreen(page, 'packs');
    await captureSheet(page, /^Details of /, 'packs-details');
    await openTab(page, 'Settings');
    await captureScreen(page, 'settings');
    await pressButton(page, 'Delete account');
    await captureScreen(page, 'settings-delete-account', BOUNDARY_VIEWPORTS);
    await pressButton(page, 'Cancel');
  });

  await test.step('user points', async () => {
    await page.setViewportSize(VIEWPORTS.phone);
    await openTab(page, 'More');
    await captureScreen(page, 'more', ['portraitTablet', 'phone', 'smallPhone']);
    await pressButton(page, 'User points');
    await pressButton(page, 'New point');
    await fillField(page, 'Name', LONG_NAME);
    await fillField(
      page,
      'Position',
      `${TRAINING_SITES.summitHut.lat.toFixed(4)}, ${TRAINING_SITES.summitHut.lon.toFixed(4)}`,
    );
    await captureScreen(page, 'user-point-form', BOUNDARY_VIEWPORTS);
    await pressButton(page, 'Save');
    await captureScreen(page, 'user-points-long-name');
  });

  await test.step('import', async () => {
    await pressButton(page, 'Import and export');
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Import from file')]);
    const gpxText = createGpxText(
      '<wpt lat="44.3" lon="-35.2"><name>Quarry</name></wpt><wpt lat="95" lon="-35"><name>Ridge</name></wpt>',
    );
    await fileChooser.setFiles({
      name: 'Landing zones.gpx',
      mimeType: 'application/gpx+xml',
      buffer: Buffer.from(gpxText),
    });
    await waitForText(page, '1 entry will be skipped');
    await captureScreen(page, 'import-preview', BOUNDARY_VIEWPORTS);
  });
});
