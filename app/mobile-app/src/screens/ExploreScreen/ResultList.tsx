import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Venue } from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { Text, useBottomPadding } from '@/components/ui';
import { GroupedRow } from '@/components/venue/GroupedRow';
import { VenueRow } from '@/components/venue/VenueRow';
import { useContentRefresh } from '@/hooks/useContentRefresh';
import { useLocation } from '@/hooks/useLocation';
import { useSortOrigin } from '@/hooks/useSortOrigin';
import { useVenueRowDetails } from '@/hooks/useVenueRowDetails';
import { hasActiveCriteria, useVenueSearch, type SearchCriteria } from '@/hooks/useVenueSearch';
import { useStagedItems } from '@/hooks/useStagedItems';
import { exploreStrings } from '@/i18n/explore.strings';
import { formatVenueCount } from '@/i18n/venue.strings';
import { NoResults } from './NoResults';
import { SuggestionChips } from './SuggestionChips';

/** The rows that fit above the keyboard. */
const INITIAL_ROW_COUNT = 4;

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
  const stagedVenues = useStagedItems(venues, INITIAL_ROW_COUNT);
  const getRowDetails = useVenueRowDetails(fix);
  const paddingBottom = useBottomPadding();
  const refreshProps = useContentRefresh();

  const listRef = useRef<FlashListRef<Venue>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [criteria]);

  return (
    <FlashList
      ref={listRef}
      data={stagedVenues}
      drawDistance={DRAW_DISTANCE}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === venues.length - 1} style={styles.row}>
          <VenueRow venue={item} onPress={onVenuePress} {...getRowDetails(item)} />
        </GroupedRow>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <SuggestionChips
            query={criteria.query}
            onSubcategoryPress={(subcategory) => onCriteriaChange({ subcategory, query: '' })}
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
  row: { marginHorizontal: spacing.lg },
  hint: { padding: spacing.xl },
  summary: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
