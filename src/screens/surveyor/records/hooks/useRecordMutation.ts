import { notifyManager, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { DEVICE_QUERY_KEY } from '@/hooks/surveyor/deviceQueries';
import { useDeviceMutation } from '@/hooks/surveyor/useDeviceMutation';

/** A write is finished once the screens show it. A form reopened sooner would hold stale values. */
export function useWaitForRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.refetchQueries(
      { queryKey: [DEVICE_QUERY_KEY], type: 'active' },
      { cancelRefetch: false },
    );
}

export function useRecordMutation<Variables = void>(
  ...[write, options]: Parameters<typeof useDeviceMutation<Variables>>
): UseMutationResult<unknown, Error, Variables> {
  const waitForRefresh = useWaitForRefresh();
  return useDeviceMutation(async (storage, variables) => {
    await write(storage, variables);
    await waitForRefresh();
    // Observers receive the refreshed data in the next notification batch.
    await new Promise<void>((resolve) => notifyManager.schedule(resolve));
  }, options);
}
