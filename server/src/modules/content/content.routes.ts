import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { Router } from 'express';
import { createContentService } from './content.service';
import type { ContentRepository } from './content.types';

const decompress = promisify(gunzip);

export function createContentRouter(repository: ContentRepository): Router {
  const service = createContentService(repository);

  return Router().get('/content', async (request, response) => {
    const { since } = request.query;
    const update = await service.getCompressedUpdate(typeof since === 'string' ? since : undefined);

    const acceptsGzip = request.acceptsEncodings('gzip') === 'gzip';
    const body = acceptsGzip ? update : await decompress(update);
    if (acceptsGzip) response.set('Content-Encoding', 'gzip');
    response.type('json').vary('Accept-Encoding');
    response.set({ 'Cache-Control': 'no-store', 'Content-Length': String(body.length) });
    response.end(body);
  });
}
