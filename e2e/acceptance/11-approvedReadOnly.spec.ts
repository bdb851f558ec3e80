import { listAccessibilityViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';

test('check 11: every control of an approved finding is disabled', async ({
  organisation,
  surveyorApi,
  surveyorPage,
}) => {
  const { id } = await organisation.createSurvey();
  await surveyorApi.completeSurvey(id);
  await organisation.approveSurvey(id);

  await surveyorPage.goto(`/my-surveys/${id}/elements`);
  await surveyorPage.getByRole('button', { name: 'Chimney' }).click();

  await expect(surveyorPage.getByRole('main')).toContainText('approved, so it is read-only');
  await expect(surveyorPage.getByRole('radio', { disabled: true })).toHaveCount(4);
  for (const name of ['Remaining life', 'Renewal year', 'Notes']) {
    await expect(surveyorPage.getByRole('textbox', { name })).toBeDisabled();
  }
  for (const name of ['Add photo', 'Add repair', 'Add hazard', 'Not present', 'Clear finding']) {
    await expect(surveyorPage.getByRole('button', { name })).toBeDisabled();
  }
  expect(await listAccessibilityViolations(surveyorPage)).toEqual([]);
});
