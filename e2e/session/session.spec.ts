import { updateUser } from '@/api';

import { buildCookieSession, expect, test } from '../support/fixtures';

test('signing out clears the cookie', async ({ adminPage, browserMonitor }) => {
  // A refetch can overlap the sign-out request.
  browserMonitor.allowError(/status of 401/);
  await adminPage.goto('/dashboard/users');

  await adminPage.getByRole('button', { name: 'Sign out' }).click();
  await adminPage.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(adminPage).toHaveURL('/sign-in');
  expect(await adminPage.context().cookies()).toEqual([]);
});

test('a deactivated surveyor is signed out and told why', async ({
  organisation,
  surveyorPage,
  browserMonitor,
}) => {
  browserMonitor.allowError(/status of 401/);
  await surveyorPage.goto('/');
  await surveyorPage.getByText('No surveys assigned.').waitFor();

  await organisation.deactivateUser(organisation.surveyor.user.id);

  await expect(surveyorPage.getByText('Your account has been deactivated.')).toBeVisible();
});

test('a promoted surveyor reaches the Dashboard without a reload', async ({
  organisation,
  openPage,
}) => {
  const page = await openPage(buildCookieSession(organisation.surveyor));
  await page.goto('/');
  await page.getByText('No surveys assigned.').waitFor();

  const path = { id: organisation.surveyor.user.id };
  await updateUser({ client: organisation.client, path, body: { role: 'admin' } });

  await expect(page).toHaveURL('/dashboard');
});

test('an open list shows a change made elsewhere', async ({ organisation, adminPage }) => {
  await organisation.createProperty({ address: '14 Alder Close' });
  await adminPage.goto('/dashboard/properties');
  await adminPage.getByText('14 Alder Close').waitFor();

  await organisation.createProperty({ address: '88 Kiln Lane' });

  await expect(adminPage.getByText('88 Kiln Lane')).toBeVisible();
});

test('a list shows the changes that it missed while offline', async ({
  organisation,
  adminPage,
  browserMonitor,
}) => {
  browserMonitor.allowError(/ERR_INTERNET_DISCONNECTED/);
  await organisation.createProperty({ address: '14 Alder Close' });
  await adminPage.goto('/dashboard/properties');
  await adminPage.getByText('14 Alder Close').waitFor();
  await adminPage.evaluate(() => document.fonts.ready);
  await adminPage.context().setOffline(true);
  await adminPage.getByText('Offline.').waitFor();
  await organisation.createProperty({ address: '88 Kiln Lane' });

  await adminPage.context().setOffline(false);

  await expect(adminPage.getByText('88 Kiln Lane')).toBeVisible();
});
