import { expect, test } from '@playwright/test';

import { seedTestAccount } from '../dev/backend/seedTestAccount';
import { TEST_LOGINS } from '../dev/backend/testLogins';
import { createAircraftFixture } from '../dev/testing/aircraftFixtures';
import { createSignedInClient, emulatorDependencies } from '../dev/testing/serverFixtures';
import { launchSyncDevice } from '../dev/testing/syncFixtures';
import { launchApp, pressButton } from './support/appDriver';
import { enterMailedCode } from './support/enterMailedCode';

/** Returns the address of an account that synced one aircraft before its subscription expired. */
async function createExpiredAccount(): Promise<string> {
  const client = await createSignedInClient();
  const device = await launchSyncDevice(client.apiClient, { userId: client.userId });
  await device.aircraft.saveRecord(createAircraftFixture({ userId: client.userId }));
  await device.pushRecords();
  await seedTestAccount(emulatorDependencies, { ...client, subscriptionStatus: 'expired' });
  return client.email;
}

test('an expired account renews through the portal and creates a mission', async ({ page, browser }) => {
  const email = await createExpiredAccount();

  await test.step('sign-in and Create both lead to the gate', async () => {
    await launchApp(page);
    await enterMailedCode(page, email);
    await pressButton(page, 'View missions read-only');
    await pressButton(page, 'I understand');
    await pressButton(page, 'Create');
    await expect(page.getByRole('heading', { name: 'Your subscription has expired' })).toBeVisible();
  });

  await test.step('the customer orders in the portal, already signed in', async () => {
    const [portal] = await Promise.all([page.waitForEvent('popup'), pressButton(page, 'Renew in web portal')]);
    await portal.getByLabel('Name on the invoice').fill('Alpine Air');
    await portal.getByLabel('Billing address').fill('Hangar 1');
    await pressButton(portal, 'Place order');
    await expect(portal.getByText('Awaiting approval')).toBeVisible();
    await portal.close();
    await pressButton(page, 'Check again');
    await expect(page.getByText(/is awaiting approval$/)).toBeVisible();
  });

  await test.step('an admin signs in with a code and approves the order', async () => {
    const adminPage = await browser.newPage();
    await adminPage.goto(emulatorDependencies.settings.portalUrl);
    await enterMailedCode(adminPage, TEST_LOGINS.admin.email);
    await pressButton(adminPage, 'Continue');
    await adminPage.getByRole('link', { name: 'Orders' }).click();
    await adminPage.getByRole('region').filter({ hasText: email }).getByRole('button', { name: 'Approve' }).click();
    await expect(adminPage.getByRole('status')).toContainText('Order approved');
    await adminPage.close();
  });

  await test.step('the app fetches the approved subscription and creates a mission', async () => {
    await pressButton(page, 'Continue');
    await pressButton(page, 'Create');
    await page.getByLabel('Mission name').fill('First after renewal');
    await pressButton(page, 'Create mission');
    await pressButton(page, 'Back');
    await expect(page.getByRole('button', { name: /^First after renewal, Draft/ })).toContainText('Synced');
  });
});
