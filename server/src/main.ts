import { createApp } from './app';
import { runCommand } from './cli/runCommand';
import { waitForShutdownSignal } from './cli/waitForShutdownSignal';
import { readCity } from './config/readCity';
import { getOperator, readSettings, serverSettingsSchema } from './config/settings';
import { applyMigrations } from './database/applyMigrations';
import { connectToDatabase } from './database/pool';
import { closeServer, getPort, startListening } from './http/listen';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { purgeUnusedPhotos } from './modules/photos/photos.repository';
import { updatePhotoUrls } from './modules/photos/updatePhotoUrls';
import { getWorkerPath, PORTAL_BUILD_DIRECTORY } from './paths';
import { scheduleMaintenance } from './scheduleMaintenance';
import { createPostgresStorage } from './storage';
import { createWorkerTasks } from './tasks/createWorkerTasks';

/** Frees the connections to a database host that stopped responding. Migrations have no limit. */
const QUERY_TIMEOUT_MS = 30_000;

await runCommand(async () => {
  const settings = readSettings(serverSettingsSchema);
  const city = readCity(settings.CITY_DIRECTORY);
  const logger = createLogger(settings.LOG_LEVEL);
  const migrationPool = await connectToDatabase(settings.DATABASE_URL, logger);
  await applyMigrations(migrationPool).finally(() => migrationPool.end());
  const pool = await connectToDatabase(settings.DATABASE_URL, logger, QUERY_TIMEOUT_MS);

  const storage = createPostgresStorage(pool);
  const app = createApp({
    storage,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM, logger),
    logger,
    getNow: () => new Date(),
    city,
    publicUrl: settings.PUBLIC_URL,
    linkScheme: settings.LINK_SCHEME,
    operator: getOperator(settings),
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    backOffice: {
      pool,
      tasks: createWorkerTasks(getWorkerPath, settings.DATABASE_URL),
      cityDirectory: settings.CITY_DIRECTORY,
      portalDirectory: PORTAL_BUILD_DIRECTORY,
    },
  });
  const shutdownSignal = waitForShutdownSignal();
  const server = await startListening(
    { port: settings.PORT, host: settings.LISTEN_ADDRESS, settingName: 'PORT' },
    app,
  );
  const cancelMaintenance = scheduleMaintenance(
    {
      purgeExpired: () => storage.purgeExpired(new Date()),
      purgeUnusedPhotos: () => purgeUnusedPhotos(pool, new Date()),
      updatePhotoUrls: () => updatePhotoUrls(pool, settings.PUBLIC_URL),
    },
    logger,
  );
  logger.info({ port: getPort(server) }, 'Listening');

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  cancelMaintenance();
  await closeServer(server);
  await pool.end();
});
