import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii, type Tone, tones } from '@/theme/tokens';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  value,
  max,
  tone = 'primary',
}: ProgressBarProps): ReactElement {
  const percent = max > 0 ? Math.min(100, Math.round((value / max) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].chart }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: palette.track },
  fill: { height: '100%', borderRadius: radii.pill },
});
