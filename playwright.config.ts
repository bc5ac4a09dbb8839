import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from './test/e2e/support/environment';

export default defineConfig(BASE_CONFIG, {
  testDir: 'test/e2e',
  workers: '100%',
  grepInvert: process.env.E2E_INCLUDE_SLOW ? undefined : /@slow/,
  reporter: [['list'], ['json', { outputFile: 'test-results/e2e.json' }]],
});
