import type { Page, Route } from '@playwright/test';

import { openAdminPage } from '../../support/adminActions';
import { test } from '../fixtures';
import { captureText, captureView } from './captureDashboard';

const MISSING_ID = '00000000-0000-4000-8000-000000000000';

const RAIL_PATHS = {
  dashboard: '',
  surveys: '/surveys',
  properties: '/properties',
  hazards: '/hazards',
  renewals: '/renewals',
  rates: '/rates',
  users: '/users',
};

const DETAIL_PATHS = {
  review: `/surveys/${MISSING_ID}`,
  property: `/properties/${MISSING_ID}`,
  'hazard-case': `/hazards/${MISSING_ID}`,
  'rate-set': `/rates/${MISSING_ID}`,
};

function interceptApiRequests(page: Page, handleRoute: (route: Route) => unknown) {
  return page.route('**', (route) =>
    route.request().resourceType() === 'xhr' ? handleRoute(route) : route.continue(),
  );
}

test('loading', async ({ demoAdminPage: page }) => {
  await interceptApiRequests(page, () => {});
  for (const [name, path] of Object.entries({ ...RAIL_PATHS, ...DETAIL_PATHS })) {
    await page.goto(`/dashboard${path}`);
    await page.getByRole('heading', { level: 1 }).waitFor();
    await captureView(page, `${name}-loading`);
  }
});

test('server error', async ({ demoAdminPage: page }) => {
  await interceptApiRequests(page, (route) => route.fulfill({ status: 500 }));
  for (const [name, path] of Object.entries({ ...RAIL_PATHS, ...DETAIL_PATHS })) {
    await openAdminPage(page, path);
    await captureView(page, `${name}-error`);
  }
});

test('render error', async ({ demoAdminPage: page, browserMonitor }) => {
  browserMonitor.allowError(/Injected render failure/);
  // Only the table calls Array.prototype.find on a list of columns.
  await page.addInitScript(() => {
    const { find } = Array.prototype;
    Object.assign(Array.prototype, {
      find(this: { renderCell?: unknown }[], predicate: () => boolean) {
        if (this[0]?.renderCell) {
          throw new Error('Injected render failure');
        }
        return find.call(this, predicate);
      },
    });
  });
  await page.goto('/dashboard/surveys');
  await captureText(page, 'Something went wrong', 'render-error');
});

test('not found', async ({ demoAdminPage: page }) => {
  for (const [name, path] of Object.entries(DETAIL_PATHS)) {
    await openAdminPage(page, path);
    await captureView(page, `${name}-not-found`);
  }
});

test('a new organisation', async ({ adminPage: page }) => {
  for (const [name, path] of Object.entries(RAIL_PATHS)) {
    await openAdminPage(page, path);
    await captureView(page, `${name}-empty`);
  }
});

test('no match', async ({ demoAdminPage: page }) => {
  for (const name of ['surveys', 'properties', 'hazards', 'rates', 'users']) {
    await openAdminPage(page, `/${name}?search=Zetland`);
    await captureText(page, 'Nothing matches', `${name}-no-match`);
  }
});

test('offline', async ({ demoAdminPage: page, browserMonitor }) => {
  browserMonitor.allowError(/WebSocket/);
  await openAdminPage(page, '/surveys');
  await page.context().setOffline(true);
  await captureText(page, 'Offline.', 'surveys-offline');

  await page.getByRole('link', { name: 'Properties' }).click();
  await captureText(page, "Can't reach the server", 'properties-offline');
});
