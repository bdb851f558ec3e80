import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { HazardCaseOverview } from '@/api';
import { getHazardCaseOverviewOptions } from '@/api/@tanstack/react-query.gen';
import { useApiClient } from '@/hooks/useActiveSession';

export function useHazardCaseOverview(): UseQueryResult<HazardCaseOverview, unknown> {
  const client = useApiClient();
  return useQuery(getHazardCaseOverviewOptions({ client }));
}

export function useOpenCaseCount(): number | undefined {
  return useHazardCaseOverview().data?.openCount;
}
