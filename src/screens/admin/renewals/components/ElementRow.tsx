import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ElementRenewals, RenewalTotal, RenewalYear } from '@/api';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { formatCount, formatPence, joinDetails } from '@/domain/formatting';
import { useAdminNavigation } from '@/screens/admin/hooks/useAdminNavigation';
import { palette, space, tones, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { describeRenewals, type Measure } from '../measures';

const MAX_SHADE_OPACITY = 0.28;

interface ElementRowProps {
  renewals: ElementRenewals;
  visibleYears: RenewalYear[];
  measure: Measure;
}

function CellText({ total, measure }: { total: RenewalTotal; measure: Measure }): ReactElement {
  const value = measure.getValue(total);
  if (value > 0) {
    return <Text>{measure.formatValue(value)}</Text>;
  }
  // Without a unit cost, the count shows that renewals are still due.
  return (
    <Text variant="caption" align="right">
      {total.renewalCount > 0 ? formatCount(total.renewalCount, 'home') : '–'}
    </Text>
  );
}

export function ElementRow({ renewals, visibleYears, measure }: ElementRowProps): ReactElement {
  const navigation = useAdminNavigation();
  const { element, label, unitCostPence, planningLifeYears } = renewals;
  const maxCount = Math.max(...renewals.years.map(({ renewalCount }) => renewalCount));

  return (
    <View role="row" style={tableStyles.row}>
      <View role="rowheader" style={tableStyles.nameCell}>
        <Text weight="medium">{label}</Text>
        <Text variant="caption" tone={unitCostPence === null ? 'warning' : 'neutral'}>
          {joinDetails(
            unitCostPence === null ? 'No cost' : formatPence(unitCostPence),
            `${planningLifeYears} years`,
          )}
        </Text>
      </View>
      {visibleYears.map((total) => (
        <View
          key={total.year}
          role="cell"
          style={total.renewalCount > 0 ? styles.linkCell : tableStyles.textCell}
        >
          {total.renewalCount > 0 ? (
            <Pressable
              role="link"
              aria-label={`${label}, ${total.year}: ${describeRenewals(total, 'home')}`}
              onPress={() =>
                navigation.navigate('PropertyList', { element, renewalYear: String(total.year) })
              }
              style={tableStyles.textCell}
            >
              <View
                style={[
                  StyleSheet.absoluteFill,
                  styles.shade,
                  { opacity: (total.renewalCount / maxCount) * MAX_SHADE_OPACITY },
                ]}
              />
              <CellText total={total} measure={measure} />
            </Pressable>
          ) : (
            <CellText total={total} measure={measure} />
          )}
        </View>
      ))}
      <View role="cell" style={tableStyles.textCell}>
        <CellText total={renewals.total} measure={measure} />
      </View>
    </View>
  );
}

export const tableStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 1,
    paddingRight: space.xs,
    minHeight: TOUCH_TARGET_SIZE,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  nameCell: {
    width: '20%',
    minWidth: 144,
    justifyContent: 'center',
    paddingLeft: space.lg,
    paddingVertical: space.xs,
  },
  textCell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

const styles = StyleSheet.create({
  linkCell: { flex: 1 },
  shade: { backgroundColor: tones.primary.chart },
});
