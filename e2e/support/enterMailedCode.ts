import type { Page } from '@playwright/test';

import { fetchSignInCode } from '../../dev/backend/controlClient';
import { pressButton } from './appDriver';

/** Fills in the sign-in form, which has the same labels in the app and the portal. The app then submits it itself. */
export async function enterMailedCode(page: Page, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Sign in');
  const codeField = page.getByLabel('Sign-in code');
  await codeField.waitFor();
  await codeField.fill(await fetchSignInCode(email));
}
