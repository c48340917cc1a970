import { expect, type Page, type Route } from '@playwright/test';

import { pressButton, runInDevPanel } from '../../support/appDriver';
import { BOUNDARY_VIEWPORTS, captureScreen } from './captureScreen';

export const LONG_NAME =
  'Inter-hospital transfer from Sainte-Hélène Clinic to Port Alder General Hospital, second crew';

export function waitForText(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function selectDevOption(page: Page, groupName: string, optionName: string) {
  const group = page.getByRole('dialog', { name: 'Dev panel' }).getByRole('radiogroup', { name: groupName });
  return runInDevPanel(page, () => group.getByRole('radio', { name: optionName, exact: true }).click());
}

export function setServerFailing(page: Page, isFailing: boolean) {
  return runInDevPanel(page, () => page.getByRole('switch', { name: 'Server fails' }).setChecked(isFailing));
}

/** Leaves requests to a Cloud Function pending. The returned function aborts them and ends the interception. */
export async function suspendEndpoint(page: Page, functionName: string) {
  const url = `**/us-central1/${functionName}`;
  const pendingRoutes: Route[] = [];
  const suspendRoute = (route: Route) => void pendingRoutes.push(route);
  await page.route(url, suspendRoute);
  return async function abortRequests() {
    await Promise.all(pendingRoutes.map((route) => route.abort()));
    await page.unroute(url, suspendRoute);
  };
}

/** Opens a sheet with the button `buttonName`, captures it and closes it. */
export async function captureSheet(
  page: Page,
  buttonName: string | RegExp,
  name: string,
  viewportNames = BOUNDARY_VIEWPORTS,
) {
  await pressButton(page, buttonName);
  await captureScreen(page, name, viewportNames);
  await pressButton(page, 'Close');
}
