import { randomUUID } from 'node:crypto';

import { screen, userEvent } from '@testing-library/react-native';

import type { RejectedWork, SurveyDetail, SurveyReview } from '@/api';
import {
  buildRecord,
  buildSurvey,
  RECORDED_AT,
  REFERENCE_DATA,
  SURVEYOR,
} from '@test/builders/surveys';
import { ErrorReply } from '@test/fakes/stubApi';
import { pressButton } from '@test/screens/pressButton';
import { renderAdminScreen } from '@test/screens/renderAdminScreen';

import { surveyRoutes } from './routes';

const SURVEY_ID = randomUUID();
const NEXT_SURVEY_ID = randomUUID();
const APPROVE_ROUTE = `POST /surveys/${SURVEY_ID}/approve`;
const RETURN_ROUTE = `POST /surveys/${SURVEY_ID}/return`;

async function renderReview(
  surveyFields: Partial<SurveyDetail> = {},
  reviewFields: Partial<SurveyReview> = {},
) {
  const survey = buildSurvey({ id: SURVEY_ID, status: 'completed', version: 3, ...surveyFields });
  const rendered = await renderAdminScreen({
    routes: surveyRoutes,
    name: 'SurveyReview',
    params: { surveyId: SURVEY_ID },
    responses: {
      'GET /reference-data': REFERENCE_DATA,
      [`GET /surveys/${SURVEY_ID}/history`]: { items: [], totalCount: 0 },
      [`GET /surveys/${SURVEY_ID}/review`]: () => ({
        survey: { ...survey },
        surveyor: SURVEYOR,
        formerSurveyors: [],
        rateSetName: null,
        queue: { position: 1, totalCount: 2, nextSurveyId: NEXT_SURVEY_ID },
        rejectedWork: [],
        ...reviewFields,
      }),
      [APPROVE_ROUTE]: () => Object.assign(survey, { status: 'approved' }),
      [RETURN_ROUTE]: () => Object.assign(survey, { status: 'returned' }),
    },
  });
  await screen.findByLabelText('History');
  return rendered;
}

it('approves the displayed version after confirmation', async () => {
  const { api } = await renderReview({ version: 7 });

  await pressButton('Approve');
  await pressButton('Approve survey');

  await screen.findByText('Approved');
  expect(api.getRequests(APPROVE_ROUTE)).toMatchObject([{ body: { version: 7 } }]);
});

it('opens the next survey after a decision', async () => {
  const { navigation } = await renderReview();
  await pressButton('Approve');
  await pressButton('Approve survey');

  await pressButton('Next to review');

  expect(navigation.getCurrentRoute()?.params).toEqual({ surveyId: NEXT_SURVEY_ID });
});

it('disables approval while a photo is missing', async () => {
  await renderReview({ photos: [buildRecord('photo', SURVEY_ID, { remoteKey: null })] });
  expect(screen.getByText('1 photo has not arrived.')).toBeOnTheScreen();

  await pressButton('Approve');

  expect(screen.getByRole('button', { name: 'Approve survey' })).toBeDisabled();
});

it('warns of rejected work before approval', async () => {
  const work: RejectedWork = {
    surveyId: SURVEY_ID,
    address: '14 Alder Close',
    surveyorId: randomUUID(),
    surveyorName: 'Priya Shah',
    recordIds: [randomUUID()],
    safetySummaries: [],
    rejectedAt: RECORDED_AT,
  };
  await renderReview({}, { rejectedWork: [work] });

  await pressButton('Approve');

  expect(
    screen.getByText(/Some work will be left out\. Priya Shah’s phone holds 1 item/),
  ).toBeOnTheScreen();
});

it('requires a comment to return a survey', async () => {
  const { api } = await renderReview();

  await pressButton('Return to surveyor');
  await pressButton('Return survey');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(api.getRequests(RETURN_ROUTE)).toEqual([]);
});

it('keeps the comment when the return is refused', async () => {
  const { api } = await renderReview();
  api.responses[RETURN_ROUTE] = new ErrorReply(409, {
    code: 'version_conflict',
    message: 'This survey has changed.',
  });
  await pressButton('Return to surveyor');
  await userEvent.paste(screen.getByLabelText('Comment'), 'Recheck roof');

  await pressButton('Return survey');

  expect(await screen.findByText('This survey has changed.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Recheck roof');
});

it('offers Reinstate instead of Approve on a cancelled survey', async () => {
  await renderReview({ cancelledAt: RECORDED_AT });

  expect(screen.getByRole('button', { name: 'Reinstate' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it('shows a photo whose parent is deleted at survey level', async () => {
  const photo = buildRecord('photo', SURVEY_ID, {
    parentType: 'damp',
    parentId: randomUUID(),
    remoteKey: 'photo.jpg',
  });

  await renderReview({ photos: [photo] });

  expect(screen.getByRole('button', { name: 'General photo 1' })).toBeOnTheScreen();
});

it('names both surveyors of a finding that the new assignee edited', async () => {
  const formerSurveyor = { ...SURVEYOR, id: randomUUID(), displayName: 'Priya Shah' };
  const finding = buildRecord('element_finding', SURVEY_ID, { surveyorId: formerSurveyor.id });

  await renderReview({ elementFindings: [finding] }, { formerSurveyors: [formerSurveyor] });

  expect(screen.getByText(/^Priya Shah\sedited .+ by Sam Surveyor$/)).toBeOnTheScreen();
});
