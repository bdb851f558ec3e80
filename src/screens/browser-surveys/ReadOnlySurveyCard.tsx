import type { ReactElement } from 'react';

import type { SurveyListItem } from '@/api';
import { Card } from '@/components/ui/Card';
import { DueDateBadge, StatusBadge } from '@/components/ui/DomainBadges';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/formatting';
import { SURVEY_TYPE_LABELS } from '@/domain/labels';
import { STATUS_APPEARANCE } from '@/theme/appearance';
import { tones } from '@/theme/tokens';

export function ReadOnlySurveyCard({ survey }: { survey: SurveyListItem }): ReactElement {
  const { property, status, dueDate, returnComment } = survey;

  return (
    <Card>
      <Row align="flex-start">
        <Icon name="map-marker" color={tones[STATUS_APPEARANCE[status].tone].main} />
        <Stack flex={1} gap="none">
          <Text variant="label">{property.address}</Text>
          <Text tone="neutral">
            {joinDetails(SURVEY_TYPE_LABELS[survey.type], property.postcode)}
          </Text>
        </Stack>
      </Row>
      {Boolean(returnComment) && (
        <Notice tone="error" icon="message-alert-outline" isAlert={false}>
          {returnComment}
        </Notice>
      )}
      <Row wrap>
        <StatusBadge status={status} />
        {dueDate !== null && <DueDateBadge dueDate={dueDate} />}
      </Row>
    </Card>
  );
}
