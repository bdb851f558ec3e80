import { listAccessibilityViolations } from '../support/accessibility';
import { setDeviceSwitch } from '../support/devToolbar';
import { expect, test } from '../support/fixtures';

test('check 9: with the camera denied, a hazard saves without a photo and the app explains', async ({
  organisation,
  surveyorPage,
}) => {
  const { id } = await organisation.createSurvey();
  await surveyorPage.goto(`/my-surveys/${id}/hazards`);
  await setDeviceSwitch(surveyorPage, 'Deny camera', true);

  await surveyorPage.getByRole('button', { name: 'Add hazard' }).click();
  await expect(surveyorPage.getByText('Camera access is off.')).toBeVisible();
  await expect(surveyorPage.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  expect(await listAccessibilityViolations(surveyorPage)).toEqual([]);
  await surveyorPage.getByRole('combobox', { name: 'Category' }).selectOption('Electrical hazards');
  await surveyorPage.getByRole('radio', { name: 'High' }).click();
  await surveyorPage.getByRole('radio', { name: 'Significant' }).click();
  await surveyorPage.getByRole('button', { name: 'Save hazard' }).click();

  await expect(surveyorPage.getByRole('button', { name: 'Electrical hazards' })).toBeVisible();
  await expect
    .poll(() => organisation.getSurvey(id))
    .toMatchObject({ hazards: [{ category: 'electrical_hazards' }], photos: [] });
});
