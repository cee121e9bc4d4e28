import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '@/theme';
import { DIAL_VIEW_BOX } from './dialGeometry';

const OUTLINE = 'M0-76L41 46L0 25L-41 46Z';
const LEFT_HALF = 'M0-76V25L-41 46Z';

/** Points to the top of the dial. Its parent rotates it. */
export const CompassArrow = memo(function CompassArrow(): ReactElement {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
      <Path
        d={OUTLINE}
        fill={colors.card}
        stroke={colors.card}
        strokeWidth={16}
        strokeLinejoin="round"
      />
      <Path
        d={OUTLINE}
        fill={colors.primary}
        stroke={colors.primary}
        strokeWidth={8}
        strokeLinejoin="round"
      />
      <Path d={LEFT_HALF} fill={colors.onPrimary} fillOpacity={0.28} />
      <Circle r={7} fill={colors.onPrimary} />
      <Circle r={3} fill={colors.primary} />
    </Svg>
  );
});
