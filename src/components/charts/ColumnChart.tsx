import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { Pressable } from '@/components/ui/Pressable';
import { palette, space, tones } from '@/theme/tokens';
import { typeScale } from '@/theme/typography';

import { calculateAxisTicks } from './axisTicks';

const PLOT = { top: 12, left: 52, height: 200, bottom: 24 };
const COLUMN_WIDTH_RATIO = 0.7;
const MIN_LABEL_WIDTH = 40;
const LABEL_INTERVALS = [1, 2, 5];
const LABEL_PROPS = {
  fill: palette.secondaryText,
  fontFamily: typeScale.caption.fontFamily,
  fontSize: typeScale.caption.fontSize,
};

interface ChartColumn {
  label: string;
  accessibilityLabel: string;
  /** Each part is drawn from zero, over the previous one, so list the largest first. */
  parts: { value: number; color: string }[];
  isSelected: boolean;
  onPress: () => void;
}

interface ColumnChartProps {
  /** The accessible name. */
  label: string;
  columns: ChartColumn[];
  minTickStep: number;
  formatTick: (value: number) => string;
}

export function ColumnChart({
  label,
  columns,
  minTickStep,
  formatTick,
}: ColumnChartProps): ReactElement {
  const [width, setWidth] = useState(PLOT.left);
  const values = columns.flatMap(({ parts }) => parts.map(({ value }) => value));
  const ticks = calculateAxisTicks(Math.max(...values), minTickStep);
  const bandWidth = Math.max(width - PLOT.left, 0) / columns.length;
  const labelInterval = LABEL_INTERVALS.find((count) => count * bandWidth >= MIN_LABEL_WIDTH) ?? 10;

  const getHeight = (value: number) => (value / Math.max(...ticks)) * PLOT.height;
  const getY = (value: number) => PLOT.top + PLOT.height - getHeight(value);
  const getX = (index: number) => PLOT.left + index * bandWidth;

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg aria-hidden width="100%" height={PLOT.top + PLOT.height + PLOT.bottom}>
        <Rect
          x={getX(columns.findIndex(({ isSelected }) => isSelected))}
          y={PLOT.top}
          width={bandWidth}
          height={PLOT.height}
          fill={tones.primary.tint}
        />
        {ticks.map((tick) => (
          <G key={tick}>
            <Line
              x1={PLOT.left}
              x2={width}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={palette.track}
            />
            <SvgText
              {...LABEL_PROPS}
              x={PLOT.left - space.sm}
              y={getY(tick) + space.xs}
              textAnchor="end"
            >
              {formatTick(tick)}
            </SvgText>
          </G>
        ))}
        {columns.map((column, index) => (
          <G key={column.label}>
            {column.parts.map(({ value, color }) => (
              <Rect
                key={color}
                x={getX(index + (1 - COLUMN_WIDTH_RATIO) / 2)}
                y={getY(value)}
                width={bandWidth * COLUMN_WIDTH_RATIO}
                height={getHeight(value)}
                fill={color}
              />
            ))}
            {index % labelInterval === 0 && (
              <SvgText
                {...LABEL_PROPS}
                x={getX(index + 0.5)}
                y={getY(0) + space.xl}
                textAnchor="middle"
              >
                {column.label}
              </SvgText>
            )}
          </G>
        ))}
      </Svg>
      <View role="radiogroup" aria-label={label} style={[StyleSheet.absoluteFill, styles.targets]}>
        {columns.map((column) => (
          <Pressable
            key={column.label}
            role="radio"
            aria-label={column.accessibilityLabel}
            aria-checked={column.isSelected}
            onPress={column.onPress}
            style={styles.target}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  targets: { flexDirection: 'row', top: PLOT.top, left: PLOT.left, bottom: PLOT.bottom },
  target: { flex: 1 },
});
