import { addMinutes } from 'date-fns/addMinutes';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpPostgresApi } from '../../__tests__/support/setUpPostgresApi';
import { createEmail, PASSWORD, PostgresTestApi } from '../../__tests__/support/TestApi';
import { HttpError } from '../../http/HttpError';
import { RATE_LIMIT_WINDOW_MINUTES } from '../rateLimits';

const getApi = setUpPostgresApi();

function createProxiedApi() {
  return new PostgresTestApi(getApi().pool, { trustedProxyCount: 1 });
}

function requestCode(api: PostgresTestApi, forwardedFor: string, email = createEmail()) {
  return api.sendRequest(
    'post',
    '/auth/email-link',
    { email },
    { 'X-Forwarded-For': forwardedFor },
  );
}

async function exhaustClientLimit(api: PostgresTestApi, forwardedFor: string) {
  await requestCode(api, forwardedFor).expect(202);
  await api.pool.query(`UPDATE rate_limits SET points = 1000000 WHERE key LIKE '%perClient%'`);
}

beforeEach(() => getApi().pool.query('DELETE FROM rate_limits'));

describe('the limit per address', () => {
  it('is shared by two instances', async () => {
    const email = createEmail();
    for (let count = 0; count < 5; count++) await getApi().requestCode(email);

    await requestCode(new PostgresTestApi(getApi().pool), '192.0.2.1', email).expect(429);
  });

  it('does not count a code that could not be sent', async () => {
    const email = createEmail();
    const sendMail = () => Promise.reject(new HttpError(503, 'mail_unavailable', ''));
    const failingApi = new PostgresTestApi(getApi().pool, { mailer: { sendMail } });
    for (let count = 0; count < 5; count++) await requestCode(failingApi, '192.0.2.1', email);

    await requestCode(getApi(), '192.0.2.1', email).expect(202);
  });
});

describe('requests for another user’s address', () => {
  /** Sends more requests than the address's total limit. */
  async function repeatAsOtherClient(api: PostgresTestApi, path: string, body: object) {
    for (let count = 0; count < 31; count++) {
      await api.sendRequest('post', path, body, { 'X-Forwarded-For': '192.0.2.1' });
    }
  }

  it('leave the owner able to request a code', async () => {
    const [api, email] = [createProxiedApi(), createEmail()];
    await repeatAsOtherClient(api, '/auth/email-link', { email });

    await requestCode(api, '192.0.2.2', email).expect(202);
  });

  it('leave the owner able to submit a new code', async () => {
    const [api, email] = [createProxiedApi(), createEmail()];
    await repeatAsOtherClient(api, '/auth/verify', { email, code: '00000000' });

    const code = await api.requestCode(email);

    await api.sendRequest('post', '/auth/verify', { email, code }).expect(200);
  });

  it.each(['/auth/password', '/admin/api/session'])(
    'leave the owner able to use %s',
    async (path) => {
      const api = createProxiedApi();
      const { email } = await api.signInEditor();
      await api.signIn(email, { password: PASSWORD });
      await repeatAsOtherClient(api, path, { email, password: 'wrong' });

      await api.sendRequest('post', path, { email, password: PASSWORD }).expect(200);
    },
  );

  it('are limited in total across clients', async () => {
    const [api, email] = [createProxiedApi(), createEmail()];
    for (let index = 1; index <= 15; index++)
      await requestCode(api, `192.0.2.${index}`, email).expect(202);

    await requestCode(api, '192.0.2.16', email).expect(429);
  });
});

describe('the counts of a deleted account', () => {
  it('are purged once their window has ended', async () => {
    const api = getApi();
    await api.sendRequestAs(await api.signIn(), 'delete', '/me').expect(204);

    await api.storage.purgeExpired(addMinutes(new Date(), RATE_LIMIT_WINDOW_MINUTES));

    expect((await api.pool.query('SELECT key FROM rate_limits')).rows).toEqual([]);
  });
});

describe('the limit per client', () => {
  it('admits many users behind one carrier address', async () => {
    const requests = Array.from({ length: 60 }, () => requestCode(getApi(), '192.0.2.1'));

    const statuses = (await Promise.all(requests)).map(({ status }) => status);
    expect(new Set(statuses)).toEqual(new Set([202]));
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    await exhaustClientLimit(getApi(), '192.0.2.1');

    await requestCode(getApi(), '192.0.2.2').expect(429);
  });

  it('tells clients apart behind a trusted proxy', async () => {
    const api = createProxiedApi();
    await exhaustClientLimit(api, '192.0.2.1');

    await requestCode(api, '192.0.2.2').expect(202);
  });

  it('ignores the entries that a client prepends to X-Forwarded-For', async () => {
    const api = createProxiedApi();
    await exhaustClientLimit(api, '192.0.2.1');

    await requestCode(api, '192.0.2.2, 192.0.2.1').expect(429);
  });

  it('counts an IPv6 /64 network as one client', async () => {
    const api = createProxiedApi();
    await exhaustClientLimit(api, '2001:db8:0:1::1');

    await requestCode(api, '2001:db8:0:1::2').expect(429);
  });
});
