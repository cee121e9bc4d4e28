import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors, useScheme } from '@/theme';

/** A sun over the waterfront, drawn behind a venue's picture on wide artwork. */
export function ArtworkBackdrop(): ReactElement {
  const fill = useColors().onPrimary;
  const opacity = useScheme() === 'dark' ? 0.045 : 0.36;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 400 240"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Circle cx={200} cy={120} r={136} fill={fill} opacity={opacity / 2} />
      <Circle cx={200} cy={120} r={92} fill={fill} opacity={opacity} />
      <Path d="M0 170q50-22 100 0t100 0 100 0 100 0v70H0z" fill={fill} opacity={opacity / 1.5} />
      <Path
        d="M-50 194q50-20 100 0t100 0 100 0 100 0 100 0v46H-50z"
        fill={fill}
        opacity={opacity / 1.5}
      />
    </Svg>
  );
}
