import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Pressable, type PressableProps } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { palette, radii, space } from '@/theme/tokens';

interface ToolbarChipProps extends PressableProps {
  icon: IconName;
  label?: string;
  isActive?: boolean;
}

export function ToolbarChip({
  icon,
  label,
  isActive = false,
  ...pressableProps
}: ToolbarChipProps): ReactElement {
  const color = isActive ? palette.inverseText : palette.text;

  return (
    <Pressable
      aria-label={label}
      hitSlop={{ top: 8, bottom: 8 }}
      {...pressableProps}
      style={[styles.chip, isActive && styles.activeChip]}
    >
      <Icon name={icon} size={16} color={color} />
      {label !== undefined && (
        <Text variant="caption" weight="medium" style={{ color }}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
    backgroundColor: palette.surface,
  },
  activeChip: { backgroundColor: palette.text },
});
