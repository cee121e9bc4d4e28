import { Router } from 'express';
import type { Pool } from '../../database/pool';
import { getOverview } from './overview.service';

export function createOverviewRouter(pool: Pool): Router {
  return Router().get('/overview', async (_request, response) => {
    response.json(await getOverview(pool, new Date()));
  });
}
