import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { describeReceivedBytes } from '@/components/sync/downloadText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useLastSyncedAt } from '@/hooks/surveyor/deviceQueries';
import { useSyncActivity } from '@/hooks/surveyor/useSurveyorServices';
import { tones } from '@/theme/tokens';

/** Shown for the first download and other long ones, and not for a routine sync. */
export function DownloadProgress(): ReactElement | null {
  const phase = useSyncActivity((activity) => activity.phase);
  const progress = useSyncActivity((activity) => activity.pullProgress);
  const byteCount = useSyncActivity((activity) => activity.rateDownloadByteCount);
  const isFirstDownload = useLastSyncedAt().data === null && phase !== 'idle';
  const isRateDownload = phase === 'downloading_rates';
  if (!isFirstDownload && !isRateDownload && progress === null) {
    return null;
  }

  return (
    <Card>
      <Row gap="md" aria-live="polite">
        <ActivityIndicator aria-hidden color={tones.primary.main} />
        <Stack flex={1} gap="none">
          <Text variant="label">
            {isRateDownload ? 'Downloading the schedule of rates' : 'Downloading your surveys'}
          </Text>
          <Text tone="neutral">
            {isRateDownload && `${describeReceivedBytes(byteCount)} `}Stay connected until this
            finishes.
          </Text>
        </Stack>
      </Row>
      {progress && !isRateDownload && (
        <ProgressBar
          label="Surveys downloaded"
          value={progress.completedCount}
          max={progress.totalCount}
        />
      )}
    </Card>
  );
}
