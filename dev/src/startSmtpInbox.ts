import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface InboxMessage {
  id: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

export interface SmtpInbox {
  smtpUrl: string;
  /** Newest first. */
  messages: InboxMessage[];
  findLatestMessage(recipient: string): InboxMessage | undefined;
  stop(): Promise<void>;
}

const MAX_MESSAGE_COUNT = 200;

/** Starts an SMTP server on loopback that keeps messages in memory and delivers none. */
export async function startSmtpInbox(port = 0): Promise<SmtpInbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        messages.unshift({
          id: randomUUID(),
          to: envelope.rcptTo[0]?.address ?? '',
          subject,
          text,
          html: html || '',
          receivedAt: new Date().toISOString(),
        });
        messages.splice(MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMTP inbox: ${error.message}`));

  const server = smtpServer.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    messages,
    findLatestMessage: (recipient) => messages.find(({ to }) => to === recipient),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
