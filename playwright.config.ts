import { defineConfig } from '@playwright/test';

import { API_URL, findChromium } from './e2e/support/environment';
import { buildWebServers } from './e2e/support/webServers';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: API_URL,
    viewport: { width: 1440, height: 920 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  },
  webServer: buildWebServers({ hasDemoData: false }),
});
