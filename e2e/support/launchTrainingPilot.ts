import type { Page } from '@playwright/test';

import { TRAINING_REGION } from '../../dev/trainingArea/trainingRegion';
import { launchApp, signIn } from './appDriver';

/** Launches the app as a new sample pilot, with the Training Area and its missions. */
export async function launchTrainingPilot(page: Page) {
  // The sample pilot installs the Training Area only when the catalogue lists no real region.
  await page.route('**/us-central1/packs', async (route) => {
    const response = await route.fetch();
    const catalogue = await response.json();
    const regions = catalogue.regions.filter(({ id }: { id: string }) => id === TRAINING_REGION.id);
    await route.fulfill({ response, json: { ...catalogue, regions } });
  });
  await launchApp(page);
  await signIn(page, 'Temporary pilot');
}
