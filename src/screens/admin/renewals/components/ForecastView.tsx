import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import type { RenewalForecast } from '@/api';
import { buildOptions } from '@/components/forms/options';
import { FilterSelect } from '@/components/forms/SelectField';
import { useListParams } from '@/components/table/useListParams';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';

import { MEASURES } from '../measures';
import { ForecastChart } from './ForecastChart';
import { ForecastTable } from './ForecastTable';
import { ForecastTotals } from './ForecastTotals';
import { MissingCostsNotice } from './MissingCostsNotice';

const UNIT_OPTIONS = buildOptions({ pounds: 'In pounds', homes: 'In homes' });

const zForecastParams = z.object({
  unit: z.enum(['pounds', 'homes']).optional(),
  element: z.string().optional(),
  year: z.int().optional(),
});

interface ForecastViewProps {
  forecast: RenewalForecast;
  onEditCosts: () => void;
}

export function ForecastView({ forecast, onEditCosts }: ForecastViewProps): ReactElement {
  const { query, setFilters } = useListParams(zForecastParams);
  const { years, elements } = forecast;
  const unit = query.unit ?? (forecast.total.costPence > 0 ? 'pounds' : 'homes');
  const chartElement = elements.find(({ element }) => element === query.element);
  const viewProps = {
    measure: MEASURES[unit],
    yearIndex: Math.max(
      years.findIndex(({ year }) => year === query.year),
      0,
    ),
    onYearChange: (year: number) => setFilters({ year }),
  };

  return (
    <>
      <MissingCostsNotice elements={elements} onEditCosts={onEditCosts} />
      <ForecastTotals forecast={forecast} measure={viewProps.measure} />
      <Card
        title="30-year forecast"
        trailing={
          <Row wrap style={styles.filters}>
            <FilterSelect
              label="Element"
              anyLabel="All elements"
              options={elements.map(({ element, label }) => ({ value: element, label }))}
              value={chartElement?.element}
              onChange={(element) => setFilters({ element })}
            />
            <FilterSelect
              label="Unit"
              options={UNIT_OPTIONS}
              value={unit}
              onChange={(value) => setFilters({ unit: value })}
            />
          </Row>
        }
      >
        <ForecastChart
          {...viewProps}
          years={chartElement?.years ?? years}
          noun={chartElement ? 'home' : 'renewal'}
        />
      </Card>
      <ForecastTable {...viewProps} forecast={forecast} />
    </>
  );
}

const styles = StyleSheet.create({ filters: { flexShrink: 1 } });
