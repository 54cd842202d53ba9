import { defineConfig } from '@playwright/test';

import { launchOptions } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/journeys',
  outputDir: 'out/journeys',
  globalSetup: import.meta.dirname + '/test/journeys/support/buildPreview.js',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  // The server and the tests are plain modules that Node runs as they are.
  build: { external: ['**/*.js'] },
  use: { launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
