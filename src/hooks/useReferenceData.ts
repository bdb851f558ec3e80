import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ReferenceData } from '@/api';
import { getReferenceDataOptions } from '@/api/@tanstack/react-query.gen';

import { useApiClient } from './useActiveSession';

/** The element and hazard lists, from the server. Surveyor screens read the device's copy. */
export function useReferenceData(): UseQueryResult<ReferenceData, unknown> {
  const client = useApiClient();
  return useQuery({ ...getReferenceDataOptions({ client }), staleTime: 'static' });
}
