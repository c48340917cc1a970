import { expect, test, type Page } from '@playwright/test';

import { computeIslandPosition } from '../dev/trainingArea/islandTerrain';
import { TRAINING_SITES } from '../dev/trainingArea/trainingPoints';
import { addWaypoint } from './support/addWaypoint';
import { pressButton, VIEWPORTS } from './support/appDriver';
import { launchTrainingPilot } from './support/launchTrainingPilot';

const MAX_TAP_COUNT = 20;
const DATUM = computeIslandPosition(150, 0.6);
const { portAlder, summitHut, hospital } = TRAINING_SITES;

test.use({ viewport: VIEWPORTS.phone, permissions: ['clipboard-read', 'clipboard-write'] });

function getWaypointRows(page: Page) {
  return page.getByRole('button', { name: /^Waypoint \d/ });
}

/** Counts every press that reaches the page from now on. */
function startTapCounter(page: Page) {
  return page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (counter.tapCount += 1), { capture: true });
    return counter;
  });
}

test.beforeEach(({ page }) => launchTrainingPilot(page));

test('base, pasted datum, expanding square, hoist and hospital take at most 20 taps on a phone', async ({ page }) => {
  const message = `Last seen at ${DATUM.lat.toFixed(4)}, ${DATUM.lon.toFixed(4)}`;
  await page.evaluate((text) => navigator.clipboard.writeText(text), message);
  const counter = await startTapCounter(page);

  await pressButton(page, 'New mission');
  await pressButton(page, 'Create mission');
  await addWaypoint(page, portAlder.ident, portAlder.name);
  await pressButton(page, 'Search');
  await pressButton(page, 'Paste');
  await pressButton(page, /^N44 /);
  await pressButton(page, 'Add search pattern');
  await pressButton(page, 'Done');
  await pressButton(page, 'Add hover');
  await pressButton(page, 'Add person');
  await pressButton(page, 'Done');
  await addWaypoint(page, 'hospital', hospital.name);

  await expect(getWaypointRows(page)).toContainText([portAlder.ident, 'WP1', hospital.ident]);
  await expect(page.getByRole('button', { name: 'Expanding square · 13 min' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Hover 10 min · +1 on board' })).toBeVisible();
  expect((await counter.jsonValue()).tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('dragging the handle of a row reorders the route', async ({ page }) => {
  await pressButton(page, 'New mission');
  await pressButton(page, 'Create mission');
  for (const { ident, name } of [portAlder, summitHut, hospital]) await addWaypoint(page, ident, name);
  await pressButton(page, 'Expand panel');

  const handle = page.getByRole('button', { name: `Reorder ${summitHut.ident}` });
  await handle.dragTo(page.getByRole('button', { name: `Reorder ${portAlder.ident}` }), { steps: 10 });

  await expect(getWaypointRows(page)).toContainText([summitHut.ident, portAlder.ident, hospital.ident]);
});
