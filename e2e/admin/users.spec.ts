import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

async function chooseAction(page: Page, userName: string, action: string) {
  await page.getByRole('button', { name: `Actions for ${userName}` }).click();
  await page.getByRole('menuitem', { name: action }).click();
}

test('an invited user is listed and emailed', async ({ organisation, adminPage }) => {
  const email = `sian-${organisation.admin.user.orgId}@example.org`;
  await adminPage.goto('/dashboard/users');

  await adminPage.getByRole('button', { name: 'Invite user' }).click();
  await adminPage.getByRole('dialog').getByLabel('Name').fill('Siân Rees');
  await adminPage.getByRole('dialog').getByLabel('Email').fill(email);
  await adminPage.getByRole('button', { name: 'Send invitation' }).click();

  await expect(adminPage.getByRole('row', { name: 'Siân Rees' })).toContainText('Invited');
  await expect
    .poll(() => organisation.listMail(email))
    .toMatchObject([{ subject: 'Your invitation to Gable' }]);
});

test('a deactivated surveyor’s open surveys are reassigned', async ({
  organisation,
  adminPage,
}) => {
  await organisation.createSurvey();
  await organisation.inviteSurveyor('Robin Surveyor');
  await adminPage.goto('/dashboard/users');

  await chooseAction(adminPage, 'Sam Surveyor', 'Deactivate');
  await adminPage.getByRole('button', { name: 'Deactivate' }).click();
  await adminPage.getByRole('combobox', { name: 'Surveyor' }).selectOption('Robin Surveyor');
  await adminPage.getByRole('button', { name: 'Reassign' }).click();

  await expect(adminPage.getByRole('row', { name: 'Sam Surveyor' })).toContainText('Deactivated');
  await expect(adminPage.getByRole('row', { name: 'Robin Surveyor' })).toContainText('1 survey');
});

test('a surveyor becomes an administrator', async ({ adminPage }) => {
  await adminPage.goto('/dashboard/users');

  await chooseAction(adminPage, 'Sam Surveyor', 'Change role');
  await adminPage.getByRole('dialog').getByRole('combobox').selectOption('Administrator');
  await adminPage.getByRole('button', { name: 'Change role' }).click();

  await expect(adminPage.getByRole('row', { name: 'Sam Surveyor' })).toContainText('Administrator');
});

test('a row’s actions work by keyboard', async ({ adminPage }) => {
  await adminPage.goto('/dashboard/users');

  await adminPage.getByRole('button', { name: 'Actions for Sam Surveyor' }).press('Enter');
  await expect(adminPage.getByRole('menuitem', { name: 'Edit details' })).toBeFocused();
  await adminPage.keyboard.press('Enter');

  await expect(adminPage.getByRole('dialog').getByLabel('Name')).toBeFocused();
});
