import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { UserSummary } from '@/api';
import { buildSession } from '@test/builders/sessions';
import { ErrorReply, type StubResponses } from '@test/fakes/stubApi';
import { renderAdminScreen } from '@test/screens/renderAdminScreen';

import { userRoutes } from './routes';

const SURVEYOR: UserSummary = {
  ...buildSession({ displayName: 'Sam Okafor', email: 'sam@example.org', role: 'surveyor' }).user,
  lastSyncedAt: '2026-11-02T12:00:00Z',
  hasSignedIn: true,
  openSurveyCount: 3,
};
const UPDATE_ROUTE = `PATCH /users/${SURVEYOR.id}`;

function renderUsers(fields: Partial<UserSummary> = {}, responses: StubResponses = {}) {
  return renderAdminScreen({
    routes: userRoutes,
    responses: {
      'GET /users': { items: [{ ...SURVEYOR, ...fields }], totalCount: 1 },
      'POST /users': SURVEYOR,
      [UPDATE_ROUTE]: SURVEYOR,
      ...responses,
    },
  });
}

async function chooseAction(name: string) {
  fireEvent.press(await screen.findByRole('button', { name: 'Actions for Sam Okafor' }));
  fireEvent.press(await screen.findByRole('menuitem', { name }));
}

async function submitInvitation(email: string) {
  await screen.findByText('Sam Okafor');
  fireEvent.press(screen.getByRole('button', { name: 'Invite user' }));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Siân Rees');
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send invitation' }));
}

it('invites a surveyor by default', async () => {
  const { api } = await renderUsers();

  await submitInvitation(' sian@example.org ');

  await screen.findByText('Invitation sent to sian@example.org');
  expect(api.getRequests('POST /users')).toMatchObject([
    { body: { displayName: 'Siân Rees', email: 'sian@example.org', role: 'surveyor' } },
  ]);
});

it('keeps the input when the address is in use', async () => {
  const message = 'This email address already has a Gable account.';
  const reply = new ErrorReply(409, {
    code: 'email_in_use',
    message,
    fieldErrors: { email: message },
  });
  await renderUsers({}, { 'POST /users': reply });

  await submitInvitation('sam@example.org');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Siân Rees');
});

it('warns of pending work before deactivating', async () => {
  await renderUsers();

  await chooseAction('Deactivate');

  expect(
    await screen.findByText(/Last synced \d Nov 2026.*stays on their phone until you reactivate/),
  ).toBeOnTheScreen();
});

it('offers to reassign open surveys after deactivating', async () => {
  await renderUsers();
  await chooseAction('Deactivate');

  fireEvent.press(await screen.findByRole('button', { name: 'Deactivate' }));

  expect(await screen.findByText('Reassign Sam Okafor’s 3 open surveys')).toBeOnTheScreen();
});

it('shows why a deactivation was refused', async () => {
  const message = 'This is the only active administrator.';
  const reply = new ErrorReply(409, { code: 'last_administrator', message });
  await renderUsers({ role: 'admin' }, { [UPDATE_ROUTE]: reply });
  await chooseAction('Deactivate');

  fireEvent.press(await screen.findByRole('button', { name: 'Deactivate' }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('reactivates a deactivated user', async () => {
  const { api } = await renderUsers({ active: false });

  await chooseAction('Reactivate');

  await screen.findByText('Sam Okafor can sign in again');
  expect(api.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { active: true } }]);
});

it('links the open survey count to the filtered list', async () => {
  const { navigation } = await renderUsers();

  fireEvent.press(await screen.findByRole('link', { name: '3 surveys' }));

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'SurveyList',
      params: { surveyorId: SURVEYOR.id, status: 'assigned,in_progress,returned' },
    }),
  );
});
