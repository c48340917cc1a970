import { expect, type Page } from '@playwright/test';

import { getBackendProfile } from '../../dev/backend/backendAddresses';

/** Outside `npm test`, the specs drive the app of a running `npm run dev`. */
export const APP_PORT = getBackendProfile() === 'test' ? 8181 : 8081;
export const APP_URL = `http://localhost:${APP_PORT}`;

export const VIEWPORTS = {
  tablet: { width: 1280, height: 800 },
  portraitTablet: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
  smallPhone: { width: 360, height: 640 },
  landscapePhone: { width: 844, height: 390 },
};

/** Covers Metro's first bundling. */
const LAUNCH_TIMEOUT_MS = 240_000;

export type TestLoginLabel = 'Pilot' | 'New account' | 'Expired' | 'Temporary pilot' | 'Temporary empty account';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function launchApp(page: Page) {
  // Disconnects Fast Refresh, so that a source edit does not reload the page during a test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.goto(APP_URL, { timeout: LAUNCH_TIMEOUT_MS });
  await page.getByRole('button', { name: 'Dev panel' }).waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

export async function runInDevPanel(page: Page, operatePanel: () => Promise<void>) {
  await pressButton(page, 'Dev panel');
  await operatePanel();
  const panel = page.getByRole('dialog', { name: 'Dev panel' });
  if (await panel.isVisible()) await panel.getByRole('button', { name: 'Close' }).click();
}

export function setOffline(page: Page, isOffline: boolean) {
  return runInDevPanel(page, () => page.getByRole('switch', { name: 'Offline' }).setChecked(isOffline));
}

/** Signs in through the real code exchange. An account without sample data then shows the planning aid notice. */
export async function signIn(page: Page, login: TestLoginLabel) {
  await pressButton(page, 'Dev panel');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: `Test login: ${login}`, exact: true })
    .click();
  await expect(page.getByText(/^(Signing in|Installing sample data)…$/)).toBeHidden({ timeout: LAUNCH_TIMEOUT_MS });
  await expect(page.getByRole('alert').filter({ hasText: 'Test login failed' })).toHaveText([]);
}
