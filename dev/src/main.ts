import { linkSchemeSchema } from '@rambla/core';
import { CommandError } from '@rambla/server/src/cli/CommandError';
import { runCommand } from '@rambla/server/src/cli/runCommand';
import { waitForShutdownSignal } from '@rambla/server/src/cli/waitForShutdownSignal';
import {
  databaseSettingsSchema,
  portSchema,
  readSettings,
} from '@rambla/server/src/config/settings';
import * as z from 'zod';
import { createPortalMiddleware } from './runner/createPortalMiddleware';
import { findNetworkAddress } from './runner/findNetworkAddress';
import { formatSummary } from './runner/formatSummary';
import { startExpo } from './runner/startExpo';
import { startDevApi } from './startDevApi';

const devSettingsSchema = z.object({
  DATABASE_URL: databaseSettingsSchema.shape.DATABASE_URL.optional(),
  CITY_DIRECTORY: databaseSettingsSchema.shape.CITY_DIRECTORY,
  LINK_SCHEME: linkSchemeSchema,
  API_PORT: portSchema.default(4000),
  REACT_NATIVE_PACKAGER_HOSTNAME: z.string().default(findNetworkAddress),
});

await runCommand(async () => {
  const settings = readSettings(devSettingsSchema);
  const networkAddress = settings.REACT_NATIVE_PACKAGER_HOSTNAME;
  const api = await startDevApi({
    databaseUrl: settings.DATABASE_URL,
    port: settings.API_PORT,
    cityDirectory: settings.CITY_DIRECTORY,
    linkScheme: settings.LINK_SCHEME,
    networkAddress,
    createPortalMiddleware: settings.DATABASE_URL ? createPortalMiddleware : undefined,
  });

  const shutdownSignal = waitForShutdownSignal();
  const metro = await startExpo({
    name: 'Metro',
    projectDirectory: 'app/mobile-app',
    flag: '--dev-client',
    preferredPort: 8081,
    environment: {
      EXPO_PUBLIC_API_URL: api.publicUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: networkAddress,
    },
  });
  const preview = await startExpo({
    name: 'Preview',
    projectDirectory: 'dev/preview',
    flag: '--web',
    preferredPort: 8082,
    environment: { EXPO_PUBLIC_API_URL: api.url },
  });

  void Promise.all([metro.ready, preview.ready]).then(() => {
    const previewUrl = `http://localhost:${preview.port}`;
    const metroUrl = `http://${networkAddress}:${metro.port}`;
    console.log(formatSummary(api, { previewUrl, metroUrl }));
  });

  const stopReason = await Promise.race([shutdownSignal, metro.exit, preview.exit]);
  await Promise.all([metro.stop(), preview.stop()]);
  if (stopReason instanceof CommandError) throw stopReason;
  // Vite's watcher and sockets would keep the process alive, and nothing here needs flushing.
  process.exit(0);
});
