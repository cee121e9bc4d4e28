import { useEffect, useState } from 'react';
import { INACTIVE_RESULTS, type SearchResults } from '@/hooks/useVenueSearch';

/**
 * `useDeferredValue` can't replace the delay: FlashList updates its cell indices while it renders,
 * so an interrupted render would corrupt them.
 */
export const DEBOUNCE_DELAY_MS = 300;

/** The results at the last pause in typing. Other changes follow in the next task. */
export function useDebouncedResults(results: SearchResults): SearchResults {
  const [debouncedResults, setDebouncedResults] = useState(INACTIVE_RESULTS);
  const isTyping = results.query !== '' && results.query !== debouncedResults.query;
  useEffect(() => {
    const delayMs = isTyping ? DEBOUNCE_DELAY_MS : 0;
    const timeoutId = setTimeout(() => setDebouncedResults(results), delayMs);
    return () => clearTimeout(timeoutId);
  }, [results, isTyping]);
  return debouncedResults;
}
