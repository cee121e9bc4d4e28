import { useEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { FlashListRef } from '@shopify/flash-list';
import { useStore } from 'zustand';
import type { Venue } from '@rambla/core';
import { useLocation } from '@/hooks/useLocation';
import { useSortOrigin } from '@/hooks/useSortOrigin';
import { useVenueRowDetails } from '@/hooks/useVenueRowDetails';
import { hasActiveCriteria, useVenueSearch } from '@/hooks/useVenueSearch';
import type { CriteriaStore } from './criteria.store';
import { NoResults } from './NoResults';
import { RemainingResults, ResultHeaderContext } from './RemainingResults';
import { ResultHeading } from './ResultHeading';
import { TOP_RESULT_COUNT, TopResults } from './TopResults';
import { useDebouncedResults } from './useDebouncedResults';

interface ResultListProps {
  criteriaStore: CriteriaStore;
  onVenuePress: (venueId: string) => void;
  onStreetPress: (street: string) => void;
}

/**
 * A keystroke renders only the list's header, which holds the count and the top results. The rows
 * under the keyboard and the empty state wait for a pause in typing.
 */
export function ResultList({
  criteriaStore,
  onVenuePress,
  onStreetPress,
}: Readonly<ResultListProps>): ReactElement {
  const { criteria, updateCriteria } = useStore(criteriaStore);
  const { fix } = useLocation();
  const { venues, order, isFilteredOut } = useVenueSearch(criteria, useSortOrigin(fix));
  const debounced = useDebouncedResults(criteria.query, venues);
  const rowProps = { getRowDetails: useVenueRowDetails(fix), onVenuePress };

  const listRef = useRef<FlashListRef<Venue>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [criteria]);

  const isSearchable = hasActiveCriteria(criteria);
  const hasNoResults =
    isSearchable &&
    hasActiveCriteria({ ...criteria, query: debounced.query }) &&
    venues.length + debounced.venues.length === 0;

  // If the top results are all of them, a tall header keeps the previous query's rows off screen.
  const hasOutdatedRows =
    venues.length <= TOP_RESULT_COUNT && debounced.venues.length > TOP_RESULT_COUNT;
  const windowHeight = useWindowDimensions().height;

  const header = (
    <View style={hasOutdatedRows && { minHeight: windowHeight }}>
      <ResultHeading
        resultCount={isSearchable ? venues.length : null}
        order={order}
        query={criteria.query}
        onCriteriaChange={updateCriteria}
        onStreetPress={onStreetPress}
      />
      <TopResults venues={venues} {...rowProps} />
      {hasNoResults && (
        <NoResults
          query={debounced.query}
          isFilteredOut={isFilteredOut}
          onCriteriaChange={updateCriteria}
        />
      )}
    </View>
  );
  return (
    <ResultHeaderContext value={header}>
      <RemainingResults ref={listRef} venues={debounced.venues} {...rowProps} />
    </ResultHeaderContext>
  );
}
