import {
  type RateSearchResult,
  selectMatchingRateItems,
  selectRateItemsByCode,
  selectRateSets,
  type StoredRateSet,
} from '@/core/database/rateTables';
import { readSetting, writeSettings } from '@/core/database/settingsTable';
import type { SqlConnection } from '@/core/database/sqlConnection';

const MAX_RECENT_CODE_COUNT = 20;

export type RateSetAvailability =
  { kind: 'ready'; rateSet: StoredRateSet } | { kind: 'not_downloaded' } | { kind: 'none_active' };

/** A survey with no `pinnedRateSetId` yet prices against the active set. */
export async function resolveRateSetId(
  connection: SqlConnection,
  pinnedRateSetId: string | null,
): Promise<string | null> {
  return pinnedRateSetId ?? readSetting(connection, 'activeRateSetId');
}

export async function getRateSetAvailability(
  connection: SqlConnection,
  pinnedRateSetId: string | null,
): Promise<RateSetAvailability> {
  const rateSetId = await resolveRateSetId(connection, pinnedRateSetId);
  const rateSet = (await selectRateSets(connection)).find(({ id }) => id === rateSetId);
  if (rateSet) {
    return { kind: 'ready', rateSet };
  }
  const expectedId = rateSetId ?? (await readSetting(connection, 'serverRateSetId'));
  return { kind: expectedId === null ? 'none_active' : 'not_downloaded' };
}

/** A blank `query` returns the recently used items. */
export async function searchRateItems(
  connection: SqlConnection,
  rateSetId: string,
  query: string,
): Promise<RateSearchResult> {
  if (query.trim() !== '') {
    return selectMatchingRateItems(connection, rateSetId, query);
  }
  const recentCodes = await readSetting(connection, 'recentRateCodes');
  const items = await selectRateItemsByCode(connection, rateSetId, recentCodes);
  return { items, matchCount: items.length };
}

export async function recordRateUsage(connection: SqlConnection, code: string): Promise<void> {
  const codes = new Set([code, ...(await readSetting(connection, 'recentRateCodes'))]);
  await writeSettings(connection, { recentRateCodes: [...codes].slice(0, MAX_RECENT_CODE_COUNT) });
}
