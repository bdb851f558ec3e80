import type { Page } from '@playwright/test';

import { pressButton } from '../support/controls';
import { setDeviceSwitch } from '../support/devToolbar';
import { expect, test } from '../support/fixtures';

const VISIT_TIME = new Date('2026-03-02T09:30:00Z');
const GRADES = [
  { element: 'Roof covering', grade: '1 Good', photoCount: 0 },
  { element: 'Roof structure', grade: '2 Fair', photoCount: 0 },
  { element: 'Chimney', grade: '3 Poor', photoCount: 2 },
];

async function recordVisitOffline(page: Page) {
  await page.clock.setSystemTime(VISIT_TIME);
  await page.goto('/');
  await page.getByText('14 Alder Close').waitFor();
  await setDeviceSwitch(page, 'Airplane mode', true);

  await pressButton(page, '14 Alder Close');
  await pressButton(page, 'Start');
  for (const { grade, photoCount } of GRADES) {
    await page.getByRole('radio', { name: grade }).check();
    for (let photoIndex = 0; photoIndex < photoCount; photoIndex += 1) {
      await pressButton(page, 'Add photo');
      await pressButton(page, 'Take photo');
      await pressButton(page, 'Save photo');
    }
    await pressButton(page, 'Next element');
  }
  await page.getByText('Saved · 3 of 28').waitFor();
}

async function openSurveyCard(page: Page) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'In progress, 1' }).click();
  return page.getByRole('button', { name: '14 Alder Close' });
}

test('check 2: offline work is pending and listed, even after a restart', async ({
  organisation,
  surveyorPage,
}) => {
  const survey = await organisation.createSurvey();

  await recordVisitOffline(surveyorPage);
  await surveyorPage.reload();

  await expect(await openSurveyCard(surveyorPage)).toContainText('Pending');
  await surveyorPage.getByRole('tab', { name: 'Sync' }).click();
  for (const { element } of GRADES) {
    await expect(surveyorPage.getByText(element, { exact: true })).toBeVisible();
  }
  await expect(surveyorPage.getByText('Chimney photo')).toHaveCount(2);
  expect((await organisation.getSurvey(survey.id)).elementFindings).toEqual([]);
});

test('check 3: after reconnecting, the administrator sees the work with its original times', async ({
  organisation,
  surveyorPage,
  adminPage,
}) => {
  const survey = await organisation.createSurvey();
  await recordVisitOffline(surveyorPage);
  await surveyorPage.clock.setSystemTime(new Date());
  const surveyCard = await openSurveyCard(surveyorPage);

  await setDeviceSwitch(surveyorPage, 'Airplane mode', false);

  await expect(surveyCard).toContainText('Synced', { timeout: 60_000 });
  await adminPage.goto(`/dashboard/surveys/${survey.id}`);
  for (const { element, grade } of GRADES) {
    const row = adminPage.getByRole('row', { name: element });
    await expect(row).toContainText(grade);
    await expect(row).toContainText(/2 Mar 09:3\d/);
  }
  await pressButton(adminPage, 'Chimney photo 2');
  const viewer = adminPage.getByRole('dialog');
  await expect(viewer).toContainText(/2 Mar 2026, 09:3\d/);
  await expect(viewer.getByRole('img', { name: 'Survey photo' })).toHaveJSProperty(
    'naturalHeight',
    1600,
  );
});
