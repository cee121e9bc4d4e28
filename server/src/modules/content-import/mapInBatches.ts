import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 500;

/** `Array.map` that lets other requests run between batches. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    if (index % BATCH_SIZE === 0) await setImmediate();
    results.push(mapItem(item, index));
  }
  return results;
}
