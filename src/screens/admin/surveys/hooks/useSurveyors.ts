import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listUsers, type UserProfile } from '@/api';
import { listUsersQueryKey } from '@/api/@tanstack/react-query.gen';
import type { Client } from '@/api/client';
import { useApiClient } from '@/hooks/useActiveSession';

const PAGE_SIZE = 200;

async function fetchSurveyors(client: Client, page = 1): Promise<UserProfile[]> {
  const query = { role: 'surveyor', page, pageSize: PAGE_SIZE } as const;
  const { data } = await listUsers({ client, query });
  const hasNextPage = page * PAGE_SIZE < data.totalCount;
  return hasNextPage ? [...data.items, ...(await fetchSurveyors(client, page + 1))] : data.items;
}

/** Every surveyor of the organisation, including the deactivated ones. */
export function useSurveyors(): UseQueryResult<UserProfile[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: [...listUsersQueryKey({ client }), 'surveyors'],
    queryFn: () => fetchSurveyors(client),
  });
}
