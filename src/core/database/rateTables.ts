import type { RateItemSummary } from '@/api';
import { buildRateSearchTerms, buildRateSearchText, normalizeRateCode } from '@/domain/rateSearch';

import type { SqlConnection } from './sqlConnection';

const MAX_RESULT_COUNT = 100;
const MAX_QUERY_WORD_COUNT = 20;
const IN_RATE_SET = 'set_index = (SELECT set_index FROM rate_sets WHERE id = ?)';

export interface StoredRateSet {
  id: string;
  name: string;
}

export interface RateSearchResult {
  items: RateItemSummary[];
  /** Can exceed the number of `items`. */
  matchCount: number;
}

export function selectRateSets(connection: SqlConnection): Promise<StoredRateSet[]> {
  return connection.getAllAsync('SELECT id, name FROM rate_sets', []);
}

export async function insertRateSet(
  connection: SqlConnection,
  { id, name }: StoredRateSet,
  items: RateItemSummary[],
): Promise<void> {
  const rows = items.map((item) => [normalizeRateCode(item.code), buildRateSearchText(item), item]);
  await connection.runAsync('INSERT INTO rate_sets (id, name) VALUES (?, ?)', [id, name]);
  await connection.runAsync(
    `INSERT INTO rate_items
     SELECT (SELECT set_index FROM rate_sets WHERE id = ?), key, value ->> 0, value ->> 1, value -> 2
     FROM json_each(?)`,
    [id, JSON.stringify(rows)],
  );
}

export async function deleteRateSetsExcept(
  connection: SqlConnection,
  retainedIds: string[],
): Promise<void> {
  await connection.runAsync(
    'DELETE FROM rate_sets WHERE id NOT IN (SELECT value FROM json_each(?))',
    [JSON.stringify(retainedIds)],
  );
}

export async function selectMatchingRateItems(
  connection: SqlConnection,
  rateSetId: string,
  query: string,
): Promise<RateSearchResult> {
  const code = normalizeRateCode(query);
  const termGroups = buildRateSearchTerms(query).slice(0, MAX_QUERY_WORD_COUNT);
  const wordConditions = termGroups.map(
    (terms) => `(${terms.map(() => 'instr(search_text, ?)').join(' OR ')})`,
  );
  const rows = await connection.getAllAsync<{ item: string; matchCount: number }>(
    `WITH matches AS MATERIALIZED (
       SELECT set_index, item_index, normalized_code = ? AS is_exact FROM rate_items
       WHERE ${IN_RATE_SET} AND (is_exact OR ${wordConditions.join(' AND ') || 'false'})
     )
     SELECT item, (SELECT count(*) FROM matches) AS matchCount
     FROM (SELECT * FROM matches ORDER BY is_exact DESC, item_index LIMIT ${MAX_RESULT_COUNT})
     JOIN rate_items USING (set_index, item_index)
     ORDER BY is_exact DESC, item_index`,
    [code, rateSetId, ...termGroups.flat()],
  );
  return { items: rows.map((row) => JSON.parse(row.item)), matchCount: rows[0]?.matchCount ?? 0 };
}

/** Returns the items in the order of `codes`, omitting a code that the set lacks. */
export async function selectRateItemsByCode(
  connection: SqlConnection,
  rateSetId: string,
  codes: string[],
): Promise<RateItemSummary[]> {
  const rows = await connection.getAllAsync<{ item: string }>(
    `SELECT item FROM rate_items
     WHERE ${IN_RATE_SET} AND normalized_code IN (SELECT value FROM json_each(?))`,
    [rateSetId, JSON.stringify(codes.map(normalizeRateCode))],
  );
  const items: RateItemSummary[] = rows.map((row) => JSON.parse(row.item));
  return codes.flatMap((code) => items.filter((item) => item.code === code));
}
