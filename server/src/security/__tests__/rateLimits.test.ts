import { beforeEach, describe, expect, it } from 'vitest';
import { setUpPostgresApi } from '../../__tests__/support/setUpPostgresApi';
import { createEmail, PostgresTestApi } from '../../__tests__/support/TestApi';
import { HttpError } from '../../http/HttpError';

const getApi = setUpPostgresApi();

function requestCode(api: PostgresTestApi, forwardedFor: string, email = createEmail()) {
  return api.send('post', '/auth/email-link', { email }, { 'X-Forwarded-For': forwardedFor });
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

describe('the limit per client', () => {
  const createProxiedApi = () => new PostgresTestApi(getApi().pool, { trustedProxyCount: 1 });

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
