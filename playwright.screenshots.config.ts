import { defineConfig } from '@playwright/test';

import { buildWebServers } from './e2e/support/webServers';
import testConfig from './playwright.config';

export default defineConfig({
  ...testConfig,
  testMatch: '*.screenshots.ts',
  globalSetup: './e2e/screenshots/signInDemoUsers.ts',
  timeout: 300_000,
  webServer: buildWebServers({ hasDemoData: true }),
});
