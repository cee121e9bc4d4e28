import type { ReactElement } from 'react';
import { sizes } from '@rambla/tokens';
import { EdgeScrim } from './EdgeScrim';
import { useTabBarInset } from './FloatingTabBar';

/** Fades a list out behind the tab bar, so that no cut-off text shows below it. */
export function TabBarScrim(): ReactElement {
  const height = useTabBarInset();
  const stops = [
    { offset: 0, opacity: 0 },
    { offset: sizes.tabBar / height, opacity: 1 },
  ];
  return <EdgeScrim edge="bottom" height={height} stops={stops} />;
}
