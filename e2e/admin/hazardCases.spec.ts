import type { Page } from '@playwright/test';

import { setDeviceSwitch } from '../support/devToolbar';
import { expect, test } from '../support/fixtures';

async function recordEmergencyOffline(page: Page) {
  await page.goto('/');
  await page.getByRole('button', { name: '14 Alder Close' }).click();
  await setDeviceSwitch(page, 'Airplane mode', true);

  await page.getByRole('button', { name: 'Hazards' }).click();
  await page.getByRole('button', { name: 'Add hazard' }).click();
  await page.getByLabel('Category').selectOption('electrical_hazards');
  await page.getByRole('radio', { name: 'High' }).check();
  await page.getByRole('radio', { name: 'Emergency' }).check();
  await page.getByRole('button', { name: 'Save hazard' }).click();
  await page.getByRole('button', { name: 'Save hazard' }).waitFor({ state: 'detached' });
}

test('an emergency recorded offline reaches an open Dashboard and sends one email', async ({
  organisation,
  adminPage,
  surveyorPage,
}) => {
  await organisation.createSurvey();
  await adminPage.goto('/dashboard');
  await adminPage.getByRole('heading', { name: 'Dashboard' }).waitFor();
  await recordEmergencyOffline(surveyorPage);
  const banner = adminPage.getByRole('alert').filter({ hasText: '1 emergency hazard' });
  await expect(banner).toBeHidden();

  await setDeviceSwitch(surveyorPage, 'Airplane mode', false);

  await expect(banner).toContainText('Electrical hazards at 14 Alder Close');
  await expect
    .poll(() => organisation.listMail(organisation.admin.user.email))
    .toMatchObject([{ subject: 'Emergency hazard: Electrical hazards' }]);
});

test.describe('with a severe room', () => {
  test.beforeEach(async ({ organisation, surveyorApi, adminPage }) => {
    const survey = await organisation.createSurvey({ type: 'damp_mould' });
    await surveyorApi.pushRecord('damp_finding', survey.id, { severity: 'severe' });
    await adminPage.goto('/dashboard/hazards');
    await adminPage.getByRole('link', { name: '14 Alder Close' }).waitFor();
  });

  test('a closed case leaves the open list', async ({ adminPage }) => {
    await adminPage.getByRole('link', { name: '14 Alder Close' }).click();

    await adminPage.getByRole('button', { name: 'Close case' }).click();
    await adminPage.getByRole('textbox', { name: 'Closing note' }).fill('Mould washed off');
    await adminPage.getByRole('dialog').getByRole('button', { name: 'Close case' }).click();

    await expect(adminPage.getByText('Closed by Asha Admin')).toBeVisible();
    await adminPage.getByRole('button', { name: 'Back to Hazards' }).click();
    await expect(adminPage.getByText('No open cases')).toBeVisible();
  });
});
