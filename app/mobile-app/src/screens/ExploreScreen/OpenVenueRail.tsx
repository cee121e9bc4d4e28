import { memo, useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  findNearestVenues,
  formatDistance,
  getDistanceMeters,
  getVenueStatus,
  type Coordinates,
  type Venue,
} from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { Button, SectionHeading } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import { useCityTime } from '@/hooks/useCityTime';
import { useContent } from '@/hooks/useContent';
import { useSortOrigin } from '@/hooks/useSortOrigin';
import { useVenueIdsWithOffers } from '@/hooks/useVenueIdsWithOffers';
import { useStagedItems } from '@/hooks/useStagedItems';
import { exploreStrings } from '@/i18n/explore.strings';
import { VenueCard } from './VenueCard';

const CARD_COUNT = 6;
const INITIAL_CARD_COUNT = 2;

/** These are always open, and would fill the rail. */
const OUTDOOR_SUBCATEGORIES: readonly Venue['subcategory'][] = ['monument', 'park'];

/** The category `other` has offices and schools, which are open but take no casual visitors. */
function isFeatured({ category, subcategory }: Venue): boolean {
  return category !== 'other' && !OUTDOOR_SUBCATEGORIES.includes(subcategory);
}

interface OpenVenueRailProps {
  /** Without a position, the rail shows the venues nearest to the city centre. */
  position: Coordinates | null;
  onVenuePress: (venueId: string) => void;
  onSeeAllPress: () => void;
}

export const OpenVenueRail = memo(function OpenVenueRail({
  position,
  onVenuePress,
  onSeeAllPress,
}: Readonly<OpenVenueRailProps>): ReactElement | null {
  const { city } = useServices();
  const venues = useContent((state) => state.venues);
  const venueIdsWithOffers = useVenueIdsWithOffers();
  const cityTime = useCityTime();
  const origin = useSortOrigin(position) ?? city.center;
  const nearestVenues = useMemo(
    () =>
      findNearestVenues(
        venues,
        origin,
        CARD_COUNT,
        (venue) => isFeatured(venue) && getVenueStatus(venue, cityTime) === 'open',
      ),
    [venues, origin, cityTime],
  );
  const stagedVenues = useStagedItems(nearestVenues, INITIAL_CARD_COUNT);
  if (nearestVenues.length === 0) return null;

  return (
    <View style={styles.rail} testID="open-venue-rail">
      <View style={styles.heading}>
        <SectionHeading
          title={position ? exploreStrings.openNearYou : exploreStrings.openInCentre}
          trailing={
            <Button
              label={exploreStrings.seeAll}
              accessibilityLabel={exploreStrings.seeAllLabel}
              variant="ghost"
              size="medium"
              onPress={onSeeAllPress}
            />
          }
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {stagedVenues.map((venue) => (
          <VenueCard
            key={venue.id}
            venue={venue}
            distance={position ? formatDistance(getDistanceMeters(position, venue)) : undefined}
            hasOffer={venueIdsWithOffers.has(venue.id)}
            onPress={onVenuePress}
          />
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  rail: { gap: spacing.xs },
  heading: { paddingLeft: spacing.lg },
  row: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
