import { expect, test } from '../support/fixtures';

test('check 7: the surveyor sees a returned survey with its comment, and can edit again', async ({
  organisation,
  surveyorApi,
  adminPage,
  surveyorPage,
}) => {
  const survey = await organisation.createSurvey();
  await surveyorApi.completeSurvey(survey.id);
  await surveyorPage.goto('/');
  await surveyorPage.getByRole('tab', { name: 'Completed, 1' }).waitFor();

  await adminPage.goto(`/dashboard/surveys/${survey.id}`);
  await adminPage.getByRole('button', { name: 'Return to surveyor' }).click();
  await adminPage.getByRole('textbox', { name: 'Comment' }).fill('Recheck roof');
  await adminPage.getByRole('button', { name: 'Return survey' }).click();

  const surveyCard = surveyorPage.getByRole('button', { name: '14 Alder Close' });
  await expect(surveyCard).toContainText('Returned');
  await expect(surveyCard).toContainText('Recheck roof');

  await surveyCard.click();
  await surveyorPage.getByRole('button', { name: /^Roof/ }).click();
  await surveyorPage.getByRole('radio', { name: '4 Very poor' }).click();

  await expect(adminPage.getByRole('row', { name: 'Roof covering' })).toContainText('4 Very poor');
});
