import type { City, CityInfo } from '@rambla/core';
import { Router } from 'express';
import * as z from 'zod';
import { parseInput } from '../../http/parseInput';
import type { TileRepository } from './tiles.repository';

const indexSchema = z.coerce.number().int().min(0);
const tileAddressSchema = z.object({
  scheme: z.enum(['light', 'dark']),
  zoom: indexSchema.max(24),
  x: indexSchema,
  y: indexSchema,
});

export function createTileRouter(city: City, repository: TileRepository): Router {
  const router = Router();

  router.get('/city', async (_request, response) => {
    response.json({ ...city, tiles: await repository.readInfo() } satisfies CityInfo);
  });

  router.get('/tiles/:scheme/:zoom/:x/:y', (request, response, next) => {
    const tile = repository.findTile(parseInput(tileAddressSchema, request.params));
    if (!tile) return next();
    // The back office puts the tile set's version in the query string.
    response.type('png').set('Cache-Control', 'private, max-age=31536000, immutable').send(tile);
  });

  return router;
}
