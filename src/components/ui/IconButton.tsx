import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useControlSize } from '@/hooks/useControlSize';
import { DISABLED_OPACITY, palette, radii, tones } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outlined';
  color?: string;
  iconSize?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'outlined' ? tones.primary.main : palette.text,
  iconSize,
  disabled = false,
}: IconButtonProps): ReactElement {
  const { height } = useControlSize();
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        { width: height, height },
        variant === 'outlined' && [styles.outlined, { borderColor: color }],
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outlined: { borderWidth: 1, borderRadius: radii.control, backgroundColor: palette.surface },
  disabled: { opacity: DISABLED_OPACITY },
});
