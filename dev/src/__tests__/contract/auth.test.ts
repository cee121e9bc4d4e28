import { sessionSchema } from '@rambla/core';
import { createEmail, PASSWORD, type TestApi } from '@rambla/server/src/__tests__/support/TestApi';
import { addDays, addMinutes } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { describeContract } from './describeContract';

describeContract((createApi) => {
  let api: TestApi;
  let email: string;
  beforeEach(() => {
    api = createApi();
    email = createEmail();
  });

  const verifyCode = (code: string, details = {}) =>
    api.sendRequest('post', '/auth/verify', { email, code, ...details });
  const signInWithPassword = (password: string) =>
    api.sendRequest('post', '/auth/password', { email, password });

  async function submitWrongCodes(correctCode: string, count: number) {
    const wrongCode = correctCode === '00000000' ? '11111111' : '00000000';
    for (let attempt = 0; attempt < count; attempt++) await verifyCode(wrongCode).expect(400);
  }

  describe('a sign-in code', () => {
    it('creates the account on first use', async () => {
      const { body } = await verifyCode(await api.requestCode(email), { displayName: ' Ana ' });

      expect(sessionSchema.parse(body).user).toMatchObject({ email, displayName: 'Ana' });
    });

    it('opens the existing account on later use', async () => {
      const { user } = await api.signIn(email, { displayName: 'Ana' });

      expect((await api.signIn(email)).user).toEqual(user);
    });

    it('is requested with the same response whether or not the account exists', async () => {
      const { status, body } = await api.sendRequest('post', '/auth/email-link', { email });
      await api.signIn(email);

      await api.sendRequest('post', '/auth/email-link', { email }).expect(status, body);
    });

    it('accepts the address in another case and with spaces', async () => {
      await verifyCode(await api.requestCode(email), { email: ` ${email.toUpperCase()} ` }).expect(
        200,
      );
    });

    it('works once, also when two requests race', async () => {
      const code = await api.requestCode(email);

      const responses = await Promise.all([verifyCode(code), verifyCode(code)]);

      expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
    });

    it.each([
      [9, 200],
      [10, 400],
    ])('after %i minutes gets a %i', async (minutes, expectedStatus) => {
      const code = await api.requestCode(email);
      api.now = addMinutes(api.now, minutes);

      await verifyCode(code).expect(expectedStatus);
    });

    it.each([
      [4, 200],
      [5, 400],
    ])('after %i wrong attempts gets a %i', async (count, expectedStatus) => {
      const code = await api.requestCode(email);
      await submitWrongCodes(code, count);

      await verifyCode(code).expect(expectedStatus);
    });

    it('is replaced by a newer one', async () => {
      const firstCode = await api.requestCode(email);
      await api.requestCode(email);

      await verifyCode(firstCode).expect(400);
    });

    it('is refused for another address', async () => {
      await api.requestCode(email);

      await verifyCode(await api.requestCode(createEmail())).expect(400);
    });

    it('still works after a mail scanner opens its link three times', async () => {
      const code = await api.requestCode(email);
      const { pathname, search } = api.getLatestLink(email);
      for (let count = 0; count < 3; count++)
        await api.sendRequest('get', pathname + search).expect(200);

      await verifyCode(code).expect(200);
    });

    it('is not sent a sixth time within the rate limit’s window', async () => {
      for (let count = 0; count < 5; count++) await api.requestCode(email);

      await api
        .sendRequest('post', '/auth/email-link', { email })
        .expect(429)
        .expect('Retry-After', /^\d+$/);
    });
  });

  describe('a password', () => {
    it('signs in once it is set', async () => {
      const { user } = await api.signIn(email, { password: PASSWORD });

      expect((await signInWithPassword(PASSWORD)).body.user).toEqual(user);
    });

    it('matches whichever way its accents are encoded', async () => {
      await api.signIn(email, { password: 'mañana en la playa'.normalize('NFC') });

      await signInWithPassword('mañana en la playa'.normalize('NFD')).expect(200);
    });

    it('is kept by a sign-in with a code', async () => {
      await api.signIn(email, { password: PASSWORD });
      await api.signIn(email);

      await signInWithPassword(PASSWORD).expect(200);
    });

    it('is refused alike when it is wrong and when the address is unknown', async () => {
      const { body } = await signInWithPassword('wrong').expect(401);
      await api.signIn(email, { password: PASSWORD });

      await signInWithPassword('wrong').expect(401, body);
    });

    it.each(['Password1', '12345678', 'abababababab'])('cannot be %s', async (password) => {
      const { body } = await verifyCode(await api.requestCode(email), { password });

      expect(body.error.code).toBe('common_password');
    });

    it('leaves the code usable when it is refused as common', async () => {
      const code = await api.requestCode(email);
      await verifyCode(code, { password: 'password1' }).expect(400);

      await verifyCode(code, { password: PASSWORD }).expect(200);
    });

    it('revokes the other sessions when it is set', async () => {
      const earlierSession = await api.signIn(email);
      await api.signIn(email, { password: PASSWORD });

      await api.sendRequestAs(earlierSession, 'get', '/me').expect(401);
    });

    it('is refused after 10 wrong attempts', async () => {
      await api.signIn(email, { password: PASSWORD });
      for (let count = 0; count < 10; count++) await signInWithPassword('wrong');

      await signInWithPassword(PASSWORD).expect(429);
    });

    it('starts no session if it was replaced while it was being checked', async () => {
      const { authRepository } = api.storage;
      await api.signIn(email, { password: PASSWORD });
      const staleUser = await authRepository.findUser(email);
      await api.signIn(email, { password: 'a brand new phrase' });

      const session = { tokenHash: 'hash', expiresAt: api.now };
      expect(await authRepository.createSession(staleUser!, session)).toBe(false);
    });
  });

  describe('a session', () => {
    it('ends on sign-out', async () => {
      const session = await api.signIn();
      await api.sendRequestAs(session, 'post', '/auth/signout').expect(204);

      await api.sendRequestAs(session, 'get', '/me').expect(401);
    });

    it('outlives a sign-out on another phone', async () => {
      const session = await api.signIn(email);
      await api.sendRequestAs(await api.signIn(email), 'post', '/auth/signout');

      await api.sendRequestAs(session, 'get', '/me').expect(200);
    });

    it('expires after 90 idle days', async () => {
      const session = await api.signIn();
      api.now = addDays(api.now, 90);

      await api.sendRequestAs(session, 'get', '/me').expect(401);
    });

    it('is extended by use', async () => {
      const session = await api.signIn();
      api.now = addDays(api.now, 60);
      await api.sendRequestAs(session, 'get', '/me');
      api.now = addDays(api.now, 60);

      await api.sendRequestAs(session, 'get', '/me').expect(200);
    });
  });
});
