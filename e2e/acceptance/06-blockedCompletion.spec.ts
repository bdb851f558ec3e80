import { expect, test } from '../support/fixtures';

test('check 6: a severe room with no photo blocks completion, and the message names it', async ({
  organisation,
  surveyorPage,
}) => {
  await organisation.createSurvey({ type: 'damp_mould' });
  await surveyorPage.goto('/');
  await surveyorPage.getByRole('button', { name: '14 Alder Close' }).click();
  await surveyorPage.getByRole('button', { name: 'Start' }).click();
  await surveyorPage.getByRole('button', { name: 'Add room' }).click();
  await surveyorPage.getByRole('textbox', { name: 'Room name' }).fill('Bedroom 2');
  await surveyorPage.getByRole('radio', { name: 'Severe' }).check();
  await surveyorPage.getByRole('button', { name: 'Save room' }).click();
  await surveyorPage.getByRole('button', { name: 'Save room' }).waitFor({ state: 'hidden' });
  await surveyorPage.getByRole('button', { name: 'Back' }).click();

  await surveyorPage.getByRole('button', { name: 'Complete' }).click();

  await expect(surveyorPage.getByRole('button', { name: 'Bedroom 2 needs a photo' })).toBeVisible();
  await expect(surveyorPage.getByRole('button', { name: 'Complete survey' })).toBeHidden();
});
