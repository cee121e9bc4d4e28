import { Router } from 'express';
import { getOverview, type OverviewDependencies } from './overview.service';

export function createOverviewRouter(dependencies: OverviewDependencies): Router {
  return Router().get('/overview', async (_request, response) => {
    response.json(await getOverview(dependencies, new Date()));
  });
}
