import { createGunzip } from 'node:zlib';
import { Router } from 'express';
import { createContentService } from './content.service';
import type { ContentRepository } from './content.types';

export function createContentRouter(repository: ContentRepository): Router {
  const service = createContentService(repository);

  return Router().get('/content', async (request, response) => {
    const { since } = request.query;
    const update = await service.getCompressedUpdate(typeof since === 'string' ? since : undefined);

    response.type('json').vary('Accept-Encoding').set('Cache-Control', 'no-store');
    if (request.acceptsEncodings('gzip')) {
      response.set('Content-Encoding', 'gzip').send(update);
    } else {
      // Streamed, because the JSON is ten times the size of `update`.
      createGunzip().end(update).pipe(response);
    }
  });
}
