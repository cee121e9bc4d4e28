import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FlashListRef } from '@shopify/flash-list';
import type { Venue } from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { Text } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useLocation } from '@/hooks/useLocation';
import { useSortOrigin } from '@/hooks/useSortOrigin';
import { useVenueRowDetails } from '@/hooks/useVenueRowDetails';
import { hasActiveCriteria, useVenueSearch, type SearchCriteria } from '@/hooks/useVenueSearch';
import { exploreStrings } from '@/i18n/explore.strings';
import { NoResults } from './NoResults';
import { RemainingResults, ResultHeaderContext } from './RemainingResults';
import { SuggestionChips } from './SuggestionChips';
import { TOP_RESULT_COUNT, TopResults } from './TopResults';

/**
 * The rows under the keyboard wait for a pause in typing. `useDeferredValue` can't replace the delay:
 * FlashList updates its cell indices while it renders, so an interrupted render would corrupt them.
 */
const TYPING_PAUSE_MS = 300;

const NO_VENUES: readonly Venue[] = [];

interface ResultListProps {
  criteria: SearchCriteria;
  onCriteriaChange: (changes: Partial<SearchCriteria>) => void;
  onVenuePress: (venueId: string) => void;
  onStreetPress: (street: string) => void;
}

/** A keystroke renders only the list's header, which holds the top results. */
export function ResultList({
  criteria,
  onCriteriaChange,
  onVenuePress,
  onStreetPress,
}: Readonly<ResultListProps>): ReactElement {
  const { fix } = useLocation();
  const { venues, order, isFilteredOut } = useVenueSearch(criteria, useSortOrigin(fix));
  const debouncedQuery = useDebouncedValue(criteria.query, '', TYPING_PAUSE_MS);
  const isTyping = criteria.query !== '' && criteria.query !== debouncedQuery;
  const debouncedVenues = useDebouncedValue(venues, NO_VENUES, isTyping ? TYPING_PAUSE_MS : 0);
  const hasRemainingResults = Math.min(venues.length, debouncedVenues.length) > TOP_RESULT_COUNT;
  const rowProps = { getRowDetails: useVenueRowDetails(fix), onVenuePress };

  const listRef = useRef<FlashListRef<Venue>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [criteria]);

  const isQueryTooShort = !hasActiveCriteria(criteria);
  const header = (
    <>
      <SuggestionChips
        query={criteria.query}
        onCriteriaChange={onCriteriaChange}
        onStreetPress={onStreetPress}
      />
      {isQueryTooShort && (
        <Text color="muted" align="center" style={styles.hint}>
          {exploreStrings.keepTyping}
        </Text>
      )}
      {!isQueryTooShort && venues.length === 0 ? (
        <NoResults
          query={criteria.query}
          isFilteredOut={isFilteredOut}
          onCriteriaChange={onCriteriaChange}
        />
      ) : (
        <TopResults venues={venues} order={order} {...rowProps} />
      )}
    </>
  );
  return (
    <ResultHeaderContext value={header}>
      <RemainingResults
        ref={listRef}
        venues={hasRemainingResults ? debouncedVenues : NO_VENUES}
        {...rowProps}
      />
    </ResultHeaderContext>
  );
}

const styles = StyleSheet.create({ hint: { padding: spacing.xl } });
