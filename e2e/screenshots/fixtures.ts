import type { Page } from '@playwright/test';

import type { Client } from '@/api/client';
import { createApiClient } from '@/core/transport/apiClient';
import type { TestSession } from '@test/real-server/testOrganisation';

import { API_URL } from '../support/environment';
import { test as baseTest, buildCookieSession, openPreviewPage } from '../support/fixtures';

/** Every test shares the demo organisation. A state that writes to the server uses `organisation`. */
interface DemoFixtures {
  /** Calls the API as the demo administrator. */
  demoClient: Client;
  demoAdminPage: Page;
  /** Its pushes never reach the server, so its edits stay pending. */
  demoSurveyorPage: Page;
}

export function getDemoSession(role: 'admin' | 'surveyor'): TestSession {
  return JSON.parse(process.env.DEMO_SESSIONS!)[role];
}

/** Leaves matching requests unanswered, for a loading or saving state. */
export function stallRequests(page: Page, url: Parameters<Page['route']>[0]) {
  return page.route(url, () => {});
}

export const test = baseTest.extend<DemoFixtures>({
  browserMonitor: async ({ browserMonitor }, provide) => {
    // Error states come from failed requests, which Chromium logs.
    browserMonitor.allowError(/Failed to load resource/);
    await provide(browserMonitor);
  },

  demoClient: ({}, provide) =>
    provide(createApiClient({ apiUrl: API_URL, token: getDemoSession('admin').token })),

  demoAdminPage: async ({ openPage }, provide) =>
    provide(await openPage(buildCookieSession(getDemoSession('admin')))),

  demoSurveyorPage: async ({ openPage }, provide) => {
    const page = await openPreviewPage(openPage, getDemoSession('surveyor'));
    await stallRequests(page, '**/sync/push*');
    await provide(page);
  },
});
