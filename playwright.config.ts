import { defineConfig } from '@playwright/test';

import { chromiumOptions, PHONE } from './dev/src/chromium';

/** Notifications and installing exist only in the whole browser. */
const WHOLE_BROWSER = /(notices|web-app)\.spec\.ts/;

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
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'whole',
      testMatch: WHOLE_BROWSER,
      workers: 1,
      use: { launchOptions: chromiumOptions() },
    },
    {
      name: 'pages',
      testIgnore: WHOLE_BROWSER,
      // Where it is installed, the headless shell runs a test in half the time.
      use: { launchOptions: chromiumOptions('chromium-headless-shell') },
    },
  ],
});
