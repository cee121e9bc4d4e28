import { describe, expect, it, vi } from 'vitest';
import { setUpPostgresApi } from '../../../__tests__/support/setUpPostgresApi';
import { createEmail, PASSWORD } from '../../../__tests__/support/TestApi';

const NEW_PASSWORD = 'a brand new phrase';

const getApi = setUpPostgresApi();

const signIn = (email: string, password: string) =>
  getApi().sendRequest('post', '/admin/api/session', { email, password });
const getSession = (headers: Record<string, string>) =>
  getApi().sendRequest('get', '/admin/api/session', undefined, headers);
const setPassword = (token: string, password = NEW_PASSWORD) =>
  getApi().sendRequest('post', '/admin/api/password', { token, password });

async function requestResetToken(email: string): Promise<string> {
  await getApi().sendRequest('post', '/admin/api/password/reset', { email }).expect(202);
  return vi.waitFor(() => getApi().getLatestLink(email).hash.slice(1), 30_000);
}

describe('an editor’s session', () => {
  it('is in a cookie that scripts, other sites and plain HTTP cannot use', async () => {
    const { email } = await getApi().signInEditor();

    const response = await signIn(email, PASSWORD);

    expect(response.get('Set-Cookie')?.[0]).toMatch(/HttpOnly; Secure; SameSite=Strict$/);
  });

  it('is refused alike for a wrong password and an unknown address', async () => {
    const { email } = await getApi().signInEditor();
    const { body } = await signIn(email, 'wrong').expect(401);

    await signIn(createEmail(), PASSWORD).expect(401, body);
  });

  it('cannot be started with an app user’s password', async () => {
    const { user } = await getApi().signIn(createEmail(), { password: PASSWORD });

    await signIn(user.email, PASSWORD).expect(401);
  });

  it('cannot be started by a form on another site', async () => {
    const { email } = await getApi().signInEditor();
    const body = JSON.stringify({ email, password: PASSWORD });

    await getApi()
      .sendRequest('post', '/admin/api/session', body, { 'Content-Type': 'text/plain' })
      .expect(400);
  });

  it('is refused after 10 wrong passwords', async () => {
    const { email } = await getApi().signInEditor();
    for (let count = 0; count < 10; count++) await signIn(email, 'wrong');

    await signIn(email, PASSWORD).expect(429);
  });

  it('ends on sign-out', async () => {
    const { headers } = await getApi().signInEditor();

    await getApi().sendRequest('delete', '/admin/api/session', undefined, headers).expect(204);

    await getSession(headers).expect(401);
  });

  it('ends at its expiry time', async () => {
    const { headers } = await getApi().signInEditor();

    await getApi().pool.query('UPDATE editor_sessions SET expires_at = now()');

    await getSession(headers).expect(401);
  });
});

describe('a password reset', () => {
  it('sets the new password', async () => {
    const { email } = await getApi().signInEditor();

    await setPassword(await requestResetToken(email)).expect(200);

    await signIn(email, NEW_PASSWORD).expect(200);
  });

  it('ends the editor’s other sessions', async () => {
    const { email, headers } = await getApi().signInEditor();

    await setPassword(await requestResetToken(email));

    await getSession(headers).expect(401);
  });

  it('works once', async () => {
    const token = await requestResetToken((await getApi().signInEditor()).email);
    await setPassword(token);

    await setPassword(token).expect(400);
  });

  it('is refused once the link has expired', async () => {
    const token = await requestResetToken((await getApi().signInEditor()).email);
    await getApi().pool.query('UPDATE editors SET link_expires_at = now()');

    await setPassword(token).expect(400);
  });

  it('keeps its link after a common password is refused', async () => {
    const token = await requestResetToken((await getApi().signInEditor()).email);
    await setPassword(token, 'password1').expect(400);

    await setPassword(token).expect(200);
  });

  it('responds alike for an unknown address', async () => {
    await getApi()
      .sendRequest('post', '/admin/api/password/reset', { email: createEmail() })
      .expect(202, {});
  });
});
