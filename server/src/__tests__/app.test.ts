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

  it('is a 413 for a body over 1 MB', async () => {
    await getApi()
      .sendRequest('post', '/auth/password', { email: 'x'.repeat(1024 * 1024) })
      .expect(413);
  });

  it('names the invalid field', async () => {
    const { body } = await getApi().sendRequest('post', '/auth/password', {
      email: 'x',
      password: 'y',
    });

    expect(body.error).toMatchObject({ code: 'invalid_request', field: 'email' });
  });
});

describe('GET /health', () => {
  it('is a 200 while the database responds', async () => {
    await getApi().sendRequest('get', '/health').expect(200, { status: 'ok' });
  });
});
