import { createStore, type StoreApi } from 'zustand';

export interface TransferProgress {
  completedCount: number;
  totalCount: number;
}

export interface SyncActivity {
  phase: 'idle' | 'pushing' | 'pulling' | 'downloading_rates';
  /** Surveys stored so far, during a pull of several pages. */
  pullProgress: TransferProgress | null;
  /** Bytes received so far in `downloading_rates`. A compressed response has no known total. */
  rateDownloadByteCount: number;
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
    rateDownloadByteCount: 0,
    uploadProgress: null,
    uploadingPhotoIds: [],
    failureMessage: null,
  }));
}
