import { memo, useCallback, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@rambla/tokens';
import { LocationNotice } from '@/components/location/LocationNotice';
import { SectionHeading } from '@/components/ui';
import { useContent } from '@/hooks/useContent';
import { useLocation } from '@/hooks/useLocation';
import type { SearchCriteria } from '@/hooks/useVenueSearch';
import { exploreStrings } from '@/i18n/explore.strings';
import { formatVenueCount } from '@/i18n/venue.strings';
import { getStreetIndex } from '@/stores/venueIndexes';
import { OpenVenueRail } from './OpenVenueRail';
import { SubcategoryTiles } from './SubcategoryTiles';

export interface BrowseHeaderProps {
  onCriteriaChange: (changes: Partial<SearchCriteria>) => void;
  onVenuePress: (venueId: string) => void;
}

export const BrowseHeader = memo(function BrowseHeader({
  onCriteriaChange,
  onVenuePress,
}: Readonly<BrowseHeaderProps>): ReactElement {
  const venues = useContent((state) => state.venues);
  const location = useLocation();
  const position = useDeferredValue(location.fix);
  const showOpenVenues = useCallback(
    () => onCriteriaChange({ isOpenNow: true }),
    [onCriteriaChange],
  );
  const streetCount = exploreStrings.getStreetCount(getStreetIndex(venues).length);
  return (
    <View style={styles.header}>
      <SubcategoryTiles onCriteriaChange={onCriteriaChange} />
      <OpenVenueRail
        position={position}
        onVenuePress={onVenuePress}
        onSeeAllPress={showOpenVenues}
      />
      <View style={styles.streets}>
        <LocationNotice location={location} purpose="distances" />
        <SectionHeading
          title={exploreStrings.streetsTitle}
          subtitle={`${streetCount} · ${formatVenueCount(venues.length)}`}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.sm },
  streets: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
