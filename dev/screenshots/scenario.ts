import { basename, join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';

import type { Language } from '@/core/locale/language';
import { SCREEN_SIZES, type ScreenSizeName } from '@/dev/preview/screen-sizes';
import { I18N_INSTANCES } from '@/locales';
import { ROOT_DIRECTORY } from '@/test/e2e/support/environment';
import { expect, test } from '@/test/e2e/support/fixtures';

import { listSmallControls, listTextOverflows } from './layout-checks';
import { SELECTED_THEMES, TEXT_SIZE_PERCENT } from './variants';

// Long enough for a sheet to slide in and for a list to measure its rows again.
const SETTLE_MS = 450;
const MIN_TARGET_SIZE = 48;
// Imitates the phone's font size setting, which scales text and line heights but not icons.
const TEXT_SIZE_CSS = `
  body { text-size-adjust: ${TEXT_SIZE_PERCENT}%; }
  [style*='font-family: lucide' i] { text-size-adjust: 100%; }
`;

export interface ScenarioOptions {
  language: Language;
  sizeNames: ScreenSizeName[];
}

interface ScenarioFixtures {
  /** Translates `namespace:key` into the language of this run. */
  t: i18n['t'];
  isTablet: boolean;
  /** Saves the current screen as screenshots/<feature>/<name>.<size>.<language>.<theme>.png in each variant. */
  capture(name: string): Promise<void>;
}

async function listAxeViolations(page: Page): Promise<string[]> {
  // Legacy mode opens no second page per run. It only skips cross-origin frames, and the app has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** The layout checks take milliseconds and always run. axe takes seconds and needs SCREENSHOT_AXE. */
async function checkAccessibility(page: Page, fileName: string): Promise<void> {
  const messages = new Set([
    ...(await page.evaluate(listSmallControls, MIN_TARGET_SIZE)),
    ...(await page.evaluate(listTextOverflows)),
    ...(process.env.SCREENSHOT_AXE ? await listAxeViolations(page) : []),
  ]);
  expect.soft([...messages], `accessibility violations in ${fileName}`).toEqual([]);
}

export const defineScenario = test.extend<ScenarioOptions & ScenarioFixtures>({
  language: ['en', { option: true }],
  sizeNames: [['phone'], { option: true }],
  t: ({ language }, use) => use(I18N_INSTANCES[language].t),
  isTablet: ({ sizeNames }, use) => use(sizeNames.includes('tablet')),
  capture: ({ page, language, sizeNames }, use, { file }) =>
    use(async (name) => {
      await page.addStyleTag({ content: TEXT_SIZE_CSS });
      const initialViewport = page.viewportSize();
      for (const sizeName of sizeNames) {
        await page.setViewportSize(SCREEN_SIZES[sizeName]);
        for (const theme of SELECTED_THEMES) {
          await page.emulateMedia({ colorScheme: theme });
          await page.waitForTimeout(SETTLE_MS);
          const fileName = `${name}.${sizeName}${TEXT_SIZE_PERCENT === 100 ? '' : TEXT_SIZE_PERCENT}.${language}.${theme}.png`;
          await page.screenshot({
            path: join(ROOT_DIRECTORY, 'screenshots', basename(file, '.ts'), fileName),
          });
          await checkAccessibility(page, fileName);
        }
      }
      if (initialViewport) await page.setViewportSize(initialViewport);
    }),
});
