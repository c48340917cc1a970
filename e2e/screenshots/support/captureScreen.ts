import { expect, type Page } from '@playwright/test';

import { VIEWPORTS } from '../../support/appDriver';
import {
  DEV_CONTROL_SELECTOR,
  findAccessibilityViolations,
  findHorizontalOverflow,
  findSmallTouchTargets,
  findUnformattedText,
} from './screenChecks';

type ViewportName = keyof typeof VIEWPORTS;

const OUTPUT_DIRECTORY = 'screenshots';
/** A resize takes several layout passes, and the map then decodes its tiles. Neither signals its end. */
const LAYOUT_DELAY = { minFrameCount: 4, minDurationMs: 400 };

const SCREEN_VIEWPORTS: readonly ViewportName[] = ['tablet', 'portraitTablet', 'phone', 'smallPhone'];
/** The widest and the narrowest window, for a sheet or a notice on a screen that is captured at every size. */
export const BOUNDARY_VIEWPORTS: readonly ViewportName[] = ['tablet', 'smallPhone'];
export const FLIGHT_VIEWPORTS: readonly ViewportName[] = [...SCREEN_VIEWPORTS, 'landscapePhone'];

function waitForLayout(page: Page) {
  return page.evaluate(async ({ minFrameCount, minDurationMs }) => {
    const delay = new Promise((resolve) => setTimeout(resolve, minDurationMs));
    for (let frameIndex = 0; frameIndex < minFrameCount; frameIndex++) await new Promise(requestAnimationFrame);
    await delay;
  }, LAYOUT_DELAY);
}

/** Saves and checks the current state at each viewport, then restores the viewport. A failed check is soft. */
export async function captureScreen(page: Page, name: string, viewportNames = SCREEN_VIEWPORTS) {
  const initialViewport = page.viewportSize() ?? VIEWPORTS.tablet;
  for (const viewportName of viewportNames) {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await waitForLayout(page);
    const checks = [findAccessibilityViolations, findSmallTouchTargets, findHorizontalOverflow, findUnformattedText];
    const problems = (await Promise.all(checks.map((findProblems) => findProblems(page)))).flat();
    const path = `${OUTPUT_DIRECTORY}/${name}.${viewportName}.png`;
    await page.screenshot({ path, style: `${DEV_CONTROL_SELECTOR} { opacity: 0 }` });
    expect.soft(problems, path).toEqual([]);
  }
  await page.setViewportSize(initialViewport);
}
