import { join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
/** Longer than the longest animation, which is a sheet's. */
const ANIMATION_DELAY_MS = 500;

/** The last variant is the tests' own viewport and color scheme. */
const VARIANTS = [
  { colorScheme: 'light', width: 320, height: 568, isAudited: false },
  { colorScheme: 'dark', width: 320, height: 568, isAudited: false },
  { colorScheme: 'dark', width: 390, height: 844, isAudited: true },
  { colorScheme: 'light', width: 390, height: 844, isAudited: true },
] as const;

/** Native scroll views need no tab stop to be scrolled with assistive technology. */
const WEB_ONLY_RULES = ['scrollable-region-focusable'];

async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include('.phone')
    .exclude('.status-bar')
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(WEB_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/** Saves the current screen as `screenshots/<name>.<scheme>-<width>.png` in each variant, and runs axe. */
export async function captureScreen(page: Page, name: string) {
  for (const { colorScheme, width, height, isAudited } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.${colorScheme}-${width}.png`) });
    if (isAudited)
      expect.soft(await listAccessibilityViolations(page), `${name} in ${colorScheme}`).toEqual([]);
  }
}
