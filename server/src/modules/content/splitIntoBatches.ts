/** How many records an import plans and writes at once. */
export const BATCH_SIZE = 250;

export function* splitIntoBatches<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    yield items.slice(offset, offset + BATCH_SIZE);
  }
}
