import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@rambla/tokens';
import { Text } from '@/components/ui';
import type { SearchResults } from '@/hooks/useVenueSearch';
import { exploreStrings } from '@/i18n/explore.strings';
import { formatVenueCount } from '@/i18n/venue.strings';
import { ResultRow, type SharedResultRowProps } from './ResultRow';

/** The rows that fit above the keyboard. */
export const TOP_RESULT_COUNT = 4;

type TopResultsProps = SharedResultRowProps & Pick<SearchResults, 'venues' | 'order'>;

/** The result count and the first rows. Index keys let a keystroke reuse the rows. */
export function TopResults({
  venues,
  order,
  ...rowProps
}: Readonly<TopResultsProps>): ReactElement | null {
  if (venues.length === 0) return null;
  return (
    <>
      <View style={styles.summary}>
        <Text variant="title" aria-live="polite" testID="result-count">
          {formatVenueCount(venues.length)}
        </Text>
        <Text variant="meta" color="muted">
          {exploreStrings.orders[order]}
        </Text>
      </View>
      {venues.slice(0, TOP_RESULT_COUNT).map((venue, index) => (
        <ResultRow
          key={index}
          venue={venue}
          isFirst={index === 0}
          isLast={index === venues.length - 1}
          {...rowProps}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
