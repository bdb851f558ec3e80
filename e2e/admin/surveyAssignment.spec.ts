import { setDeviceSwitch } from '../support/devToolbar';
import { expect, test } from '../support/fixtures';

test('bulk assignment skips and lists a property with an open survey', async ({
  organisation,
  adminPage,
}) => {
  const { id: propertyId } = await organisation.createProperty({ address: '1 Kiln Lane' });
  await organisation.createSurvey({ propertyId });
  await organisation.createProperty({ address: '2 Kiln Lane' });
  await organisation.createProperty({ address: '3 Kiln Lane' });
  await organisation.createProperty({ address: '4 Beck Street' });
  const dialog = adminPage.getByRole('dialog');
  await adminPage.goto('/dashboard/properties?search=kiln');

  await adminPage.getByRole('button', { name: 'Select all 3' }).click();
  await adminPage.getByRole('button', { name: 'Assign surveys' }).click();
  await dialog.getByLabel('Surveyor').selectOption('Sam Surveyor');
  await dialog.getByRole('button', { name: 'Assign surveys' }).click();

  await expect(dialog.getByRole('heading')).toHaveText('2 surveys assigned');
  await expect(dialog).toContainText('1 Kiln Lane');
});

test('bulk reassignment moves every survey that matches the filter', async ({
  organisation,
  adminPage,
}) => {
  await organisation.inviteSurveyor('Robin Surveyor');
  await organisation.createSurvey({ type: 'repairs' });
  await organisation.createSurvey({ type: 'repairs' });
  const unmatchedSurvey = await organisation.createSurvey();
  const dialog = adminPage.getByRole('dialog');
  await adminPage.goto('/dashboard/surveys');

  await adminPage.getByRole('combobox', { name: 'Type' }).selectOption('Repairs');
  await adminPage.getByRole('button', { name: 'Select all 2' }).click();
  await adminPage.getByRole('button', { name: 'Reassign' }).click();
  await dialog.getByLabel('Surveyor').selectOption('Robin Surveyor');
  await dialog.getByRole('button', { name: 'Reassign' }).click();

  await expect(adminPage.getByRole('cell', { name: 'Robin Surveyor' })).toHaveCount(2);
  expect(await organisation.getSurvey(unmatchedSurvey.id)).toEqual(unmatchedSurvey);
});

test('assigning a survey back delivers the work that the Dashboard reported', async ({
  organisation,
  adminPage,
  surveyorPage,
}) => {
  const survey = await organisation.createSurvey();
  await surveyorPage.goto('/');
  await surveyorPage.getByRole('button', { name: '14 Alder Close' }).click();
  await setDeviceSwitch(surveyorPage, 'Airplane mode', true);
  await surveyorPage.getByRole('button', { name: 'Start' }).click();
  await surveyorPage.getByRole('radio', { name: '3 Poor' }).click();
  await organisation.reassignSurvey(survey.id, (await organisation.inviteSurveyor()).id);
  await setDeviceSwitch(surveyorPage, 'Airplane mode', false);
  const dialog = adminPage.getByRole('dialog');
  await adminPage.goto('/dashboard');
  await adminPage.getByText('Sam Surveyor’s phone holds 1 item').waitFor();

  await adminPage.getByRole('button', { name: 'Open survey' }).click();
  await adminPage.getByRole('button', { name: 'Reassign' }).click();
  await dialog.getByLabel('Surveyor').selectOption('Sam Surveyor');
  await dialog.getByRole('button', { name: 'Reassign' }).click();

  await expect(adminPage.getByRole('row', { name: 'Roof covering' })).toContainText('3 Poor');
});
