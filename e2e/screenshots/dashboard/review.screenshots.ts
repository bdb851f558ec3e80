import type { Page } from '@playwright/test';

import { followLink, openAdminPage } from '../../support/adminActions';
import { pressButton } from '../../support/controls';
import { expect } from '../../support/fixtures';
import { test } from '../fixtures';
import {
  captureDialog,
  captureDialogError,
  captureMainPage,
  captureText,
  captureView,
} from './captureDashboard';

async function openReview(page: Page, address: string, status: string) {
  await openAdminPage(page, `/surveys?${new URLSearchParams({ search: address, status })}`);
  await followLink(page, address);
}

test('a completed survey with a large total', async ({ demoAdminPage: page }) => {
  await openReview(page, 'The Old Vicarage', 'completed');
  await captureMainPage(page, 'review');
  await captureDialog(page, 'Approve', 'review-approve');

  await page.getByRole('button', { name: 'photo 1' }).first().click();
  await captureView(page, 'review-photo');
  await pressButton(page, 'Close photo');

  await page.getByText('Total, excluding VAT').scrollIntoViewIfNeeded();
  await captureView(page, 'review-repairs', [{ width: 1200, height: 920 }]);

  await pressButton(page, 'Return to surveyor');
  await pressButton(page, 'Return survey');
  await captureDialogError(page, 'review-return-invalid');
});

for (const [name, address, status] of [
  ['damp', '41 Beck Street', 'completed'],
  ['long-address', 'Ollerenshaw', 'assigned'],
  ['returned', '7 Millbrook Terrace', 'returned'],
  ['approved', '60 Harehills View', 'approved'],
] as const) {
  test(`review: ${name}`, async ({ demoAdminPage: page }) => {
    await openReview(page, address, status);
    await captureMainPage(page, `review-${name}`);
  });
}

test('a photo that has not arrived', async ({ organisation, surveyorApi, adminPage: page }) => {
  const survey = await organisation.createSurvey({ type: 'damp_mould' });
  await surveyorApi.pushRecord('damp_finding', survey.id);
  await surveyorApi.pushRecord('photo', survey.id);
  await surveyorApi.completeSurvey(survey.id);
  await openAdminPage(page, `/surveys/${survey.id}`);
  await captureDialog(page, 'Approve', 'review-approve-blocked');
});

test('a cancelled survey', async ({ organisation, adminPage: page }) => {
  const survey = await organisation.createSurvey();
  await organisation.cancelSurvey(survey.id);
  await openAdminPage(page, `/surveys/${survey.id}`);
  await captureView(page, 'review-cancelled');
});

test('rejected work', async ({ organisation, surveyorApi, adminPage: page }) => {
  const survey = await organisation.createSurvey({ type: 'damp_mould' });
  await surveyorApi.pushRecord('damp_finding', survey.id);
  await organisation.reassignSurvey(survey.id, (await organisation.inviteSurveyor()).id);
  await expect(surveyorApi.pushRecord('hazard', survey.id)).rejects.toThrow('not applied');

  await openAdminPage(page, '');
  await captureText(page, 'phone holds', 'dashboard-rejected-work');

  await openAdminPage(page, `/surveys/${survey.id}`);
  await captureDialog(page, 'Dismiss', 'review-dismiss-rejected-work');
});
