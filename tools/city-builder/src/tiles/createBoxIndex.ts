import Flatbush from 'flatbush';
import type { Box } from './projection';

export type BoxSearch<Item> = (box: Box) => Item[];

/** The search returns the items whose box intersects the query, in the order of `items`. */
export function createBoxIndex<Item>(
  items: readonly Item[],
  getItemBox: (item: Item) => Box,
): BoxSearch<Item> {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const { minX, minY, maxX, maxY } of items.map(getItemBox)) index.add(minX, minY, maxX, maxY);
  index.finish();

  return ({ minX, minY, maxX, maxY }) =>
    index
      .search(minX, minY, maxX, maxY)
      .sort((a, b) => a - b)
      .map((itemIndex) => items[itemIndex]!);
}
