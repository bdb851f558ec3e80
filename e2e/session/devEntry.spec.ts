import { expect, test } from '../support/fixtures';

test('a second surveyor tab waits for the first to release SQLite', async ({ surveyorPage }) => {
  await surveyorPage.goto('/');
  await surveyorPage.getByText('No surveys assigned.').waitFor();
  const popupPromise = surveyorPage.waitForEvent('popup');
  await surveyorPage.evaluate(() => void window.open('/'));
  const secondTab = await popupPromise;
  await secondTab.getByText('The surveyor preview is open in another tab.').waitFor();

  await surveyorPage.close();

  await expect(secondTab.getByText('No surveys assigned.')).toBeVisible();
});
