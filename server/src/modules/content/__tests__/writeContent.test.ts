import { createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { expect, it } from 'vitest';
import { findRecord, listRecords } from '../records.repository';
import { writeContent, writeRecord } from '../writeContent';
import {
  ANA,
  BEN,
  createTrail,
  deleteRecord,
  saveRecord,
  setUpContentDatabase,
} from './contentFixtures';

const database = setUpContentDatabase();

function createSave(baseRevision: number, overrides = {}) {
  const data = createVenue(overrides);
  return { action: 'save', kind: 'venues', id: data.id, baseRevision, data } as const;
}

it('records the revision and author of a change', async () => {
  await writeRecord(database.pool, ANA, createSave(0));
  const record = await writeRecord(database.pool, BEN, createSave(1, { name: 'Renamed' }));

  expect(record).toMatchObject({ revision: 2, updatedBy: BEN, data: { name: 'Renamed' } });
});

it('stamps a venue with the time of the write', async () => {
  const { data, updatedAt } = await writeRecord(database.pool, ANA, createSave(0));

  expect(data.updatedAt).toBe(updatedAt);
});

it('keeps the revision if nothing changes', async () => {
  await writeRecord(database.pool, ANA, createSave(0));
  const record = await writeRecord(database.pool, BEN, createSave(1, { phone: undefined }));

  expect(record).toMatchObject({ revision: 1, updatedBy: ANA });
});

it('refuses a stale revision and names the other editor', async () => {
  await writeRecord(database.pool, ANA, createSave(0));
  await writeRecord(database.pool, BEN, createSave(1, { name: 'By Ben' }));

  await expect(
    writeRecord(database.pool, ANA, createSave(1, { name: 'By Ana' })),
  ).rejects.toMatchObject({
    status: 409,
    details: { revision: 2, updatedBy: BEN },
  });
});

it('accepts only one of two simultaneous edits', async () => {
  await writeRecord(database.pool, ANA, createSave(0));
  const results = await Promise.allSettled(
    [ANA, BEN].map((author) => writeRecord(database.pool, author, createSave(1, { name: author }))),
  );

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

it('refuses to delete a record that changed meanwhile', async () => {
  await writeRecord(database.pool, ANA, createSave(0));
  await writeRecord(database.pool, BEN, createSave(1, { name: 'By Ben' }));
  const deletion = { action: 'delete', kind: 'venues', id: 'venue-a', baseRevision: 1 } as const;

  await expect(writeRecord(database.pool, ANA, deletion)).rejects.toMatchObject({ status: 409 });
});

it('refuses to save over a deleted record', async () => {
  await writeRecord(database.pool, ANA, createSave(0));
  await deleteRecord(database.pool, 'venues', 'venue-a');

  await expect(writeRecord(database.pool, BEN, createSave(2))).rejects.toMatchObject({
    details: { isDeleted: true },
  });
});

it('writes nothing if a change in a later batch is invalid', async () => {
  const changes = Array.from({ length: 1500 }, (_, index) =>
    createSave(0, { id: `venue-${index}` }),
  );
  changes.push(createSave(0, { name: '' }));

  await expect(writeContent(database.pool, { author: ANA, changes })).rejects.toMatchObject({
    status: 400,
  });
  expect(await listRecords(database.pool, 'venues')).toEqual([]);
});

it('stores an incomplete trail only as a draft', async () => {
  const trail = createTrail({ stops: [] });
  await saveRecord(database.pool, 'trails', trail, { isDraft: true });

  await expect(saveRecord(database.pool, 'trails', trail)).rejects.toMatchObject({ status: 400 });
  expect(await findRecord(database.pool, 'trails', trail.id)).toMatchObject({ isDraft: true });
});
