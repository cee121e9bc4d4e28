import type { ContentUpdate, Session, SyncedItinerary } from '@rambla/core';
import { createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { addHours } from 'date-fns/addHours';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { applyMigrations } from '../../database/applyMigrations';
import { writeRecord } from '../../modules/content/writeContent';
import {
  createFavouriteChange,
  createItinerary,
  createItineraryChange,
} from '../support/accountFixtures';
import {
  copyTestDatabase,
  createTestDatabase,
  type TestDatabase,
} from '../support/createTestDatabase';
import { PostgresTestApi } from '../support/TestApi';
import { addFavourite, listFavouriteIds } from './support/favourites';

const changeAfterBackup = createFavouriteChange('after');
const itinerary = createItinerary();

let databases: TestDatabase[];
let restoredApi: PostgresTestApi;
let sessions: Record<'beforeBackup' | 'afterBackup', Session>;
let cursors: Record<'beforeBackup' | 'afterBackup', string>;
let revisions: Record<'beforeBackup' | 'afterBackup', number>;

async function readContent(api: PostgresTestApi, cursor = ''): Promise<ContentUpdate> {
  return (await api.sendRequest('get', `/content?since=${cursor}`)).body;
}

/** Returns the cursor of a phone that has received the venue. */
async function addVenue(api: PostgresTestApi, id: string): Promise<string> {
  const data = createVenue();
  await writeRecord(api.pool, 'editor', {
    action: 'save',
    kind: 'venues',
    id,
    baseRevision: 0,
    data,
  });
  return (await readContent(api)).cursor;
}

async function saveItinerary(
  api: PostgresTestApi,
  session: Session,
  name: string,
  baseRevision: number,
): Promise<SyncedItinerary[]> {
  const changes = [createItineraryChange({ ...itinerary, name }, baseRevision)];
  return (await api.sendRequestAs(session, 'put', '/me/itineraries', { changes })).body.itineraries;
}

// The backup is a copy made by PostgreSQL, because the tests do not require pg_dump.
beforeAll(async () => {
  const original = await createTestDatabase();
  const api = new PostgresTestApi(original.pool);
  const session = await api.signIn();
  await addFavourite(api, session, createFavouriteChange('before'));
  const cursor = await addVenue(api, 'first');
  await addVenue(api, 'second');
  const [savedItinerary] = await saveItinerary(api, session, 'Saved', 0);

  const backup = await copyTestDatabase(original);
  databases = [original, backup];

  await addFavourite(api, session, changeAfterBackup).expect(200);
  sessions = { beforeBackup: session, afterBackup: await api.signIn(session.user.email) };
  cursors = { beforeBackup: cursor, afterBackup: await addVenue(api, 'lost') };
  const [lostItinerary] = await saveItinerary(api, session, 'Lost', savedItinerary!.revision);
  revisions = { beforeBackup: savedItinerary!.revision, afterBackup: lostItinerary!.revision };

  await applyMigrations(backup.pool);
  restoredApi = new PostgresTestApi(backup.pool);
  restoredApi.now = addHours(api.now, 1);
  // Takes the version number that `cursors.afterBackup` had.
  await addVenue(restoredApi, 'third');
});
afterAll(() => Promise.all(databases.map((database) => database.drop())));

describe('after a restore from backup', () => {
  it('a phone with an older cursor gets the changes since', async () => {
    expect(await readContent(restoredApi, cursors.beforeBackup)).toMatchObject({
      isFullSnapshot: false,
      venues: [{ id: 'second' }, { id: 'third' }],
    });
  });

  it('a phone with a newer cursor gets a full snapshot', async () => {
    expect(await readContent(restoredApi, cursors.afterBackup)).toMatchObject({
      isFullSnapshot: true,
      venues: [{ id: 'first' }, { id: 'second' }, { id: 'third' }],
    });
  });

  it('a session from before the backup opens its records', async () => {
    expect(await listFavouriteIds(restoredApi, sessions.beforeBackup)).toContain('before');
  });

  it('a session from after the backup is signed out', async () => {
    await restoredApi.sendRequestAs(sessions.afterBackup, 'get', '/me').expect(401);
  });

  it('a change that the backup lacks is applied when a phone repeats it', async () => {
    await addFavourite(restoredApi, sessions.beforeBackup, changeAfterBackup);

    expect(await listFavouriteIds(restoredApi, sessions.beforeBackup)).toEqual(['after', 'before']);
  });

  it('an edit of a revision that the backup lacks does not overwrite another phone’s', async () => {
    const session = sessions.beforeBackup;
    await saveItinerary(restoredApi, session, 'A', revisions.beforeBackup);

    const itineraries = await saveItinerary(restoredApi, session, 'B', revisions.afterBackup);

    expect(itineraries.map(({ name }) => name)).toEqual(['A', 'B (copy)']);
  });
});
