import type { AxiosAdapter } from 'axios';

import type { AppDependencies } from '@/core/dependencies';
import type { PickedFile } from '@/core/device/sharedAdapters';
import { createApiClient } from '@/core/transport/apiClient';

type LifecycleState = 'foreground' | 'background';

class FakeSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly send = jest.fn();
  readonly close = jest.fn();

  constructor(readonly url: string) {}
}

/** The adapters that every entry point supplies, with controls for the test. */
export function createFakeDependencies(adapter: AxiosAdapter) {
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  const lifecycleListeners = new Set<(state: LifecycleState) => void>();
  const sockets: FakeSocket[] = [];
  let storedSession: string | null = null;
  let isConnected = true;

  const dependencies = {
    createApiClient: (token) => createApiClient({ apiUrl: 'https://gable.test', token, adapter }),
    openSocket: jest.fn().mockImplementation((url: string) => {
      sockets.push(new FakeSocket(url));
      return sockets.at(-1);
    }),
    sessionStorage: {
      transport: 'token' as 'token' | 'cookie',
      readSession: jest.fn(async () => storedSession),
      writeSession: jest.fn(async (serializedSession: string) => {
        storedSession = serializedSession;
      }),
      deleteSession: jest.fn(async () => {
        storedSession = null;
      }),
    },
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isConnected);
        return () => void connectivityListeners.delete(listener);
      },
    },
    appLifecycle: {
      subscribe(listener) {
        lifecycleListeners.add(listener);
        return () => void lifecycleListeners.delete(listener);
      },
    },
    documentPicker: { pickSpreadsheet: jest.fn(async (): Promise<PickedFile | null> => null) },
    fileExporter: {
      exportRemoteCsv: jest.fn().mockResolvedValue(undefined),
      exportCsvText: jest.fn().mockResolvedValue(undefined),
      exportReport: jest.fn().mockResolvedValue(undefined),
    },
  } satisfies AppDependencies;

  return {
    ...dependencies,
    /** Every socket that the app has opened, oldest first. */
    sockets,
    setConnected(value: boolean) {
      isConnected = value;
      connectivityListeners.forEach((listener) => listener(value));
    },
    setLifecycleState(state: LifecycleState) {
      lifecycleListeners.forEach((listener) => listener(state));
    },
    sendLiveUpdate(topic: string) {
      sockets.at(-1)?.onmessage?.({ data: JSON.stringify({ topic }) });
    },
  };
}

export type FakeDependencies = ReturnType<typeof createFakeDependencies>;
