import { expect, test } from '../support/fixtures';

test("check 1: a new survey of a new property appears in the surveyor's To do list", async ({
  organisation,
  adminPage,
  surveyorPage,
}) => {
  const dialog = adminPage.getByRole('dialog');
  await surveyorPage.goto('/');
  await surveyorPage.getByText('No surveys assigned.').waitFor();

  await adminPage.goto('/dashboard/properties');
  await adminPage.getByRole('button', { name: 'Add property' }).first().click();
  await dialog.getByLabel('Reference').fill('P-10482');
  await dialog.getByLabel('Address').fill('14 Alder Close, Leeds');
  await dialog.getByLabel('Postcode').fill('LS7 3PD');
  await dialog.getByLabel('Property type').selectOption('House');
  await dialog.getByRole('button', { name: 'Save property' }).click();

  await adminPage.getByRole('link', { name: 'Surveys', exact: true }).click();
  await adminPage.getByRole('button', { name: 'New survey' }).first().click();
  await dialog.getByRole('searchbox').fill('Alder');
  await dialog.getByText('14 Alder Close').click();
  await dialog.getByLabel('Survey type').selectOption('Stock condition');
  await dialog.getByLabel('Surveyor').selectOption(organisation.surveyor.user.id);
  await dialog.getByRole('button', { name: 'Create survey' }).click();
  await dialog.waitFor({ state: 'detached' });
  await surveyorPage.reload();

  await expect(surveyorPage.getByRole('tab', { name: 'To do, 1', selected: true })).toBeVisible();
  await expect(surveyorPage.getByRole('button', { name: '14 Alder Close' })).toContainText(
    'Stock condition',
  );
});
