import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { describeReceivedBytes } from '@/components/sync/downloadText';
import { LiveText } from '@/components/ui/LiveText';
import { EmptyView } from '@/components/ui/StateViews';
import { useSurveyorServices, useSyncActivity } from '@/hooks/surveyor/useSurveyorServices';
import { tones } from '@/theme/tokens';

export function RateDownloadView(): ReactElement {
  const { syncEngine } = useSurveyorServices();
  const phase = useSyncActivity((activity) => activity.phase);
  const byteCount = useSyncActivity((activity) => activity.rateDownloadByteCount);
  const failureMessage = useSyncActivity((activity) => activity.failureMessage);

  if (phase === 'downloading_rates') {
    return (
      <EmptyView
        icon="cloud-download-outline"
        title="Downloading the schedule of rates"
        message={`${describeReceivedBytes(byteCount)} Search opens when it finishes, and then works with no signal.`}
      >
        <ActivityIndicator aria-label="Downloading" color={tones.primary.main} />
      </EmptyView>
    );
  }
  return (
    <EmptyView
      icon="cloud-download-outline"
      title="The rates are not on this phone yet"
      message="Connect once to download them. After that, pricing works with no signal."
      action={{
        label: 'Download rates',
        isBusy: phase !== 'idle',
        onPress: () => syncEngine.requestSync('manual'),
      }}
    >
      {failureMessage !== null && (
        <LiveText role="alert" tone="error" align="center">
          {failureMessage}
        </LiveText>
      )}
    </EmptyView>
  );
}
