import { useDeferredValue, useMemo } from 'react';

const NO_ITEMS: readonly never[] = [];

/**
 * When `items` changes, returns its first `headCount` entries at once and the rest in a deferred
 * render, which the next keystroke can interrupt. Until then the tail keeps its previous entries,
 * so that their rows stay mounted. `items` must be memoised.
 */
export function useDeferredTail<Item>(items: readonly Item[], headCount: number): readonly Item[] {
  const deferredItems = useDeferredValue<readonly Item[]>(items, NO_ITEMS);
  return useMemo(
    () =>
      deferredItems === items
        ? items
        : items.slice(0, headCount).concat(deferredItems.slice(headCount, items.length)),
    [items, deferredItems, headCount],
  );
}
