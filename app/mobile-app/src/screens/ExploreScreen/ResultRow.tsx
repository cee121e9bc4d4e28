import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Venue } from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { GroupedRow } from '@/components/venue/GroupedRow';
import { VenueRow } from '@/components/venue/VenueRow';
import type { VenueRowDetails } from '@/hooks/useVenueRowDetails';

export interface SharedResultRowProps {
  getRowDetails: (venue: Venue) => VenueRowDetails;
  onVenuePress: (venueId: string) => void;
}

interface ResultRowProps extends SharedResultRowProps {
  venue: Venue;
  isFirst: boolean;
  isLast: boolean;
  isArtworkDeferred?: boolean;
}

export const ResultRow = memo(function ResultRow({
  venue,
  isFirst,
  isLast,
  isArtworkDeferred,
  getRowDetails,
  onVenuePress,
}: Readonly<ResultRowProps>): ReactElement {
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast} style={styles.row}>
      <VenueRow
        venue={venue}
        isArtworkDeferred={isArtworkDeferred}
        onPress={onVenuePress}
        {...getRowDetails(venue)}
      />
    </GroupedRow>
  );
});

const styles = StyleSheet.create({ row: { marginHorizontal: spacing.lg } });
