import type { ReactElement, Ref } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { useControlSize } from '@/hooks/useControlSize';
import { DISABLED_OPACITY, palette, radii, space, type Tone, tones } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface ButtonProps {
  ref?: Ref<View>;
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  tone?: Tone;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  ref,
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  icon,
  isBusy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { height, textVariant } = useControlSize();
  const { main } = tones[tone];
  const color = variant === 'filled' ? palette.inverseText : main;
  const variantStyles = {
    filled: { backgroundColor: main },
    outlined: [styles.outlined, { borderColor: main }],
    text: styles.text,
  };

  return (
    <Pressable
      ref={ref}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { minHeight: height },
        variantStyles[variant],
        disabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <Text variant={textVariant} weight="medium" align="center" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.control,
  },
  outlined: { borderWidth: 1, backgroundColor: palette.surface },
  text: { paddingHorizontal: space.md },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
