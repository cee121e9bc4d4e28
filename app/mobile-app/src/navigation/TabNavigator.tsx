import type { ReactElement } from 'react';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { FloatingTabBar, useTabBarInset } from '@/components/navigation/FloatingTabBar';
import { ScreenErrorBoundary } from '@/components/navigation/ScreenErrorBoundary';
import { TabBarScrim } from '@/components/navigation/TabBarScrim';
import { BottomInsetContext, Deferred, type IconName } from '@/components/ui';
import { commonStrings } from '@/i18n/common.strings';
import { ExploreScreen } from '@/screens/ExploreScreen';
import { MapScreen } from '@/screens/MapScreen';
import { MeScreen } from '@/screens/MeScreen';
import { OffersScreen } from '@/screens/OffersScreen';
import { TrailsScreen } from '@/screens/TrailsScreen';
import type { TabParamList } from './routes.types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Explore: 'explore',
  Map: 'map',
  Offers: 'local-offer',
  Trails: 'route',
  Me: 'person',
};

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const tabs = state.routes.map((route) => {
    const name = route.name as keyof TabParamList;
    return { label: commonStrings.tabs[name], icon: TAB_ICONS[name] };
  });
  const selectTab = (index: number): void => {
    const route = state.routes[index];
    if (!route) return;
    // `useScrollToTop` listens to this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name);
  };
  return (
    <>
      {state.routes[state.index]?.name !== 'Map' && (
        <Deferred>
          <TabBarScrim />
        </Deferred>
      )}
      <FloatingTabBar tabs={tabs} selectedIndex={state.index} onSelect={selectTab} />
    </>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <BottomInsetContext value={useTabBarInset()}>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        <Tab.Screen name="Explore" getComponent={() => ExploreScreen} />
        <Tab.Screen name="Map" getComponent={() => MapScreen} />
        <Tab.Screen name="Offers" getComponent={() => OffersScreen} />
        <Tab.Screen name="Trails" getComponent={() => TrailsScreen} />
        <Tab.Screen name="Me" getComponent={() => MeScreen} />
      </Tab.Navigator>
    </BottomInsetContext>
  );
}
