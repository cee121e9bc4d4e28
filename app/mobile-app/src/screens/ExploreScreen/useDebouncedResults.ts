import type { Venue } from '@rambla/core';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

/**
 * `useDeferredValue` can't replace the delay: FlashList updates its cell indices while it renders,
 * so an interrupted render would corrupt them.
 */
export const TYPING_PAUSE_MS = 300;

const NO_VENUES: readonly Venue[] = [];

interface DebouncedResults {
  query: string;
  venues: readonly Venue[];
}

/** `query` and its results at the last pause in typing. A change of filters needs no pause. */
export function useDebouncedResults(query: string, venues: readonly Venue[]): DebouncedResults {
  const debouncedQuery = useDebouncedValue(query, '', query === '' ? 0 : TYPING_PAUSE_MS);
  const isTyping = query !== '' && query !== debouncedQuery;
  const debouncedVenues = useDebouncedValue(venues, NO_VENUES, isTyping ? TYPING_PAUSE_MS : 0);
  return { query: debouncedQuery, venues: debouncedVenues };
}
