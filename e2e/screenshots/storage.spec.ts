import { test } from '@playwright/test';

import { openTab, pressButton } from '../support/appDriver';
import { launchTrainingPilot } from '../support/launchTrainingPilot';
import { BOUNDARY_VIEWPORTS, captureScreen } from './support/captureScreen';
import { selectOption, waitForText } from './support/screenActions';

/** The browser's file store keeps its files in IndexedDB, so these functions run in the page. */
function rejectFileWrites() {
  IDBObjectStore.prototype.put = () => {
    throw new DOMException('The test rejects every write', 'QuotaExceededError');
  };
}

/** Removes the points of every trace and keeps their records. */
function deleteTracePoints() {
  return new Promise((resolve) => {
    const database = indexedDB.open('hoverline');
    database.onsuccess = () => {
      const files = database.result.transaction('files', 'readwrite').objectStore('files');
      const paths = files.getAllKeys();
      paths.onsuccess = () =>
        paths.result.filter((path) => String(path).includes('/tracePoints/')).forEach((path) => files.delete(path));
      files.transaction.oncomplete = () => resolve(undefined);
    };
  });
}

function suspendPackReads() {
  Blob.prototype.arrayBuffer = () => new Promise(() => undefined);
}

test('slow, damaged and full storage', async ({ page }) => {
  await launchTrainingPilot(page);
  await waitForText(page, 'Coastal patrol');

  await test.step('slow reads', async () => {
    await page.addInitScript(suspendPackReads);
    await page.reload();
    await pressButton(page, 'Larch Valley search, Draft');
    for (const tabName of ['Route', 'Performance', 'Documents']) {
      await openTab(page, tabName);
      await captureScreen(page, `${tabName.toLowerCase()}-loading`, BOUNDARY_VIEWPORTS);
    }
  });

  await test.step('damaged file', async () => {
    await page.evaluate(deleteTracePoints);
    await openTab(page, 'Traces');
    await waitForText(page, 'A saved file is damaged');
    await pressButton(page, /^Coastal patrol, /);
    await captureScreen(page, 'storage-damaged-trace', BOUNDARY_VIEWPORTS);
    await pressButton(page, 'Dismiss');
  });

  await test.step('full storage', async () => {
    await page.evaluate(rejectFileWrites);
    await openTab(page, 'Settings');
    await selectOption(page, 'km');
    await waitForText(page, 'Your latest changes are not saved');
    await captureScreen(page, 'storage-save-failed');
  });
});
