import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RepairPeriod, RepairValue } from '@/api';
import { buildOptions } from '@/components/forms/options';
import { FilterSelect } from '@/components/forms/SelectField';
import { Card } from '@/components/ui/Card';
import { Link } from '@/components/ui/Link';
import { Pressable } from '@/components/ui/Pressable';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatPence } from '@/domain/formatting';
import { REPAIR_PRIORITY_LABELS } from '@/domain/labels';
import { useControlSize } from '@/hooks/useControlSize';
import { useAdminNavigation } from '@/screens/admin/hooks/useAdminNavigation';
import type { ListParams } from '@/screens/routes';
import { PRIORITY_TONES } from '@/theme/appearance';
import { DISABLED_OPACITY, radii, space, tones } from '@/theme/tokens';

const PERIOD_OPTIONS = buildOptions<RepairPeriod>({
  last_30_days: 'Last 30 days',
  last_90_days: 'Last 90 days',
  last_12_months: 'Last 12 months',
  financial_year: 'Since 1 April',
  all_time: 'All time',
});

interface RepairValueCardProps {
  repairValue: RepairValue;
  period: RepairPeriod;
  /** True while `repairValue` is still that of the previous period. */
  isStale: boolean;
  onPeriodChange: (period: RepairPeriod | undefined) => void;
}

export function RepairValueCard({
  repairValue,
  period,
  isStale,
  onPeriodChange,
}: RepairValueCardProps): ReactElement {
  const navigation = useAdminNavigation();
  const { height } = useControlSize();
  const { completedFrom, priorities, awaitingReviewPence } = repairValue;
  const maxPence = Math.max(...priorities.map(({ totalPence }) => totalPence));

  function openSurveys(filters: ListParams): void {
    navigation.navigate('SurveyList', {
      status: 'completed,approved',
      ...(completedFrom && { completedFrom }),
      ...filters,
    });
  }

  return (
    <Card
      title="Repair value by priority"
      trailing={
        <FilterSelect
          label="Period"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={onPeriodChange}
        />
      }
    >
      <Stack gap="none" aria-busy={isStale} style={isStale && styles.stale}>
        {priorities.map(({ priority, totalPence }) => (
          <Pressable
            key={priority}
            role="link"
            aria-label={`${REPAIR_PRIORITY_LABELS[priority]} repairs: ${formatPence(totalPence)}`}
            onPress={() => openSurveys({ repairPriority: priority })}
            style={[styles.row, { minHeight: height }]}
          >
            <Text style={styles.label}>{REPAIR_PRIORITY_LABELS[priority]}</Text>
            <Stack flex={1} aria-hidden>
              <ProgressBar
                label={REPAIR_PRIORITY_LABELS[priority]}
                value={totalPence}
                max={maxPence}
                tone={PRIORITY_TONES[priority]}
              />
            </Stack>
            <Text weight="medium" align="right" style={styles.amount}>
              {formatPence(totalPence)}
            </Text>
          </Pressable>
        ))}
        <Row wrap justify="space-between" style={styles.total}>
          <Stack gap="none">
            <Text tone="neutral">Total, excluding VAT</Text>
            {awaitingReviewPence > 0 && (
              <Link
                label={`${formatPence(awaitingReviewPence)} awaits review`}
                onPress={() => openSurveys({ status: 'completed' })}
              />
            )}
          </Stack>
          <Pressable
            role="link"
            aria-label={`All repairs: ${formatPence(repairValue.totalPence)}`}
            onPress={() => openSurveys({})}
            style={[styles.row, { minHeight: height }]}
          >
            <Text variant="title" tone="success">
              {formatPence(repairValue.totalPence)}
            </Text>
          </Pressable>
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: DISABLED_OPACITY },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radii.badge },
  label: { minWidth: 76 },
  amount: { minWidth: 100 },
  total: {
    marginTop: space.xs,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: tones.success.chart,
  },
});
