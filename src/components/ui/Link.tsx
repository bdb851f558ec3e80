import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, space, type Tone, tones } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface LinkProps {
  label: string;
  onPress: () => void;
  /** Use `button` when the press does not navigate. */
  role?: 'link' | 'button';
  icon?: IconName;
  tone?: Tone;
  accessibilityLabel?: string;
}

export function Link({
  label,
  onPress,
  role = 'link',
  icon,
  tone = 'primary',
  accessibilityLabel = label,
}: LinkProps): ReactElement {
  return (
    <View style={styles.container}>
      <Pressable
        role={role}
        aria-label={accessibilityLabel}
        hitSlop={10}
        onPress={onPress}
        style={styles.link}
      >
        {icon && <Icon name={icon} size={16} color={tones[tone].main} />}
        <Text weight="medium" tone={tone} style={styles.label}>
          {label}
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', margin: -space.xs },
  link: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
