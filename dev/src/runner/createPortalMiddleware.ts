import type { Server } from 'node:http';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '@rambla/server/src/paths';
import type { RequestHandler } from 'express';
import { createServer as createViteServer } from 'vite';

const PORTAL_PATH = /^\/admin\/(?!api\/)/;

/** Serves the back office from its source, with hot reloading, on the API's own origin. */
export async function createPortalMiddleware(server: Server): Promise<RequestHandler> {
  const vite = await createViteServer({
    root: path.join(REPOSITORY_DIRECTORY, 'portals/admin'),
    logLevel: 'warn',
    clearScreen: false,
    server: { middlewareMode: true, hmr: { server } },
  });
  return (request, response, next) => {
    if (request.path === '/admin') response.redirect('/admin/');
    else if (PORTAL_PATH.test(request.path)) vite.middlewares(request, response, next);
    else next();
  };
}
