import type { ReactElement } from 'react';
import { formatHuntDistance, getApproachRatio } from '@rambla/core';
import { Text, XStack, YStack } from '@/components/ui';
import { useCompassAngles } from '@/hooks/useCompassAngles';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { huntsStrings as strings } from '@/i18n/hunts.strings';
import { CompassDial } from './CompassDial';
import { DialFrame } from './DialFrame';

const CLOSE_METERS = 60;
const NEAR_METERS = 150;
const COMPACT_DIAL_SIZE = 128;

interface CompassProps {
  bearingDegrees: number;
  distanceMeters: number;
  isInRange: boolean;
  isSignalWeak: boolean;
  /** Puts a small dial beside the distance, in place of a large one above it. */
  isCompact: boolean;
}

function getCaption(
  { distanceMeters, isInRange, isSignalWeak }: CompassProps,
  hasCompass: boolean,
): string {
  if (isInRange) return strings.proximity.arrived;
  if (isSignalWeak) return strings.weakSignal;
  if (distanceMeters <= CLOSE_METERS) return strings.proximity.close;
  if (distanceMeters <= NEAR_METERS) return strings.proximity.near;
  return hasCompass ? strings.proximity.far : strings.noCompass;
}

export function Compass(props: Readonly<CompassProps>): ReactElement {
  const { bearingDegrees, distanceMeters, isInRange, isSignalWeak, isCompact } = props;
  const angles = useCompassAngles(bearingDegrees);
  const caption = getCaption(props, angles.hasCompass);
  useVoiceOverAnnouncement(caption);
  const align = isCompact ? 'left' : 'center';

  function renderDial(size: number): ReactElement {
    return (
      <CompassDial
        size={size}
        angles={angles}
        bearingDegrees={bearingDegrees}
        approachRatio={isSignalWeak ? 0 : getApproachRatio(distanceMeters)}
        isInRange={isInRange}
      />
    );
  }

  const readout = (
    <YStack flex={isCompact ? 1 : undefined}>
      <Text
        variant={isCompact ? 'heading' : 'display'}
        align={align}
        maxFontSizeMultiplier={1.2}
        testID="hunt-distance"
      >
        {formatHuntDistance(distanceMeters)}
      </Text>
      <Text
        weight="bold"
        align={align}
        color={isInRange ? 'open' : 'muted'}
        maxFontSizeMultiplier={1.4}
        aria-live="polite"
      >
        {caption}
      </Text>
    </YStack>
  );

  return isCompact ? (
    <XStack gap="$md" paddingHorizontal="$lg" paddingBottom="$sm">
      {renderDial(COMPACT_DIAL_SIZE)}
      {readout}
    </XStack>
  ) : (
    <YStack flexGrow={1} gap="$sm" justifyContent="center">
      <DialFrame renderDial={renderDial} />
      {readout}
    </YStack>
  );
}
