import { differenceInCalendarDays, parseISO } from 'date-fns';

import { describeReceivedBytes } from '@/components/sync/downloadText';
import type { IconName } from '@/components/ui/Icon';
import { formatCount, formatDate } from '@/domain/formatting';
import type { SyncActivity, TransferProgress } from '@/services/sync/syncStore';
import type { Tone } from '@/theme/tokens';

interface SyncSummary {
  icon: IconName;
  tone: Tone;
  title: string;
  hint?: string;
  progress?: TransferProgress | null;
}

interface SyncStatus extends SyncActivity {
  isConnected: boolean;
  failedCount: number;
  queuedCount: number;
}

function describeTransfer({
  phase,
  uploadProgress,
  pullProgress,
  rateDownloadByteCount,
  queuedCount,
}: SyncStatus): SyncSummary | null {
  const upload = {
    icon: 'cloud-upload',
    tone: 'primary',
    hint: 'Keep Gable open until this finishes.',
  } as const;
  const download = { ...upload, icon: 'cloud-download' } as const;
  if (uploadProgress) {
    const { completedCount, totalCount } = uploadProgress;
    return {
      ...upload,
      title: `Sending photos, ${completedCount} of ${totalCount}`,
      progress: uploadProgress,
    };
  }
  if (phase === 'downloading_rates') {
    return {
      ...download,
      title: 'Downloading the schedule of rates',
      hint: `${describeReceivedBytes(rateDownloadByteCount)} ${download.hint}`,
    };
  }
  if (pullProgress) {
    return { ...download, title: 'Downloading your surveys', progress: pullProgress };
  }
  return phase === 'pushing' && queuedCount > 0 ? { ...upload, title: 'Sending your work' } : null;
}

function describeQueue({
  failedCount,
  queuedCount,
  isConnected,
  failureMessage,
}: SyncStatus): SyncSummary {
  if (failedCount > 0) {
    return {
      icon: 'cloud-alert',
      tone: 'error',
      title: `${formatCount(failedCount, 'item')} could not be sent`,
      hint: 'Your work stays on this phone until it is sent or you discard it.',
    };
  }
  if (isConnected && failureMessage !== null) {
    return {
      icon: 'cloud-off-outline',
      tone: 'warning',
      title: failureMessage,
      hint: 'Gable keeps trying. Your work is saved on this phone.',
    };
  }
  if (queuedCount > 0) {
    return {
      icon: 'cloud-clock',
      tone: 'warning',
      title: `${formatCount(queuedCount, 'item')} waiting to send`,
      hint: isConnected
        ? 'Sending starts automatically.'
        : 'Sending starts when you are back online.',
    };
  }
  return {
    icon: 'cloud-check',
    tone: 'success',
    title: isConnected ? 'Everything is synced' : 'All your work has been sent',
  };
}

export function describeSyncStatus(status: SyncStatus): SyncSummary {
  return describeTransfer(status) ?? describeQueue(status);
}

export function formatLastSynced(lastSyncedAt: string | null, currentTime: Date): string {
  if (lastSyncedAt === null) {
    return 'Not synced yet';
  }
  const elapsedDayCount = differenceInCalendarDays(currentTime, parseISO(lastSyncedAt));
  const day = ['today', 'yesterday'][elapsedDayCount] ?? formatDate(lastSyncedAt, 'dayMonth');
  return `Last synced ${day} at ${formatDate(lastSyncedAt, 'time')}`;
}
