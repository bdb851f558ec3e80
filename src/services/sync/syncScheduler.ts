import type { AppLifecycle, Connectivity, Unsubscribe } from '@/core/device/sharedAdapters';

import type { SyncEngine } from './syncEngine';

const SYNC_INTERVAL_MS = 5 * 60_000;
const WRITE_SYNC_DELAY_MS = 3_000;

interface TriggerSources {
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  subscribeToUpdates(listener: () => void): Unsubscribe;
}

/** Decides when the engine runs without the surveyor asking. */
export class SyncScheduler {
  private subscriptions: Unsubscribe[] = [];
  private interval: ReturnType<typeof setInterval> | undefined;
  private writeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly engine: SyncEngine) {}

  start({ connectivity, appLifecycle, subscribeToUpdates }: TriggerSources): void {
    const { engine } = this;
    this.interval = setInterval(() => engine.requestSync('scheduled'), SYNC_INTERVAL_MS);
    this.subscriptions = [
      connectivity.subscribe((isConnected) => {
        const hasReconnected = isConnected && !engine.isConnected;
        engine.isConnected = isConnected;
        if (hasReconnected) {
          void engine.requestSync('resumed');
        }
      }),
      // Leaving the foreground also syncs, because the write timer does not run in the background.
      appLifecycle.subscribe((state) =>
        engine.requestSync(state === 'foreground' ? 'resumed' : 'scheduled'),
      ),
      subscribeToUpdates(() => engine.requestSync('scheduled')),
    ];
    void engine.requestSync('resumed');
  }

  /** A later write does not restart the timer, so continuous work still syncs. */
  scheduleAfterWrite(): void {
    if (this.interval === undefined) {
      return;
    }
    this.writeTimer ??= setTimeout(() => {
      this.writeTimer = undefined;
      void this.engine.requestSync('scheduled');
    }, WRITE_SYNC_DELAY_MS);
  }

  stop(): void {
    clearInterval(this.interval);
    clearTimeout(this.writeTimer);
    this.interval = undefined;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }
}
