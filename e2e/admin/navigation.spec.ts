import { expect, test } from '../support/fixtures';

test('Back returns through the rail pages to a filtered list', async ({ adminPage }) => {
  const rail = adminPage.getByRole('navigation', { name: 'Main' });
  await adminPage.goto('/dashboard/surveys?type=repairs');
  await rail.getByRole('link', { name: 'Properties' }).click();
  await adminPage.waitForURL('/dashboard/properties');
  await rail.getByRole('link', { name: 'Users' }).click();
  await adminPage.waitForURL('/dashboard/users');

  await adminPage.goBack();
  await expect(adminPage).toHaveTitle('Properties · Gable');
  await adminPage.goBack();

  await expect(adminPage.getByRole('heading', { name: 'Surveys', level: 1 })).toBeVisible();
  await expect(adminPage).toHaveURL('/dashboard/surveys?type=repairs');
});

test('only the current and previous pages stay mounted', async ({ adminPage }) => {
  const rail = adminPage.getByRole('navigation', { name: 'Main' });
  await adminPage.goto('/dashboard');

  for (const name of ['Surveys', 'Properties', 'Users']) {
    await rail.getByRole('link', { name }).click();
    await adminPage.getByRole('heading', { name, level: 1 }).waitFor();
  }

  await expect(adminPage.getByRole('heading', { level: 1, includeHidden: true })).toHaveText([
    'Properties',
    'Users',
  ]);
});

test('an unknown address has a page that leads to the Dashboard', async ({ adminPage }) => {
  await adminPage.goto('/dashboard/no-such-page');

  await adminPage.getByRole('button', { name: 'Go to Dashboard' }).click();

  await expect(adminPage).toHaveURL('/dashboard');
});
