import { randomUUID } from 'node:crypto';
import { mailLinkSchema, type MailLink, type Session } from '@rambla/core';
import type { Express } from 'express';
import supertest from 'supertest';
import { createApp, type AppDependencies } from '../../app';
import { readCity } from '../../config/readCity';
import type { Pool } from '../../database/pool';
import { createLogger } from '../../logger';
import type { Mail } from '../../mail/mailer';
import { DEFAULT_CITY_DIRECTORY, PORTAL_BUILD_DIRECTORY } from '../../paths';
import { hashSecret } from '../../security/secrets';
import { createPostgresStorage, type Storage } from '../../storage';
import { createTasks } from '../../tasks/createTasks';

export const PASSWORD = 'harbour lantern meadow';

export type Method = 'get' | 'post' | 'put' | 'delete';
export type Headers = Record<string, string>;

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** The whole app, with a clock that tests advance, and with its mail and log recorded. */
export class TestApi {
  readonly app: Express;
  readonly mails: (Mail & { recipient: string })[] = [];
  readonly logLines: string[] = [];
  now = new Date();

  constructor(
    readonly storage: Storage,
    overrides: Partial<AppDependencies> = {},
  ) {
    this.app = createApp({
      storage,
      mailer: { sendMail: async (recipient, mail) => void this.mails.push({ recipient, ...mail }) },
      logger: createLogger('debug', { write: (line) => this.logLines.push(line) }),
      getNow: () => this.now,
      city: readCity(DEFAULT_CITY_DIRECTORY),
      publicUrl: 'https://rambla.example.com',
      linkScheme: 'rambla',
      operator: { email: 'privacy@example.com' },
      trustedProxyCount: 0,
      ...overrides,
    });
  }

  sendRequest(method: Method, path: string, body?: object | string, headers: Headers = {}) {
    return supertest(this.app)[method](path).set(headers).send(body);
  }

  sendRequestAs({ token }: Session, method: Method, path: string, body?: object) {
    return this.sendRequest(method, path, body, { Authorization: `Bearer ${token}` });
  }

  getLatestMail(recipient: string): Mail {
    return this.mails.findLast((mail) => mail.recipient === recipient)!;
  }

  getLatestLink(recipient: string): URL {
    return new URL(this.getLatestMail(recipient).text.match(/https:\S+/)![0]);
  }

  getLatestLinkQuery(recipient: string): MailLink {
    return mailLinkSchema.parse(Object.fromEntries(this.getLatestLink(recipient).searchParams));
  }

  async requestLink(email: string): Promise<MailLink> {
    await this.sendRequest('post', '/auth/email-link', { email }).expect(202);
    return this.getLatestLinkQuery(email);
  }

  async requestCode(email: string): Promise<string> {
    return (await this.requestLink(email)).code;
  }

  async signIn(email = createEmail(), details: object = {}): Promise<Session> {
    const code = await this.requestCode(email);
    const response = await this.sendRequest('post', '/auth/verify', { email, code, ...details });
    return response.body;
  }
}

export class PostgresTestApi extends TestApi {
  constructor(
    readonly pool: Pool,
    overrides: Partial<AppDependencies> = {},
  ) {
    super(createPostgresStorage(pool), {
      backOffice: {
        pool,
        tasks: createTasks(pool),
        cityDirectory: DEFAULT_CITY_DIRECTORY,
        portalDirectory: PORTAL_BUILD_DIRECTORY,
      },
      ...overrides,
    });
  }

  /** Creates an editor, and returns the request headers of their session. */
  async signInEditor(email = createEmail()) {
    await this.pool.query('INSERT INTO editors (email, password_hash) VALUES ($1, $2)', [
      email,
      await hashSecret(PASSWORD),
    ]);
    const response = await this.sendRequest('post', '/admin/api/session', {
      email,
      password: PASSWORD,
    });
    const cookie = response.get('Set-Cookie')![0]!.split(';')[0]!;
    const headers = { Cookie: cookie, 'X-CSRF-Token': response.body.csrfToken as string };
    return { id: response.body.editor.id as string, email, headers };
  }
}
