import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { palette, space, tones } from '@/theme/tokens';

const HOUSE_WIDTH = 120;
const TERRACE_HEIGHT = 240;

const HOUSES = [
  { wall: tones.primary.chart, door: palette.text },
  { wall: tones.primary.tint, door: tones.warning.chart },
  { wall: palette.surface, door: tones.success.chart, isSurveyed: true },
  { wall: tones.primary.chart, door: palette.surface },
  { wall: tones.primary.tint, door: tones.error.chart },
];

const TERRACE_WIDTH = HOUSE_WIDTH * HOUSES.length;

function HouseWindow({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={28} height={34} rx={2} fill={tones.primary.main} />
      <Path d="M14 0v34M0 14h28" stroke={tones.primary.tint} strokeWidth={1.5} />
    </G>
  );
}

function Terrace(): ReactElement {
  return (
    <View aria-hidden style={styles.terrace}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${TERRACE_WIDTH} ${TERRACE_HEIGHT}`}>
        {HOUSES.map(({ wall, door, isSurveyed }, index) => (
          <G key={index} transform={`translate(${index * HOUSE_WIDTH} 0)`}>
            <Rect x={88} y={66} width={12} height={30} fill={palette.text} />
            <Path d="M0 241V110l60-52 60 52v131z" fill={wall} />
            <Path
              d="M0 110l60-52 60 52"
              fill="none"
              stroke={palette.text}
              strokeWidth={6}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <HouseWindow x={21} y={122} />
            <HouseWindow x={71} y={122} />
            <HouseWindow x={71} y={182} />
            <Rect x={21} y={182} width={28} height={62} rx={2} fill={door} />
            {isSurveyed && (
              <>
                <Circle
                  cx={60}
                  cy={24}
                  r={19}
                  fill={tones.success.chart}
                  stroke={palette.surface}
                  strokeWidth={3}
                />
                <Path
                  d="M51 24l7 7 12-13"
                  fill="none"
                  stroke={palette.surface}
                  strokeWidth={4}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              </>
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}

export function BrandPanel(): ReactElement {
  return (
    <View role="complementary" style={styles.panel}>
      <Stack flex={1} justify="center" gap="lg" style={styles.text}>
        <Text variant="display" tone="inverse">
          Know the condition of every home.
        </Text>
        <Text variant="heading" weight="regular" tone="inverse">
          Stock condition, repairs, and damp and mould surveys. Recorded with no signal, priced on
          site, and ready to review.
        </Text>
      </Stack>
      <Terrace />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, maxWidth: 720, backgroundColor: tones.primary.main },
  text: { maxWidth: 430, alignSelf: 'center', padding: space.xxxl },
  terrace: { aspectRatio: TERRACE_WIDTH / TERRACE_HEIGHT },
});
