import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Venue } from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { Text, useBottomPadding } from '@/components/ui';
import { useContentRefresh } from '@/hooks/useContentRefresh';
import { useDeferredTail } from '@/hooks/useDeferredTail';
import { useLocation } from '@/hooks/useLocation';
import { useSortOrigin } from '@/hooks/useSortOrigin';
import { useVenueRowDetails } from '@/hooks/useVenueRowDetails';
import { hasActiveCriteria, useVenueSearch, type SearchCriteria } from '@/hooks/useVenueSearch';
import { exploreStrings } from '@/i18n/explore.strings';
import { formatVenueCount } from '@/i18n/venue.strings';
import { NoResults } from './NoResults';
import { ResultRow } from './ResultRow';
import { SuggestionChips } from './SuggestionChips';

/** The rows that fit above the keyboard. */
const URGENT_ROW_COUNT = 4;

/** Short, because each keystroke renders every mounted row again. */
const DRAW_DISTANCE = 100;

interface ResultListProps {
  criteria: SearchCriteria;
  onCriteriaChange: (changes: Partial<SearchCriteria>) => void;
  onVenuePress: (venueId: string) => void;
  onStreetPress: (street: string) => void;
}

export function ResultList({
  criteria,
  onCriteriaChange,
  onVenuePress,
  onStreetPress,
}: Readonly<ResultListProps>): ReactElement {
  const { fix } = useLocation();
  const { venues, order, isFilteredOut } = useVenueSearch(criteria, useSortOrigin(fix));
  const listedVenues = useDeferredTail(venues, URGENT_ROW_COUNT);
  const getRowDetails = useVenueRowDetails(fix);
  const paddingBottom = useBottomPadding();
  const refreshProps = useContentRefresh();

  const listRef = useRef<FlashListRef<Venue>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [criteria]);

  return (
    <FlashList
      ref={listRef}
      data={listedVenues}
      drawDistance={DRAW_DISTANCE}
      overrideProps={{ initialDrawBatchSize: URGENT_ROW_COUNT }}
      renderItem={({ item, index }) => (
        <ResultRow
          venue={item}
          isFirst={index === 0}
          isLast={index === venues.length - 1}
          onPress={onVenuePress}
          {...getRowDetails(item)}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <SuggestionChips
            query={criteria.query}
            onCriteriaChange={onCriteriaChange}
            onStreetPress={onStreetPress}
          />
          {venues.length > 0 && (
            <View style={styles.summary}>
              <Text variant="title" aria-live="polite" testID="result-count">
                {formatVenueCount(venues.length)}
              </Text>
              <Text variant="meta" color="muted">
                {exploreStrings.orders[order]}
              </Text>
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        hasActiveCriteria(criteria) ? (
          <NoResults
            query={criteria.query}
            isFilteredOut={isFilteredOut}
            onCriteriaChange={onCriteriaChange}
          />
        ) : (
          <Text color="muted" align="center" style={styles.hint}>
            {exploreStrings.keepTyping}
          </Text>
        )
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      testID="result-list"
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.xl },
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
