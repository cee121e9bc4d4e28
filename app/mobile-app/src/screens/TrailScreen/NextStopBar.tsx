import type { ReactElement } from 'react';
import type { TrailStop } from '@rambla/core';
import { sizes } from '@rambla/tokens';
import { Button, IconButton, Text, YStack } from '@/components/ui';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { trailsStrings as strings } from '@/i18n/trails.strings';

interface NextStopBarProps {
  stop: TrailStop;
  distance: string | undefined;
  isSignalWeak: boolean;
  onDirectionsPress: () => void;
}

/** The action bar while a trail is in progress. */
export function NextStopBar({
  stop,
  distance,
  isSignalWeak,
  onDirectionsPress,
}: Readonly<NextStopBarProps>): ReactElement {
  const isCompact = useIsCompactLayout();
  const directionsProps = {
    accessibilityLabel: strings.getDirectionsLabel(stop.name),
    icon: 'directions-walk',
    onPress: onDirectionsPress,
  } as const;
  const detail = isSignalWeak ? strings.weakSignal : distance;
  return (
    <>
      <YStack flex={1} testID="next-stop-bar">
        <Text variant="meta" color="muted" maxFontSizeMultiplier={1.4}>
          {detail ? `${strings.next} · ${detail}` : strings.next}
        </Text>
        <Text weight="bold" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {stop.name}
        </Text>
      </YStack>
      {isCompact ? (
        <IconButton {...directionsProps} color="onPrimary" fill="primary" size={sizes.control} />
      ) : (
        <Button {...directionsProps} label={strings.directions} />
      )}
    </>
  );
}
