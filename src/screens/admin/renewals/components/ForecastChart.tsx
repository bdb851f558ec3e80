import type { ReactElement } from 'react';

import type { RenewalYear } from '@/api';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { tones } from '@/theme/tokens';

import { describeRenewals, type Measure } from '../measures';

const RECORDED_SERIES = { label: 'Surveyor’s year', color: tones.primary.chart };
const ESTIMATED_SERIES = { label: 'Estimated year', color: tones.neutral.chart };

interface ForecastChartProps {
  years: RenewalYear[];
  noun: 'home' | 'renewal';
  measure: Measure;
  yearIndex: number;
  onYearChange: (year: number) => void;
}

export function ForecastChart({
  years,
  noun,
  measure,
  yearIndex,
  onYearChange,
}: ForecastChartProps): ReactElement {
  const columns = years.map((total, index) => ({
    label: String(total.year),
    accessibilityLabel: `${total.year}: ${describeRenewals(total, noun)}`,
    parts: [
      { ...ESTIMATED_SERIES, value: measure.getValue(total) },
      { ...RECORDED_SERIES, value: measure.getValue(total) - measure.getEstimatedValue(total) },
    ],
    isSelected: index === yearIndex,
    onPress: () => onYearChange(total.year),
  }));

  return (
    <>
      <Row wrap justify="space-between">
        <ChartLegend series={[RECORDED_SERIES, ESTIMATED_SERIES]} />
        <Text weight="medium">{columns[yearIndex]?.accessibilityLabel}</Text>
      </Row>
      <ColumnChart
        label="Year"
        columns={columns}
        minTickStep={measure.minTickStep}
        formatTick={measure.formatTick}
      />
    </>
  );
}
