import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GradeDistribution } from '@/api';
import { StackedBar } from '@/components/charts/StackedBar';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatPercent } from '@/domain/figures';
import { formatCount, formatInteger } from '@/domain/formatting';
import { countPoorOrWorse } from '@/domain/gradeDistributions';
import { formatGrade } from '@/domain/labels';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useControlSize } from '@/hooks/useControlSize';
import { useAdminNavigation } from '@/screens/admin/hooks/useAdminNavigation';
import { getGradeAppearance } from '@/theme/appearance';
import { palette, radii, space } from '@/theme/tokens';

/** The element's name expands the counts, which are easier to press than a thin segment. */
export function ConditionRow({ distribution }: { distribution: GradeDistribution }): ReactElement {
  const navigation = useAdminNavigation();
  const { isPhone } = useBreakpoints();
  const { height } = useControlSize();
  const [isExpanded, setIsExpanded] = useState(false);
  const { element, label, grades } = distribution;

  const segments = grades.map(({ grade, propertyCount }) => ({
    grade,
    label: `${label}, ${formatGrade(grade)}: ${formatCount(propertyCount, 'home')}`,
    color: getGradeAppearance(grade).fill,
    value: propertyCount,
    onPress: () => navigation.navigate('PropertyList', { element, grade: String(grade) }),
  }));

  return (
    <View>
      <Row>
        <Pressable
          aria-label={label}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.label, isPhone && styles.phoneLabel, { minHeight: height }]}
        >
          <Text style={styles.labelText}>{label}</Text>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={16}
            color={palette.secondaryText}
          />
        </Pressable>
        <Stack flex={1}>
          <StackedBar segments={segments} />
        </Stack>
        <Text weight="bold" align="right" style={styles.percent}>
          {formatPercent(countPoorOrWorse(distribution), distribution.propertyCount)}
        </Text>
      </Row>
      {isExpanded && (
        <Row wrap align="stretch" style={styles.counts}>
          {segments.map((segment) => (
            <Pressable
              key={segment.grade}
              role="link"
              aria-label={segment.label}
              onPress={segment.onPress}
              style={[styles.count, { borderTopColor: segment.color }]}
            >
              <Text variant="label" tone="primary">
                {formatInteger(segment.value)}
              </Text>
              <Text variant="caption" tone="neutral">
                {formatGrade(segment.grade)}
              </Text>
            </Pressable>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    width: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radii.badge,
  },
  phoneLabel: { width: '42%' },
  labelText: { flexShrink: 1 },
  percent: { minWidth: 40 },
  counts: { paddingTop: space.xs, paddingBottom: space.md },
  count: {
    flexGrow: 1,
    flexBasis: 72,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderTopWidth: 3,
    borderRadius: radii.badge,
    backgroundColor: palette.openForm,
  },
});
