import type { City } from '@rambla/core';
import compression from 'compression';
import express, { Router, type Express } from 'express';
import type { Operator } from './config/settings';
import type { Pool } from './database/pool';
import { createErrorHandler, rejectUnknownRoute } from './http/errorHandler';
import { logRequests } from './http/logRequests';
import { parseLargeJsonBody } from './http/parseJsonBody';
import { preventCaching } from './http/preventCaching';
import { servePortal } from './http/servePortal';
import { setSecurityHeaders } from './http/setSecurityHeaders';
import type { Logger } from './logger';
import type { Mailer } from './mail/mailer';
import { createAccountRouter } from './modules/account/account.routes';
import { createAccountService } from './modules/account/account.service';
import { createAdminRouter } from './modules/admin/admin.routes';
import { createAuthRouter } from './modules/auth/auth.routes';
import { createAuthService } from './modules/auth/auth.service';
import { createContentRouter } from './modules/content/content.routes';
import { createEditorAuthRouter } from './modules/editors/editorAuth.routes';
import { createEditorsRouter } from './modules/editors/editors.routes';
import { requireEditor } from './modules/editors/requireEditor';
import { createHealthRouter } from './modules/health/health.routes';
import { createPagesRouter } from './modules/pages/pages.routes';
import { createPhotoRouter } from './modules/photos/photos.routes';
import type { Storage } from './storage';
import type { Tasks } from './tasks/tasks.types';

interface BackOfficeDependencies {
  pool: Pool;
  tasks: Tasks;
  cityDirectory: string;
  /** The back office's build output. */
  portalDirectory: string;
}

export interface AppDependencies {
  storage: Storage;
  mailer: Mailer;
  logger: Logger;
  getNow(): Date;
  city: City;
  /** The origin in links that leave the server. It never comes from a request's headers. */
  publicUrl: string;
  /** The URL scheme that opens this city's app. */
  linkScheme: string;
  operator: Operator;
  /** How many entries at the end of X-Forwarded-For come from the operator's own proxies. */
  trustedProxyCount: number;
  /** The back office needs PostgreSQL, whatever `storage` is. */
  backOffice?: BackOfficeDependencies;
}

/** Everything under /admin/api. */
function createAdminApiRouter(
  { storage, mailer, logger, city, publicUrl }: AppDependencies,
  { pool, tasks, cityDirectory }: BackOfficeDependencies,
): Router {
  const { createRateLimiter } = storage;
  const editorsDependencies = { pool, createRateLimiter, mailer, logger, publicUrl, city };
  return Router().use(
    preventCaching,
    createEditorAuthRouter(editorsDependencies),
    requireEditor(pool),
    parseLargeJsonBody,
    createEditorsRouter(editorsDependencies),
    createAdminRouter({ pool, tasks, city, cityDirectory, publicUrl }),
    rejectUnknownRoute,
    // Inside the router, so that the logged route keeps its mount path.
    createErrorHandler(logger),
  );
}

export function createApp(dependencies: AppDependencies): Express {
  const { storage, mailer, logger, getNow, publicUrl, backOffice } = dependencies;
  const authService = createAuthService({
    repository: storage.authRepository,
    createRateLimiter: storage.createRateLimiter,
    mailer,
    publicUrl,
    getNow,
  });
  const accountService = createAccountService({ repository: storage.accountRepository, getNow });

  const app = express().set('trust proxy', dependencies.trustedProxyCount);
  // Dynamic responses are either uncacheable or immutable, and static files have their own ETags.
  app.disable('etag');
  app.use(logRequests(logger), setSecurityHeaders(publicUrl), compression());
  app.use(['/me', '/auth', '/health'], preventCaching);
  app.use(
    createAccountRouter(authService, accountService),
    createContentRouter(storage.contentRepository),
    createAuthRouter(authService),
    createHealthRouter(storage.checkHealth),
    createPagesRouter({ ...dependencies, authService }),
  );

  if (backOffice) {
    app.use(createPhotoRouter(backOffice.pool));
    app.use('/admin/api', createAdminApiRouter(dependencies, backOffice));
    app.use('/admin', servePortal(backOffice.portalDirectory));
  }
  return app.use(rejectUnknownRoute, createErrorHandler(logger));
}
