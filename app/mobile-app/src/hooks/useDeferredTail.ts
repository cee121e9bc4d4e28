import { useEffect, useMemo, useState } from 'react';

/** Long enough for the head to be painted first. */
export const TAIL_DELAY_MS = 50;

/**
 * When `items` changes, returns its first `headCount` entries at once and the rest after a delay.
 * Until then the tail keeps its previous entries, so that their rows stay mounted. `items` must be
 * memoised.
 *
 * It avoids `useDeferredValue`: FlashList updates its cell indices while it renders, so after an
 * interrupted render it would read past the end of its previous data.
 */
export function useDeferredTail<Item>(items: readonly Item[], headCount: number): readonly Item[] {
  const [tailSource, setTailSource] = useState<readonly Item[]>([]);
  useEffect(() => {
    const timeoutId = setTimeout(() => setTailSource(items), TAIL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [items]);
  return useMemo(
    () =>
      tailSource === items
        ? items
        : items.slice(0, headCount).concat(tailSource.slice(headCount, items.length)),
    [items, tailSource, headCount],
  );
}
