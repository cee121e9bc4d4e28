import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 50;

/**
 * Combines the calls of one turn of the event loop into one query, so that concurrent requests
 * share a round trip. Nothing is cached. `runBatch` returns one value per key, in order.
 */
export function batchQueries<Key, Value>(
  runBatch: (keys: readonly Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });
  return (key) => loader.load(key);
}
