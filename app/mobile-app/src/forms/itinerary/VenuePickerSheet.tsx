import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlashList } from '@shopify/flash-list';
import {
  getAddStopRefusal,
  getListedVenues,
  normalizeQuery,
  searchVenues,
  type Venue,
} from '@rambla/core';
import { sizes } from '@rambla/tokens';
import { FormError } from '@/components/account/FormError';
import { Button, EmptyState, IconButton, SearchField, Sheet, Text, YStack } from '@/components/ui';
import { VenueRow } from '@/components/venue/VenueRow';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useAppContext';
import { useContent, useVenuesById } from '@/hooks/useContent';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { itineraryStrings } from '@/i18n/itinerary.strings';
import { getSearchIndex } from '@/stores/venueIndexes';
import { illustrations } from '@/theme/illustrations';

const { picker: strings, editor: editorStrings, refusals } = itineraryStrings;

/** Returns the search results, or the favourites while `query` is empty. */
function useCandidateVenues(query: string): Venue[] {
  const venues = useContent((state) => state.venues);
  const venuesById = useVenuesById();
  const favourites = useAccount((state) => state.favourites);
  return useMemo(() => {
    if (query) return searchVenues(getSearchIndex(venues), query);
    return getListedVenues(
      favourites.map(({ venueId }) => venueId),
      venuesById,
    );
  }, [query, venues, venuesById, favourites]);
}

interface VenuePickerSheetProps {
  venueIds: string[];
  onChange: (venueIds: string[]) => void;
  onClose: () => void;
}

export function VenuePickerSheet({
  venueIds,
  onChange,
  onClose,
}: Readonly<VenuePickerSheetProps>): ReactElement {
  const { haptics } = useServices();
  const isCompact = useIsCompactLayout();
  const [searchText, setSearchText] = useState('');
  const [isRefused, setIsRefused] = useState(false);
  const query = useDeferredValue(normalizeQuery(searchText));
  const candidates = useCandidateVenues(query);

  function toggleVenue(venueId: string): void {
    const refusal = getAddStopRefusal(venueIds, venueId);
    setIsRefused(refusal === 'full');
    haptics.playFeedback(refusal === 'full' ? 'error' : 'selection');
    if (refusal === null) onChange([...venueIds, venueId]);
    if (refusal === 'duplicate') onChange(venueIds.filter((otherId) => otherId !== venueId));
  }

  function renderVenue({ item: venue }: { item: Venue }): ReactElement {
    const isAdded = venueIds.includes(venue.id);
    const toggle = (
      <IconButton
        icon={isAdded ? 'check' : 'add'}
        color={isAdded ? 'onPrimary' : 'accent'}
        fill={isAdded ? 'primary' : 'accentTonal'}
        size={sizes.iconDisc}
        accessibilityLabel={
          isAdded ? editorStrings.getRemove(venue.name) : strings.getAdd(venue.name)
        }
        onPress={() => toggleVenue(venue.id)}
      />
    );
    return <VenueRow venue={venue} onPress={toggleVenue} trailing={toggle} />;
  }

  return (
    <Sheet
      isOpen
      hasOwnScrolling
      title={editorStrings.addStops}
      onClose={onClose}
      testID="venue-picker"
      footer={
        <>
          {isRefused && <FormError message={refusals.full} />}
          <Button label={strings.getDone(venueIds.length)} onPress={onClose} />
        </>
      }
    >
      <YStack gap="$md" paddingHorizontal="$lg" paddingBottom="$sm">
        <SearchField
          fill="soft"
          accessibilityLabel={strings.search}
          placeholder={isCompact ? strings.shortSearch : strings.search}
          autoFocus={candidates.length === 0}
          value={searchText}
          onChangeText={setSearchText}
        />
        {!query && candidates.length > 0 && (
          <Text variant="meta" weight="bold" color="muted">
            {strings.favourites}
          </Text>
        )}
      </YStack>
      <FlashList
        // A new list for each query, because a deferred render must not update a mounted one.
        key={query}
        data={candidates}
        keyExtractor={(venue) => venue.id}
        renderItem={renderVenue}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <YStack paddingHorizontal="$lg">
            <EmptyState
              illustration={query ? illustrations.magnifier : illustrations.pin}
              title={query ? strings.noResultsTitle : strings.promptTitle}
              message={query ? strings.noResultsMessage : strings.promptMessage}
            />
          </YStack>
        }
      />
    </Sheet>
  );
}
