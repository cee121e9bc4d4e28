import { addMinutes } from 'date-fns/addMinutes';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { setUpPostgresApi } from '../../__tests__/support/setUpPostgresApi';
import { createEmail, PASSWORD, PostgresTestApi } from '../../__tests__/support/TestApi';
import { RATE_LIMIT_WINDOW_MINUTES } from '../rateLimits';

const OTHER_CLIENTS = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];

const getApi = setUpPostgresApi();

let api: PostgresTestApi;
let email: string;
beforeEach(() => {
  api = new PostgresTestApi(getApi().pool, { trustedProxyCount: 1 });
  email = createEmail();
});

async function exhaustAddressLimit(path: string, body: object | string) {
  for (const client of OTHER_CLIENTS) {
    let status = 0;
    while (status !== 429) {
      ({ status } = await api.sendRequest('post', path, body, { 'X-Forwarded-For': client }));
    }
  }
  await api.sendRequest('post', path, body).expect(429);
}

async function exhaustSignInLimits() {
  await exhaustAddressLimit('/auth/email-link', { email });
  await exhaustAddressLimit('/auth/verify', { email, code: '00000000' });
}

describe('after other clients use up the limits of an address', () => {
  it('its owner signs in with the link until the limits end', async () => {
    await exhaustSignInLimits();
    api.now = addMinutes(api.now, RATE_LIMIT_WINDOW_MINUTES - 1);

    await api.sendRequest('post', '/auth/verify', api.getLatestLinkQuery(email)).expect(200);
  });

  it('its owner is told to use the link', async () => {
    await exhaustAddressLimit('/auth/email-link', { email });

    const { body } = await api.sendRequest('post', '/auth/email-link', { email });

    expect(body.error.message).toContain('Use the link in our latest e-mail');
  });

  it('its owner can request a link for a second phone after signing in', async () => {
    await exhaustSignInLimits();
    await api.sendRequest('post', '/auth/verify', api.getLatestLinkQuery(email));

    await api.sendRequest('post', '/auth/email-link', { email }).expect(202);
  });

  it('its owner’s sign-in allows no further guess at a code', async () => {
    await exhaustSignInLimits();
    await api.sendRequest('post', '/auth/verify', api.getLatestLinkQuery(email));

    await api.sendRequest('post', '/auth/verify', { email, code: '00000000' }).expect(429);
  });

  it('its owner can request a sign-in link despite deletion requests', async () => {
    await exhaustAddressLimit('/delete-account', String(new URLSearchParams({ email })));

    await api.sendRequest('post', '/auth/email-link', { email }).expect(202);
  });

  it('its owner deletes the account with the link', async () => {
    const session = await api.signIn(email);
    await exhaustAddressLimit('/delete-account', String(new URLSearchParams({ email })));
    await exhaustAddressLimit('/auth/verify', { email, code: '00000000' });

    await api.sendRequest(
      'post',
      '/delete-account/confirm',
      api.getLatestLink(email).search.slice(1),
    );

    await api.sendRequestAs(session, 'get', '/me').expect(401);
  });

  it('an editor signs in with a password reset link', async () => {
    await api.signInEditor(email);
    await exhaustAddressLimit('/admin/api/session', { email, password: 'wrong' });

    await api.sendRequest('post', '/admin/api/password/reset', { email });
    const token = await vi.waitFor(() => api.getLatestLink(email).hash.slice(1), 30_000);

    await api.sendRequest('post', '/admin/api/password', { token, password: PASSWORD }).expect(200);
  });
});
