import { defineConfig } from '@playwright/test';

import { PREVIEW_ORIGIN, PREVIEW_URL } from './dev/preview/ports';
import { findChromium } from './dev/standIns/findChromium';
import { DEFAULT_LANGUAGE_TAG } from './dev/standIns/standInDefaults';

// Scenes seed in this process and render in the browser, so both need one time zone.
process.env.TZ = 'UTC';

export default defineConfig({
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_ORIGIN,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    locale: DEFAULT_LANGUAGE_TAG,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      use: { deviceScaleFactor: 2, locale: process.env.SCREENSHOT_LANGUAGE ?? DEFAULT_LANGUAGE_TAG },
    },
  ],
  webServer: { command: 'npm run dev', url: PREVIEW_URL, reuseExistingServer: true, timeout: 120_000 },
});
