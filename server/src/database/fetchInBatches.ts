import type { Queryable } from './pool';

const FETCH_ROW_COUNT = 100;

/**
 * Yields the rows of `query` without holding all of them in memory. `client` must be in a
 * transaction, and can run one such query at a time.
 */
export async function* fetchInBatches<Row extends object>(
  client: Queryable,
  query: string,
  values: unknown[] = [],
): AsyncGenerator<Row[]> {
  await client.query(`DECLARE batches CURSOR FOR ${query}`, values);
  while (true) {
    const { rows } = await client.query<Row>(`FETCH ${FETCH_ROW_COUNT} FROM batches`);
    if (rows.length === 0) break;
    yield rows;
  }
  await client.query('CLOSE batches');
}
