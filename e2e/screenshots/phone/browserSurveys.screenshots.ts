import { captureScreen } from './steps';
import { buildCookieSession } from '../../support/fixtures';
import { getDemoSession, stallRequests, test } from '../fixtures';

const isSurveyList = ({ pathname }: URL) => pathname === '/surveys';

test('web-only list', async ({ openPage }) => {
  const page = await openPage(buildCookieSession(getDemoSession('surveyor')));
  await page.goto('/');
  await captureScreen(page, 'web-surveys', '14 Alder Close');
  await page.route(isSurveyList, (route) => route.abort());
  await page.reload();
  await captureScreen(page, 'web-surveys-error', "Can't reach the server");
  await stallRequests(page, isSurveyList);
  await page.reload();
  await captureScreen(page, 'web-surveys-loading', 'My surveys');
});

test('empty web-only list', async ({ openPage, organisation }) => {
  const page = await openPage(buildCookieSession(organisation.surveyor));
  await page.goto('/');
  await captureScreen(page, 'web-surveys-empty', 'No surveys assigned.');
});
