import { useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { Image } from 'expo-image';
import { illustrations } from '@/theme/illustrations';

/** Springs into view when it mounts. */
export function TreasureGem({ size }: Readonly<{ size: number }>): ReactElement {
  const scale = useSharedValue(0);
  useEffect(() => scale.set(withSpring(1, { duration: 600, dampingRatio: 0.45 })), [scale]);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={style} testID="treasure-gem">
      <Image
        accessibilityLabel=""
        source={illustrations.gem}
        style={{ width: size, height: size }}
      />
    </Animated.View>
  );
}
