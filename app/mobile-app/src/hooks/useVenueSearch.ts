import { useMemo } from 'react';
import {
  filterVenues,
  normalizeQuery,
  searchVenues,
  sortVenuesByDistance,
  type Coordinates,
  type Subcategory,
  type Venue,
} from '@rambla/core';
import { getSearchIndex } from '@/stores/venueIndexes';
import { useCityTime } from './useCityTime';
import { useContent } from './useContent';

export interface SearchCriteria {
  query: string;
  isOpenNow: boolean;
  district?: string;
  subcategory?: Subcategory;
}

export interface SearchResults {
  query: string;
  /** False without a filter or a query that is long enough. */
  isActive: boolean;
  venues: readonly Venue[];
  order: 'relevance' | 'distance' | 'name';
  /** Whether venues match the query and the filters exclude all of them. */
  isFilteredOut: boolean;
}

export const EMPTY_CRITERIA: SearchCriteria = { query: '', isOpenNow: false };

export const INACTIVE_RESULTS: SearchResults = {
  query: '',
  isActive: false,
  venues: [],
  order: 'relevance',
  isFilteredOut: false,
};

export function hasActiveCriteria(criteria: SearchCriteria): boolean {
  const { query, isOpenNow, district, subcategory } = criteria;
  return normalizeQuery(query) !== '' || isOpenNow || Boolean(district ?? subcategory);
}

/** With filters and no query, lists every venue that passes the filters, nearest to `origin` first. */
export function useVenueSearch(
  criteria: SearchCriteria,
  origin: Coordinates | null,
): SearchResults {
  const { query, isOpenNow, district, subcategory } = criteria;
  const isActive = hasActiveCriteria(criteria);
  const allVenues = useContent((state) => state.venues);
  const cityTime = useCityTime();
  const openAt = isOpenNow ? cityTime : undefined;

  return useMemo(() => {
    if (!isActive) return INACTIVE_RESULTS;
    const index = getSearchIndex(allVenues);
    const hasQuery = normalizeQuery(query) !== '';
    const matches = hasQuery ? searchVenues(index, query) : index.entries.map(({ venue }) => venue);
    const venues = filterVenues(matches, { district, subcategory, openAt });
    const isFilteredOut = venues.length === 0 && (matches.length > 0 || !hasQuery);
    const results = { query, isActive, venues, isFilteredOut };
    if (hasQuery) return { ...results, order: 'relevance' };
    if (!origin) return { ...results, order: 'name' };
    return { ...results, venues: sortVenuesByDistance(venues, origin), order: 'distance' };
  }, [allVenues, isActive, query, district, subcategory, openAt, origin]);
}
