import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { palette, radii, space, tones, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { CountBadge } from './CountBadge';
import type { NavigationItem } from './navigationItem';

export interface SideRailProps {
  items: NavigationItem[];
  account: {
    displayName: string;
    organisationName: string;
    isActive: boolean;
    onPress: () => void;
  };
  onSignOut?: () => void;
}

function RailLink({ label, icon, count, isActive, onPress }: NavigationItem): ReactElement {
  const color = isActive ? tones.primary.main : palette.mutedText;
  return (
    <Pressable
      role="link"
      aria-current={isActive ? 'page' : undefined}
      hasHoverState={!isActive}
      onPress={onPress}
      style={[styles.link, isActive && styles.activeLink]}
    >
      <Icon name={icon} size={22} color={color} />
      <Text variant="label" style={[styles.fill, { color }]}>
        {label}
      </Text>
      <CountBadge count={count} />
    </Pressable>
  );
}

export function SideRail({ items, account, onSignOut }: SideRailProps): ReactElement {
  return (
    <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.surface}>
      <View role="navigation" aria-label="Main" style={styles.rail}>
        <View style={styles.logo}>
          <Logo />
        </View>
        <ScrollView>
          {items.map((item) => (
            <RailLink key={item.label} {...item} />
          ))}
        </ScrollView>
        <Row gap="none">
          <Pressable
            role="link"
            aria-label={`Account: ${account.displayName}, ${account.organisationName}`}
            onPress={account.onPress}
            style={[styles.link, styles.account, account.isActive && styles.activeLink]}
          >
            <Icon name="account-circle" size={32} color={tones.primary.main} />
            <View style={styles.fill}>
              <Text weight="medium" numberOfLines={1}>
                {account.displayName}
              </Text>
              <Text variant="caption" numberOfLines={1} style={styles.organisation}>
                {account.organisationName}
              </Text>
            </View>
          </Pressable>
          {onSignOut && (
            <IconButton
              icon="logout"
              label="Sign out"
              iconSize={20}
              color={palette.mutedText}
              onPress={onSignOut}
            />
          )}
        </Row>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  surface: {
    height: '100%',
    alignSelf: 'flex-start',
    backgroundColor: palette.surface,
    borderRightWidth: 1,
    borderRightColor: palette.divider,
  },
  rail: { flex: 1, width: 232, padding: space.md },
  logo: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.xxl },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: space.md,
    borderRadius: radii.card,
  },
  activeLink: { backgroundColor: tones.primary.tint },
  account: { flex: 1, gap: space.sm, paddingHorizontal: space.sm },
  organisation: { color: palette.mutedText },
});
