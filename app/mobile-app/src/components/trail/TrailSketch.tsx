import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '@rambla/tokens';
import { useStampColors } from '@/components/passport/stampStyle';
import { Deferred } from '@/components/ui';
import { RouteDrawing, type RouteDrawingProps } from './RouteDrawing';
import { SKETCH_HEIGHT, SKETCH_WIDTH } from './routeSketch';

/** The cover of a trail's card. Its drawing needs route finding, so it follows the first frame. */
export function TrailSketch(props: Readonly<RouteDrawingProps>): ReactElement {
  const { tint } = useStampColors(props.trail.theme);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: tint }]} testID="trail-sketch">
      <Deferred>
        <RouteDrawing {...props} />
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: SKETCH_WIDTH / SKETCH_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
});
