import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { sizes } from '@rambla/tokens';
import { Text } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import type { LatLng } from '@/services/map.types';
import { useColors } from '@/theme';

const RING_WIDTH = 3.5;
const RING_INSET = 4;

interface ClusterMarkerProps {
  coordinate: LatLng;
  venueCount: number;
  openCount: number;
  onPress: () => void;
}

/** Shows the count, and the open share as a ring. */
export function ClusterMarker({
  coordinate,
  venueCount,
  openCount,
  onPress,
}: Readonly<ClusterMarkerProps>): ReactElement {
  const { Marker } = useServices().map;
  const colors = useColors();
  const discRadius = 12 + 4 * String(venueCount).length;
  const size = Math.max(sizes.touchTarget, 2 * discRadius + 6);
  const center = { cx: size / 2, cy: size / 2 };
  const ring = { ...center, r: discRadius - RING_INSET + 1, strokeWidth: RING_WIDTH, fill: 'none' };
  const circumference = 2 * Math.PI * ring.r;
  return (
    <Marker coordinate={coordinate} zIndex={2} onPress={onPress} testID="cluster-marker">
      <View collapsable={false} style={[styles.container, { width: size, height: size }]}>
        <Svg width={size} height={size} style={styles.disc}>
          <Circle {...center} cy={center.cy + 1} r={discRadius + 1.5} fill={colors.shadow} />
          <Circle {...center} r={discRadius + 0.5} fill={colors.card} />
          <Circle {...ring} stroke={colors.outline} strokeOpacity={0.3} />
          <Circle
            {...ring}
            stroke={colors.open}
            strokeDasharray={[(circumference * openCount) / venueCount, circumference]}
            transform={`rotate(-90 ${center.cx} ${center.cy})`}
          />
        </Svg>
        <Text variant="meta" weight="bold" allowFontScaling={false}>
          {venueCount}
        </Text>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute' },
});
