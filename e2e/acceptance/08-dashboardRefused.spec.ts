import { buildCookieSession, expect, test } from '../support/fixtures';

test('check 8: a surveyor who opens the dashboard is refused and sent to My surveys', async ({
  organisation,
  openPage,
}) => {
  await organisation.createSurvey();
  const page = await openPage(buildCookieSession(organisation.surveyor));

  await page.goto('/dashboard');

  await expect(page.getByText('The dashboard is for administrators only.')).toBeVisible();
  await expect(page).toHaveURL('/my-surveys');
  await expect(page.getByText('14 Alder Close')).toBeVisible();
});

test('check 8: the capture app refuses a link into the dashboard', async ({ surveyorPage }) => {
  await surveyorPage.goto('/dashboard/users');

  await expect(surveyorPage.getByText('The dashboard is for administrators only.')).toBeVisible();
  await expect(surveyorPage.getByRole('heading', { name: 'My surveys' })).toBeVisible();
  await expect(surveyorPage).toHaveURL('/my-surveys');
});
