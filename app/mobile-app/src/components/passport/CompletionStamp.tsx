import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { stampInks, type StampKind } from '@rambla/tokens';
import { Text, YStack } from '@/components/ui';
import { useScheme } from '@/theme';
import { Stamp } from './Stamp';

const CONFETTI_COUNT = 22;
const CONFETTI_SCALE = 1.45;

function Confetti(): ReactElement {
  const inks = Object.values(stampInks[useScheme()]);
  return (
    <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
      {Array.from({ length: CONFETTI_COUNT }, (_, index) => {
        const radius = 79 + ((index * 7) % 16);
        return (
          <G
            key={index}
            transform={`rotate(${(index * 360) / CONFETTI_COUNT})`}
            fill={inks[index % inks.length]}
          >
            {index % 3 === 0 ? (
              <Circle cy={radius} r={2.2} />
            ) : (
              <Rect x={-1.4} y={radius - 4} width={2.8} height={8} rx={1.4} />
            )}
          </G>
        );
      })}
    </Svg>
  );
}

interface CompletionStampProps {
  kind: StampKind;
  stampedAt: string | undefined;
  size: number;
  title: string;
  message: string;
}

/** The completion animation: the stamp scales down, then confetti scales up behind it. */
export function CompletionStamp({
  kind,
  stampedAt,
  size,
  title,
  message,
}: Readonly<CompletionStampProps>): ReactElement {
  const stampProgress = useSharedValue(0);
  const confettiProgress = useSharedValue(0);
  useEffect(() => {
    stampProgress.set(withSpring(1, { duration: 450, dampingRatio: 0.6 }));
    confettiProgress.set(withDelay(180, withSpring(1, { duration: 600, dampingRatio: 0.7 })));
  }, [stampProgress, confettiProgress]);

  const stampStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, stampProgress.get()),
    transform: [
      { scale: interpolate(stampProgress.get(), [0, 1], [2, 1]) },
      { rotate: `${interpolate(stampProgress.get(), [0, 1], [14, -8])}deg` },
    ],
  }));
  const confettiStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, confettiProgress.get()),
    transform: [{ scale: interpolate(confettiProgress.get(), [0, 1], [0.6, 1]) }],
  }));

  const containerSize = size * CONFETTI_SCALE;
  return (
    <YStack gap="$sm" alignItems="center" testID="completion-stamp">
      <YStack
        width={containerSize}
        height={containerSize}
        alignItems="center"
        justifyContent="center"
      >
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, confettiStyle]}>
          <Confetti />
        </Animated.View>
        <Animated.View style={stampStyle}>
          <Stamp kind={kind} size={size} stampedAt={stampedAt} />
        </Animated.View>
      </YStack>
      <Text variant="heading" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.message}>
        {message}
      </Text>
    </YStack>
  );
}

const styles = StyleSheet.create({ message: { maxWidth: 280 } });
