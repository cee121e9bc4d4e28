import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@rambla/tokens';
import { Text } from '@/components/ui';
import { useContent } from '@/hooks/useContent';
import type { SearchResults } from '@/hooks/useVenueSearch';
import { exploreStrings } from '@/i18n/explore.strings';
import { formatVenueCount } from '@/i18n/venue.strings';
import { ResultRow, type SharedResultRowProps } from './ResultRow';

/** The rows that fit above the keyboard. */
export const TOP_RESULT_COUNT = 3;

type TopResultsProps = SharedResultRowProps & Pick<SearchResults, 'venues' | 'order'>;

/**
 * The result count and the first rows. While the query is too short to have results, the rows are
 * mounted but hidden, because the next keystroke can update them faster than it could mount them.
 */
export function TopResults({
  venues,
  order,
  ...rowProps
}: Readonly<TopResultsProps>): ReactElement {
  const allVenues = useContent((state) => state.venues);
  const hasResults = venues.length > 0;
  const topVenues = (hasResults ? venues : allVenues).slice(0, TOP_RESULT_COUNT);
  return (
    <View style={!hasResults && styles.hidden}>
      <View style={styles.summary}>
        <Text variant="title" aria-live="polite" testID="result-count">
          {formatVenueCount(venues.length)}
        </Text>
        <Text variant="meta" color="muted">
          {exploreStrings.orders[order]}
        </Text>
      </View>
      {topVenues.map((venue, index) => (
        <ResultRow
          key={index}
          venue={venue}
          isFirst={index === 0}
          isLast={index === venues.length - 1}
          {...rowProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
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
