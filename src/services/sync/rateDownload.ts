import { listRateItems } from '@/api';
import { deleteRateSetsExcept, insertRateSet, selectRateSets } from '@/core/database/rateTables';
import { readSetting, writeSettings } from '@/core/database/settingsTable';
import type { SqlConnection } from '@/core/database/sqlConnection';
import { updateFallbackRateSet } from '@/core/database/surveyTable';
import { listLocalSurveys } from '@/services/survey-records/surveyQueries';

import type { SyncContext } from './syncContext';

const DOWNLOAD_TIMEOUT_MS = 120_000;

async function downloadRateSet(context: SyncContext, id: string): Promise<void> {
  const { storage, client, syncStore, signal } = context;
  const storedSets = await storage.database.runQuery(selectRateSets);
  if (storedSets.some((rateSet) => rateSet.id === id)) {
    return;
  }
  syncStore.setState({ phase: 'downloading_rates', rateDownloadByteCount: 0 });
  const { data } = await listRateItems({
    client,
    signal,
    path: { id },
    timeout: DOWNLOAD_TIMEOUT_MS,
    onDownloadProgress: ({ loaded }) => syncStore.setState({ rateDownloadByteCount: loaded }),
  });
  await storage.database.runTransaction((connection) =>
    insertRateSet(connection, data.rateSet, data.items),
  );
}

/** Deletes the sets that are no longer needed, and returns the ids of those that are. */
async function activateRateSet(
  connection: SqlConnection,
  activeRateSetId: string | null,
): Promise<string[]> {
  const surveys = (await listLocalSurveys(connection)).filter(
    ({ status }) => status !== 'approved',
  );
  const unpinnedIds = surveys
    .filter(({ startedAt, rateSetId }) => startedAt !== null && rateSetId === null)
    .map(({ id }) => id);
  const rateSetIds = new Set([activeRateSetId, ...surveys.map(({ rateSetId }) => rateSetId)]);
  const requiredIds = [...rateSetIds].filter((id) => id !== null);

  await writeSettings(connection, { activeRateSetId });
  await updateFallbackRateSet(connection, unpinnedIds, activeRateSetId);
  await deleteRateSetsExcept(connection, requiredIds);
  return requiredIds;
}

/** Leaves the device with the active set and each set that an unapproved survey uses. */
export async function downloadRateSets(context: SyncContext): Promise<void> {
  const { database } = context.storage;
  const activeId = await database.runQuery((connection) =>
    readSetting(connection, 'serverRateSetId'),
  );
  if (activeId !== null) {
    await downloadRateSet(context, activeId);
  }
  const requiredIds = await database.runTransaction((connection) =>
    activateRateSet(connection, activeId),
  );
  for (const id of requiredIds) {
    await downloadRateSet(context, id);
  }
}
