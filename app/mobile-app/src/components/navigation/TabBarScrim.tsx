import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { sizes } from '@rambla/tokens';
import { useColors } from '@/theme';
import { useTabBarInset } from './FloatingTabBar';

/** Fades a list out behind the tab bar, so that no cut-off text shows below it. */
export function TabBarScrim(): ReactElement {
  const { background } = useColors();
  const height = useTabBarInset();
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="tab-bar-scrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={sizes.tabBar / height} stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tab-bar-scrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
