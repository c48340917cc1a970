import { chromium } from '@playwright/test';

import type { PageLayout } from '../../src/services/documents/DocumentService';
import { getChromiumLaunchOptions } from './chromiumLaunchOptions';

const POINTS_PER_INCH = 72;

/** Prints with Chromium, offline and without scripts. As on Android, the margins come from the `@page` rule. */
export async function printPdf(html: string, { widthPt, heightPt }: PageLayout): Promise<Uint8Array<ArrayBuffer>> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    const size = { width: `${widthPt / POINTS_PER_INCH}in`, height: `${heightPt / POINTS_PER_INCH}in` };
    return new Uint8Array(await page.pdf(size));
  } finally {
    await browser.close();
  }
}
