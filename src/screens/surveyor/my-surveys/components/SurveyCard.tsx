import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { cardSurface } from '@/components/ui/Card';
import { DueDateBadge, StatusBadge } from '@/components/ui/DomainBadges';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Pressable } from '@/components/ui/Pressable';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinDetails, splitAddress } from '@/domain/formatting';
import { SURVEY_TYPE_LABELS } from '@/domain/labels';
import { getReadOnlyReason, type LocalSurveySummary } from '@/domain/localSurvey';
import { getOpenReturnComment } from '@/domain/surveyTabs';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { STATUS_APPEARANCE } from '@/theme/appearance';
import { palette, space, tones } from '@/theme/tokens';

interface SurveyCardProps {
  survey: LocalSurveySummary;
  onOpen: (surveyId: string) => void;
}

export const SurveyCard = memo(function SurveyCard({
  survey,
  onOpen,
}: SurveyCardProps): ReactElement {
  const { property, status, dueDate, noAccessCount, conflictNotice, isVisible } = survey;
  const { hasLargeText } = useBreakpoints();
  const syncBadge = <SyncBadge syncState={survey.syncState} />;
  const returnComment = getOpenReturnComment(survey);
  const pinTone = isVisible ? STATUS_APPEARANCE[status].tone : 'neutral';

  return (
    <Pressable onPress={() => onOpen(survey.id)} style={styles.card}>
      <Row align="flex-start">
        <Icon name="map-marker" color={tones[pinTone].main} />
        <Stack flex={1} gap="none">
          <Text variant="label">{splitAddress(property.address).addressLine}</Text>
          <Text tone="neutral">
            {joinDetails(SURVEY_TYPE_LABELS[survey.type], property.postcode)}
          </Text>
        </Stack>
        <Icon name="chevron-right" color={palette.secondaryText} />
      </Row>
      {returnComment !== null && (
        <Notice tone="error" icon="message-alert-outline" isAlert={false} numberOfLines={3}>
          {returnComment}
        </Notice>
      )}
      {conflictNotice !== null && <Notice tone="warning">{conflictNotice}</Notice>}
      <Row align="flex-start">
        <Row wrap flex={1}>
          {isVisible ? <StatusBadge status={status} /> : <Badge label="Reassigned or cancelled" />}
          {dueDate !== null && (
            <DueDateBadge dueDate={dueDate} isOpen={getReadOnlyReason(survey) === null} />
          )}
          {noAccessCount > 0 && <Badge label={`No access × ${noAccessCount}`} icon="door-closed" />}
          {hasLargeText && syncBadge}
        </Row>
        {!hasLargeText && <View style={styles.syncBadge}>{syncBadge}</View>}
      </Row>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  card: { ...cardSurface, gap: space.sm, padding: space.lg },
  syncBadge: { minHeight: space.xxl, justifyContent: 'center' },
});
