import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Pressable } from '@/components/ui/Pressable';
import { space } from '@/theme/tokens';

import type { ChartSeries } from './ChartLegend';

const BAR_HEIGHT = 18;
const CORNER_RADIUS = 3;

interface BarSegment extends ChartSeries {
  value: number;
  onPress: () => void;
}

/** A full-width bar. Each segment is a link, named by its label, and stays visible when tiny. */
export function StackedBar({ segments }: { segments: BarSegment[] }): ReactElement {
  return (
    <View style={styles.bar}>
      {segments
        .filter(({ value }) => value > 0)
        .map(({ label, color, value, onPress }) => (
          <Pressable
            key={color}
            role="link"
            aria-label={label}
            onPress={onPress}
            style={[styles.segment, { flex: value }]}
          >
            <Svg width="100%" height={BAR_HEIGHT}>
              <Rect width="100%" height={BAR_HEIGHT} rx={CORNER_RADIUS} fill={color} />
            </Svg>
          </Pressable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: space.xs, paddingVertical: space.sm, borderRadius: CORNER_RADIUS },
});
