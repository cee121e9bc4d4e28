import type { HistoryPage } from '@rambla/core';
import { createOffer, createVenue } from '@rambla/dev/src/testing/contentFixtures';
import request from 'supertest';
import { expect, it } from 'vitest';
import { createRouterApp, TEST_EDITOR } from '../../../__tests__/support/createRouterApp';
import {
  ANA,
  BEN,
  deleteRecord,
  saveRecord,
  setUpContentDatabase,
} from '../../content/__tests__/contentFixtures';
import { writeContent } from '../../content/writeContent';
import { createHistoryRouter } from '../history.routes';

const database = setUpContentDatabase();

function createClient() {
  return request(createRouterApp(createHistoryRouter(database)));
}

async function fetchHistory(query = {}): Promise<HistoryPage> {
  return (await createClient().get('/history').query(query).expect(200)).body;
}

async function fetchEntries(query = {}) {
  return (await fetchHistory(query)).changeSets.flatMap(({ entries }) => entries);
}

function saveVenue(overrides = {}, author = ANA) {
  return saveRecord(database.pool, 'venues', createVenue(overrides), { author });
}

function restoreVenue(id: string) {
  return createClient().post('/history/restore').send({ kind: 'venues', id });
}

function importVenues(count: number) {
  const changes = Array.from({ length: count }, (_, index) => {
    const data = createVenue({ id: `venue-${index}`, name: `Venue ${index}` });
    return { action: 'save', kind: 'venues', id: data.id, baseRevision: 0, data } as const;
  });
  return writeContent(database.pool, { author: ANA, fileName: 'venues.csv', changes });
}

it('lists who changed which field, newest first', async () => {
  await saveVenue();
  await saveVenue({ phone: '2900 1234' }, BEN);

  expect((await fetchHistory()).changeSets).toMatchObject([
    {
      author: BEN,
      entries: [{ action: 'changed', fieldChanges: [{ field: 'phone', after: '2900 1234' }] }],
    },
    { author: ANA, entries: [{ action: 'added', title: 'Venue A' }] },
  ]);
});

it('shows an import as one change set with its first entries', async () => {
  await importVenues(10);

  expect((await fetchHistory()).changeSets).toMatchObject([
    { fileName: 'venues.csv', entryCount: 10, entries: { length: 3 } },
  ]);
});

it('continues the entries of a change set after a position', async () => {
  await importVenues(5);
  const { body } = await createClient().get('/history/entries?version=1&afterPosition=2');

  expect(body).toMatchObject([{ title: 'Venue 3' }, { title: 'Venue 4' }]);
});

it('continues with earlier change sets on the next page', async () => {
  for (let index = 0; index < 31; index++) await saveVenue({ name: `Name ${index}` });
  const { nextVersion } = await fetchHistory();

  expect(await fetchHistory({ beforeVersion: nextVersion })).toMatchObject({
    changeSets: [{ entries: [{ title: 'Name 0' }] }],
    nextVersion: null,
  });
});

it.each([
  [{ search: 'CAFE' }, 'Café Brasilero'],
  [{ search: 'ben@' }, 'Offer A'],
  [{ kind: 'offers' }, 'Offer A'],
])('filters by %j', async (filter, expectedTitle) => {
  await saveVenue({ name: 'Café Brasilero' });
  await saveRecord(database.pool, 'offers', createOffer(), { author: BEN });

  expect(await fetchEntries(filter)).toMatchObject([{ title: expectedTitle }]);
});

it('restores a deletion in the name of the signed-in editor', async () => {
  await saveVenue();
  await deleteRecord(database.pool, 'venues', 'venue-a');
  await restoreVenue('venue-a').expect(200);

  expect((await fetchHistory()).changeSets[0]).toMatchObject({
    author: TEST_EDITOR.email,
    entries: [{ action: 'restored', isDeleted: false }],
  });
});

it('offers to restore only the deletion that is in effect', async () => {
  await saveVenue();
  await deleteRecord(database.pool, 'venues', 'venue-a');
  await restoreVenue('venue-a');
  await deleteRecord(database.pool, 'venues', 'venue-a');

  expect(await fetchEntries({ action: 'deleted' })).toMatchObject([
    { canRestore: true },
    { canRestore: false },
  ]);
});

it('responds with 404 to restoring an unknown record', async () => {
  await restoreVenue('unknown').expect(404);
});

it.each(['beforeVersion=1e30', 'search=%00', 'kind=users'])(
  'refuses the query %s',
  async (query) => {
    await createClient().get(`/history?${query}`).expect(400);
  },
);

it("lists only one record's changes if given its id", async () => {
  await importVenues(5);

  expect(await fetchEntries({ kind: 'venues', recordId: 'venue-4' })).toMatchObject([
    { title: 'Venue 4' },
  ]);
});
