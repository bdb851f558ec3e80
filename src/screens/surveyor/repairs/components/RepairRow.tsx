import type { ReactElement } from 'react';

import type { RepairLineRecord } from '@/api';
import { PriorityBadge } from '@/components/ui/DomainBadges';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { describeLinkedRecords } from '@/domain/findingSummaries';
import { formatPence, joinDetails } from '@/domain/formatting';
import { formatCalculation } from '@/domain/quantities';

import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import { useSurveyorNavigation } from '../../records/hooks/useSurveyorNavigation';

export function RepairRow({ line }: { line: RepairLineRecord }): ReactElement {
  const { survey } = useLoadedSurvey();
  const navigation = useSurveyorNavigation();
  const details = joinDetails(line.location, describeLinkedRecords(survey, line.id));
  return (
    <ListRow
      title={
        <Text weight="medium" numberOfLines={3}>
          {line.description}
        </Text>
      }
      subtitle={
        <>
          <Text tone="neutral">{joinDetails(line.code, formatCalculation(line))}</Text>
          {details !== '' && <Text tone="neutral">{details}</Text>}
        </>
      }
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text variant="label" weight="bold" tone="success">
            {formatPence(line.lineTotalPence)}
          </Text>
          <PriorityBadge priority={line.priority} />
        </Stack>
      }
      hasChevron={false}
      onPress={() =>
        navigation.navigate('RepairEditor', { surveyId: survey.id, repairLineId: line.id })
      }
    />
  );
}
