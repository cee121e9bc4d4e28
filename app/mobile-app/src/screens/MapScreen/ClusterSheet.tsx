import type { ReactElement } from 'react';
import type { Venue } from '@rambla/core';
import { Sheet, YStack } from '@/components/ui';
import { VenueRow } from '@/components/venue/VenueRow';
import { useVenueIdsWithOffers } from '@/hooks/useVenueIdsWithOffers';
import { mapStrings } from '@/i18n/map.strings';

interface ClusterSheetProps {
  venues: readonly Venue[];
  onVenuePress: (venueId: string) => void;
  onClose: () => void;
}

/** Lists the venues of one building, which no zoom level separates. */
export function ClusterSheet({
  venues,
  onVenuePress,
  onClose,
}: Readonly<ClusterSheetProps>): ReactElement {
  const venueIdsWithOffers = useVenueIdsWithOffers();
  return (
    <Sheet
      isOpen={venues.length > 0}
      title={mapStrings.getPlacesHere(venues.length)}
      onClose={onClose}
      isBodyInset={false}
      testID="cluster-sheet"
    >
      <YStack>
        {venues.map((venue) => (
          <VenueRow
            key={venue.id}
            venue={venue}
            hasOffer={venueIdsWithOffers.has(venue.id)}
            onPress={onVenuePress}
          />
        ))}
      </YStack>
    </Sheet>
  );
}
