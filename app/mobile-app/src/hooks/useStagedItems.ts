import { useDeferredValue } from 'react';

/**
 * When `items` first has entries, returns only `initialCount` of them, and then all in a deferred
 * render. The items that are off screen therefore don't delay the first frame. Don't use it for a
 * FlashList's data: an interrupted render corrupts its cell indices.
 */
export function useStagedItems<Item>(
  items: readonly Item[],
  initialCount: number,
): readonly Item[] {
  const isComplete = useDeferredValue(items.length > 0, false);
  return isComplete ? items : items.slice(0, initialCount);
}
