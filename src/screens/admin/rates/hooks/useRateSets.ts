import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PageRateSetSummary } from '@/api';
import { listRateSetsOptions } from '@/api/@tanstack/react-query.gen';
import { useApiClient } from '@/hooks/useActiveSession';

export const RATE_SET_PAGE_SIZE = 5;

/** The active set comes first on page 1. */
export function useRateSets(page: number): UseQueryResult<PageRateSetSummary, unknown> {
  const client = useApiClient();
  return useQuery({
    ...listRateSetsOptions({ client, query: { page, pageSize: RATE_SET_PAGE_SIZE } }),
    placeholderData: keepPreviousData,
  });
}
