import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from './test/e2e/support/environment';

export default defineConfig(BASE_CONFIG, {
  testDir: 'test/e2e',
  workers: 2,
  reporter: [['list'], ['json', { outputFile: 'test-results/e2e.json' }]],
});
