import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { useColors } from '@/theme';
import { DIAL_VIEW_BOX, FACE_RADIUS, RING_RADIUS } from './dialGeometry';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING_WIDTH = 11;
const FILL_DURATION_MS = 700;
const MIN_RATIO = 0.02;

interface ApproachRingProps {
  /** From 0, far away, to 1, at the target. */
  ratio: number;
  hasArrived: boolean;
}

/** The face of the dial, and the ring around it that fills on the way to the target. */
export function ApproachRing({ ratio, hasArrived }: Readonly<ApproachRingProps>): ReactElement {
  const colors = useColors();
  const filledRatio = useSharedValue(MIN_RATIO);
  useEffect(() => {
    filledRatio.set(withTiming(Math.max(ratio, MIN_RATIO), { duration: FILL_DURATION_MS }));
  }, [filledRatio, ratio]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - filledRatio.get()),
  }));

  return (
    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX} style={StyleSheet.absoluteFill}>
      <Circle r={FACE_RADIUS} fill={colors.card} />
      <Circle r={RING_RADIUS} fill="none" stroke={colors.soft} strokeWidth={RING_WIDTH} />
      <G transform="rotate(-90)">
        <AnimatedCircle
          r={RING_RADIUS}
          fill="none"
          stroke={hasArrived ? colors.open : colors.primary}
          strokeWidth={RING_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={animatedProps}
        />
      </G>
    </Svg>
  );
}
