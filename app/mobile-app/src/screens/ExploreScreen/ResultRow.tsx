import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Venue } from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { GroupedRow } from '@/components/venue/GroupedRow';
import { VenueRow } from '@/components/venue/VenueRow';
import type { VenueRowDetails } from '@/hooks/useVenueRowDetails';

interface ResultRowProps extends VenueRowDetails {
  venue: Venue;
  isFirst: boolean;
  isLast: boolean;
  onPress: (venueId: string) => void;
}

export const ResultRow = memo(function ResultRow({
  isFirst,
  isLast,
  ...rowProps
}: Readonly<ResultRowProps>): ReactElement {
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast} style={styles.row}>
      <VenueRow {...rowProps} />
    </GroupedRow>
  );
});

const styles = StyleSheet.create({ row: { marginHorizontal: spacing.lg } });
