import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RenewalForecast } from '@/api';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { palette, space } from '@/theme/tokens';

import type { Measure } from '../measures';
import { ElementRow, tableStyles } from './ElementRow';

interface ForecastTableProps {
  forecast: RenewalForecast;
  measure: Measure;
  yearIndex: number;
  onYearChange: (year: number) => void;
}

function useYearColumnCount(): number {
  const { isPhone, isWide } = useBreakpoints();
  if (isPhone) {
    return 2;
  }
  return isWide ? 10 : 5;
}

/** Shows the page of years that contains `yearIndex`. */
export function ForecastTable({
  forecast,
  measure,
  yearIndex,
  onYearChange,
}: ForecastTableProps): ReactElement {
  const columnCount = useYearColumnCount();
  const startIndex = yearIndex - (yearIndex % columnCount);
  const endIndex = startIndex + columnCount;
  const years = forecast.years.slice(startIndex, endIndex);
  const previousYear = forecast.years[startIndex - columnCount]?.year;
  const nextYear = forecast.years[endIndex]?.year;
  const totals = [...years, forecast.total].map((total) =>
    measure.formatValue(measure.getValue(total)),
  );

  return (
    <Card
      title="By element"
      isFlush
      trailing={
        <Row gap="xs">
          <IconButton
            icon="chevron-left"
            label="Earlier years"
            disabled={!previousYear}
            onPress={() => previousYear && onYearChange(previousYear)}
          />
          <Text weight="medium">{`${years[0]?.year} to ${years.at(-1)?.year}`}</Text>
          <IconButton
            icon="chevron-right"
            label="Later years"
            disabled={!nextYear}
            onPress={() => nextYear && onYearChange(nextYear)}
          />
        </Row>
      }
    >
      <View role="table" aria-label="Renewals by element">
        <View role="row" style={[tableStyles.row, styles.header]}>
          {['Element', ...years.map(({ year }) => year), '30 years'].map((title, index) => (
            <View
              key={title}
              role="columnheader"
              style={index === 0 ? tableStyles.nameCell : tableStyles.textCell}
            >
              <Text variant="overline" style={styles.headerText}>
                {title}
              </Text>
            </View>
          ))}
        </View>
        <View role="row" style={tableStyles.row}>
          {['All renewals', ...totals].map((text, index) => (
            <View
              key={index}
              role={index === 0 ? 'rowheader' : 'cell'}
              style={index === 0 ? tableStyles.nameCell : tableStyles.textCell}
            >
              <Text weight="bold">{text}</Text>
            </View>
          ))}
        </View>
        {forecast.elements.map((renewals) => (
          <ElementRow
            key={renewals.element}
            renewals={renewals}
            visibleYears={renewals.years.slice(startIndex, endIndex)}
            measure={measure}
          />
        ))}
      </View>
      <Text tone="neutral" style={styles.note}>
        Select a figure to see its homes. Each element is renewed again after its planning life.
        Costs are your unit costs, with no inflation.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 40, backgroundColor: palette.groupHeader },
  headerText: { color: palette.mutedText },
  note: { padding: space.lg },
});
