import { startSmtpInbox, type SmtpInbox } from '@rambla/dev/src/startSmtpInbox';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createLogger } from '../../logger';
import { renderSignInMail } from '../../modules/auth/auth.mail';
import { createSmtpMailer } from '../mailer';
import { renderMail } from '../renderMail';

const email = 'someone@example.com';
const mail = renderSignInMail('https://example.com', { email, code: '01234567' });

let inbox: SmtpInbox;
beforeEach(async () => {
  inbox = await startSmtpInbox();
});
afterEach(() => inbox.stop());

function sendMail() {
  return createSmtpMailer(inbox.smtpUrl, 'hello@example.com', createLogger('silent')).sendMail(
    email,
    mail,
  );
}

describe('createSmtpMailer', () => {
  it('delivers the code in both the text and the HTML part', async () => {
    await sendMail();

    expect(inbox.findLatestMessage(email)).toMatchObject({
      text: expect.stringContaining('01234567'),
      html: expect.stringContaining('01234567'),
    });
  });

  it('rejects with a 503 while the SMTP server is down', async () => {
    await inbox.stop();

    await expect(sendMail()).rejects.toMatchObject({ status: 503, code: 'mail_unavailable' });
  });
});

describe('renderMail', () => {
  it('escapes markup in the content', () => {
    const action = { label: 'Open', url: 'https://example.com' };
    const content = { subject: '', heading: '', introduction: '<img src=x>', action, note: '' };

    expect(renderMail(content).html).toContain('&lt;img src=x&gt;');
  });
});
