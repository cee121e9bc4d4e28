import { startSmtpInbox, type SmtpInbox } from '@rambla/dev/src/startSmtpInbox';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createLogger } from '../../logger';
import { createSmtpMailer } from '../../mail/mailer';
import { setUpPostgresApi } from '../support/setUpPostgresApi';
import { createEmail, PASSWORD, PostgresTestApi } from '../support/TestApi';

const getApi = setUpPostgresApi();

let inbox: SmtpInbox;
let api: PostgresTestApi;
let email: string;
beforeEach(async () => {
  inbox = await startSmtpInbox();
  const mailer = createSmtpMailer(inbox.smtpUrl, 'hello@example.com', createLogger('silent'));
  api = new PostgresTestApi(getApi().pool, { mailer });
  email = createEmail();
  await inbox.stop();
});
afterEach(() => inbox.stop());

const requestCode = () => api.sendRequest('post', '/auth/email-link', { email });

describe('while the SMTP server is down', () => {
  it('a code request is a 503', async () => {
    const { status, body } = await requestCode();

    expect([status, body.error.code]).toEqual([503, 'mail_unavailable']);
  });

  it('a failed request leaves the earlier code valid', async () => {
    const code = await getApi().requestCode(email);

    await requestCode();

    await api.sendRequest('post', '/auth/verify', { email, code }).expect(200);
  });

  it('a password still signs in', async () => {
    await getApi().signIn(email, { password: PASSWORD });

    await api.sendRequest('post', '/auth/password', { email, password: PASSWORD }).expect(200);
  });
});

describe('when the SMTP server is back', () => {
  it('a code is delivered without a restart', async () => {
    await requestCode().expect(503);
    inbox = await startSmtpInbox(Number(new URL(inbox.smtpUrl).port));

    await requestCode().expect(202);

    expect(inbox.findLatestMessage(email)?.subject).toContain('sign-in code');
  });
});
