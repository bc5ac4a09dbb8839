import { defineConfig } from '@playwright/test';

import { SCREEN_SIZES } from '@/dev/preview/screen-sizes';
import { BASE_CONFIG } from '@/test/e2e/support/environment';

import type { ScenarioOptions } from './scenario';
import { SELECTED_LANGUAGES, SELECTED_SIZES, TEXT_SIZE_PERCENT } from './variants';

// The tablet has other layouts, so it repeats a scenario's steps. Phone sizes and themes switch in place.
const SIZE_GROUPS = [
  SELECTED_SIZES.filter((sizeName) => sizeName !== 'tablet'),
  SELECTED_SIZES.filter((sizeName) => sizeName === 'tablet'),
];

export default defineConfig<ScenarioOptions>(BASE_CONFIG, {
  testDir: 'scenarios',
  testMatch: process.env.SCREENSHOT_FEATURES?.split(',').map((feature) => `${feature}.ts`) ?? '*.ts',
  outputDir: '../../test-results/screenshots',
  timeout: 300_000,
  reporter: 'list',
  // Chromium applies text-size-adjust only in its mobile mode.
  use: { isMobile: TEXT_SIZE_PERCENT !== 100 },
  projects: SELECTED_LANGUAGES.flatMap((language) =>
    SIZE_GROUPS.flatMap((sizeNames) =>
      sizeNames.slice(0, 1).map((firstSizeName) => ({
        name: `${language} ${sizeNames.join(' ')}`,
        use: { language, sizeNames, locale: `${language}-IN`, viewport: SCREEN_SIZES[firstSizeName] },
      })),
    ),
  ),
});
