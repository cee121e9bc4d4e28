import { useMemo, type ReactElement } from 'react';
import { FlashList } from '@shopify/flash-list';
import { sortVenuesByName, type Venue } from '@rambla/core';
import { Sheet } from '@/components/ui';
import { VenueRow } from '@/components/venue/VenueRow';
import { useVenueRowDetails } from '@/hooks/useVenueRowDetails';
import { mapStrings } from '@/i18n/map.strings';

/** A longer list fills the screen, and mounts only its visible rows. */
const MAX_SHORT_LIST_LENGTH = 7;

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
  const getRowDetails = useVenueRowDetails(null);
  const sortedVenues = useMemo(() => sortVenuesByName(venues), [venues]);
  const isLongList = venues.length > MAX_SHORT_LIST_LENGTH;
  return (
    <Sheet
      isOpen
      title={mapStrings.getPlacesHere(venues.length)}
      onClose={onClose}
      hasOwnScrolling={isLongList}
      isBodyInset={false}
      testID="cluster-sheet"
    >
      {isLongList ? (
        <FlashList
          data={sortedVenues}
          keyExtractor={(venue) => venue.id}
          renderItem={({ item }) => (
            <VenueRow venue={item} onPress={onVenuePress} {...getRowDetails(item)} />
          )}
          testID="cluster-list"
        />
      ) : (
        sortedVenues.map((venue) => (
          <VenueRow key={venue.id} venue={venue} onPress={onVenuePress} {...getRowDetails(venue)} />
        ))
      )}
    </Sheet>
  );
}
