import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/core/database/sqlConnection';

export function openUserDatabase(userId: string): Promise<SqlConnection> {
  return openDatabaseAsync(`gable-${userId}.db`);
}
