import { downloadFile } from '../support/downloads';
import { expect, test } from '../support/fixtures';

test('a survey report downloads as a PDF', async ({ organisation, surveyorApi, adminPage }) => {
  const property = await organisation.createProperty({ reference: 'P-1' });
  const survey = await organisation.createSurvey({ propertyId: property.id, type: 'damp_mould' });
  await surveyorApi.pushRecord('damp_finding', survey.id, { severity: 'minor' });
  await surveyorApi.completeSurvey(survey.id);
  await adminPage.goto(`/dashboard/surveys/${survey.id}`);

  const file = await downloadFile(adminPage.getByRole('button', { name: 'Export PDF' }));

  expect(file.name).toBe('survey-report-P-1.pdf');
  expect(file.text.slice(0, 5)).toBe('%PDF-');
});

test('a CSV download follows the filters of the list', async ({ organisation, adminPage }) => {
  const repairsSurvey = await organisation.createSurvey({ type: 'repairs' });
  const dampSurvey = await organisation.createSurvey({ type: 'damp_mould' });
  await adminPage.goto('/dashboard/surveys?type=repairs');
  await adminPage.getByRole('button', { name: 'Export CSV' }).click();

  const file = await downloadFile(
    adminPage.getByRole('dialog').getByRole('button', { name: /^Surveys/ }),
  );

  expect(file.text).toContain(repairsSurvey.id);
  expect(file.text).not.toContain(dampSurvey.id);
});
