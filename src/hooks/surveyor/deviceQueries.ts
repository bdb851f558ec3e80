import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ReferenceData } from '@/api';
import { countPendingWork } from '@/core/database/deliveryState';
import type { RateSearchResult } from '@/core/database/rateTables';
import { readSetting } from '@/core/database/settingsTable';
import type { SqlConnection } from '@/core/database/sqlConnection';
import type { LocalSurvey, LocalSurveySummary } from '@/domain/localSurvey';
import {
  getRateSetAvailability,
  type RateSetAvailability,
  searchRateItems,
} from '@/services/rates/rateQueries';
import { getLocalSurvey, listLocalSurveys } from '@/services/survey-records/surveyQueries';
import { listPendingItems, type PendingItem } from '@/services/sync/pendingItems';

import { useSurveyorServices } from './useSurveyorServices';

/** Every change to the device database invalidates the queries under this key. */
export const DEVICE_QUERY_KEY = 'device';

function useDeviceQuery<Result>(
  key: (string | null)[],
  readResult: (connection: SqlConnection) => Promise<Result>,
  options?: { placeholderData: typeof keepPreviousData },
): UseQueryResult<Result> {
  const { storage } = useSurveyorServices();
  return useQuery<Result>({
    queryKey: [DEVICE_QUERY_KEY, storage.userId, ...key],
    // A read that a later change has cancelled must not delay the reads queued behind it.
    queryFn: ({ signal }) =>
      storage.database.runQuery((connection) =>
        signal.aborted ? Promise.reject(signal.reason) : readResult(connection),
      ),
    // The default mode pauses while the device is offline.
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
    ...options,
  });
}

export function useLocalSurveys(): UseQueryResult<LocalSurveySummary[]> {
  return useDeviceQuery(['surveys'], listLocalSurveys);
}

/** The data is null once the survey has left this device. */
export function useLocalSurvey(surveyId: string): UseQueryResult<LocalSurvey | null> {
  return useDeviceQuery(['survey', surveyId], (connection) => getLocalSurvey(connection, surveyId));
}

export function useLocalReferenceData(): UseQueryResult<ReferenceData> {
  return useDeviceQuery(['referenceData'], (connection) =>
    readSetting(connection, 'referenceData'),
  );
}

/** The data is null until the first sync after sign-in has finished. */
export function useLastSyncedAt(): UseQueryResult<string | null> {
  return useDeviceQuery(['lastSyncedAt'], (connection) => readSetting(connection, 'lastSyncedAt'));
}

/** Reads every pending op after each change, so mount it only while its screen has focus. */
export function usePendingItems(): UseQueryResult<PendingItem[]> {
  return useDeviceQuery(['pendingItems'], listPendingItems);
}

export function usePendingItemCount(): UseQueryResult<number> {
  return useDeviceQuery(['pendingItemCount'], async (connection) => {
    const counts = await countPendingWork(connection);
    return counts.reduce((total, { itemCount }) => total + itemCount, 0);
  });
}

export function useRateSetAvailability(
  pinnedRateSetId: string | null,
): UseQueryResult<RateSetAvailability> {
  return useDeviceQuery(['rateSet', pinnedRateSetId], (connection) =>
    getRateSetAvailability(connection, pinnedRateSetId),
  );
}

export function useRateSearch(rateSetId: string, query: string): UseQueryResult<RateSearchResult> {
  return useDeviceQuery(
    ['rateSearch', rateSetId, query],
    (connection) => searchRateItems(connection, rateSetId, query),
    { placeholderData: keepPreviousData },
  );
}
