import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';

import { SnackbarProvider } from '@/components/ui/SnackbarProvider';
import { ActiveSessionContext } from '@/hooks/useActiveSession';
import type { ActiveSession } from '@/services/session/activeSession';
import { createQueryClient, invalidateOnLiveUpdates } from '@/services/session/queryCache';

/** Provides the state that must not outlive `session`, which is null before sign-in. */
export function SessionScope({
  session,
  children,
}: PropsWithChildren<{ session: ActiveSession | null }>): ReactElement {
  const connection = session?.connection;
  const queryClient = useMemo(() => createQueryClient(connection), [connection]);

  useEffect(() => () => queryClient.clear(), [queryClient]);
  useEffect(
    () => connection && invalidateOnLiveUpdates(queryClient, connection),
    [queryClient, connection],
  );

  return (
    <ActiveSessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <SnackbarProvider>{children}</SnackbarProvider>
      </QueryClientProvider>
    </ActiveSessionContext>
  );
}
