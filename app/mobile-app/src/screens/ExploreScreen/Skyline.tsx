import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { skylineColors } from '@rambla/tokens';
import { useColors, useScheme } from '@/theme';

const FAR_BUILDINGS = 'M0 96V80h14V70h16v26zM54 96V52h18v44zM100 96V58h22v38z';
const TOWER = 'M26 96V62h6V40h3V28h4v-5a5 7 0 0 1 4-7V5h2v11a5 7 0 0 1 4 7v5h4v12h3v22h6v34z';
const DOMED_HALL = 'M66 96V74h5a13 13 0 0 1 12-13v-6h2v6a13 13 0 0 1 12 13h5v22z';
const WINDOWS =
  'M42 30h4v6h-4zM37 44h4v7h-4zM47 44h4v7h-4zM37 56h4v7h-4zM47 56h4v7h-4zM31 70h4v7h-4z' +
  'M42 70h4v7h-4zM53 70h4v7h-4zM31 82h4v7h-4zM42 82h4v7h-4zM53 82h4v7h-4z' +
  'M72 80h4v16h-4zM82 80h4v16h-4zM92 80h4v16h-4z';
const PALM =
  'M113 96q3-16 0-30m0 0q-5-5-11-1m11 1q-8 1-9 8m9-8q0-7-5-10m5 10q3-8 10-7m-10 7q8-2 11 5';

/** A waterfront skyline, under a sun in light mode and a moon in dark mode. */
export function Skyline({ style }: Readonly<{ style: StyleProp<ViewStyle> }>): ReactElement {
  const colors = useColors();
  const scheme = useScheme();
  const { sun, far, near } = skylineColors[scheme];
  return (
    <Svg aria-hidden width={126} height={96} viewBox="0 0 126 96" style={style}>
      <Circle cx={88} cy={40} r={19} fill={sun} />
      {scheme === 'dark' && <Circle cx={79} cy={33} r={17} fill={colors.background} />}
      <Path d={FAR_BUILDINGS} fill={far} />
      <Path d={TOWER} fill={colors.primary} />
      <Path d={DOMED_HALL} fill={near} />
      <Path d={WINDOWS} fill={colors.background} />
      <Path d={PALM} fill="none" stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" />
    </Svg>
  );
}
