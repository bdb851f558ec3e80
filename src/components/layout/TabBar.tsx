import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { palette, radii, space, tones } from '@/theme/tokens';

import { CountBadge } from './CountBadge';
import type { NavigationItem } from './navigationItem';

export function TabBar({ items }: { items: NavigationItem[] }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {items.map(({ label, icon, count, isActive, onPress }) => {
          const tone = isActive ? 'primary' : 'neutral';
          return (
            <Pressable
              key={label}
              role="tab"
              aria-selected={isActive}
              hasHoverState={!isActive}
              onPress={onPress}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <Icon name={icon} color={tones[tone].main} />
              <Text
                variant="caption"
                weight="medium"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
              <View style={styles.count}>
                <CountBadge count={count} />
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.surface, borderTopWidth: 1, borderTopColor: palette.divider },
  tabs: { flexDirection: 'row', justifyContent: 'space-evenly', padding: space.sm },
  tab: {
    flex: 1,
    maxWidth: 92,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radii.card,
  },
  activeTab: { backgroundColor: tones.primary.tint },
  count: { position: 'absolute', top: 2, left: '56%' },
});
