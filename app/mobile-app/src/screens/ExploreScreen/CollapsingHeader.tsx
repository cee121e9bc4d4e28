import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { motion, spacing } from '@rambla/tokens';
import { useColors } from '@/theme';

interface CollapsingHeaderProps {
  /** Scrolls away with the list, which must leave `headingHeight` free at its top. */
  heading: ReactNode;
  headingHeight: number;
  onHeadingHeightChange: (height: number) => void;
  scrollOffset: SharedValue<number>;
  /** Hides the heading whatever the scroll offset. */
  isCollapsed: boolean;
  /** Stays pinned at the top. */
  children: ReactNode;
}

/** Occupies only the height of `children`, so the list's sticky headers stop just below them. */
export function CollapsingHeader({
  heading,
  headingHeight,
  onHeadingHeightChange,
  scrollOffset,
  isCollapsed,
  children,
}: Readonly<CollapsingHeaderProps>): ReactElement {
  const backgroundColor = useColors().background;
  const expansion = useSharedValue(1);
  useEffect(
    () => expansion.set(withTiming(isCollapsed ? 0 : 1, { duration: motion.revealDurationMs })),
    [expansion, isCollapsed],
  );
  const animatedStyle = useAnimatedStyle(() => {
    const visibleHeight = Math.max(0, headingHeight - Math.max(0, scrollOffset.get()));
    return { transform: [{ translateY: visibleHeight * expansion.get() }] };
  });
  return (
    <Animated.View style={[styles.header, { backgroundColor }, animatedStyle]}>
      <View
        style={[styles.heading, { backgroundColor }]}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height > 0) onHeadingHeightChange(layout.height);
        }}
      >
        {heading}
      </View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 2, paddingBottom: spacing.xs },
  heading: { position: 'absolute', left: 0, right: 0, bottom: '100%' },
});
