import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '@rambla/tokens';

const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.45;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  accessibilityLabel: string;
  /** Cards and rows scale less than controls when pressed. */
  isCard?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of everything that can be tapped. */
export function Touchable({
  accessibilityLabel,
  isCard = false,
  style,
  ...pressableProps
}: Readonly<TouchableProps>): ReactElement {
  const isMotionReduced = useReducedMotion();
  const scale = isCard ? motion.cardPressScale : motion.controlPressScale;
  const pressedStyle = { opacity: PRESSED_OPACITY, transform: isMotionReduced ? [] : [{ scale }] };
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        pressableProps.disabled && { opacity: DISABLED_OPACITY },
      ]}
      {...pressableProps}
    />
  );
}
