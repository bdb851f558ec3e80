import type { Locator } from '@playwright/test';

import { expect, test } from '../support/fixtures';

const MAX_TAB_COUNT = 60;

/** Moves the focus to `control` with Tab alone, then presses Enter. */
async function activateByKeyboard(control: Locator) {
  const { keyboard } = control.page();
  const isFocused = () => control.evaluate((element) => element === document.activeElement);
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT && !(await isFocused()); tabCount += 1) {
    await keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await keyboard.press('Enter');
}

test.beforeEach(async ({ organisation, surveyorApi, adminPage }) => {
  for (const address of ['1 Kiln Lane', '2 Kiln Lane']) {
    const { id: propertyId } = await organisation.createProperty({ address });
    const survey = await organisation.createSurvey({ propertyId, type: 'damp_mould' });
    await surveyorApi.pushRecord('damp_finding', survey.id);
    await surveyorApi.pushRecord('hazard', survey.id);
    await surveyorApi.completeSurvey(survey.id);
  }
  await adminPage.goto('/dashboard/surveys?status=completed');
});

test('the keyboard alone approves one survey and returns the next', async ({ adminPage }) => {
  const getButton = (name: string) => adminPage.getByRole('button', { name, exact: true });

  await activateByKeyboard(adminPage.getByRole('link', { name: '1 Kiln Lane' }));
  await activateByKeyboard(getButton('Approve'));
  await activateByKeyboard(getButton('Approve survey'));
  await expect(getButton('Next to review')).toBeFocused();
  await adminPage.keyboard.press('Enter');
  await activateByKeyboard(getButton('Return to surveyor'));
  await expect(adminPage.getByRole('textbox', { name: 'Comment' })).toBeFocused();
  await adminPage.keyboard.type('Recheck the bathroom');
  await activateByKeyboard(getButton('Return survey'));

  await expect(adminPage).toHaveTitle(/^2 Kiln Lane/);
  await expect(adminPage.getByRole('list', { name: 'History' })).toContainText(
    'Recheck the bathroom',
  );
});
