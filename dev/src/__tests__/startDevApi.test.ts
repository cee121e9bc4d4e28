import { createTestDatabase } from '@rambla/server/src/__tests__/support/createTestDatabase';
import { writeRecord } from '@rambla/server/src/modules/content/writeContent';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startDevApi, type DevApi } from '../startDevApi';
import { createContent, createVenue } from '../testing/contentFixtures';
import { TEST_EDITOR, TEST_USER } from '../testLogins';

const venue = createVenue();

async function startApi(databaseUrl?: string): Promise<DevApi> {
  const api = await startDevApi({ databaseUrl, content: createContent({ venues: [venue] }) });
  onTestFinished(api.stop);
  return api;
}

async function createDatabase() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database;
}

async function postJson({ url }: DevApi, path: string, body: object): Promise<number> {
  const headers = { 'Content-Type': 'application/json' };
  return (await fetch(url + path, { method: 'POST', headers, body: JSON.stringify(body) })).status;
}

describe('startDevApi', () => {
  it('has the test user in memory', async () => {
    expect(await postJson(await startApi(), '/auth/password', TEST_USER)).toBe(200);
  });

  it('lists sent mail at /dev/inbox', async () => {
    const api = await startApi();
    await postJson(api, '/auth/email-link', TEST_USER);

    expect(await (await fetch(`${api.url}/dev/inbox`)).json()).toMatchObject([
      { to: TEST_USER.email },
    ]);
  });

  it('adds the test editor to an empty database', async () => {
    const api = await startApi((await createDatabase()).url);

    expect(await postJson(api, '/admin/api/session', TEST_EDITOR)).toBe(200);
  });

  it('adds no test login to a database that holds other content', async () => {
    const { url, pool } = await createDatabase();
    await writeRecord(pool, 'someone@example.com', {
      action: 'save',
      kind: 'venues',
      id: venue.id,
      baseRevision: 0,
      data: venue,
    });

    await startApi(url);

    expect((await pool.query('SELECT id FROM users UNION SELECT id FROM editors')).rows).toEqual(
      [],
    );
  });

  it.each([
    ['http://localhost:8082', 200],
    ['https://example.com', 403],
  ])(
    'answers %s with a %i for the inbox of a deployed database',
    async (origin, expectedStatus) => {
      const { url, pool } = await createDatabase();
      await pool.query(`INSERT INTO editors (email) VALUES ('someone@example.com')`);
      const api = await startApi(url);

      const response = await fetch(`${api.url}/dev/inbox`, { headers: { Origin: origin } });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('adds no test login to a database that has an editor of its own', async () => {
    const { url, pool } = await createDatabase();
    await pool.query(`INSERT INTO editors (email) VALUES ('someone@example.com')`);

    expect(await postJson(await startApi(url), '/admin/api/session', TEST_EDITOR)).toBe(401);
  });
});
