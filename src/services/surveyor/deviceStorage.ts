import type { Database } from '@/core/database/database';
import type { PhotoFileStore } from '@/core/device/captureAdapters';

/** One surveyor's data on this device. Every offline use case takes it as its first parameter. */
export interface DeviceStorage {
  userId: string;
  database: Database;
  photoFiles: PhotoFileStore;
  generateId(): string;
  getCurrentTime(): Date;
  /** Refreshes the screens. A `surveyor` change also schedules a sync. */
  notifyChanged(source: 'surveyor' | 'draft' | 'sync'): void;
}
