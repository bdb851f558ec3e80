import type { Client } from '@/api/client';
import type { DeviceStorage } from '@/services/surveyor/deviceStorage';

import type { SyncStore } from './syncStore';

export interface SyncContext {
  storage: DeviceStorage;
  client: Client;
  syncStore: SyncStore;
  /** Aborts every request when the engine stops. */
  signal: AbortSignal;
}
