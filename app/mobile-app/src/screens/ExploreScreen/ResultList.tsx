import { useEffect, useRef, type ReactElement } from 'react';
import type { FlashListRef } from '@shopify/flash-list';
import { useStore } from 'zustand';
import type { Venue } from '@rambla/core';
import { useLocation } from '@/hooks/useLocation';
import { useSortOrigin } from '@/hooks/useSortOrigin';
import { useVenueRowDetails } from '@/hooks/useVenueRowDetails';
import { useVenueSearch, type SearchResults } from '@/hooks/useVenueSearch';
import type { CriteriaStore } from './criteria.store';
import { NoResults } from './NoResults';
import { OutdatedRowsOverlay } from './OutdatedRowsOverlay';
import { RemainingResults, ResultHeaderContext } from './RemainingResults';
import { ResultHeading } from './ResultHeading';
import { TOP_RESULT_COUNT, TopResults } from './TopResults';
import { useDebouncedResults } from './useDebouncedResults';

interface ResultListProps {
  criteriaStore: CriteriaStore;
  onVenuePress: (venueId: string) => void;
  onStreetPress: (street: string) => void;
}

function isEmptySearch({ isActive, venues }: SearchResults): boolean {
  return isActive && venues.length === 0;
}

function areRowsOutdated(results: SearchResults, listedResults: SearchResults): boolean {
  return (
    listedResults.venues.length > TOP_RESULT_COUNT &&
    results.query !== listedResults.query &&
    (results.venues.length !== listedResults.venues.length ||
      results.venues.some((venue, index) => venue !== listedResults.venues[index]))
  );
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
  const results = useVenueSearch(criteria, useSortOrigin(fix));
  const debouncedResults = useDebouncedResults(results);
  const rowProps = { getRowDetails: useVenueRowDetails(fix), onVenuePress };

  const listRef = useRef<FlashListRef<Venue>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [criteria]);

  const header = (
    <>
      <ResultHeading
        resultCount={results.isActive ? results.venues.length : null}
        order={results.order}
        query={criteria.query}
        onCriteriaChange={updateCriteria}
        onStreetPress={onStreetPress}
      />
      <TopResults venues={results.venues} {...rowProps} />
      {isEmptySearch(results) && isEmptySearch(debouncedResults) && (
        <NoResults
          query={debouncedResults.query}
          isFilteredOut={debouncedResults.isFilteredOut}
          onCriteriaChange={updateCriteria}
        />
      )}
      {areRowsOutdated(results, debouncedResults) && (
        <OutdatedRowsOverlay hasPendingRows={results.venues.length > TOP_RESULT_COUNT} />
      )}
    </>
  );
  return (
    <ResultHeaderContext value={header}>
      <RemainingResults ref={listRef} venues={debouncedResults.venues} {...rowProps} />
    </ResultHeaderContext>
  );
}
