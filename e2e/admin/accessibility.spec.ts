import type { Page } from '@playwright/test';

import { listAccessibilityViolations } from '../support/accessibility';
import { followLink, openAdminPage, waitForContent } from '../support/adminActions';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { chooseCsvFile } from '../support/spreadsheets';

async function expectNoViolations(page: Page) {
  await waitForContent(page);
  expect.soft(await listAccessibilityViolations(page), page.url()).toEqual([]);
}

async function expectAccessibleDialog(page: Page, buttonName: string | RegExp) {
  await pressButton(page, buttonName);
  await page.getByRole('dialog').waitFor();
  await expectNoViolations(page);
  await page.keyboard.press('Escape');
}

test.describe('axe finds no serious violation in', () => {
  test('the pages of an approved stock condition survey', async ({
    organisation,
    surveyorApi,
    adminPage,
  }) => {
    const survey = await organisation.createSurvey();
    await surveyorApi.pushRecord('hazard', survey.id, { urgency: 'emergency' });
    await surveyorApi.completeSurvey(survey.id);
    await organisation.approveSurvey(survey.id);

    for (const path of [
      '',
      `/surveys/${survey.id}`,
      `/properties/${survey.propertyId}`,
      '/renewals',
    ]) {
      await openAdminPage(adminPage, path);
      await expectNoViolations(adminPage);
    }
    await expectAccessibleDialog(adminPage, 'Unit costs');
  });

  test('a review, its decisions and its photo viewer', async ({
    organisation,
    surveyorApi,
    adminPage,
  }) => {
    const survey = await organisation.createSurvey({ type: 'damp_mould' });
    await surveyorApi.pushRecord('damp_finding', survey.id);
    await surveyorApi.uploadPhoto(survey.id);
    await surveyorApi.completeSurvey(survey.id);
    await openAdminPage(adminPage, `/surveys/${survey.id}`);

    await expectNoViolations(adminPage);
    await expectAccessibleDialog(adminPage, 'General photo 1');
    await expectAccessibleDialog(adminPage, 'Approve');
    await expectAccessibleDialog(adminPage, 'Return to surveyor');
  });

  test('Surveys, its dialogs and the calendar', async ({ organisation, adminPage }) => {
    await organisation.createSurvey();
    await openAdminPage(adminPage, '/surveys');
    await pressButton(adminPage, 'Select all 1');

    await expectNoViolations(adminPage);
    await expectAccessibleDialog(adminPage, 'More filters');
    await expectAccessibleDialog(adminPage, 'Export CSV');
    await pressButton(adminPage, 'New survey');
    await pressButton(adminPage, 'Create survey');
    await expectNoViolations(adminPage);
    await expectAccessibleDialog(adminPage, 'Open calendar');
  });

  test('Properties and its dialogs', async ({ organisation, adminPage }) => {
    await organisation.createSurvey();
    await openAdminPage(adminPage, '/properties');
    await pressButton(adminPage, 'Select all 1');

    await expectNoViolations(adminPage);
    await expectAccessibleDialog(adminPage, 'Add property');
    await expectAccessibleDialog(adminPage, 'Delete selected');
  });

  test('Hazards and a case', async ({ organisation, surveyorApi, adminPage }) => {
    const survey = await organisation.createSurvey({ type: 'damp_mould' });
    await surveyorApi.pushRecord('damp_finding', survey.id, { severity: 'severe' });
    await openAdminPage(adminPage, '/hazards');

    await expectNoViolations(adminPage);
    await followLink(adminPage, '14 Alder Close');
    await expectNoViolations(adminPage);
    await expectAccessibleDialog(adminPage, 'Close case');
  });

  test('Schedule of rates and a rate set', async ({ organisation, adminPage }) => {
    await organisation.activateRateSet();
    await openAdminPage(adminPage, '/rates');

    await expectNoViolations(adminPage);
    await followLink(adminPage, 'Rates at');
    await expectNoViolations(adminPage);
  });

  for (const [listName, lines] of Object.entries({
    rates: ['Code,Description,Unit,Rate', 'A1,Ease door,NO,18', 'A2,Renew door,NO,abc'],
    properties: ['Reference,Address', 'P-1,1 Kiln Lane', 'P-1,2 Kiln Lane'],
  })) {
    test(`an import of ${listName}`, async ({ adminPage }) => {
      await openAdminPage(adminPage, `/${listName}/import`);

      await expectNoViolations(adminPage);
      await chooseCsvFile(adminPage, lines);
      await adminPage.getByRole('heading', { name: '1 row will not be imported' }).waitFor();
      await expectNoViolations(adminPage);
    });
  }

  test('Users, its menu and its invitation', async ({ adminPage }) => {
    await openAdminPage(adminPage, '/users');

    await expectNoViolations(adminPage);
    await expectAccessibleDialog(adminPage, 'Actions for Sam Surveyor');
    await expectAccessibleDialog(adminPage, 'Invite user');
  });

  test('the phone layout and its navigation drawer', async ({ adminPage }) => {
    await adminPage.setViewportSize({ width: 390, height: 844 });

    for (const path of ['', '/users', '/account']) {
      await openAdminPage(adminPage, path);
      await expectNoViolations(adminPage);
    }
    await adminPage.getByRole('tab', { name: 'More' }).click();
    await expectNoViolations(adminPage);
  });
});

test('each kind of control shows its keyboard focus', async ({ organisation, adminPage }) => {
  await organisation.createSurvey();
  await openAdminPage(adminPage, '/surveys');
  // Chromium draws focus rings only after a key press.
  await adminPage.keyboard.press('Tab');

  for (const [role, name] of [
    ['link', 'Properties'],
    ['button', 'New survey'],
    ['searchbox', 'Search'],
    ['combobox', 'Status'],
    ['checkbox', 'Select this page'],
  ] as const) {
    const control = adminPage.getByRole(role, { name });
    const unfocusedImage = await control.screenshot();
    await control.focus();
    expect.soft(unfocusedImage.equals(await control.screenshot()), role).toBe(false);
  }
});
