import path from 'node:path';
import type { City } from '@rambla/core';
import { Router } from 'express';
import type { Pool } from '../../database/pool';
import { createImportRouter } from '../content-import/import.routes';
import { createEditingRouter } from '../editing/editing.routes';
import { createHistoryRouter } from '../history/history.routes';
import { createOverviewRouter } from '../overview/overview.routes';
import { createPhotoUploadRouter } from '../photos/photos.routes';
import type { Tasks } from '../../tasks/tasks.types';
import { createTileRepository } from '../tiles/tiles.repository';
import { createTileRouter } from '../tiles/tiles.routes';
import { createWalkRouter } from '../walks/walks.routes';
import { readWalkingGraph } from '../walks/walks.service';

export interface AdminDependencies {
  pool: Pool;
  tasks: Tasks;
  city: City;
  cityDirectory: string;
  publicUrl: string;
}

/** Must be mounted behind the editor session guard, which sets `response.locals.editor`. */
export function createAdminRouter(dependencies: AdminDependencies): Router {
  const { pool, tasks, city, cityDirectory, publicUrl } = dependencies;
  const generatedDirectory = path.join(cityDirectory, 'generated');
  const graph = readWalkingGraph(generatedDirectory);

  return Router().use(
    createOverviewRouter(pool),
    createHistoryRouter({ pool }),
    createImportRouter(tasks, city),
    createEditingRouter({ pool, bounds: city.bounds, graph }),
    createPhotoUploadRouter(pool, tasks, publicUrl),
    createTileRouter(city, createTileRepository(generatedDirectory)),
    createWalkRouter(graph),
  );
}
