import { createTransport } from 'nodemailer';
import { HttpError } from '../http/HttpError';
import type { Logger } from '../logger';

export interface Mail {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted `mail`; otherwise throws an `HttpError`. */
  sendMail(recipient: string, mail: Mail): Promise<void>;
}

/** Shorter than the app's request timeout of 8 s, so that the user sees the cause. */
const SMTP_TIMEOUT_MS = 6000;

/** The SMTP reply codes for a mailbox that does not exist or has an invalid name. */
const INVALID_RECIPIENT_CODES = [501, 550, 553];

export function createSmtpMailer(smtpUrl: string, from: string, logger: Logger): Mailer {
  // With a URL, nodemailer reads its options from the query string only.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href, { from });

  return {
    async sendMail(recipient, mail) {
      try {
        await transport.sendMail({ to: recipient, ...mail });
      } catch (err) {
        logger.error({ err }, 'SMTP delivery failed');
        const { command, responseCode = 0 } = err as { command?: string; responseCode?: number };
        if (command === 'RCPT TO' && INVALID_RECIPIENT_CODES.includes(responseCode)) {
          throw new HttpError(400, 'email_rejected', 'We can’t send e-mail to that address.', {
            field: 'email',
          });
        }
        throw new HttpError(
          503,
          'mail_unavailable',
          'We couldn’t send the e-mail. Try again soon.',
        );
      }
    },
  };
}
