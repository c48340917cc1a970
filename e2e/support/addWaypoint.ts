import { expect, type Page } from '@playwright/test';

import { pressButton } from './appDriver';

/** Typing needs no tap of its own, because the search box opens with the focus. */
export async function addWaypoint(page: Page, query: string, resultName: string | RegExp) {
  await pressButton(page, 'Search');
  await expect(page.getByRole('searchbox', { name: 'Site, fix, town or coordinates' })).toBeFocused();
  await page.keyboard.insertText(query);
  await pressButton(page, resultName);
}
