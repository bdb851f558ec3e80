import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Overlay } from '@/components/ui/Overlay';
import { useBreakpoints } from '@/hooks/useBreakpoints';

import { ConsumedInset } from './ConsumedInset';
import type { NavigationItem } from './navigationItem';
import { SideRail, type SideRailProps } from './SideRail';
import { TabBar } from './TabBar';

const TAB_COUNT = 4;

/** A side rail on wide windows; otherwise a tab bar whose More tab opens the rail as a drawer. */
export function AdminShell({
  items,
  account,
  onSignOut,
  children,
}: SideRailProps & { children: ReactNode }): ReactElement {
  const { hasSideRail } = useBreakpoints();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const closeDrawer = (): void => setIsDrawerOpen(false);
  const tabItems = items.slice(0, TAB_COUNT);
  const moreItem: NavigationItem = {
    label: 'More',
    icon: 'menu',
    isActive: !tabItems.some((item) => item.isActive),
    onPress: () => setIsDrawerOpen(true),
  };

  function closeDrawerOnPress<Item extends { onPress: () => void }>(item: Item): Item {
    return {
      ...item,
      onPress: () => {
        closeDrawer();
        item.onPress();
      },
    };
  }

  return (
    <View style={[styles.fill, hasSideRail && styles.row]}>
      {hasSideRail && <SideRail items={items} account={account} onSignOut={onSignOut} />}
      <View role="main" style={styles.fill}>
        <ConsumedInset edge={hasSideRail ? 'left' : 'bottom'}>{children}</ConsumedInset>
      </View>
      {!hasSideRail && <TabBar items={[...tabItems, moreItem]} />}
      {!hasSideRail && isDrawerOpen && (
        <Overlay label="Menu" onClose={closeDrawer} onBackdropPress={closeDrawer}>
          <SideRail items={items.map(closeDrawerOnPress)} account={closeDrawerOnPress(account)} />
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: 'row' } });
