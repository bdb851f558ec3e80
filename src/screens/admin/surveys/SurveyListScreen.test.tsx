import { screen, userEvent } from '@testing-library/react-native';

import { buildSurvey, SURVEYOR } from '@test/builders/surveys';
import { ErrorReply } from '@test/fakes/stubApi';
import { pressButton } from '@test/screens/pressButton';
import { renderAdminScreen } from '@test/screens/renderAdminScreen';

import { surveyRoutes } from './routes';

const SURVEY = {
  ...buildSurvey({ noAccessCount: 2 }),
  surveyorName: SURVEYOR.displayName,
  hasRejectedRecords: false,
};

async function renderList(params?: object) {
  const rendered = await renderAdminScreen({
    routes: surveyRoutes,
    params,
    responses: {
      'GET /surveys': { items: [SURVEY], totalCount: 120 },
      'GET /users': { items: [], totalCount: 0 },
      'POST /surveys/bulk/cancel': { changedCount: 120 },
    },
  });
  await screen.findByText('14 Alder Close');
  return rendered;
}

it('shows the no-access count', async () => {
  await renderList();

  expect(screen.getByText('No access × 2')).toBeOnTheScreen();
});

it('removes only the filter whose chip is pressed', async () => {
  const { navigation } = await renderList({
    status: 'completed,approved',
    repairPriority: 'urgent',
  });

  await pressButton('Remove filter: Urgent repairs');

  expect(navigation.getCurrentRoute()?.params).toEqual({ status: 'completed,approved' });
});

it('sends the filter when every matching survey is selected', async () => {
  const { api } = await renderList({ overdue: 'true' });
  await pressButton('Select all 120');
  await pressButton('Cancel selected surveys');
  await userEvent.paste(screen.getByLabelText('Reason'), 'Programme ended');

  await pressButton('Cancel surveys');

  await screen.findByText('120 surveys cancelled');
  expect(api.getRequests('POST /surveys/bulk/cancel')).toMatchObject([
    { body: { selection: { filter: { overdue: true } }, reason: 'Programme ended' } },
  ]);
});

it('does not take a blank date as a request to remove due dates', async () => {
  await renderList();
  await pressButton('Select all 120');
  await pressButton('Reschedule');

  await pressButton('Set due date');

  expect(await screen.findByText('Enter a date, or tick No due date.')).toBeOnTheScreen();
});

it('shows why a bulk change was refused', async () => {
  const { api } = await renderList();
  const message = 'This survey has already been approved.';
  api.responses['PATCH /surveys/bulk'] = new ErrorReply(409, { code: 'invalid_state', message });
  await userEvent.press(screen.getByRole('checkbox', { name: 'Select 14 Alder Close, Leeds' }));
  await pressButton('Reschedule');
  await userEvent.press(screen.getByRole('checkbox', { name: 'No due date' }));

  await pressButton('Remove due date');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it("shows the server's field error once", async () => {
  const { api } = await renderList();
  const message = 'Enter a shorter reason.';
  const error = { code: 'invalid_request', message, fieldErrors: { reason: message } };
  api.responses['POST /surveys/bulk/cancel'] = new ErrorReply(422, error);

  await pressButton('Select all 120');
  await pressButton('Cancel selected surveys');
  await userEvent.paste(screen.getByLabelText('Reason'), 'Programme ended');
  await pressButton('Cancel surveys');

  expect(await screen.findAllByText(message)).toHaveLength(1);
});

it('requires a property for a new survey', async () => {
  await renderList();
  await pressButton('New survey');

  await pressButton('Create survey');

  expect(
    await screen.findByText('Search for a property, then choose it from the list.'),
  ).toBeOnTheScreen();
});
