import path from 'node:path';
import express, { Router } from 'express';
import { rejectUnknownRoute } from './errorHandler';

/** Serves the back office's build. Its router handles every path outside /assets. */
export function servePortal(buildDirectory: string): Router {
  // Vite puts a content hash in the name of each asset.
  const assets = express.static(path.join(buildDirectory, 'assets'), {
    immutable: true,
    maxAge: '1y',
  });
  return Router()
    .use('/assets', assets, rejectUnknownRoute)
    .use(express.static(buildDirectory, { index: false, redirect: false }))
    .get('/{*path}', (_request, response) =>
      response.sendFile('index.html', { root: buildDirectory }),
    );
}
