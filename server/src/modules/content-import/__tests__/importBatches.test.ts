import { expect, it } from 'vitest';
import { BATCH_SIZE } from '../../content/splitIntoBatches';
import { CAFE_ROW, HEADER, setUpImport } from './importFixtures';

const { database, importAs, importCsv, listVenues } = setUpImport();

/** More rows than fit in two batches. */
const ROWS = Array.from({ length: 2 * BATCH_SIZE + 1 }, (_, index) =>
  CAFE_ROW.replace('Café Sol', `Café ${index}`),
);

it('writes the rows of every batch as one version', async () => {
  await importCsv(HEADER, ...ROWS);
  const { rows } = await database.pool.query(
    'SELECT count(*)::integer FROM content_history GROUP BY version',
  );

  expect(rows).toEqual([{ count: ROWS.length }]);
});

it('matches the stored venues of every batch', async () => {
  await importCsv(HEADER, ...ROWS);
  const movedRows = ROWS.map((row) => row.replace('-34.9068', '-34.91'));

  expect((await importCsv(HEADER, ...movedRows)).counts.changed).toBe(ROWS.length);
});

it('writes no earlier batch if the last row is refused', async () => {
  await importCsv(HEADER, ...ROWS, CAFE_ROW.replace('food', 'lunch'));

  expect(await listVenues()).toEqual([]);
});

it('refuses a row that repeats one of an earlier batch', async () => {
  const { counts } = await importCsv(HEADER, ...ROWS, ROWS[0]!);

  expect(counts).toMatchObject({ added: ROWS.length, refused: 1 });
});

it('writes no batch if the preview is outdated', async () => {
  const csv = [HEADER, ...ROWS].join('\n');
  const result = importAs('venues.csv', csv, { expectedFingerprint: '0'.repeat(64) });

  await expect(result).rejects.toMatchObject({ status: 409 });
  expect(await listVenues()).toEqual([]);
});
