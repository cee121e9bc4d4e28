import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useColors, type ColorName } from '@/theme';

const HEIGHT = 8;

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({
  accessibilityLabel,
  fraction,
  color = 'primary',
}: Readonly<ProgressBarProps>): ReactElement {
  const colors = useColors();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <Svg aria-hidden width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.soft} />
        <Rect width={`${percentage}%`} height={HEIGHT} rx={HEIGHT / 2} fill={colors[color]} />
      </Svg>
    </View>
  );
}
