import type { Client } from '@/api/client';

import type {
  AppLifecycle,
  Connectivity,
  DocumentPicker,
  FileExporter,
  SessionStorage,
} from './device/sharedAdapters';

/** What every entry point supplies. An entry with capture also passes CaptureAdapters. */
export interface AppDependencies {
  /** `token` is null before sign-in and for a cookie session. */
  createApiClient(token: string | null): Client;
  openSocket(url: string): WebSocket;
  sessionStorage: SessionStorage;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  documentPicker: DocumentPicker;
  fileExporter: FileExporter;
}
