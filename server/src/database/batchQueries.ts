import DataLoader from 'dataloader';

/** With larger batches, the server and PostgreSQL spend more time waiting for each other. */
const MAX_BATCH_SIZE = 16;

/**
 * Combines the calls of one turn of the event loop into a few queries, so that concurrent requests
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
