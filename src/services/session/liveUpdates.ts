import type { LiveUpdate } from '@/api';
import { zLiveUpdate } from '@/api/zod.gen';
import type { AppDependencies } from '@/core/dependencies';
import type { Unsubscribe } from '@/core/device/sharedAdapters';
import { logError } from '@/core/logging/logError';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const BASE_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

interface LiveUpdateOptions {
  dependencies: Pick<AppDependencies, 'openSocket' | 'connectivity' | 'appLifecycle'>;
  url: string;
  token: string | null;
  onUpdate(topic: LiveUpdate['topic']): void;
  onUnauthenticated(): void;
}

/** Keeps one socket open while the app is online and in the foreground. */
export function connectLiveUpdates(options: LiveUpdateOptions): Unsubscribe {
  const { dependencies, url, token, onUpdate, onUnauthenticated } = options;
  const conditions = { isConnected: false, isForeground: true, isSubscribed: true };
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function handleMessage({ data }: MessageEvent): void {
    failureCount = 0;
    try {
      onUpdate(zLiveUpdate.parse(JSON.parse(data)).topic);
    } catch (error) {
      logError('handleMessage', error);
    }
  }

  function handleClose({ code }: CloseEvent): void {
    const delayMs = Math.min(BASE_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // The jitter spreads out the devices that a server restart disconnected together.
    reconnectTimer = setTimeout(openSocket, delayMs * (0.5 + Math.random() / 2));
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      onUnauthenticated();
    }
  }

  function openSocket(): void {
    socket = dependencies.openSocket(url);
    socket.onopen = token === null ? null : () => socket?.send(token);
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  function closeSocket(): void {
    clearTimeout(reconnectTimer);
    failureCount = 0;
    if (socket !== null) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function updateConditions(changes: Partial<typeof conditions>): void {
    const wasEnabled = Object.values(conditions).every(Boolean);
    Object.assign(conditions, changes);
    if (!Object.values(conditions).every(Boolean)) {
      closeSocket();
    } else if (!wasEnabled) {
      openSocket();
    }
  }

  const unsubscribeConnectivity = dependencies.connectivity.subscribe((isConnected) =>
    updateConditions({ isConnected }),
  );
  const unsubscribeLifecycle = dependencies.appLifecycle.subscribe((state) =>
    updateConditions({ isForeground: state === 'foreground' }),
  );

  return () => {
    unsubscribeConnectivity();
    unsubscribeLifecycle();
    updateConditions({ isSubscribed: false });
  };
}
