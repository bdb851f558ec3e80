import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';

import { TestOrganisation, type TestSession } from '@test/real-server/testOrganisation';

import { BrowserMonitor } from './browserMonitor';
import { API_URL, PREVIEW_URL } from './environment';
import { SurveyorApi } from './surveyorApi';

interface Fixtures {
  /** New for each test, with two users, Asha Admin and Sam Surveyor, and no other data. */
  organisation: TestOrganisation;
  surveyorApi: SurveyorApi;
  browserMonitor: BrowserMonitor;
  openPage(options?: BrowserContextOptions): Promise<Page>;
  /** The production web build, signed in as the administrator. */
  adminPage: Page;
  /** The dev entry point at phone size, signed in as the surveyor. */
  surveyorPage: Page;
}

/** The cookie and profile that a sign-in leaves in the production web build. */
export function buildCookieSession(session: TestSession): BrowserContextOptions {
  const { hostname: domain, origin } = new URL(API_URL);
  const cookie = { name: 'gable_session', value: session.token, domain, path: '/', expires: -1 };
  const profile = { name: 'gable.session', value: JSON.stringify({ ...session, token: null }) };
  return {
    storageState: {
      cookies: [{ ...cookie, httpOnly: true, secure: false, sameSite: 'Lax' }],
      origins: [{ origin, localStorage: [profile] }],
    },
  };
}

/** Runs in the page on each load, and writes only on the first. */
function seedSessionStorage(items: Record<string, string>) {
  if (location.protocol === 'http:' && sessionStorage.length === 0) {
    Object.entries(items).forEach(([key, value]) => sessionStorage.setItem(key, value));
  }
}

/** Opens the dev entry point at phone size, signed in with `session`. */
export async function openPreviewPage(openPage: Fixtures['openPage'], session: TestSession) {
  const page = await openPage({ baseURL: PREVIEW_URL, viewport: { width: 390, height: 844 } });
  await page.addInitScript(seedSessionStorage, {
    'gable.dev.apiUrl': API_URL,
    'gable.session': JSON.stringify(session),
  });
  return page;
}

/** Every page starts blank. `page` is the production web build, signed out. */
export const test = baseTest.extend<Fixtures>({
  organisation: async ({}, provide) => provide(await TestOrganisation.create(API_URL)),

  surveyorApi: ({ organisation }, provide) => provide(new SurveyorApi(organisation)),

  browserMonitor: async ({}, provide) => {
    const monitor = new BrowserMonitor();
    await provide(monitor);
    expect(monitor.listUnexpectedErrors()).toEqual([]);
  },

  openPage: async ({ browser, browserMonitor }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      browserMonitor.monitorContext(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  page: async ({ openPage }, provide) => provide(await openPage()),

  adminPage: async ({ organisation, openPage }, provide) =>
    provide(await openPage(buildCookieSession(organisation.admin))),

  surveyorPage: async ({ organisation, openPage }, provide) =>
    provide(await openPreviewPage(openPage, organisation.surveyor)),
});

export { expect };
