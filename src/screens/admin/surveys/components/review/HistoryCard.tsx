import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { SurveyEventKind, SurveyHistoryEntry } from '@/api';
import { listSurveyHistoryOptions } from '@/api/@tanstack/react-query.gen';
import { Pagination } from '@/components/table/Pagination';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDate, joinDetails } from '@/domain/formatting';
import { useApiClient } from '@/hooks/useActiveSession';
import { STATUS_APPEARANCE } from '@/theme/appearance';
import { type Tone, tones } from '@/theme/tokens';

const PAGE_SIZE = 50;

const EVENT_APPEARANCE: Record<SurveyEventKind, { label: string; icon: IconName; tone: Tone }> = {
  assigned: { label: 'Assigned', ...STATUS_APPEARANCE.assigned },
  started: { label: 'Started', ...STATUS_APPEARANCE.in_progress },
  completed: { label: 'Completed', ...STATUS_APPEARANCE.completed },
  returned: { label: 'Returned', ...STATUS_APPEARANCE.returned },
  approved: { label: 'Approved', ...STATUS_APPEARANCE.approved },
  cancelled: { label: 'Cancelled', icon: 'cancel', tone: 'neutral' },
  reinstated: { label: 'Reinstated', icon: 'restore', tone: 'primary' },
  reassigned: { label: 'Reassigned', icon: 'account-switch', tone: 'primary' },
  rescheduled: { label: 'Rescheduled', icon: 'calendar-edit', tone: 'primary' },
  no_access: { label: 'No access', icon: 'door-closed', tone: 'neutral' },
  records_rejected: {
    label: 'Work held on a phone',
    icon: 'cellphone-information',
    tone: 'warning',
  },
};

function HistoryItem({ entry }: { entry: SurveyHistoryEntry }): ReactElement {
  const { label, icon, tone } = EVENT_APPEARANCE[entry.kind];
  return (
    <Row role="listitem" gap="md" align="flex-start">
      <Icon name={icon} size={20} color={tones[tone].main} />
      <Stack flex={1} gap="none">
        <Text weight="medium">{label}</Text>
        {entry.comment !== '' && <Text>{entry.comment}</Text>}
        <Text variant="caption" tone="neutral">
          {joinDetails(formatDate(entry.occurredAt, 'dateTime'), entry.actorName)}
        </Text>
      </Stack>
    </Row>
  );
}

export function HistoryCard({ surveyId }: { surveyId: string }): ReactElement {
  const client = useApiClient();
  const [page, setPage] = useState(1);
  const query = useQuery({
    ...listSurveyHistoryOptions({
      client,
      path: { id: surveyId },
      query: { page, pageSize: PAGE_SIZE },
    }),
    placeholderData: keepPreviousData,
  });

  return (
    <Card title="History">
      <QueryView query={query} skeleton={<Skeleton height={40} />}>
        {({ items, totalCount }) => (
          <>
            <Stack role="list" aria-label="History">
              {items.map((entry) => (
                <HistoryItem key={entry.id} entry={entry} />
              ))}
            </Stack>
            {totalCount > PAGE_SIZE && (
              <Pagination
                page={page}
                pageSize={PAGE_SIZE}
                totalCount={totalCount}
                onPageChange={setPage}
              />
            )}
          </>
        )}
      </QueryView>
    </Card>
  );
}
