import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/browser/getChromiumOptions';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'output/test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { viewport: { width: 390, height: 844 }, locale: 'it-IT', launchOptions: getChromiumOptions() },
});
