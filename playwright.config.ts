import { defineConfig } from '@playwright/test';

import { chromiumOptions, PHONE } from './dev/src/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: chromiumOptions(),
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
