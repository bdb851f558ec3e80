import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, space, tones, TOUCH_TARGET_SIZE } from '@/theme/tokens';

const CHIP_HEIGHT = 36;

interface SuggestionChipsProps {
  suggestions: readonly string[];
  icon?: IconName;
  onSelect: (suggestion: string) => void;
}

export function SuggestionChips({
  suggestions,
  icon,
  onSelect,
}: SuggestionChipsProps): ReactElement {
  return (
    <Row wrap>
      {suggestions.map((suggestion) => (
        <Pressable
          key={suggestion}
          hitSlop={(TOUCH_TARGET_SIZE - CHIP_HEIGHT) / 2}
          onPress={() => onSelect(suggestion)}
          style={styles.chip}
        >
          {icon && <Icon name={icon} size={16} color={tones.primary.main} />}
          <Text weight="medium" tone="primary" style={styles.label}>
            {suggestion}
          </Text>
        </Pressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: space.md,
    borderRadius: radii.control,
    backgroundColor: tones.primary.tint,
  },
  label: { flexShrink: 1 },
});
