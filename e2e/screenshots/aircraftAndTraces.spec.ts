import { test } from '@playwright/test';

import { openTab, pressButton } from '../support/appDriver';
import { launchTrainingPilot } from '../support/launchTrainingPilot';
import { BOUNDARY_VIEWPORTS, captureScreen } from './support/captureScreen';
import { selectOption } from './support/screenActions';

test('aircraft and traces', async ({ page }) => {
  await launchTrainingPilot(page);

  await test.step('aircraft', async () => {
    await openTab(page, 'Aircraft');
    await captureScreen(page, 'aircraft');
    await pressButton(page, 'Open N225HL');
    await captureScreen(page, 'aircraft-editor');
    for (const sectionName of ['Balance', 'Cabin', 'Hover', 'Crew']) {
      await selectOption(page, sectionName);
      await captureScreen(page, `aircraft-editor-${sectionName.toLowerCase()}`, BOUNDARY_VIEWPORTS);
    }
  });

  await test.step('traces', async () => {
    await openTab(page, 'Traces');
    await captureScreen(page, 'traces');
    await pressButton(page, /^Coastal patrol, /);
    await captureScreen(page, 'trace-replay');
  });
});
