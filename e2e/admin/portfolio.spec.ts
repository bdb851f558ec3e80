import { expect, test } from '../support/fixtures';

const KITCHENS_BY_ADDRESS = {
  '1 Alder Close': { grade: 4, remainingLifeYears: 0 },
  '2 Birch Road': { grade: 1, remainingLifeYears: 15 },
};

test.beforeEach(async ({ organisation, surveyorApi }) => {
  for (const [address, kitchen] of Object.entries(KITCHENS_BY_ADDRESS)) {
    const property = await organisation.createProperty({ address, propertyType: 'flat' });
    const survey = await organisation.createSurvey({ propertyId: property.id });
    await surveyorApi.pushRecord('element_finding', survey.id, { element: 'kitchen', ...kitchen });
    await surveyorApi.completeSurvey(survey.id);
    await organisation.approveSurvey(survey.id);
  }
});

test('a grade on the Dashboard chart opens its properties', async ({ adminPage }) => {
  await adminPage.goto('/dashboard');

  await adminPage.getByRole('link', { name: 'Kitchen, 4 Very poor: 1 home' }).click();

  await expect(adminPage.getByRole('table')).toContainText('1 Alder Close');
  await expect(adminPage.getByRole('table')).not.toContainText('2 Birch Road');
});
