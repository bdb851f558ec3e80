import { pullChanges, type PullResponse, type UserProfile } from '@/api';
import { readSetting, writeSettings } from '@/core/database/settingsTable';
import type { SqlConnection } from '@/core/database/sqlConnection';
import { updateSurveyVisibility, upsertServerCopy } from '@/core/database/surveyTable';

import type { SyncContext } from './syncContext';

async function storePage(connection: SqlConnection, page: PullResponse): Promise<void> {
  for (const survey of page.surveys) {
    await upsertServerCopy(connection, survey);
  }
  await updateSurveyVisibility(connection, page.visibleSurveyIds);
  await writeSettings(connection, {
    pullCursor: page.cursor,
    referenceData: page.referenceData,
    serverRateSetId: page.activeRateSetId,
  });
}

/** Stores every changed survey, and returns the surveyor's current profile. */
export async function pullSurveys(
  { storage, client, syncStore, signal }: SyncContext,
  firstPage: PullResponse | null,
): Promise<UserProfile> {
  const { database } = storage;
  async function fetchPage(): Promise<PullResponse> {
    const since = await database.runQuery((connection) => readSetting(connection, 'pullCursor'));
    return (await pullChanges({ client, signal, query: { since } })).data;
  }

  let completedCount = 0;
  let page = firstPage ?? (await fetchPage());
  while (true) {
    await database.runTransaction((connection) => storePage(connection, page));
    storage.notifyChanged('sync');
    if (!page.hasMore) {
      return page.user;
    }
    completedCount += page.surveys.length;
    syncStore.setState({
      pullProgress: { completedCount, totalCount: page.visibleSurveyIds.length },
    });
    page = await fetchPage();
  }
}
