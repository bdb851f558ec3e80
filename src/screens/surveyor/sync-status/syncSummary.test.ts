import { createSyncStore } from '@/services/sync/syncStore';

import { describeSyncStatus, formatLastSynced } from './syncSummary';

const IDLE_STATUS = {
  ...createSyncStore().getState(),
  isConnected: true,
  failedCount: 0,
  queuedCount: 0,
};

describe('describeSyncStatus', () => {
  it.each([
    ['Everything is synced', {}],
    ['All your work has been sent', { isConnected: false }],
    [
      '2 items waiting to send',
      { queuedCount: 2, isConnected: false, failureMessage: 'Timed out' },
    ],
    ["Can't reach the server", { failureMessage: "Can't reach the server" }],
    ['1 item could not be sent', { failedCount: 1, queuedCount: 3 }],
    ['Sending your work', { phase: 'pushing', queuedCount: 1 }],
    ['Sending photos, 9 of 12', { uploadProgress: { completedCount: 9, totalCount: 12 } }],
    ['Downloading the schedule of rates', { phase: 'downloading_rates' }],
  ])('returns the title %j for %j', (expectedTitle, changes) => {
    expect(describeSyncStatus({ ...IDLE_STATUS, ...changes }).title).toBe(expectedTitle);
  });
});

describe('formatLastSynced', () => {
  it.each([
    ['2027-01-12T09:12:00', 'Last synced today at 09:12'],
    ['2027-01-11T23:50:00', 'Last synced yesterday at 23:50'],
    ['2027-01-04T08:05:00', 'Last synced 4 Jan at 08:05'],
    [null, 'Not synced yet'],
  ])('formats %j as %j', (lastSyncedAt, expected) => {
    expect(formatLastSynced(lastSyncedAt, new Date('2027-01-12T10:00:00'))).toBe(expected);
  });
});
