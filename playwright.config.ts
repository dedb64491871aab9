import { defineConfig } from '@playwright/test';

import { systemChromium } from './scripts/systemChromium';

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: systemChromium() },
  },
});
