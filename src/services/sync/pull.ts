import { pullChanges, type PullResponse, type UserProfile } from '@/api';
import { readSetting, writeSettings } from '@/core/database/settingsTable';
import type { SqlConnection } from '@/core/database/sqlConnection';
import { updateSurveyVisibility, upsertServerCopy } from '@/core/database/surveyTable';

import type { SyncContext } from './syncContext';

export async function storePage(connection: SqlConnection, page: PullResponse): Promise<void> {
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

/** Stores every page after `storedPage`, and returns the surveyor's current profile. */
export async function pullSurveys(
  { storage, client, syncStore, signal }: SyncContext,
  storedPage: PullResponse | null,
): Promise<UserProfile> {
  const { database } = storage;
  async function pullPage(): Promise<PullResponse> {
    const since = await database.runQuery((connection) => readSetting(connection, 'pullCursor'));
    const { data } = await pullChanges({ client, signal, query: { since } });
    await database.runTransaction((connection) => storePage(connection, data));
    storage.notifyChanged('sync');
    return data;
  }

  let completedCount = 0;
  let page = storedPage ?? (await pullPage());
  while (page.hasMore) {
    completedCount += page.surveys.length;
    syncStore.setState({
      pullProgress: { completedCount, totalCount: page.visibleSurveyIds.length },
    });
    page = await pullPage();
  }
  return page.user;
}
