import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

async function enterRepair(page: Page, surveyId: string) {
  await page.goto(`/my-surveys/${surveyId}/repairs`);
  await page.getByRole('button', { name: 'Add repair' }).click();
  await page.getByRole('searchbox', { name: 'Search rates' }).fill('plaster patch');
  await page.getByRole('button', { name: 'D41010' }).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('3.4');
}

test('check 4: 3.4 m² at £12.50 totals £42.50 on the line and the survey', async ({
  organisation,
  surveyorPage,
}) => {
  await organisation.activateRateSet('12.50');
  const { id } = await organisation.createSurvey({ type: 'repairs' });

  await enterRepair(surveyorPage, id);
  await expect(surveyorPage.getByText('£42.50')).toBeVisible();
  await surveyorPage.getByRole('button', { name: 'Save repair' }).click();

  await expect(surveyorPage.getByRole('main')).toContainText('1 repair, excluding VAT£42.50');
  await expect.poll(() => organisation.getSurvey(id)).toMatchObject({ repairTotalPence: 4250 });
});

test('check 5: a saved line stays at £42.50 after a new rate set is activated', async ({
  organisation,
  surveyorPage,
}) => {
  await organisation.activateRateSet('12.50');
  const { id } = await organisation.createSurvey({ type: 'repairs' });
  await enterRepair(surveyorPage, id);
  await surveyorPage.getByRole('button', { name: 'Save repair' }).click();
  await expect(surveyorPage.getByText('Repair saved')).toBeVisible();

  const rateDownload = surveyorPage.waitForResponse(/\/rate-sets\/.+\/items/);
  await organisation.activateRateSet('20.00');
  await surveyorPage.reload();
  await rateDownload;

  await expect(surveyorPage.getByRole('button', { name: '£42.50' })).toContainText('× £12.50');
  await expect.poll(() => organisation.getSurvey(id)).toMatchObject({ repairTotalPence: 4250 });
});
