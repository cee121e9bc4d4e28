import { useEffect, useState } from 'react';
import { useContent } from '@/hooks/useContent';
import { getSearchIndex } from '@/stores/venueIndexes';

/** After the first frames, and before the user is likely to type. */
const PREPARATION_DELAY_MS = 500;

/** Builds the search index ahead of the first keystroke, and returns true from then on. */
export function useSearchPreparation(): boolean {
  const venues = useContent((state) => state.venues);
  const [isPrepared, setIsPrepared] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => {
      getSearchIndex(venues);
      setIsPrepared(true);
    }, PREPARATION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [venues]);
  return isPrepared;
}
