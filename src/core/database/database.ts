import { SCHEMA_MIGRATIONS } from './schemaMigrations';
import type { SqlConnection } from './sqlConnection';

type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

/** Runs one task at a time: on expo-sqlite, any statement joins whichever transaction is open. */
export class Database {
  private lastTask: Promise<unknown> = Promise.resolve();

  private constructor(private readonly connection: SqlConnection) {}

  static async open(connection: SqlConnection, migrations = SCHEMA_MIGRATIONS): Promise<Database> {
    // synchronous = FULL keeps a committed write through a power loss.
    await connection.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
    );
    // A 16 MB page cache holds the rate set that each search scans.
    await connection.execAsync('PRAGMA cache_size = -16000');
    const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
    const storedVersion = row?.user_version ?? 0;
    if (storedVersion > migrations.length) {
      throw new Error(`user_version ${storedVersion} is newer than ${migrations.length}`);
    }

    const database = new Database(connection);
    for (let version = storedVersion; version < migrations.length; version++) {
      await database.runTransaction(() =>
        connection.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
      );
    }
    return database;
  }

  runQuery<Result>(task: DatabaseTask<Result>): Promise<Result> {
    const result = this.lastTask.then(() => task(this.connection));
    this.lastTask = Promise.allSettled([result]);
    return result;
  }

  runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return this.runQuery(async (connection) => {
      await connection.execAsync('BEGIN IMMEDIATE');
      try {
        const result = await task(connection);
        await connection.execAsync('COMMIT');
        return result;
      } catch (error) {
        // SQLite has already rolled back after some errors, such as a full disk.
        await Promise.allSettled([connection.execAsync('ROLLBACK')]);
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.runQuery((connection) => connection.closeAsync());
  }
}
