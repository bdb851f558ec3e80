import { MutationCache, type Query, QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '@/core/device/sharedAdapters';
import { classifyError } from '@/core/transport/requestFailure';

import type { SessionConnection } from './activeSession';

const MIN_REFETCH_INTERVAL_MS = 2_000;

/** One client serves one session, so cached data cannot cross accounts. */
export function createQueryClient(connection?: SessionConnection): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // The default network mode pauses offline, which would hide errors and block SQLite.
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      // Downloads bypass the API client and its 401 interceptor.
      onError(error) {
        const failure = classifyError(error);
        if (failure.kind === 'unauthorized') {
          connection?.expireSession(failure);
        }
      },
      // A write refreshes the screen even while the socket is down.
      onSettled() {
        if (!connection?.hasEnded()) {
          void queryClient.invalidateQueries({ predicate: isServerQuery });
        }
      },
    }),
  });
  return queryClient;
}

/** The generated client's query keys start with an object, and local ones with a string. */
function isServerQuery({ queryKey }: Query): boolean {
  return typeof queryKey[0] === 'object';
}

/** Refetches at once, then merges the updates that arrive during the refetch or the next interval. */
export function invalidateOnLiveUpdates(
  queryClient: QueryClient,
  connection: Pick<SessionConnection, 'subscribeToUpdates'>,
): Unsubscribe {
  let isThrottled = false;
  let hasPendingUpdate = false;

  async function flushUpdates(): Promise<void> {
    isThrottled = hasPendingUpdate;
    if (hasPendingUpdate) {
      hasPendingUpdate = false;
      await queryClient.invalidateQueries({ predicate: isServerQuery });
      setTimeout(flushUpdates, MIN_REFETCH_INTERVAL_MS);
    }
  }

  return connection.subscribeToUpdates(() => {
    hasPendingUpdate = true;
    if (!isThrottled) {
      void flushUpdates();
    }
  });
}
