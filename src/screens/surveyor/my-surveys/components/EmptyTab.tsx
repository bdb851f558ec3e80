import type { ReactElement } from 'react';

import { CardsSkeleton } from '@/components/ui/Skeleton';
import { EmptyView } from '@/components/ui/StateViews';
import type { SurveyTab } from '@/domain/surveyTabs';
import { useLastSyncedAt } from '@/hooks/surveyor/deviceQueries';
import type { ManualSync } from '@/hooks/surveyor/useManualSync';
import { useSyncActivity } from '@/hooks/surveyor/useSurveyorServices';
import { useIsConnected } from '@/hooks/useIsConnected';
import { STATUS_APPEARANCE } from '@/theme/appearance';

interface EmptyTabProps {
  tab: SurveyTab;
  sync: ManualSync;
}

export function EmptyTab({ tab, sync }: EmptyTabProps): ReactElement {
  const { data: lastSyncedAt } = useLastSyncedAt();
  const failureMessage = useSyncActivity((activity) => activity.failureMessage);
  const isConnected = useIsConnected();
  const syncAction = { icon: 'refresh', isBusy: sync.isSyncing, onPress: sync.startSync } as const;

  if (lastSyncedAt === null && (failureMessage !== null || !isConnected)) {
    return (
      <EmptyView
        icon="cloud-off-outline"
        tone="warning"
        title="Your surveys have not downloaded yet"
        message={failureMessage ?? 'Connect to the internet once. After that you can work offline.'}
        action={{ ...syncAction, label: 'Retry' }}
      />
    );
  }
  if (!lastSyncedAt) {
    return <CardsSkeleton />;
  }
  switch (tab) {
    case 'toDo':
      return (
        <EmptyView
          {...STATUS_APPEARANCE.assigned}
          title="No surveys assigned."
          message="New surveys appear here when your administrator assigns them."
          action={{ ...syncAction, label: 'Refresh', variant: 'outlined' }}
        />
      );
    case 'inProgress':
      return (
        <EmptyView
          {...STATUS_APPEARANCE.in_progress}
          title="No surveys in progress"
          message="Start one from To do."
        />
      );
    case 'completed':
      return (
        <EmptyView
          {...STATUS_APPEARANCE.completed}
          title="No completed surveys"
          message="A survey stays here until 30 days after it is approved."
        />
      );
  }
}
