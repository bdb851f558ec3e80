import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderAdminScreen } from '@test/screens/renderAdminScreen';

import { AdminAccountScreen } from './AdminAccountScreen';

function renderAccount(user = {}) {
  return renderAdminScreen({
    routes: [{ name: 'AdminAccount', component: AdminAccountScreen }],
    responses: { 'DELETE /auth/session': null },
    user,
  });
}

it('shows the email, role and organisation', async () => {
  await renderAccount({ email: 'asha@example.org' });

  expect(screen.getByText('asha@example.org')).toBeOnTheScreen();
  expect(screen.getByText('Administrator')).toBeOnTheScreen();
  expect(screen.getByText('Test Housing')).toBeOnTheScreen();
});

it.each([
  ['Siân ap Rhys', 'SR'],
  ['asha', 'A'],
])('abbreviates %s to %s', async (displayName, expectedInitials) => {
  await renderAccount({ displayName });

  expect(screen.getByText(expectedInitials, { hidden: true })).toBeOnTheScreen();
});

it('signs out after confirmation', async () => {
  const { dependencies } = await renderAccount();

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await waitFor(() => expect(screen.queryByText('Account')).toBeNull());
  expect(await dependencies.sessionStorage.readSession()).toBeNull();
});

it('keeps the session when the confirmation is cancelled', async () => {
  const { dependencies } = await renderAccount();

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(await dependencies.sessionStorage.readSession()).not.toBeNull();
});
