import type { ReferenceData } from '@/api';

import type { SqlConnection } from './sqlConnection';

interface Settings {
  pullCursor: number;
  referenceData: ReferenceData;
  /** The active set at the last pull. It becomes activeRateSetId once it is stored whole. */
  serverRateSetId: string | null;
  activeRateSetId: string | null;
  recentRateCodes: string[];
  lastSyncedAt: string | null;
}

const DEFAULT_SETTINGS: Settings = {
  pullCursor: 0,
  referenceData: { elements: [], hazardCategories: [] },
  serverRateSetId: null,
  activeRateSetId: null,
  recentRateCodes: [],
  lastSyncedAt: null,
};

export async function readSetting<Key extends keyof Settings>(
  connection: SqlConnection,
  key: Key,
): Promise<Settings[Key]> {
  const [row] = await connection.getAllAsync<{ value: string }>(
    'SELECT value FROM settings WHERE key = ?',
    [key],
  );
  return row ? JSON.parse(row.value) : DEFAULT_SETTINGS[key];
}

export async function writeSettings(
  connection: SqlConnection,
  settings: Partial<Settings>,
): Promise<void> {
  for (const [key, value] of Object.entries(settings)) {
    await connection.runAsync('REPLACE INTO settings VALUES (?, ?)', [key, JSON.stringify(value)]);
  }
}
