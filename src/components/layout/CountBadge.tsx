import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii, tones } from '@/theme/tokens';

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count = 0 }: { count?: number }): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Text
        variant="caption"
        weight="bold"
        tone="inverse"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: tones.error.main,
  },
});
