import { createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { getPhotoUrl, insertPhoto } from '../../modules/photos/photos.repository';
import { createFavouriteChange } from '../support/accountFixtures';
import { createTestDatabase, type TestDatabase } from '../support/createTestDatabase';
import { PostgresTestApi } from '../support/TestApi';
import { addFavourite, listFavouriteIds } from './support/favourites';
import { interruptRequest, POLL_OPTIONS } from './support/interruptRequest';
import { INSTANCE_PUBLIC_URL, startInstance } from './support/startInstance';

let database: TestDatabase;
let otherInstance: PostgresTestApi;
beforeEach(async () => {
  database = await createTestDatabase();
  otherInstance = new PostgresTestApi(database.pool);
});
afterEach(() => database.drop());

async function startSignedInInstance() {
  const instance = await startInstance(database.url);
  const session = await otherInstance.signIn();
  const sendChange = (change = createFavouriteChange('a')) =>
    instance.client
      .put('/me/favourites')
      .auth(session.token, { type: 'bearer' })
      .send({ changes: [change] });
  return { ...instance, session, sendChange };
}

async function saveVenue(venue = createVenue()) {
  const { headers } = await otherInstance.signInEditor();
  const body = { baseRevision: 0, data: venue };
  await otherInstance
    .sendRequest('put', `/admin/api/venues/${venue.id}`, body, headers)
    .expect(200);
}

async function listDeliveredVenues() {
  return (await otherInstance.sendRequest('get', '/content')).body.venues;
}

describe('an instance that is killed during a write', () => {
  it('loses no acknowledged change, and another instance accepts the retry', async () => {
    const { session, sendChange, killProcess } = await startSignedInInstance();
    await sendChange(createFavouriteChange('acknowledged')).expect(200);
    const change = createFavouriteChange('interrupted');

    await interruptRequest(database.pool, 'account', sendChange(change), killProcess);
    await addFavourite(otherInstance, session, change).expect(200);

    expect(await listFavouriteIds(otherInstance, session)).toEqual(['acknowledged', 'interrupted']);
  });

  it('leaves no part of an editor’s write, and does not block the next one', async () => {
    const { client, killProcess } = await startInstance(database.url);
    const { headers } = await otherInstance.signInEditor();
    const request = client
      .put('/admin/api/venues/interrupted')
      .set(headers)
      .send({ baseRevision: 0, data: createVenue() });

    await interruptRequest(database.pool, 'content', request, killProcess);
    await saveVenue(createVenue({ id: 'next' }));

    expect(await listDeliveredVenues()).toMatchObject([{ id: 'next' }]);
  });
});

describe('an instance that gets SIGTERM during a write', () => {
  it('responds, and then exits with status 0', async () => {
    const { sendChange, requestShutdown, exitCode } = await startSignedInInstance();

    const status = await interruptRequest(database.pool, 'account', sendChange(), requestShutdown);

    expect([status, await exitCode]).toEqual([200, 0]);
  });
});

describe('an instance that starts with a new PUBLIC_URL', () => {
  it('points the uploaded photos at it', async () => {
    const photoId = 'a'.repeat(64);
    await insertPhoto(database.pool, photoId, Buffer.from('image'));
    await saveVenue(createVenue({ photoUrl: getPhotoUrl('https://old.example.com', photoId) }));

    await startInstance(database.url);

    await expect
      .poll(listDeliveredVenues, POLL_OPTIONS)
      .toMatchObject([{ photoUrl: getPhotoUrl(INSTANCE_PUBLIC_URL, photoId) }]);
  });
});
