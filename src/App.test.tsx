import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { BrowserSurveysScreen } from '@/screens/browser-surveys/BrowserSurveysScreen';
import { createSessionStore } from '@/services/session/sessionStore';
import { buildSession, getActiveSession } from '@test/builders/sessions';
import { buildProperty, buildSurvey } from '@test/builders/surveys';
import { createFakeDependencies } from '@test/fakes/fakeDependencies';
import { createStubApi, ErrorReply, NETWORK_ERROR } from '@test/fakes/stubApi';

import { App } from './App';

const NO_SURVEYS = { items: [], totalCount: 0 };

function setUpApp(role, responses = {}) {
  const api = createStubApi({
    'GET /surveys': NO_SURVEYS,
    'DELETE /auth/session': null,
    ...responses,
  });
  const dependencies = createFakeDependencies(api.adapter);
  dependencies.sessionStorage.readSession.mockResolvedValue(
    role && JSON.stringify(buildSession({ role })),
  );
  const sessionStore = createSessionStore(dependencies);
  const renderApp = (Navigator = BrowserSurveysScreen) =>
    render(
      <App dependencies={dependencies} sessionStore={sessionStore} surveyorArea={{ Navigator }} />,
    );
  return { api, dependencies, sessionStore, renderApp };
}

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.spyOn(console, 'warn').mockImplementation();
});

it.each([
  [null, 'Sign in'],
  ['surveyor', 'My surveys'],
  ['admin', 'Dashboard'],
])('opens a stored role of %s on %s', async (role, expectedHeading) => {
  setUpApp(role).renderApp();

  expect(await findHeading(expectedHeading)).toBeOnTheScreen();
});

it('stays signed in when the server is unreachable', async () => {
  setUpApp('surveyor', { 'GET /surveys': NETWORK_ERROR }).renderApp();

  await screen.findByText("Can't reach the server");
  expect(await findHeading('My surveys')).toBeOnTheScreen();
});

it('opens the session on Retry after a storage read error', async () => {
  const { dependencies, renderApp } = setUpApp('surveyor');
  dependencies.sessionStorage.readSession.mockRejectedValueOnce(new Error('Keychain is locked'));
  renderApp();

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await findHeading('My surveys')).toBeOnTheScreen();
});

it('shows the reason for a 401 on the sign-in screen', async () => {
  const reply = new ErrorReply(401, { code: 'deactivated', message: 'Deactivated.' });

  setUpApp('surveyor', { 'GET /surveys': reply }).renderApp();

  await findHeading('Sign in');
  expect(screen.getByText('Deactivated.')).toBeOnTheScreen();
});

it('opens a deep link', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('gable://dashboard/account');

  setUpApp('admin').renderApp();

  expect(await findHeading('Account')).toBeOnTheScreen();
});

it('sends a surveyor from a dashboard link to My surveys', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('gable://dashboard/users');

  setUpApp('surveyor').renderApp();

  expect(await screen.findByText('The dashboard is for administrators only.')).toBeOnTheScreen();
  expect(await findHeading('My surveys')).toBeOnTheScreen();
});

it('moves a demoted administrator to My surveys', async () => {
  const { sessionStore, renderApp } = setUpApp('admin');
  renderApp();
  await findHeading('Dashboard');
  const { user, connection } = getActiveSession(sessionStore);

  act(() => connection.updateUser({ ...user, role: 'surveyor' }));

  expect(await findHeading('My surveys')).toBeOnTheScreen();
});

it("does not show one user's cached data to the next", async () => {
  const property = buildProperty({ address: '14 Alder Close' });
  const survey = { ...buildSurvey({ property }), surveyorName: 'Sam', hasRejectedRecords: false };
  const { api, sessionStore, renderApp } = setUpApp('surveyor', {
    'GET /surveys': { items: [survey], totalCount: 1 },
    'POST /auth/verify': buildSession({ role: 'surveyor' }),
  });
  renderApp();
  await screen.findByText('14 Alder Close');
  api.responses['GET /surveys'] = NETWORK_ERROR;

  await act(() => getActiveSession(sessionStore).connection.signOut());
  await act(() => sessionStore.signIn({ email: 'next@example.org', code: '482913' }));

  await findHeading('My surveys');
  expect(screen.queryByText('14 Alder Close')).toBeNull();
});

it('recovers from a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const Navigator = jest.fn(() => {
    throw new Error('Render failed');
  });
  setUpApp('surveyor').renderApp(Navigator);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  consoleError.mockRestore();
  Navigator.mockImplementation(() => <BrowserSurveysScreen />);

  fireEvent.press(retryButton);

  expect(await findHeading('My surveys')).toBeOnTheScreen();
});
