import { MutationObserver, QueryObserver } from '@tanstack/react-query';

import { RequestFailure } from '@/core/transport/requestFailure';
import { buildSession, createSignedInStore, getActiveSession } from '@test/builders/sessions';
import { createFakeDependencies } from '@test/fakes/fakeDependencies';
import { createStubApi } from '@test/fakes/stubApi';

import { createQueryClient, invalidateOnLiveUpdates } from './queryCache';

async function setUpActiveQuery(queryKey = [{ _id: 'listSurveys' }]) {
  const dependencies = createFakeDependencies(createStubApi().adapter);
  const { connection } = getActiveSession(await createSignedInStore(dependencies, buildSession()));
  const queryClient = createQueryClient(connection);
  const queryFn = jest.fn().mockResolvedValue([]);
  invalidateOnLiveUpdates(queryClient, connection);
  new QueryObserver(queryClient, {
    queryKey,
    queryFn,
    initialData: [],
    staleTime: Infinity,
  }).subscribe(() => {});
  const runMutation = (mutationFn) => new MutationObserver(queryClient, { mutationFn }).mutate();
  return { connection, queryFn, runMutation, sendLiveUpdate: dependencies.sendLiveUpdate };
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('refetches a server query at once after a live update', async () => {
  const { queryFn, sendLiveUpdate } = await setUpActiveQuery();

  sendLiveUpdate('surveys');

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('merges a burst of 500 live updates into two refetches', async () => {
  const { queryFn, sendLiveUpdate } = await setUpActiveQuery();

  for (let updateCount = 0; updateCount < 500; updateCount += 1) {
    sendLiveUpdate('surveys');
  }
  await jest.advanceTimersByTimeAsync(60_000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('does not refetch a device query after a live update', async () => {
  const { queryFn, sendLiveUpdate } = await setUpActiveQuery(['device', 'surveys']);

  sendLiveUpdate('surveys');

  expect(queryFn).not.toHaveBeenCalled();
});

it('refetches a server query after a mutation', async () => {
  const { queryFn, runMutation } = await setUpActiveQuery();

  await runMutation(async () => {});

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('ends the session when a download is unauthorized', async () => {
  const { connection, runMutation } = await setUpActiveQuery();
  const failure = new RequestFailure('unauthorized', 'Sign in to continue.');

  await expect(runMutation(() => Promise.reject(failure))).rejects.toBe(failure);

  expect(connection.hasEnded()).toBe(true);
});
