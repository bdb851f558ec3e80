import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import type { GradeDistribution } from '@/api';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { buildOptions } from '@/components/forms/options';
import { FilterSelect } from '@/components/forms/SelectField';
import { useListParams } from '@/components/table/useListParams';
import { Card } from '@/components/ui/Card';
import { Link } from '@/components/ui/Link';
import { Row, Stack } from '@/components/ui/Stack';
import { EmptyView } from '@/components/ui/StateViews';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/formatting';
import { sortWorstFirst } from '@/domain/gradeDistributions';
import { formatGrade, GRADES } from '@/domain/labels';
import { getGradeAppearance } from '@/theme/appearance';

import { ConditionRow } from './ConditionRow';

const TITLE = 'Condition by element';
const COLLAPSED_ROW_COUNT = 12;
const ORDER_OPTIONS = buildOptions({ worst: 'Worst first', survey: 'Survey order' });
const GRADE_SERIES = GRADES.map((grade) => ({
  label: formatGrade(grade),
  color: getGradeAppearance(grade).fill,
}));

const zConditionParams = z.object({
  order: z.enum(['worst', 'survey']).default('worst'),
  showAll: z.boolean().default(false),
});

interface ConditionCardProps {
  conditions: GradeDistribution[];
  gradedCount: number;
}

export function ConditionCard({ conditions, gradedCount }: ConditionCardProps): ReactElement {
  const { query, setFilters } = useListParams(zConditionParams);
  if (conditions.length === 0) {
    return (
      <Card title={TITLE} style={styles.grow}>
        <EmptyView
          icon="chart-bar-stacked"
          title="No grades yet"
          message="Approve a stock condition survey and its grades appear here."
        />
      </Card>
    );
  }

  const sortedConditions = query.order === 'worst' ? sortWorstFirst(conditions) : conditions;
  const rowCount = query.showAll ? conditions.length : COLLAPSED_ROW_COUNT;
  return (
    <Card
      title={TITLE}
      style={styles.grow}
      trailing={
        <FilterSelect
          label="Order of elements"
          options={ORDER_OPTIONS}
          value={query.order}
          onChange={(order) => setFilters({ order })}
        />
      }
    >
      <Row wrap justify="space-between">
        <ChartLegend series={GRADE_SERIES} />
        <Text variant="caption" tone="neutral" align="right" style={styles.grow}>
          Poor or worse
        </Text>
      </Row>
      <Stack gap="none">
        {sortedConditions.slice(0, rowCount).map((distribution) => (
          <ConditionRow key={distribution.element} distribution={distribution} />
        ))}
      </Stack>
      <Row wrap justify="space-between">
        <Text tone="neutral">{`Latest approved grades of ${formatCount(gradedCount, 'home')}`}</Text>
        {conditions.length > COLLAPSED_ROW_COUNT && (
          <Link
            role="button"
            label={query.showAll ? 'Show fewer' : `Show all ${conditions.length}`}
            onPress={() => setFilters({ showAll: query.showAll ? null : true })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
