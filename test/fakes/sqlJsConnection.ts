import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/core/database/sqlConnection';

export async function createSqlJsDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database();
}

/** Closing the connection keeps `database`, as closing a file does, so a test can reopen it. */
export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      statement.free();
      return rows;
    },
    async closeAsync() {},
  };
}
