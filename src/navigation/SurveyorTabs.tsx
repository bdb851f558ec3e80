import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ConsumedInset } from '@/components/layout/ConsumedInset';
import { OFFLINE_MESSAGE } from '@/components/layout/OfflineBanner';
import { TabBar } from '@/components/layout/TabBar';
import { usePendingItemCount } from '@/hooks/surveyor/deviceQueries';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsConnected } from '@/hooks/useIsConnected';
import type { SurveyorTabParams } from '@/screens/routes';
import { SurveyorAccountScreen } from '@/screens/surveyor/account/SurveyorAccountScreen';
import { MySurveysScreen } from '@/screens/surveyor/my-surveys/MySurveysScreen';
import { SyncStatusScreen } from '@/screens/surveyor/sync-status/SyncStatusScreen';

const Tab = createBottomTabNavigator<SurveyorTabParams>();

function SurveyorTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { data: pendingCount } = usePendingItemCount();
  const tabs = [
    { routeName: 'MySurveys', label: 'Surveys', icon: 'clipboard-list' },
    { routeName: 'SyncStatus', label: 'Sync', icon: 'cloud-sync', count: pendingCount },
    { routeName: 'Account', label: 'Account', icon: 'account' },
  ] as const;

  return (
    <TabBar
      items={tabs.map(({ routeName, ...item }) => ({
        ...item,
        isActive: state.routes[state.index]?.name === routeName,
        onPress: () => navigation.navigate(routeName),
      }))}
    />
  );
}

export function SurveyorTabs(): ReactElement {
  // Each mounted screen has its own OfflineBanner, so the banner cannot make this announcement.
  useAnnouncement(!useIsConnected() && OFFLINE_MESSAGE);

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ConsumedInset edge="bottom">{children}</ConsumedInset>}
      tabBar={(props) => <SurveyorTabBar {...props} />}
    >
      <Tab.Screen name="MySurveys" component={MySurveysScreen} />
      <Tab.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Tab.Screen name="Account" component={SurveyorAccountScreen} />
    </Tab.Navigator>
  );
}
