import { useMemo, type ReactElement } from 'react';
import { sortVenuesByDistance, sortVenuesByName, type Coordinates, type Venue } from '@rambla/core';
import { ListSheet, Text } from '@/components/ui';
import { VenueRow } from '@/components/venue/VenueRow';
import { useSortOrigin } from '@/hooks/useSortOrigin';
import { useVenueRowDetails } from '@/hooks/useVenueRowDetails';
import { mapStrings } from '@/i18n/map.strings';

interface VenueListSheetProps {
  title: string;
  venues: readonly Venue[];
  /** Sorts `venues` by distance. With `null` they are sorted by name. */
  userPosition: Coordinates | null;
  onVenuePress: (venueId: string) => void;
  onClose: () => void;
}

export function VenueListSheet({
  title,
  venues,
  userPosition,
  onVenuePress,
  onClose,
}: Readonly<VenueListSheetProps>): ReactElement {
  const origin = useSortOrigin(userPosition);
  const getRowDetails = useVenueRowDetails(origin);
  const sortedVenues = useMemo(
    () => (origin ? sortVenuesByDistance(venues, origin) : sortVenuesByName(venues)),
    [venues, origin],
  );

  function openVenue(venueId: string): void {
    onClose();
    onVenuePress(venueId);
  }

  return (
    <ListSheet
      title={title}
      items={sortedVenues}
      getKey={(venue) => venue.id}
      renderRow={(venue) => (
        <VenueRow venue={venue} onPress={openVenue} {...getRowDetails(venue)} />
      )}
      emptyContent={<Text color="muted">{mapStrings.noMatches.title}</Text>}
      onClose={onClose}
      testID="venue-list-sheet"
    />
  );
}
