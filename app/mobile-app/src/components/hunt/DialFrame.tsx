import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const MIN_SIZE = 180;
const MAX_SIZE = 320;

interface DialFrameProps {
  renderDial: (size: number) => ReactElement;
}

/** Measures the largest square that the clue leaves room for, and centres the dial in it. */
export function DialFrame({ renderDial }: Readonly<DialFrameProps>): ReactElement {
  const [size, setSize] = useState(MIN_SIZE);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      <View style={styles.dial}>{renderDial(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: MIN_SIZE,
    maxHeight: MAX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Out of the flow, so that the dial's size doesn't keep the area from shrinking.
  dial: { position: 'absolute' },
});
