import type { ReactElement } from 'react';
import type { TrailStop } from '@rambla/core';
import { Button, Text, YStack } from '@/components/ui';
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
  const detail = isSignalWeak ? strings.weakSignal : distance;
  return (
    <>
      <YStack flex={1} testID="next-stop-bar">
        <Text variant="meta" color="muted" numberOfLines={1}>
          {detail ? `${strings.next} · ${detail}` : strings.next}
        </Text>
        <Text weight="bold" numberOfLines={1}>
          {stop.name}
        </Text>
      </YStack>
      <Button
        label={strings.directions}
        accessibilityLabel={strings.getDirectionsLabel(stop.name)}
        icon="directions-walk"
        onPress={onDirectionsPress}
      />
    </>
  );
}
