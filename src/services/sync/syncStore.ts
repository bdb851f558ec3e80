import { createStore, type StoreApi } from 'zustand';

export interface TransferProgress {
  completedCount: number;
  totalCount: number;
}

export interface SyncActivity {
  phase: 'idle' | 'pushing' | 'pulling' | 'downloading_rates';
  /** Surveys stored so far, during a pull of several pages. */
  pullProgress: TransferProgress | null;
  /** Null when no photo is uploading. Uploads run alongside any phase. */
  uploadProgress: TransferProgress | null;
  uploadingPhotoIds: string[];
  /** Why the latest run failed, in the user's words. Null after a run that succeeded. */
  failureMessage: string | null;
}

export type SyncStore = StoreApi<SyncActivity>;

export function createSyncStore(): SyncStore {
  return createStore<SyncActivity>(() => ({
    phase: 'idle',
    pullProgress: null,
    uploadProgress: null,
    uploadingPhotoIds: [],
    failureMessage: null,
  }));
}
