import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { INACTIVE_RESULTS, type SearchResults } from '@/hooks/useVenueSearch';

/**
 * `useDeferredValue` can't replace the delay: FlashList updates its cell indices while it renders,
 * so an interrupted render would corrupt them.
 */
export const DEBOUNCE_DELAY_MS = 300;

/** The results at the last pause in typing. Other changes follow in the next task. */
export function useDebouncedResults(results: SearchResults): SearchResults {
  return useDebouncedValue(results, INACTIVE_RESULTS, (debouncedResults) => {
    const isTyping = results.query !== '' && results.query !== debouncedResults.query;
    return isTyping ? DEBOUNCE_DELAY_MS : 0;
  });
}
