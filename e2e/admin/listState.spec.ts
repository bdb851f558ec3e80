import type { Page } from '@playwright/test';

import { importRateSet } from '@/api';

import { followLink, openAdminPage } from '../support/adminActions';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

/** Searches a list that has two matching rows, at one row a page, and opens page 2. */
async function openSecondPage(page: Page, path: string) {
  await openAdminPage(page, `${path}?pageSize=1`);
  await page.getByRole('searchbox').fill('Alder');
  await page.waitForURL(/search=Alder/);
  await pressButton(page, 'Next page');
  await page.waitForURL(/page=2/);
}

async function expectSecondPage(page: Page, title: string) {
  await expect(page).toHaveTitle(`${title} · Gable`);
  await expect(page.getByRole('searchbox')).toHaveValue('Alder');
  await expect(page.getByText('2 to 2 of 2')).toBeVisible();
}

async function reloadAndReturn(page: Page) {
  await page.reload();
  await followLink(page, 'Dashboard');
  await page.goBack();
}

for (const title of ['Surveys', 'Properties', 'Hazards', 'Users']) {
  test(`${title} keeps its search and page after a reload and Back`, async ({
    organisation,
    surveyorApi,
    adminPage,
  }) => {
    for (const surveyorName of ['Robin Alder', 'Rowan Alder']) {
      await organisation.inviteSurveyor(surveyorName);
      const survey = await organisation.createSurvey();
      await surveyorApi.pushRecord('hazard', survey.id, { urgency: 'significant' });
    }
    await openSecondPage(adminPage, `/${title.toLowerCase()}`);

    await reloadAndReturn(adminPage);

    await expectSecondPage(adminPage, title);
  });
}

test('a rate set keeps its search and page after a reload and Back', async ({
  organisation: { client },
  adminPage,
}) => {
  const csv = 'code,description,unit,rate\nA1,Fell alder,NO,90\nA2,Prune alder,NO,40\n';
  const body = { name: 'Tree work', file: new File([csv], 'rates.csv') };
  const { rateSet } = (await importRateSet({ client, body })).data;
  await openSecondPage(adminPage, `/rates/${rateSet!.id}`);

  await reloadAndReturn(adminPage);

  await expectSecondPage(adminPage, 'Tree work');
});

test('the back link of an import keeps the search and page', async ({
  organisation,
  adminPage,
}) => {
  await organisation.createProperty();
  await organisation.createProperty();
  await openSecondPage(adminPage, '/properties');

  await pressButton(adminPage, 'Import CSV');
  await pressButton(adminPage, 'Back to Properties');

  await expectSecondPage(adminPage, 'Properties');
});
