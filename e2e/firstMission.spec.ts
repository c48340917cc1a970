import { expect, type Page, test } from '@playwright/test';

import { computeIslandPosition } from '../dev/trainingArea/islandTerrain';
import { TRAINING_SITES } from '../dev/trainingArea/trainingPoints';
import { TRAINING_REGION } from '../dev/trainingArea/trainingRegion';
import { addWaypoint } from './support/addWaypoint';
import { launchApp, openTab, pressButton, setOffline, signIn, VIEWPORTS } from './support/appDriver';

const COLORADO = {
  regionName: 'Colorado Front Range',
  base: { ident: 'KAPA', name: 'Centennial Airport' },
  hoverPosition: { lat: 39.132, lon: -105.176 },
  hospital: { ident: '19CO', name: 'UCH-MHS Memorial Central Heliport' },
};
const TRAINING_AREA = {
  regionName: TRAINING_REGION.name,
  base: TRAINING_SITES.northcape,
  hoverPosition: computeIslandPosition(60, 0.35),
  hospital: TRAINING_SITES.hospital,
};

test.use({ viewport: VIEWPORTS.phone });

/** Downloads Colorado when the backend serves it, and otherwise the Training Area. */
async function downloadRegion(page: Page) {
  await pressButton(page, 'Download your region');
  await expect(page.getByText(TRAINING_AREA.regionName)).toBeVisible();
  const scenario = (await page.getByText(COLORADO.regionName).isVisible()) ? COLORADO : TRAINING_AREA;
  await pressButton(page, `Download ${scenario.regionName}`);
  await expect(page.getByRole('button', { name: /^Delete / })).toHaveCount(3, { timeout: 180_000 });
  await openTab(page, 'Missions');
  return scenario;
}

async function createH225(page: Page) {
  await pressButton(page, 'Add your aircraft');
  await pressButton(page, 'Choose H225');
  for (const [label, text] of Object.entries({ Registration: 'N225XY', 'Empty weight': '6700', 'Empty arm': '4.7' })) {
    await page.getByLabel(label, { exact: true }).fill(text);
  }
  await pressButton(page, 'Save');
  await openTab(page, 'Missions');
}

async function readDistanceToGoNm(page: Page) {
  const label = await page.getByRole('group', { name: /^Distance: [\d.]+ NM$/ }).getAttribute('aria-label');
  return Number(label?.replace(/[^\d.]/g, ''));
}

test('a new account plans a mission, and flies it after an offline restart', async ({ page }) => {
  await launchApp(page);
  await signIn(page, 'Temporary empty account');
  await pressButton(page, 'I understand');
  const { base, hoverPosition, hospital } = await downloadRegion(page);
  await createH225(page);

  await pressButton(page, 'Create');
  await page.getByLabel('Mission name').fill('Mountain hoist');
  await pressButton(page, 'Create mission');
  await addWaypoint(page, base.ident, base.name);
  await addWaypoint(page, `${hoverPosition.lat.toFixed(4)}, ${hoverPosition.lon.toFixed(4)}`, /^N\d\d /);
  await pressButton(page, 'Add hover');
  await pressButton(page, 'Done');
  await addWaypoint(page, hospital.ident, hospital.name);

  await openTab(page, 'Performance');
  await expect(page.getByLabel(/Fuel [\d,]+ kg.*Weight [\d,]+ kg.*Margin .*[\d,]+ kg/)).toHaveCount(3);
  await pressButton(page, 'Mark planned');
  await pressButton(page, 'Acknowledge and mark planned');

  await setOffline(page, true);
  await page.reload();
  await pressButton(page, 'Mountain hoist, Planned');
  await pressButton(page, 'Expand panel');
  await pressButton(page, 'Fly');

  const initialDistanceNm = await readDistanceToGoNm(page);
  await expect.poll(() => readDistanceToGoNm(page)).toBeLessThan(initialDistanceNm);
});
