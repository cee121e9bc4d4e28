import type { Server } from 'node:http';
import type { Content } from '@rambla/core';
import { createApp } from '@rambla/server/src/app';
import { readCity } from '@rambla/server/src/config/readCity';
import { closeServer, getPort, startListening } from '@rambla/server/src/http/listen';
import { createLogger, type Logger } from '@rambla/server/src/logger';
import { createSmtpMailer } from '@rambla/server/src/mail/mailer';
import { DEFAULT_CITY_DIRECTORY, PORTAL_BUILD_DIRECTORY } from '@rambla/server/src/paths';
import { createTasks } from '@rambla/server/src/tasks/createTasks';
import cors from 'cors';
import express, { type RequestHandler } from 'express';
import { createInboxRouter, requireLocalRequest } from './inbox.routes';
import { openDevStorage, type DevStorage } from './openDevStorage';
import { createSampleContent } from './samples/createSampleContent';
import { startSmtpInbox, type SmtpInbox } from './startSmtpInbox';

export interface DevApiOptions {
  /** Without it, the API keeps its state in memory and has no back office. */
  databaseUrl?: string;
  /** A free port by default. */
  port?: number;
  cityDirectory?: string;
  linkScheme?: string;
  /** The city's samples by default. */
  content?: Content;
  /** This machine's address on the local network. By default only loopback is served. */
  networkAddress?: string;
  portalDirectory?: string;
  /** Serves the back office's pages in place of `portalDirectory`. */
  createPortalMiddleware?(server: Server): Promise<RequestHandler>;
  logger?: Logger;
  getNow?(): Date;
}

export interface DevApi extends DevStorage {
  url: string;
  /** The origin in e-mailed links, which phones can reach if `networkAddress` is set. */
  publicUrl: string;
  inbox: SmtpInbox;
  stop(): Promise<void>;
}

const LOOPBACK_ADDRESS = '127.0.0.1';
const SENDER_EMAIL = 'hello@example.com';
const SHUTDOWN_TIMEOUT_MS = 500;

/** Starts the real routes and services, with an SMTP inbox, sample content and test logins. */
export async function startDevApi(options: DevApiOptions = {}): Promise<DevApi> {
  const {
    port = 0,
    cityDirectory = DEFAULT_CITY_DIRECTORY,
    content = createSampleContent(new Date(), cityDirectory),
    linkScheme = 'rambla',
    networkAddress,
    portalDirectory = PORTAL_BUILD_DIRECTORY,
    logger = createLogger('warn'),
    getNow = () => new Date(),
  } = options;

  const devStorage = await openDevStorage(options.databaseUrl, content, logger);
  const { storage, pool } = devStorage;
  const inbox = await startSmtpInbox();

  const devApp = express().use(cors({ exposedHeaders: 'Retry-After' }));
  // A database with its own data has real accounts, and the inbox receives their sign-in codes.
  if (!devStorage.isSeeded) devApp.use('/dev', requireLocalRequest);
  devApp.use(createInboxRouter(inbox));
  const host = networkAddress ? undefined : LOOPBACK_ADDRESS;
  const server = await startListening({ port, host, settingName: 'API_PORT' }, devApp);
  const publicUrl = `http://${networkAddress ?? LOOPBACK_ADDRESS}:${getPort(server)}`;

  const app = createApp({
    storage,
    mailer: createSmtpMailer(inbox.smtpUrl, `Rambla <${SENDER_EMAIL}>`, logger),
    logger,
    getNow,
    city: readCity(cityDirectory),
    publicUrl,
    linkScheme,
    operator: {
      name: 'Example City Council',
      postalAddress: '1 Example Street',
      email: SENDER_EMAIL,
    },
    trustedProxyCount: 0,
    backOffice: pool && {
      pool,
      tasks: createTasks(pool),
      cityDirectory,
      portalDirectory,
    },
  });
  if (options.createPortalMiddleware) devApp.use(await options.createPortalMiddleware(server));
  devApp.use(app);

  return {
    ...devStorage,
    url: `http://${LOOPBACK_ADDRESS}:${getPort(server)}`,
    publicUrl,
    inbox,
    async stop() {
      await closeServer(server, SHUTDOWN_TIMEOUT_MS);
      await Promise.all([inbox.stop(), pool?.end()]);
    },
  };
}
