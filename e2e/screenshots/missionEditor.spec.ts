import { test } from '@playwright/test';

import { openTab, pressButton, setOffline, VIEWPORTS } from '../support/appDriver';
import { launchTrainingPilot } from '../support/launchTrainingPilot';
import { BOUNDARY_VIEWPORTS, captureScreen } from './support/captureScreen';
import {
  captureSheet,
  fillField,
  LONG_NAME,
  setServerFailing,
  suspendEndpoint,
  waitForText,
} from './support/screenActions';

test('the planning tabs of the mission editor', async ({ page }) => {
  await launchTrainingPilot(page);
  await pressButton(page, 'Larch Valley search, Draft');

  await test.step('route', async () => {
    await captureScreen(page, 'route');
    await pressButton(page, 'Collapse panel');
    await captureScreen(page, 'route-collapsed', BOUNDARY_VIEWPORTS);
    await pressButton(page, 'Expand panel');
    await captureSheet(page, 'Map layers', 'map-layers');
    await captureSheet(page, 'Add waypoint', 'route-search');
    await captureSheet(page, /^Expanding square/, 'route-search-pattern');
    await captureSheet(page, /^Hover 10 min/, 'route-hover');
    await pressButton(page, 'Waypoint 2: VALLEY');
    await captureSheet(page, 'Details', 'route-waypoint');
  });

  await test.step('weather', async () => {
    await openTab(page, 'Weather');
    await setServerFailing(page, true);
    await pressButton(page, 'Download forecast');
    await captureScreen(page, 'weather-failed', BOUNDARY_VIEWPORTS);
    await setServerFailing(page, false);
    const abortRequests = await suspendEndpoint(page, 'weather');
    await pressButton(page, /^(Download forecast|Retry)$/);
    await captureScreen(page, 'weather-loading', BOUNDARY_VIEWPORTS);
    await setOffline(page, true);
    await abortRequests();
    await captureScreen(page, 'weather-offline', BOUNDARY_VIEWPORTS);
    await setOffline(page, false);
    await waitForText(page, /^Downloaded /);
    await captureScreen(page, 'weather');
    await captureSheet(page, /^Manual weather/, 'weather-manual');
  });

  await test.step('loading and performance', async () => {
    await openTab(page, 'Performance');
    await captureScreen(page, 'performance');
    await captureSheet(page, /^HOIST, /, 'performance-details');
    await openTab(page, 'Loading');
    await captureScreen(page, 'loading');
  });

  await test.step('overweight load with a long name', async () => {
    await pressButton(page, 'Cargo hook, empty');
    await fillField(page, 'Name', LONG_NAME);
    await fillField(page, 'Weight', '2900');
    await captureScreen(page, 'loading-item', BOUNDARY_VIEWPORTS);
    await pressButton(page, 'Add');
    await captureScreen(page, 'loading-overweight', BOUNDARY_VIEWPORTS);
    await openTab(page, 'Performance');
    await captureScreen(page, 'performance-overweight');
    for (const viewportName of BOUNDARY_VIEWPORTS) {
      await page.setViewportSize(VIEWPORTS[viewportName]);
      await captureSheet(page, 'Mark planned', 'mission-acknowledgement', [viewportName]);
    }
  });
});
