import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { englishResources } from '../../../src/config/i18n/englishResources';

export const DEV_CONTROL_SELECTOR = '[data-testid="dev-control"]';

const MIN_TOUCH_TARGET_DP = 44;
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider], [role=link]';
/** The rules that apply to a native app too. Axe's other rules concern web documents. */
const AXE_RULES = [
  'color-contrast',
  'button-name',
  'label',
  'role-img-alt',
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
];
const UNFORMATTED_VALUE_PATTERN = /\b(NaN|undefined|null|Infinity|Invalid Date)\b|\[object \w+\]|\{\{\w*/g;
/** For a missing translation i18next returns the key, such as `menu.details`. */
const KEY_PREFIXES = Object.values(englishResources).flatMap((namespace) => Object.keys(namespace));
const TRANSLATION_KEY_PATTERN = new RegExp(`(?<=^|[\\s:])(${KEY_PREFIXES.join('|')})\\.[a-z]\\w{3,}`, 'g');

/** Finds low contrast and missing labels. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  // Legacy mode analyses in the page itself, and so opens no second page for each run.
  const axe = new AxeBuilder({ page }).setLegacyMode().exclude(DEV_CONTROL_SELECTOR).exclude('iframe');
  const { violations } = await axe
    .options({ runOnly: AXE_RULES, resultTypes: ['violations'], iframes: false })
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html, any }) => `${id}: ${any[0]?.message} in ${html}`));
}

export function findSmallTouchTargets(page: Page): Promise<string[]> {
  const options = { minSizeDp: MIN_TOUCH_TARGET_DP, ignoredSelector: `${DEV_CONTROL_SELECTOR}, [aria-hidden=true]` };
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], { minSizeDp, ignoredSelector }) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest(ignoredSelector))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSizeDp)
        .map((control) => `touch target: "${control.ariaLabel}" is ${control.offsetWidth}x${control.offsetHeight}`),
    options,
  );
}

/** Finds text and controls that cross a side of the window, other than in a horizontal scroll view. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.locator(`[dir=auto], ${CONTROL_SELECTOR}`).evaluateAll((elements) => {
    const overflowingElements = elements.filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      if ((left > -1 && right < window.innerWidth + 1) || element.closest('[aria-hidden=true]')) return false;
      for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
        if (getComputedStyle(ancestor).overflowX === 'auto') return false;
      }
      return true;
    });
    const problems = overflowingElements.map((element) => `overflow: "${element.ariaLabel ?? element.textContent}"`);
    const { scrollWidth } = document.documentElement;
    return scrollWidth > window.innerWidth ? [...problems, `overflow: scrollWidth is ${scrollWidth}`] : problems;
  });
}

/** Searches the visible text and the accessibility labels. */
export async function findUnformattedText(page: Page): Promise<string[]> {
  const text = await page.evaluate(() => {
    const labels = Array.from(document.querySelectorAll('[aria-label]'), ({ ariaLabel }) => ariaLabel);
    return [document.body.innerText, ...labels].join('\n');
  });
  const matches = [...text.matchAll(UNFORMATTED_VALUE_PATTERN), ...text.matchAll(TRANSLATION_KEY_PATTERN)];
  return matches.map(([match]) => `unformatted text: "${match}"`);
}
