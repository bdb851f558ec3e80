import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii, space, type Tone, tones } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** `solid` is a filled pill, for counts. */
  variant?: 'tint' | 'solid';
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  variant = 'tint',
}: BadgeProps): ReactElement {
  const { main, tint } = tones[tone];
  const isSolid = variant === 'solid';
  const color = isSolid ? palette.inverseText : main;
  return (
    <View style={styles.container}>
      <View
        style={[styles.badge, isSolid && styles.solid, { backgroundColor: isSolid ? main : tint }]}
      >
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="caption" weight="medium" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row container stops a column parent from stretching the badge.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.badge,
  },
  solid: { paddingVertical: 2, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
