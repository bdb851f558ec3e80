import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RenewalForecast, RenewalYear } from '@/api';
import { Row } from '@/components/ui/Stack';
import { StatCard } from '@/components/ui/StatCard';
import { formatPercent } from '@/domain/figures';
import { formatCount } from '@/domain/formatting';

import type { Measure } from '../measures';

const NEAR_TERM_YEAR_COUNT = 5;

interface ForecastTotalsProps {
  forecast: RenewalForecast;
  measure: Measure;
}

export function ForecastTotals({ forecast, measure }: ForecastTotalsProps): ReactElement {
  const { years, total, coverage } = forecast;
  const nearTermYears = years.slice(0, NEAR_TERM_YEAR_COUNT);

  function formatSum(includedYears: RenewalYear[]): string {
    return measure.formatValue(
      includedYears.reduce((sum, year) => sum + measure.getValue(year), 0),
    );
  }

  return (
    <Row wrap gap="lg" align="stretch">
      <Row wrap gap="lg" align="stretch" style={styles.pair}>
        <StatCard
          label="Due this year"
          value={formatSum(years.slice(0, 1))}
          caption="Includes overdue renewals"
          icon="calendar-alert"
          tone="warning"
        />
        <StatCard
          label="Five years"
          value={formatSum(nearTermYears)}
          caption={`Renewals up to ${nearTermYears.at(-1)?.year}`}
          icon="calendar-range"
          tone="primary"
        />
      </Row>
      <Row wrap gap="lg" align="stretch" style={styles.pair}>
        <StatCard
          label="30 years"
          value={formatSum(years)}
          caption={`Renewals in ${formatCount(coverage.gradedCount, 'home')}`}
          icon="chart-timeline-variant"
          tone="success"
        />
        <StatCard
          label="Estimated"
          value={formatPercent(measure.getEstimatedValue(total), measure.getValue(total))}
          caption="Dated from the grade alone"
          icon="approximately-equal"
          tone="neutral"
        />
      </Row>
    </Row>
  );
}

// The cards wrap in pairs, before a figure has to break.
const styles = StyleSheet.create({ pair: { flexGrow: 1, flexShrink: 1, flexBasis: 380 } });
