import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '@/theme';

interface EdgeScrimProps {
  edge: 'top' | 'bottom';
  height: number;
  /** From top to bottom. `offset` is a fraction of `height`. */
  stops: readonly { offset: number; opacity: number }[];
}

/** A gradient of the background colour along one edge of its parent. */
export function EdgeScrim({ edge, height, stops }: Readonly<EdgeScrimProps>): ReactElement {
  const { background } = useColors();
  const gradientId = `${edge}-scrim`;
  return (
    <View aria-hidden style={[styles.scrim, styles[edge]]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            {stops.map(({ offset, opacity }) => (
              <Stop key={offset} offset={offset} stopColor={background} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
