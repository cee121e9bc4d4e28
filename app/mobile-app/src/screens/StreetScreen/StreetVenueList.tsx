import type { ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import type { Venue } from '@rambla/core';
import { radii, spacing } from '@rambla/tokens';
import { useBottomPadding } from '@/components/ui';
import { VenueRow } from '@/components/venue/VenueRow';
import { useContentRefresh } from '@/hooks/useContentRefresh';
import { useLocation } from '@/hooks/useLocation';
import { useVenueRowDetails } from '@/hooks/useVenueRowDetails';
import { useColors } from '@/theme';
import { RoadSegment } from './RoadSegment';
import { StreetSummary } from './StreetSummary';

interface StreetVenueListProps {
  street: string;
  onScroll: ScrollViewProps['onScroll'];
  venues: readonly Venue[];
  onVenuePress: (venueId: string) => void;
}

export function StreetVenueList({
  street,
  onScroll,
  venues,
  onVenuePress,
}: Readonly<StreetVenueListProps>): ReactElement {
  const colors = useColors();
  const getRowDetails = useVenueRowDetails(useLocation().fix);
  const paddingBottom = useBottomPadding();
  const refreshProps = useContentRefresh();
  return (
    <FlashList
      data={venues}
      keyExtractor={(venue) => venue.id}
      renderItem={({ item, index }) => (
        <View style={styles.row}>
          <RoadSegment
            buildingNumber={item.buildingNumber}
            isFirst={index === 0}
            isLast={index === venues.length - 1}
          />
          <View style={[styles.card, { backgroundColor: colors.card }]}>
            <VenueRow venue={item} isCompact onPress={onVenuePress} {...getRowDetails(item)} />
          </View>
        </View>
      )}
      ListHeaderComponent={<StreetSummary street={street} venues={venues} />}
      onScroll={onScroll}
      contentContainerStyle={{ paddingBottom }}
      testID="street-venue-list"
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { flex: 1, marginVertical: spacing.xs, borderRadius: radii.card },
});
