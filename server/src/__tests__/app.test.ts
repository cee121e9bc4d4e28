import { describe, expect, it } from 'vitest';
import {
  createFavouriteChange,
  createItinerary,
  createItineraryChange,
  createProgress,
} from './support/accountFixtures';
import { setUpPostgresApi } from './support/setUpPostgresApi';
import { createEmail, PASSWORD, PostgresTestApi } from './support/TestApi';

const getApi = setUpPostgresApi();

/** Every row of every table, as text. */
async function dumpDatabase(): Promise<string> {
  const { rows } = await getApi().pool.query(
    `SELECT schema_to_xml('public', true, false, '') AS xml`,
  );
  return rows[0].xml;
}

async function createAccountWithRecords() {
  const api = getApi();
  const session = await api.signIn(createEmail(), { password: PASSWORD });
  await api.sendRequestAs(session, 'put', '/me/favourites', {
    changes: [createFavouriteChange('a')],
  });
  await api.sendRequestAs(session, 'put', '/me/itineraries', {
    changes: [createItineraryChange(createItinerary())],
  });
  await api.sendRequestAs(session, 'put', '/me/progress', createProgress(['a']));
  const { code, linkToken } = await api.requestLink(session.user.email);
  return { session, code, linkToken };
}

describe('the database', () => {
  it('holds no token, code or password in plain text', async () => {
    const { session, code, linkToken } = await createAccountWithRecords();

    expect(await dumpDatabase()).not.toMatch(
      new RegExp(`${session.token}|${linkToken}|>${code}<|${PASSWORD}`),
    );
  });

  it('holds passwords as argon2id hashes', async () => {
    const { user } = await getApi().signIn(createEmail(), { password: PASSWORD });

    const storedUser = await getApi().storage.authRepository.findUser(user.email);
    expect(storedUser?.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('holds nothing of a deleted account in any table', async () => {
    const { session } = await createAccountWithRecords();
    const accountPattern = new RegExp(`${session.user.uid}|${session.user.email}`);
    expect(await dumpDatabase()).toMatch(accountPattern);

    await getApi().sendRequestAs(session, 'delete', '/me').expect(204);

    expect(await dumpDatabase()).not.toMatch(accountPattern);
  });

  it.each([
    'sign_in_codes',
    'sign_in_links',
    'sessions',
    'applied_changes',
    'rate_limits',
    'editor_sessions',
  ])('has the expired rows of %s purged', async (table) => {
    await createAccountWithRecords();
    await getApi().signInEditor();
    const countRows = async () => (await getApi().pool.query(`SELECT FROM ${table}`)).rowCount;
    await getApi().storage.purgeExpired(new Date());
    expect(await countRows()).toBeGreaterThan(0);

    await getApi().storage.purgeExpired(new Date('2100-01-01'));

    expect(await countRows()).toBe(0);
  });
});

describe('the log', () => {
  it('holds no token, code, password or address', async () => {
    const { session, code, linkToken } = await createAccountWithRecords();
    const link = getApi().getLatestLink(session.user.email);
    await getApi().sendRequest('get', link.pathname + link.search);
    await getApi().sendRequest('get', `/${session.user.email}`);

    const log = getApi().logLines.join('');
    expect(log).toContain('/auth/link');
    expect(log).not.toMatch(
      new RegExp(`${session.token}|${linkToken}|\\b${code}\\b|${PASSWORD}|example\\.com`),
    );
  });

  it('names the whole route of a refused request', async () => {
    await getApi().sendRequest('post', '/admin/api/session', {}).expect(400);

    expect(getApi().logLines.at(-1)).toContain('"route":"/admin/api/session"');
  });

  it('has addresses removed from errors', async () => {
    const sendMail = (recipient: string) => Promise.reject(new Error(`No mailbox <${recipient}>`));
    const api = new PostgresTestApi(getApi().pool, { mailer: { sendMail } });

    await api.sendRequest('post', '/auth/email-link', { email: createEmail() });

    expect(api.logLines.join('')).toContain('No mailbox <[address]>');
  });
});

describe('an error response', () => {
  it('is a 404 in JSON for an unknown path', async () => {
    const { status, body } = await getApi().sendRequest('get', '/unknown');

    expect([status, body.error.code]).toEqual([404, 'not_found']);
  });

  it('names the invalid field', async () => {
    const { body } = await getApi().sendRequest('post', '/auth/password', {
      email: 'x',
      password: 'y',
    });

    expect(body.error).toMatchObject({ code: 'invalid_request', field: 'email' });
  });
});

describe('a JSON body', () => {
  const createBody = (kilobytes: number) => ({ changes: [], extra: 'x'.repeat(kilobytes * 1024) });

  it.each(['/auth/password', '/admin/api/session', '/admin/api/password/reset'])(
    'is refused over 16 kB by %s, which needs no session',
    async (path) => {
      await getApi().sendRequest('post', path, createBody(16)).expect(413);
    },
  );

  it.each(['/me/favourites', '/admin/api/venues/a'])(
    'is not parsed by %s before authentication',
    async (path) => {
      await getApi()
        .sendRequest('put', path, '{"changes":', { 'Content-Type': 'application/json' })
        .expect(401);
    },
  );

  it.each([
    [1023, 200],
    [1024, 413],
  ])('of %i kB from a signed-in user gets a %i', async (kilobytes, expectedStatus) => {
    const session = await getApi().signIn();

    await getApi()
      .sendRequestAs(session, 'put', '/me/favourites', createBody(kilobytes))
      .expect(expectedStatus);
  });

  it('is refused for its first invalid field if it has 250,000 invalid entries', async () => {
    const session = await getApi().signIn();
    const trailProgress = Array(500).fill({ stopToggles: Array(500).fill({}) });

    const { body } = await getApi()
      .sendRequestAs(session, 'put', '/me/progress', { trailProgress })
      .expect(400);

    expect(body.error.field).toBe('trailProgress.0.attemptNumber');
  });
});

describe('GET /health', () => {
  it('is a 200 while the database responds', async () => {
    await getApi().sendRequest('get', '/health').expect(200, { status: 'ok' });
  });
});
