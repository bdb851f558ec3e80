import {
  keepPreviousData,
  useMutationState,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { output } from 'zod';

import type { RateItemPage } from '@/api';
import { listRateItemsOptions } from '@/api/@tanstack/react-query.gen';
import { zListRateItemsQuery } from '@/api/zod.gen';
import { type ListControls, useListParams } from '@/components/table/useListParams';
import { useApiClient } from '@/hooks/useActiveSession';

const querySchema = zListRateItemsQuery.extend({
  sort: zListRateItemsQuery.shape.sort.default('code'),
});

interface RateItems {
  list: ListControls<output<typeof querySchema>>;
  query: UseQueryResult<RateItemPage, unknown>;
}

export function getDeletionKey(rateSetId: string): string[] {
  return ['deleteRateSet', rateSetId];
}

export function useRateItems(rateSetId: string): RateItems {
  const client = useApiClient();
  const list = useListParams(querySchema);
  const deletions = useMutationState({ filters: { mutationKey: getDeletionKey(rateSetId) } });
  const query = useQuery({
    ...listRateItemsOptions({ client, path: { id: rateSetId }, query: list.query }),
    placeholderData: keepPreviousData,
    // A deletion's live update can arrive before its response, and a refetch would answer 404.
    enabled: deletions.every(({ status }) => status === 'error'),
  });
  return { list, query };
}
