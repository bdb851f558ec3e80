import { createFakeDependencies } from '@test/fakes/fakeDependencies';
import { createStubApi } from '@test/fakes/stubApi';

import { connectLiveUpdates } from './liveUpdates';

const ABNORMAL_CLOSURE = { code: 1006 };

function setUpSocket() {
  const dependencies = createFakeDependencies(createStubApi().adapter);
  const handlers = { onUpdate: jest.fn(), onUnauthenticated: jest.fn() };
  const url = 'wss://gable.test/events';
  const disconnect = connectLiveUpdates({ dependencies, url, token: 'the-token', ...handlers });
  return { ...dependencies, ...handlers, disconnect };
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('sends the token as the first message', () => {
  const { sockets } = setUpSocket();

  sockets[0].onopen();

  expect(sockets[0].send.mock.calls).toEqual([['the-token']]);
});

it('reports the topic of a message', () => {
  const { sendLiveUpdate, onUpdate } = setUpSocket();

  sendLiveUpdate('surveys');

  expect(onUpdate).toHaveBeenCalledWith('surveys');
});

it('reports close code 4401', () => {
  const { sockets, onUnauthenticated } = setUpSocket();

  sockets[0].onclose({ code: 4401 });

  expect(onUnauthenticated).toHaveBeenCalled();
});

it('reconnects within a second of the first failure', () => {
  const { sockets } = setUpSocket();

  sockets[0].onclose(ABNORMAL_CLOSURE);
  jest.advanceTimersByTime(1_000);

  expect(sockets).toHaveLength(2);
});

it('backs off to between 30 and 60 seconds', () => {
  const { sockets } = setUpSocket();
  let closedAt = 0;

  for (let failureCount = 0; failureCount < 12; failureCount += 1) {
    closedAt = Date.now();
    sockets.at(-1).onclose(ABNORMAL_CLOSURE);
    jest.runOnlyPendingTimers();
  }

  expect(Date.now() - closedAt).toBeGreaterThanOrEqual(30_000);
  expect(Date.now() - closedAt).toBeLessThanOrEqual(60_000);
});

it('opens no socket while offline', () => {
  const { sockets, setConnected } = setUpSocket();
  sockets[0].onclose(ABNORMAL_CLOSURE);

  setConnected(false);
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

it('ignores a repeated connectivity report', () => {
  const { sockets, setConnected } = setUpSocket();

  setConnected(true);

  expect(sockets).toHaveLength(1);
});

it('replaces the socket on a return to the foreground', () => {
  const { sockets, setLifecycleState } = setUpSocket();

  setLifecycleState('background');
  setLifecycleState('foreground');

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('cancels a scheduled reconnect on disconnect', () => {
  const { sockets, disconnect } = setUpSocket();
  sockets[0].onclose(ABNORMAL_CLOSURE);

  disconnect();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
