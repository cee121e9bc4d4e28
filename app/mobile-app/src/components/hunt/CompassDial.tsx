import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getCompassPoint } from '@rambla/core';
import { Text } from '@/components/ui';
import type { CompassAngles } from '@/hooks/useCompassAngles';
import { compassPointNames } from '@/i18n/compass.strings';
import { huntsStrings as strings } from '@/i18n/hunts.strings';
import { ApproachRing } from './ApproachRing';
import { CompassArrow } from './CompassArrow';
import { CompassRose } from './CompassRose';
import { TreasureGem } from './TreasureGem';

const GEM_SIZE_RATIO = 1 / 3;
/** Below this size, the display numerals and the name of the compass point don't fit. */
const MIN_LARGE_DIAL_SIZE = 180;

interface CompassDialProps {
  size: number;
  angles: CompassAngles;
  bearingDegrees: number;
  /** From 0, far away, to 1, at the target. */
  approachRatio: number;
  isInRange: boolean;
}

/** Shows the arrow, the bearing if there is no compass sensor, or the gem on arrival. */
export function CompassDial({
  size,
  angles: { hasCompass, roseDegrees, arrowDegrees },
  bearingDegrees,
  approachRatio,
  isInRange,
}: Readonly<CompassDialProps>): ReactElement {
  const roseStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${roseDegrees.get()}deg` }],
  }));
  const arrowStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${arrowDegrees.get()}deg` }],
  }));
  const point = getCompassPoint(bearingDegrees);
  const bearing = `${Math.round(bearingDegrees) % 360}°`;
  const isLarge = size >= MIN_LARGE_DIAL_SIZE;

  return (
    <View
      accessible
      role="img"
      aria-label={isInRange ? strings.proximity.arrived : strings.getCompassLabel(point, bearing)}
      style={[styles.dial, { width: size, height: size }]}
    >
      <ApproachRing ratio={approachRatio} hasArrived={isInRange} />
      {hasCompass && (
        <Animated.View style={[StyleSheet.absoluteFill, roseStyle]}>
          <CompassRose />
        </Animated.View>
      )}
      {isInRange && <TreasureGem size={size * GEM_SIZE_RATIO} />}
      {!isInRange && hasCompass && (
        <Animated.View style={[StyleSheet.absoluteFill, arrowStyle]} testID="compass-arrow">
          <CompassArrow />
        </Animated.View>
      )}
      {!isInRange && !hasCompass && (
        <View testID="compass-bearing">
          <Text
            variant={isLarge ? 'display' : 'heading'}
            color="accent"
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {bearing}
          </Text>
          <Text variant="title" color="muted" align="center" maxFontSizeMultiplier={1.2}>
            {isLarge ? compassPointNames[point] : point}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of a rotated layer would otherwise make the scroll view overflow.
  dial: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
