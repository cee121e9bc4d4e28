import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { fontSizes } from '@rambla/tokens';
import { fontFamilies, useColors } from '@/theme';
import { createTickPath, DIAL_VIEW_BOX } from './dialGeometry';

const MINOR_TICKS = createTickPath(5, 5);
const MAJOR_TICKS = createTickPath(30, 11);
const CARDINAL_POINTS = ['N', 'E', 'S', 'W'];
const STAR_PATH = 'M0-74L11-11L74 0L11 11L0 74L-11 11L-74 0L-11-11Z';

/** The card of the compass: ticks, cardinal points and a star. */
export const CompassRose = memo(function CompassRose(): ReactElement {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
      <Path
        d={MINOR_TICKS}
        stroke={colors.outline}
        strokeOpacity={0.55}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
      <Path d={MAJOR_TICKS} stroke={colors.muted} strokeWidth={2.4} strokeLinecap="round" />
      <Circle r={62} fill="none" stroke={colors.soft} strokeWidth={1.5} />
      <Path d={STAR_PATH} fill={colors.soft} fillOpacity={0.6} transform="rotate(45) scale(0.72)" />
      <Path d={STAR_PATH} fill={colors.soft} />
      {CARDINAL_POINTS.map((point, index) => (
        <G key={point} transform={`rotate(${index * 90})`}>
          <SvgText
            y={-87}
            textAnchor="middle"
            fontFamily={fontFamilies.bold}
            fontSize={fontSizes.section}
            fill={point === 'N' ? colors.reward : colors.muted}
          >
            {point}
          </SvgText>
        </G>
      ))}
    </Svg>
  );
});
