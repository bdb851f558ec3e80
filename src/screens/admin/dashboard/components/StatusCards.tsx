import type { ReactElement } from 'react';

import type { StatusCount } from '@/api';
import { Row } from '@/components/ui/Stack';
import { StatCard } from '@/components/ui/StatCard';
import { formatInteger } from '@/domain/formatting';
import { SURVEY_STATUS_LABELS } from '@/domain/labels';
import { useAdminNavigation } from '@/screens/admin/useAdminNavigation';
import { STATUS_APPEARANCE } from '@/theme/appearance';

const REVIEW_ORDER = { sort: 'completedAt', direction: 'asc' };

export function StatusCards({ statusCounts }: { statusCounts: StatusCount[] }): ReactElement {
  const navigation = useAdminNavigation();
  return (
    <Row wrap gap="lg" align="stretch">
      {statusCounts.map(({ status, surveyCount }) => (
        <StatCard
          key={status}
          label={SURVEY_STATUS_LABELS[status]}
          value={formatInteger(surveyCount)}
          {...STATUS_APPEARANCE[status]}
          onPress={() =>
            navigation.navigate('SurveyList', {
              status,
              ...(status === 'completed' && REVIEW_ORDER),
            })
          }
        />
      ))}
    </Row>
  );
}
