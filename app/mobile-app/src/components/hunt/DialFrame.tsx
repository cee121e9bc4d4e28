import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const MIN_SIZE = 180;
const MAX_SIZE = 320;

interface DialFrameProps {
  accessibilityLabel: string;
  children: ReactNode;
}

/** The largest square that the clue leaves room for. It centres its children. */
export function DialFrame({
  accessibilityLabel,
  children,
}: Readonly<DialFrameProps>): ReactElement {
  const [size, setSize] = useState(MIN_SIZE);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        style={[styles.dial, { width: size, height: size }]}
      >
        {children}
      </View>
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
  // The corners of a rotated layer would otherwise make the scroll view overflow.
  dial: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
