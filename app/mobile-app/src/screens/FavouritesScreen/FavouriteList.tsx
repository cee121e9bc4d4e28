import { useState, type ReactElement } from 'react';
import { FlashList } from '@shopify/flash-list';
import { getVenueStatus, type Favourite } from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { LastUpdatedLabel } from '@/components/content/LastUpdatedLabel';
import { IconButton, Text, useBottomPadding, YStack } from '@/components/ui';
import { GroupedRow } from '@/components/venue/GroupedRow';
import { MissingVenueRow } from '@/components/venue/MissingVenueRow';
import { VenueRow } from '@/components/venue/VenueRow';
import { useAccount } from '@/hooks/useAccount';
import { useCityTime } from '@/hooks/useCityTime';
import { useContent, useVenuesById } from '@/hooks/useContent';
import { useFavouriteActions } from '@/hooks/useFavouriteActions';
import { useLocation } from '@/hooks/useLocation';
import { useVenueRowDetails } from '@/hooks/useVenueRowDetails';
import { favouriteStrings as strings } from '@/i18n/account.strings';

interface FavouriteListProps {
  favourites: readonly Favourite[];
  onVenuePress: (venueId: string) => void;
}

export function FavouriteList({
  favourites,
  onVenuePress,
}: Readonly<FavouriteListProps>): ReactElement {
  const venuesById = useVenuesById();
  const refreshContent = useContent((state) => state.refresh);
  const syncNow = useAccount((state) => state.syncNow);
  const { removeFavourite } = useFavouriteActions();
  const getRowDetails = useVenueRowDetails(useLocation().fix);
  const cityTime = useCityTime();
  const paddingBottom = useBottomPadding();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const openCount = favourites.filter(({ venueId }) => {
    const venue = venuesById.get(venueId);
    return venue && getVenueStatus(venue, cityTime) === 'open';
  }).length;

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([syncNow(), refreshContent()]);
    setIsRefreshing(false);
  }

  function renderRow(favourite: Favourite): ReactElement {
    const venue = venuesById.get(favourite.venueId);
    if (!venue) return <MissingVenueRow onRemove={() => removeFavourite(favourite)} />;
    return (
      <VenueRow
        venue={venue}
        {...getRowDetails(venue)}
        onPress={onVenuePress}
        trailing={
          <IconButton
            icon="favorite"
            color="accent"
            fill={null}
            accessibilityLabel={strings.getRemoveLabel(venue.name)}
            onPress={() => removeFavourite(favourite)}
          />
        }
      />
    );
  }

  return (
    <FlashList
      data={favourites}
      keyExtractor={({ venueId }) => venueId}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === favourites.length - 1}>
          {renderRow(item)}
        </GroupedRow>
      )}
      ListHeaderComponent={
        <YStack gap="$sm" paddingBottom="$md">
          <Text variant="meta" color="muted">
            {strings.getSummary(favourites.length, openCount)}
          </Text>
          <LastUpdatedLabel />
        </YStack>
      }
      // Undo can insert a row at the top, which anchoring would keep out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}
