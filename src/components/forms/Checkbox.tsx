import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useControlSize } from '@/hooks/useControlSize';
import { DISABLED_OPACITY, radii, space, tones } from '@/theme/tokens';

interface CheckboxProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  value: boolean | 'mixed';
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

function getIconName(value: CheckboxProps['value']): IconName {
  if (value === 'mixed') {
    return 'minus-box';
  }
  return value ? 'checkbox-marked' : 'checkbox-blank-outline';
}

export function Checkbox({
  label,
  isLabelHidden = false,
  hint,
  value,
  onChange,
  disabled = false,
}: CheckboxProps): ReactElement {
  const { height, textVariant } = useControlSize();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(value !== true)}
      style={[
        styles.checkbox,
        { minHeight: height, minWidth: height },
        isLabelHidden && styles.centered,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={getIconName(value)} size={22} color={tones[value ? 'primary' : 'neutral'].main} />
      {!isLabelHidden && (
        <View style={styles.label}>
          <Text variant={textVariant}>{label}</Text>
          {hint !== undefined && (
            <Text variant="caption" tone="neutral">
              {hint}
            </Text>
          )}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radii.control,
  },
  centered: { justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
