import { useMemo, type ReactElement } from 'react';
import { sortVenuesByName, type Venue } from '@rambla/core';
import { ListSheet } from '@/components/ui';
import { VenueRow } from '@/components/venue/VenueRow';
import { useVenueRowDetails } from '@/hooks/useVenueRowDetails';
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
  const getRowDetails = useVenueRowDetails(null);
  const sortedVenues = useMemo(() => sortVenuesByName(venues), [venues]);
  return (
    <ListSheet
      title={mapStrings.getPlacesHere(venues.length)}
      items={sortedVenues}
      getKey={(venue) => venue.id}
      renderRow={(venue) => (
        <VenueRow venue={venue} onPress={onVenuePress} {...getRowDetails(venue)} />
      )}
      onClose={onClose}
      testID="cluster-sheet"
    />
  );
}
