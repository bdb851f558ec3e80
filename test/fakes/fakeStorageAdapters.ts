import { randomUUID } from 'node:crypto';

import type { Database as SqlJsDatabase } from 'sql.js';

import { FakePhotoFileStore } from './fakePhotoFileStore';
import { createSqlJsConnection, createSqlJsDatabase } from './sqlJsConnection';
import type { TestNetwork } from '../device/testNetwork';

/** The capture adapters that store data. Each user's data outlives the services that open it. */
export function createFakeStorageAdapters(network: TestNetwork) {
  const databases: Record<string, SqlJsDatabase> = {};
  const photoStores: Record<string, FakePhotoFileStore> = {};
  return {
    openDatabase: async (userId: string) =>
      createSqlJsConnection((databases[userId] ??= await createSqlJsDatabase())),
    createPhotoFileStore: (userId: string) =>
      (photoStores[userId] ??= new FakePhotoFileStore(network)),
    generateId: (): string => randomUUID(),
    acquireWakeLock: () => () => {},
    freeDatabases: () => Object.values(databases).forEach((database) => database.close()),
  };
}
