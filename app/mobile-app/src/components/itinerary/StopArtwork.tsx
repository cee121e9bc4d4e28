import type { ReactElement } from 'react';
import type { PlannedStop } from '@rambla/core';
import { Text, YStack } from '@/components/ui';
import { VenueArtwork } from '@/components/venue/VenueArtwork';

const BADGE_SIZE = 26;
const BADGE_OFFSET = -7;

/** The venue's picture with the number that its pin has on the map. */
export function StopArtwork({ stop }: Readonly<{ stop: PlannedStop }>): ReactElement {
  return (
    <YStack>
      <VenueArtwork venue={stop.venue} />
      <YStack
        position="absolute"
        top={BADGE_OFFSET}
        left={BADGE_OFFSET}
        width={BADGE_SIZE}
        height={BADGE_SIZE}
        alignItems="center"
        justifyContent="center"
        borderRadius="$pill"
        borderWidth={2}
        borderColor="$card"
        backgroundColor="$primary"
      >
        <Text variant="tab" color="onPrimary" allowFontScaling={false}>
          {stop.stopNumber}
        </Text>
      </YStack>
    </YStack>
  );
}
