import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { AppProviders } from '@/components/providers/AppProviders';
import { SessionScope } from '@/components/providers/SessionScope';
import { createSessionStore } from '@/services/session/sessionStore';
import { buildSession } from '@test/builders/sessions';
import { createFakeDependencies } from '@test/fakes/fakeDependencies';
import { createStubApi, ErrorReply, NETWORK_ERROR } from '@test/fakes/stubApi';

import { SignInScreen } from './SignInScreen';

function renderSignIn(responses = {}) {
  const api = createStubApi({
    'POST /auth/code': null,
    'POST /auth/verify': buildSession(),
    ...responses,
  });
  const dependencies = createFakeDependencies(api.adapter);
  const sessionStore = createSessionStore(dependencies);
  render(
    <AppProviders dependencies={dependencies} sessionStore={sessionStore}>
      <SessionScope session={null}>
        <SignInScreen />
      </SessionScope>
    </AppProviders>,
  );
  return { api, sessionStore };
}

function submitEmail(email = 'asha@example.org') {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function enterCode(code = '482913') {
  submitEmail();
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('requests a code for the trimmed address', async () => {
  const { api } = renderSignIn();

  submitEmail('asha@example.org ');

  await screen.findByRole('heading', { name: 'Check your email' });
  expect(api.getRequests('POST /auth/code')[0].body).toEqual({ email: 'asha@example.org' });
});

it('rejects an invalid address without a request', async () => {
  const { api } = renderSignIn();

  submitEmail('asha');

  expect(await screen.findByRole('alert')).toHaveTextContent(/email address/);
  expect(api.getRequests('POST /auth/code')).toEqual([]);
});

it('offers Retry when the code request cannot reach the server', async () => {
  const { api } = renderSignIn({ 'POST /auth/code': NETWORK_ERROR });
  submitEmail();
  await screen.findByText("Can't reach the server");
  api.responses['POST /auth/code'] = null;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('heading', { name: 'Check your email' })).toBeOnTheScreen();
});

it('submits a pasted code without its separator', async () => {
  const { api, sessionStore } = renderSignIn();

  await enterCode('482 913');

  await waitFor(() => expect(sessionStore.getState().status).toBe('active'));
  expect(api.getRequests('POST /auth/verify')).toMatchObject([{ body: { code: '482913' } }]);
});

it('asks for the missing digits of a short code', async () => {
  renderSignIn();
  await enterCode('482');

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits.');
});

it('clears a wrong code and shows the reason', async () => {
  renderSignIn({
    'POST /auth/verify': new ErrorReply(401, { code: 'invalid_code', message: 'Wrong code.' }),
  });

  await enterCode();

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong code.');
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('keeps a code that could not reach the server', async () => {
  renderSignIn({ 'POST /auth/verify': NETWORK_ERROR });

  await enterCode('482913');

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('482913');
});

it('shows a lock without Retry', async () => {
  renderSignIn({
    'POST /auth/verify': new ErrorReply(429, { code: 'locked', message: 'Locked.' }),
  });

  await enterCode();

  await screen.findByText('Locked.');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('tells a user with no organisation to ask for an invite', async () => {
  renderSignIn({ 'POST /auth/verify': new ErrorReply(403, { code: 'no_org', message: '' }) });

  await enterCode();

  expect(await screen.findByText('Ask your administrator for an invite.')).toBeOnTheScreen();
});

it('counts time in the background towards Resend', async () => {
  renderSignIn();
  await enterCode('');

  jest.setSystemTime(Date.now() + 30_000);
  act(() => jest.advanceTimersByTime(1_000));

  expect(screen.getByRole('button', { name: 'Resend code' })).toBeOnTheScreen();
});

it('restarts the countdown after resending the code', async () => {
  const { api } = renderSignIn();
  await enterCode('');
  act(() => jest.advanceTimersByTime(30_000));

  fireEvent.press(screen.getByRole('button', { name: 'Resend code' }));

  await screen.findByText('Resend in 0:30');
  expect(api.getRequests('POST /auth/code')).toHaveLength(2);
});

it('keeps the address for correction', async () => {
  renderSignIn();
  await enterCode('');

  fireEvent.press(screen.getByRole('button', { name: 'Use a different email' }));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('asha@example.org');
});
