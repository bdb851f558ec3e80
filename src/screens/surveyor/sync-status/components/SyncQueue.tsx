import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { ListBody } from '@/components/layout/ScreenBody';
import { ConflictNotice } from '@/components/sync/ConflictNotice';
import { DiscardSurveyButton } from '@/components/sync/DiscardSurveyButton';
import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/CardSegment';
import { GroupHeader } from '@/components/ui/GroupHeader';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Stack } from '@/components/ui/Stack';
import { EmptyView } from '@/components/ui/StateViews';
import { splitAddress } from '@/domain/formatting';
import { useLocalSurveys, usePendingItems } from '@/hooks/surveyor/deviceQueries';
import { useManualSync } from '@/hooks/surveyor/useManualSync';
import { space, tones } from '@/theme/tokens';

import { buildSectionRows, type QueueRow } from '../queueRows';
import { FailedItemRow } from './FailedItemRow';
import { QueuedItemRow } from './QueuedItemRow';
import { SyncSummaryCard } from './SyncSummaryCard';

export function SyncQueue(): ReactElement {
  const itemsQuery = usePendingItems();
  const { data: surveys = [] } = useLocalSurveys();
  const sync = useManualSync();
  const items = itemsQuery.data ?? [];
  const failedItems = items.filter(({ state }) => state !== 'queued');
  const queuedItems = items.filter(({ state }) => state === 'queued');

  function renderFailureActions(surveyId: string): ReactElement {
    const survey = surveys.find(({ id }) => id === surveyId);
    return (
      <Stack gap="sm" style={styles.actions}>
        <Button label="Retry" icon="refresh" isBusy={sync.isSyncing} onPress={sync.startSync} />
        {survey && !survey.isVisible && <DiscardSurveyButton survey={survey} />}
      </Stack>
    );
  }

  function renderRow(row: QueueRow): ReactElement {
    if (row.kind === 'section') {
      return (
        <View style={styles.section}>
          <SectionHeading title={row.title} />
        </View>
      );
    }
    const { item, surveyTitle, isLastOfSurvey } = row;
    const hasFailed = item.state !== 'queued';
    return (
      <View style={surveyTitle !== null && styles.firstOfSurvey}>
        <CardSegment isFirst={surveyTitle !== null} isLast={isLastOfSurvey}>
          {surveyTitle !== null && <GroupHeader title={surveyTitle} />}
          {hasFailed ? <FailedItemRow item={item} /> : <QueuedItemRow item={item} />}
          {hasFailed && isLastOfSurvey && renderFailureActions(item.surveyId)}
        </CardSegment>
      </View>
    );
  }

  const summary = (
    <Stack>
      <SyncSummaryCard
        failedCount={failedItems.length}
        queuedCount={queuedItems.length}
        sync={sync}
      />
      {surveys
        .filter(({ conflictNotice }) => conflictNotice !== null)
        .map((survey) => (
          <ConflictNotice
            key={survey.id}
            survey={survey}
            title={`${splitAddress(survey.property.address).addressLine}:`}
          />
        ))}
      {items.length === 0 && (
        <EmptyView
          icon="check-all"
          tone="success"
          title="Nothing waiting to send"
          message="Work that you save offline is listed here until it reaches the office."
        />
      )}
    </Stack>
  );

  return (
    <ListBody
      hasGaps={false}
      data={[
        ...buildSectionRows('Failed', failedItems),
        ...buildSectionRows('Pending', queuedItems),
      ]}
      renderItem={({ item }) => renderRow(item)}
      refreshControl={
        <RefreshControl
          refreshing={sync.isSyncing}
          onRefresh={sync.startSync}
          colors={[tones.primary.main]}
        />
      }
      ListHeaderComponent={<QueryView query={itemsQuery}>{() => summary}</QueryView>}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: space.lg },
  firstOfSurvey: { paddingTop: space.md },
  actions: { padding: space.lg },
});
