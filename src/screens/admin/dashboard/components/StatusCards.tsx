import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Coverage, StatusCount } from '@/api';
import { Row } from '@/components/ui/Stack';
import { StatCard } from '@/components/ui/StatCard';
import { formatInteger } from '@/domain/formatting';
import { SURVEY_STATUS_LABELS } from '@/domain/labels';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useAdminNavigation } from '@/screens/admin/hooks/useAdminNavigation';
import { STATUS_APPEARANCE } from '@/theme/appearance';

import { CoverageCard } from './Coverage';

const REVIEW_ORDER = { sort: 'completedAt', direction: 'asc' };

interface StatusCardsProps {
  statusCounts: StatusCount[];
  coverage: Coverage;
}

export function StatusCards({ statusCounts, coverage }: StatusCardsProps): ReactElement {
  const navigation = useAdminNavigation();
  const { isPhone, isWide } = useBreakpoints();
  const cellStyle = [styles.cell, !isWide && styles.thirdWidth, isPhone && styles.halfWidth];

  return (
    <Row wrap gap="lg" align="stretch">
      {statusCounts.map(({ status, surveyCount }) => (
        <Row key={status} align="stretch" style={cellStyle}>
          <StatCard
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
        </Row>
      ))}
      {!isWide && (
        <Row align="stretch" style={cellStyle}>
          <CoverageCard coverage={coverage} />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: 0 },
  thirdWidth: { flexBasis: '30%' },
  halfWidth: { flexBasis: 156 },
});
