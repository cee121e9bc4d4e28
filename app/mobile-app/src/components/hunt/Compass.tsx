import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { formatHuntDistance, getApproachRatio, getCompassPoint } from '@rambla/core';
import { Text, YStack } from '@/components/ui';
import { useCompassAngles } from '@/hooks/useCompassAngles';
import { compassPointNames } from '@/i18n/compass.strings';
import { huntsStrings as strings } from '@/i18n/hunts.strings';
import { locationStrings } from '@/i18n/location.strings';
import { ApproachRing } from './ApproachRing';
import { CompassArrow } from './CompassArrow';
import { CompassRose } from './CompassRose';
import { DialFrame } from './DialFrame';
import { TreasureGem } from './TreasureGem';

const CLOSE_METERS = 60;
const NEAR_METERS = 150;
const GEM_SIZE = 104;

interface CompassProps {
  bearingDegrees: number;
  distanceMeters: number;
  isInRange: boolean;
  isSignalWeak: boolean;
}

function getCaption(
  { distanceMeters, isInRange, isSignalWeak }: CompassProps,
  hasCompass: boolean,
): string {
  if (isInRange) return strings.proximity.arrived;
  if (isSignalWeak) return locationStrings.weakSignal;
  if (distanceMeters <= CLOSE_METERS) return strings.proximity.close;
  if (distanceMeters <= NEAR_METERS) return strings.proximity.near;
  return hasCompass ? strings.proximity.far : strings.noCompass;
}

export function Compass(props: Readonly<CompassProps>): ReactElement {
  const { bearingDegrees, distanceMeters, isInRange, isSignalWeak } = props;
  const { hasCompass, roseDegrees, arrowDegrees } = useCompassAngles(bearingDegrees);
  const roseStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${roseDegrees.get()}deg` }],
  }));
  const arrowStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${arrowDegrees.get()}deg` }],
  }));
  const point = getCompassPoint(bearingDegrees);
  const bearing = `${Math.round(bearingDegrees) % 360}°`;

  return (
    <YStack flexGrow={1} gap="$sm" justifyContent="center">
      <DialFrame
        accessibilityLabel={
          isInRange ? strings.proximity.arrived : strings.getCompassLabel(point, bearing)
        }
      >
        <ApproachRing
          ratio={isSignalWeak ? 0 : getApproachRatio(distanceMeters)}
          hasArrived={isInRange}
        />
        {hasCompass && (
          <Animated.View style={[StyleSheet.absoluteFill, roseStyle]}>
            <CompassRose />
          </Animated.View>
        )}
        {isInRange && <TreasureGem size={GEM_SIZE} />}
        {!isInRange && hasCompass && (
          <Animated.View style={[StyleSheet.absoluteFill, arrowStyle]} testID="compass-arrow">
            <CompassArrow />
          </Animated.View>
        )}
        {!isInRange && !hasCompass && (
          <View testID="compass-bearing">
            <Text variant="display" color="accent" align="center" maxFontSizeMultiplier={1.2}>
              {bearing}
            </Text>
            <Text variant="title" color="muted" align="center" maxFontSizeMultiplier={1.2}>
              {compassPointNames[point]}
            </Text>
          </View>
        )}
      </DialFrame>
      <YStack alignItems="center">
        <Text variant="display" maxFontSizeMultiplier={1.2} testID="hunt-distance">
          {formatHuntDistance(distanceMeters)}
        </Text>
        <Text weight="bold" align="center" color={isInRange ? 'open' : 'muted'} aria-live="polite">
          {getCaption(props, hasCompass)}
        </Text>
      </YStack>
    </YStack>
  );
}
