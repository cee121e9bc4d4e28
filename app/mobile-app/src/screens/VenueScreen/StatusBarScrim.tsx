import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { spacing } from '@rambla/tokens';
import { useColors } from '@/theme';

/** Keeps the status bar legible over a photo, which can be as light or as dark as its text. */
export function StatusBarScrim(): ReactElement {
  const { background } = useColors();
  const height = useSafeAreaInsets().top + spacing.xxl;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="status-bar-scrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0.8} />
            <Stop offset={0.45} stopColor={background} stopOpacity={0.55} />
            <Stop offset={1} stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#status-bar-scrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
