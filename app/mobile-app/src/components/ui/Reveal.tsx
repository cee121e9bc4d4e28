import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '@rambla/tokens';

const { revealDistance, revealDurationMs } = motion;

interface RevealProps extends ViewProps {
  distance?: number;
}

/** Fades and raises its children on mount. Reanimated skips this under reduced motion. */
export function Reveal({
  distance = revealDistance,
  style,
  ...viewProps
}: Readonly<RevealProps>): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: revealDurationMs })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
