import type { PullResponse, UserProfile } from '@/api';
import { writeSettings } from '@/core/database/settingsTable';
import { logError } from '@/core/logging/logError';
import { classifyError, type RequestFailure } from '@/core/transport/requestFailure';

import { Backoff } from './backoff';
import { removeObsoleteData } from './cleanup';
import { pullSurveys } from './pull';
import { pushPendingOps } from './push';
import { downloadRateSets } from './rateDownload';
import { SerialTask } from './serialTask';
import type { SyncContext } from './syncContext';

/**
 * `scheduled` (the interval, a write, a live update) waits for a backoff delay before it sends.
 * `resumed` (reconnect, foreground, sign-in) ends the delay.
 * `manual` (Retry, pull to refresh) also runs when the device reports no connection.
 */
export type SyncTrigger = 'scheduled' | 'resumed' | 'manual';

interface SyncEngineOptions extends Omit<SyncContext, 'signal'> {
  uploadPhotos(context: SyncContext, options: { includeRejected: boolean }): Promise<void>;
  onUnauthorized(failure: RequestFailure): void;
  onUserPulled(user: UserProfile): void;
}

export class SyncEngine {
  isConnected = true;

  private readonly abortController = new AbortController();
  private readonly context: SyncContext;
  private readonly recordTask = new SerialTask<SyncTrigger>((triggers) =>
    this.syncRecords(triggers),
  );
  private readonly photoTask = new SerialTask<SyncTrigger>((triggers) => this.syncPhotos(triggers));
  private readonly pushBackoff = new Backoff(() => this.requestSync('scheduled'));
  private readonly pullBackoff = new Backoff(() => this.requestSync('scheduled'));
  private readonly uploadBackoff = new Backoff(() => this.photoTask.requestRun('scheduled'));
  private pushFailure: RequestFailure | null = null;

  constructor(private readonly options: SyncEngineOptions) {
    const { storage, client, syncStore } = options;
    this.context = { storage, client, syncStore, signal: this.abortController.signal };
  }

  /** Resolves once records are pushed and pulled; photos continue after that. Never rejects. */
  async requestSync(trigger: SyncTrigger): Promise<void> {
    await this.recordTask.requestRun(trigger);
    void this.photoTask.requestRun(trigger);
  }

  async waitUntilIdle(): Promise<void> {
    await this.recordTask.waitForRuns();
    await this.photoTask.waitForRuns();
  }

  async stop(): Promise<void> {
    this.abortController.abort();
    await this.waitUntilIdle();
    [this.pushBackoff, this.pullBackoff, this.uploadBackoff].forEach((backoff) =>
      backoff.cancelDelay(),
    );
  }

  private canRun(triggers: SyncTrigger[]): boolean {
    return !this.context.signal.aborted && (this.isConnected || triggers.includes('manual'));
  }

  private canSend(triggers: SyncTrigger[], backoff: Backoff): boolean {
    return !backoff.isWaiting || triggers.some((trigger) => trigger !== 'scheduled');
  }

  private async syncRecords(triggers: SyncTrigger[]): Promise<void> {
    if (!this.canRun(triggers)) {
      return;
    }
    const { storage, syncStore } = this.context;
    let firstPage: PullResponse | null = null;
    if (this.canSend(triggers, this.pushBackoff)) {
      syncStore.setState({ phase: 'pushing' });
      this.pushFailure = await this.runStep(this.pushBackoff, async () => {
        firstPage = await pushPendingOps(this.context, this.pushFailure !== null);
      });
    }
    syncStore.setState({ phase: 'pulling' });
    const pullFailure = await this.runStep(this.pullBackoff, () => this.downloadChanges(firstPage));
    const failureMessage = (this.pushFailure ?? pullFailure)?.message ?? null;
    syncStore.setState({ phase: 'idle', pullProgress: null, failureMessage });
    storage.notifyChanged('sync');
  }

  private async downloadChanges(firstPage: PullResponse | null): Promise<void> {
    const { storage } = this.context;
    this.options.onUserPulled(await pullSurveys(this.context, firstPage));
    await removeObsoleteData(storage);
    await downloadRateSets(this.context);
    if (this.pushFailure === null) {
      const lastSyncedAt = storage.getCurrentTime().toISOString();
      await storage.database.runQuery((connection) => writeSettings(connection, { lastSyncedAt }));
    }
  }

  private async syncPhotos(triggers: SyncTrigger[]): Promise<void> {
    if (this.canRun(triggers) && this.canSend(triggers, this.uploadBackoff)) {
      await this.runStep(this.uploadBackoff, () =>
        this.options.uploadPhotos(this.context, { includeRejected: triggers.includes('manual') }),
      );
    }
  }

  private async runStep(
    backoff: Backoff,
    step: () => Promise<void>,
  ): Promise<RequestFailure | null> {
    try {
      await step();
      backoff.recordSuccess();
      return null;
    } catch (error) {
      const failure = classifyError(error);
      if (failure.kind === 'local') {
        logError('Sync', error);
      }
      if (failure.kind === 'unauthorized' && !this.context.signal.aborted) {
        this.abortController.abort();
        this.options.onUnauthorized(failure);
      }
      backoff.recordFailure();
      return failure;
    }
  }
}
