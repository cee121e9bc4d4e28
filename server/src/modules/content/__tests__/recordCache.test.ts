import { createOffer, createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { expect, it } from 'vitest';
import { createRecordCache } from '../recordCache';
import { deleteRecord, saveRecord, setUpContentDatabase } from './contentHarness';

const database = setUpContentDatabase();

async function createFilledCache() {
  await saveRecord(database.pool, 'venues', createVenue());
  const readVenues = createRecordCache(database.pool, 'venues');
  return { readVenues, firstResult: await readVenues() };
}

it('shows a later change', async () => {
  const { readVenues } = await createFilledCache();
  await saveRecord(database.pool, 'venues', createVenue({ name: 'Renamed' }));

  expect((await readVenues()).get('venue-a')?.data.name).toBe('Renamed');
});

it('drops a deleted record', async () => {
  const { readVenues } = await createFilledCache();
  await deleteRecord(database.pool, 'venues', 'venue-a');

  expect((await readVenues()).size).toBe(0);
});

it('returns the same map after a change of another kind', async () => {
  const { readVenues, firstResult } = await createFilledCache();
  await saveRecord(database.pool, 'offers', createOffer());

  expect(await readVenues()).toBe(firstResult);
});

it('starts again after a restore from backup', async () => {
  const { readVenues } = await createFilledCache();
  await database.pool.query(
    'DELETE FROM content_history; DELETE FROM content_records; DELETE FROM content_versions WHERE version > 0',
  );

  expect((await readVenues()).size).toBe(0);
});
