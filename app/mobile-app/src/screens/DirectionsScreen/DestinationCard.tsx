import type { ReactElement } from 'react';
import { sizes } from '@rambla/tokens';
import { FittedText, IconDisc, RowGroup, Text, XStack, YStack } from '@/components/ui';
import { ThreeWordRow } from '@/components/venue/ThreeWordRow';
import { VenueArtwork } from '@/components/venue/VenueArtwork';
import { VenueStatusLabel } from '@/components/venue/VenueStatusLabel';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { directionsStrings } from '@/i18n/directions.strings';
import { DESTINATION_ICON } from './getStepIcon';
import type { Destination } from './useDestination';

export function DestinationCard({ name, subtitle, venue }: Readonly<Destination>): ReactElement {
  const isCompact = useIsCompactLayout();
  const picture = venue ? (
    <VenueArtwork venue={venue} />
  ) : (
    <IconDisc name={DESTINATION_ICON} size={sizes.control} />
  );
  return (
    <RowGroup>
      <XStack gap="$md" paddingHorizontal="$lg" paddingVertical="$md">
        {!isCompact && picture}
        <YStack flex={1} gap={1}>
          <FittedText variant="title" role="heading" aria-label={directionsStrings.getTitle(name)}>
            {name}
          </FittedText>
          <Text variant="meta" color="muted">
            {subtitle}
          </Text>
          {venue && <VenueStatusLabel venue={venue} />}
        </YStack>
      </XStack>
      {venue?.threeWordAddress ? <ThreeWordRow address={venue.threeWordAddress} /> : null}
    </RowGroup>
  );
}
