import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LiveText } from '@/components/ui/LiveText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useLastSyncedAt } from '@/hooks/surveyor/deviceQueries';
import type { ManualSync } from '@/hooks/surveyor/useManualSync';
import { useSyncActivity } from '@/hooks/surveyor/useSurveyorServices';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsConnected } from '@/hooks/useIsConnected';
import { tones } from '@/theme/tokens';

import { describeSyncStatus, formatLastSynced } from '../syncSummary';

interface SyncSummaryCardProps {
  failedCount: number;
  queuedCount: number;
  sync: ManualSync;
}

export function SyncSummaryCard({
  failedCount,
  queuedCount,
  sync,
}: SyncSummaryCardProps): ReactElement {
  const activity = useSyncActivity((state) => state);
  const isConnected = useIsConnected();
  const currentTime = useCurrentTime();
  const { data: lastSyncedAt = null } = useLastSyncedAt();
  const { icon, tone, title, hint, progress } = describeSyncStatus({
    ...activity,
    isConnected,
    failedCount,
    queuedCount,
  });

  return (
    <Card>
      <Row gap="md">
        <Icon name={icon} size={32} color={tones[tone].main} />
        <Stack flex={1} gap="none">
          <LiveText variant="heading">{title}</LiveText>
          <Text tone="neutral">{formatLastSynced(lastSyncedAt, currentTime)}</Text>
        </Stack>
      </Row>
      {progress && (
        <ProgressBar label={title} value={progress.completedCount} max={progress.totalCount} />
      )}
      {hint !== undefined && <Text tone="neutral">{hint}</Text>}
      {!progress && (
        <Button
          label="Sync now"
          variant="outlined"
          icon="sync"
          isBusy={sync.isSyncing}
          onPress={sync.startSync}
        />
      )}
    </Card>
  );
}
