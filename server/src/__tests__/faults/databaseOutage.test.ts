import { createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { connectToDatabase } from '../../database/pool';
import { createLogger } from '../../logger';
import { createFavouriteChange } from '../support/accountFixtures';
import { createTestDatabase, type TestDatabase } from '../support/createTestDatabase';
import { createEmail, PASSWORD, PostgresTestApi } from '../support/TestApi';
import { DatabaseProxy } from './support/DatabaseProxy';
import { addFavourite, listFavouriteIds } from './support/favourites';
import { interruptRequest, POLL_OPTIONS } from './support/interruptRequest';

let database: TestDatabase;
beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

async function startProxiedApi(queryTimeoutMs?: number) {
  const proxy = new DatabaseProxy(database.url);
  const pool = await connectToDatabase(
    await proxy.startListening(),
    createLogger('silent'),
    queryTimeoutMs,
  );
  onTestFinished(() => pool.end().then(() => proxy.stopListening()));
  return { proxy, api: new PostgresTestApi(pool) };
}

describe('while the database is down', () => {
  it.each([
    ['get', '/health'],
    ['get', '/content'],
    ['get', '/me'],
    ['post', '/auth/email-link'],
    ['post', '/auth/password'],
    ['get', '/admin/api/session'],
  ] as const)('%s %s is a 503', async (method, path) => {
    const { proxy, api } = await startProxiedApi();
    const headers = { Authorization: 'Bearer token', Cookie: 'rambla_editor=token' };

    proxy.startOutage();
    const { status, body } = await api.sendRequest(
      method,
      path,
      { email: createEmail(), password: PASSWORD },
      headers,
    );

    expect([status, body.error.code]).toEqual([503, 'database_unavailable']);
  });
});

describe('when the database goes down during a write', () => {
  it('does not acknowledge the write', async () => {
    const { proxy, api } = await startProxiedApi();
    const request = addFavourite(api, await api.signIn());

    const status = await interruptRequest(database.pool, 'account', request, () =>
      proxy.startOutage(),
    );

    expect(status).toBe(503);
  });

  it('loses no acknowledged change, and accepts the retry without a restart', async () => {
    const { proxy, api } = await startProxiedApi();
    const session = await api.signIn();
    await addFavourite(api, session, createFavouriteChange('acknowledged')).expect(200);
    const change = createFavouriteChange('interrupted');

    await interruptRequest(database.pool, 'account', addFavourite(api, session, change), () =>
      proxy.startOutage(),
    );
    proxy.endOutage();
    await addFavourite(api, session, change).expect(200);

    expect(await listFavouriteIds(api, session)).toEqual(['acknowledged', 'interrupted']);
  });

  it('rolls back an editor’s write, so that its retry is the first revision', async () => {
    const { proxy, api } = await startProxiedApi();
    const { headers } = await api.signInEditor();
    const saveVenue = () =>
      api.sendRequest(
        'put',
        '/admin/api/venues/a',
        { baseRevision: 0, data: createVenue() },
        headers,
      );

    await interruptRequest(database.pool, 'content', saveVenue(), () => proxy.startOutage());
    proxy.endOutage();

    expect((await saveVenue()).body).toMatchObject({ revision: 1 });
  });
});

describe('when the database’s host stops responding', () => {
  it('times out with a 503, and then replaces the connection', async () => {
    const { proxy, api } = await startProxiedApi(1000);
    const getHealthStatus = async () => (await api.sendRequest('get', '/health')).status;

    proxy.stallConnections();

    expect(await getHealthStatus()).toBe(503);
    await expect.poll(getHealthStatus, POLL_OPTIONS).toBe(200);
  });
});
