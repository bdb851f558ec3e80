import { Database } from '@/core/database/database';
import type { CaptureAdapters } from '@/core/device/captureAdapters';
import type { AppLifecycle, Connectivity } from '@/core/device/sharedAdapters';
import { uploadPendingPhotos } from '@/services/photos/uploadQueue';
import type { SessionConnection } from '@/services/session/activeSession';
import { purgeSyncedData } from '@/services/sync/cleanup';
import { SyncEngine } from '@/services/sync/syncEngine';
import { SyncScheduler } from '@/services/sync/syncScheduler';
import { createSyncStore, type SyncStore } from '@/services/sync/syncStore';

import type { DeviceStorage } from './deviceStorage';

export interface SurveyorServices {
  storage: DeviceStorage;
  capture: CaptureAdapters;
  syncEngine: SyncEngine;
  syncStore: SyncStore;
  /** Syncs now, and on each later trigger until `close`. */
  startAutomaticSync(sources: { connectivity: Connectivity; appLifecycle: AppLifecycle }): void;
  /** Also purges synced data when the session has ended. */
  close(): Promise<void>;
}

interface SurveyorServiceOptions {
  userId: string;
  connection: SessionConnection;
  capture: CaptureAdapters;
  getCurrentTime(): Date;
  onDataChanged(): void;
}

export async function openSurveyorServices({
  userId,
  connection,
  capture,
  getCurrentTime,
  onDataChanged,
}: SurveyorServiceOptions): Promise<SurveyorServices> {
  const storage: DeviceStorage = {
    userId,
    database: await Database.open(await capture.openDatabase(userId)),
    photoFiles: capture.createPhotoFileStore(userId),
    generateId: capture.generateId,
    getCurrentTime,
    notifyChanged(source) {
      onDataChanged();
      if (source === 'surveyor') {
        scheduler.scheduleAfterWrite();
      }
    },
  };
  const syncStore = createSyncStore();
  const syncEngine = new SyncEngine({
    storage,
    syncStore,
    client: connection.client,
    onUnauthorized: connection.expireSession,
    onUserPulled: connection.updateUser,
    uploadPhotos: (context, { includeRejected }) =>
      uploadPendingPhotos(context, {
        includeRejected,
        authHeaders: connection.authHeaders,
        acquireWakeLock: capture.acquireWakeLock,
      }),
  });
  const scheduler = new SyncScheduler(syncEngine);

  return {
    storage,
    capture,
    syncEngine,
    syncStore,
    startAutomaticSync: (sources) =>
      scheduler.start({ ...sources, subscribeToUpdates: connection.subscribeToUpdates }),
    async close() {
      scheduler.stop();
      await syncEngine.stop();
      if (connection.hasEnded()) {
        await purgeSyncedData(storage);
      }
      await storage.database.close();
    },
  };
}
