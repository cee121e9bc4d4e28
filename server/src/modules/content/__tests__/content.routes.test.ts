import { createOffer, createVenue } from '@rambla/dev/src/testing/contentFixtures';
import request from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { createRouterApp } from '../../../__tests__/support/createRouterApp';
import { createTestDatabase } from '../../../__tests__/support/createTestDatabase';
import { createContentRepository } from '../content.repository';
import { createContentRouter } from '../content.routes';
import { writeContent, writeRecord } from '../writeContent';
import {
  ANA,
  createTrail,
  deleteRecord,
  fetchUpdate,
  saveRecord,
  setUpContentDatabase,
} from './contentFixtures';

const database = setUpContentDatabase();

function createInstance(repository = createContentRepository(database.pool)) {
  return createRouterApp(createContentRouter(repository));
}

function saveVenue(overrides = {}) {
  return saveRecord(database.pool, 'venues', createVenue(overrides));
}

describe('an update', () => {
  it('holds only what changed after the cursor', async () => {
    const app = createInstance();
    await saveVenue({ id: 'old' });
    const { cursor } = await fetchUpdate(app);
    await saveVenue({ id: 'new' });

    expect(await fetchUpdate(app, cursor)).toMatchObject({
      isFullSnapshot: false,
      venues: [{ id: 'new' }],
    });
  });

  it('lists a deleted venue by id', async () => {
    const app = createInstance();
    await saveVenue();
    const { cursor } = await fetchUpdate(app);
    await deleteRecord(database.pool, 'venues', 'venue-a');

    expect(await fetchUpdate(app, cursor)).toMatchObject({
      venues: [],
      deletedIds: { venues: ['venue-a'] },
    });
  });

  it('holds a restored venue again', async () => {
    const app = createInstance();
    await saveVenue();
    await deleteRecord(database.pool, 'venues', 'venue-a');
    const { cursor } = await fetchUpdate(app);
    await writeRecord(database.pool, ANA, { action: 'restore', kind: 'venues', id: 'venue-a' });

    expect((await fetchUpdate(app, cursor)).venues).toMatchObject([{ id: 'venue-a' }]);
  });

  it('lists an offer that became inactive as deleted', async () => {
    const app = createInstance();
    await saveRecord(database.pool, 'offers', createOffer());
    const { cursor } = await fetchUpdate(app);
    await saveRecord(database.pool, 'offers', createOffer({ active: false }));

    expect(await fetchUpdate(app, cursor)).toMatchObject({
      offers: [],
      deletedIds: { offers: ['offer-a'] },
    });
  });

  it('lists a trail that became a draft as deleted', async () => {
    const app = createInstance();
    await saveRecord(database.pool, 'trails', createTrail());
    const { cursor } = await fetchUpdate(app);
    await saveRecord(database.pool, 'trails', createTrail(), { isDraft: true });

    expect(await fetchUpdate(app, cursor)).toMatchObject({
      trails: [],
      deletedIds: { trails: ['trail-a'] },
    });
  });
});

describe('a cursor', () => {
  it('from another database gets a full snapshot', async () => {
    const other = await createTestDatabase();
    await saveRecord(other.pool, 'venues', createVenue({ id: 'elsewhere' }));
    const { cursor } = await fetchUpdate(createInstance(createContentRepository(other.pool)));
    await other.drop();
    await saveVenue();

    expect(await fetchUpdate(createInstance(), cursor)).toMatchObject({
      isFullSnapshot: true,
      venues: [{ id: 'venue-a' }],
    });
  });

  it('of a version that a restore from backup removed gets a full snapshot', async () => {
    const app = createInstance();
    await saveVenue({ id: 'backed-up' });
    await saveVenue({ id: 'lost' });
    const { cursor } = await fetchUpdate(app);
    await database.pool.query(
      `DELETE FROM content_history WHERE version = 2; DELETE FROM content_records WHERE version = 2;
       DELETE FROM content_versions WHERE version = 2`,
    );
    await saveVenue({ id: 'written-later' });

    expect(await fetchUpdate(app, cursor)).toMatchObject({
      isFullSnapshot: true,
      venues: [{ id: 'backed-up' }, { id: 'written-later' }],
    });
  });

  it('misses no commit of concurrent editors', async () => {
    const app = createInstance();
    const editors = [1, 40, 1, 300, 1, 5].map(async (batchSize, editor) => {
      for (let batch = 0; batch < 8; batch++) {
        const changes = Array.from({ length: batchSize }, (_, index) => {
          const id = `${editor}-${batch}-${index}`;
          return {
            action: 'save',
            kind: 'venues',
            id,
            baseRevision: 0,
            data: createVenue(),
          } as const;
        });
        await writeContent(database.pool, { author: ANA, changes });
      }
    });
    let isWriting = true;
    const writes = Promise.all(editors).finally(() => (isWriting = false));

    const receivedIds: string[] = [];
    let cursor: string | undefined;
    const pullUpdate = async () => {
      const update = await fetchUpdate(app, cursor);
      receivedIds.push(...update.venues.map(({ id }) => id));
      cursor = update.cursor;
    };
    while (isWriting) await pullUpdate();
    await writes;
    await pullUpdate();

    const { venues } = await fetchUpdate(app);
    expect(receivedIds.sort()).toEqual(venues.map(({ id }) => id).sort());
  });
});

describe('the cached snapshot', () => {
  it('is read once for concurrent and later requests', async () => {
    const repository = createContentRepository(database.pool);
    const writeUpdateJson = vi.spyOn(repository, 'writeUpdateJson');
    const app = createInstance(repository);

    await Promise.all([fetchUpdate(app), fetchUpdate(app), fetchUpdate(app, 'unknown')]);
    await fetchUpdate(app);

    expect(writeUpdateJson).toHaveBeenCalledTimes(1);
  });

  it('is replaced on every instance after a write', async () => {
    const instances = [createInstance(), createInstance()];
    await Promise.all(instances.map((app) => fetchUpdate(app)));
    await saveVenue();

    for (const app of instances) expect((await fetchUpdate(app)).venues).toHaveLength(1);
  });

  it('is sent uncompressed to a client that does not accept gzip', async () => {
    await saveVenue();
    const response = await request(createInstance())
      .get('/content')
      .set('Accept-Encoding', 'identity');

    expect(response.headers['content-encoding']).toBeUndefined();
    expect(response.body.venues).toHaveLength(1);
  });

  it('does not keep a failed read', async () => {
    const repository = createContentRepository(database.pool);
    vi.spyOn(repository, 'writeUpdateJson').mockRejectedValueOnce(
      new Error('Connection terminated'),
    );
    const app = createInstance(repository);

    await request(app).get('/content').expect(503);
    await request(app).get('/content').expect(200);
  });
});
