import type { ContentKind, ContentUpdate } from '@rambla/core';
import request from 'supertest';
import { afterEach, beforeEach } from 'vitest';
import { createRouterApp } from '../../../__tests__/support/createRouterApp';
import {
  createTestDatabase,
  type TestDatabase,
} from '../../../__tests__/support/createTestDatabase';
import { readCity } from '../../../config/readCity';
import { DEFAULT_CITY_DIRECTORY } from '../../../paths';
import { createContentRepository } from '../../content/content.repository';
import { createContentRouter } from '../../content/content.routes';
import { createPhotoRouter } from '../../photos/photos.routes';
import { createAdminRouter } from '../admin.routes';
import { createTasks } from '../../../tasks/createTasks';

export const PUBLIC_URL = 'https://guide.example.com';

/** Gives each test of the file the admin, photo and content routes on a new database. */
export function setUpAdminApi() {
  let database: TestDatabase;
  let app: ReturnType<typeof createRouterApp>;

  beforeEach(async () => {
    database = await createTestDatabase();
    const { pool } = database;
    const cityDirectory = DEFAULT_CITY_DIRECTORY;
    const city = readCity(cityDirectory);
    const router = createAdminRouter({
      pool,
      tasks: createTasks(pool),
      city,
      cityDirectory,
      publicUrl: PUBLIC_URL,
    });
    app = createRouterApp(
      router.use(createPhotoRouter(pool), createContentRouter(createContentRepository(pool))),
    );
  });
  afterEach(() => database.drop());

  return {
    getPool: () => database.pool,
    get: (path: string) => request(app).get(path),
    post: (path: string) => request(app).post(path),
    saveRecord: (kind: ContentKind, data: { id: string; [field: string]: unknown }, options = {}) =>
      request(app)
        .put(`/${kind}/${data.id}`)
        .send({ baseRevision: 0, data, ...options }),
    deleteRecord: (kind: ContentKind, id: string, baseRevision = 1) =>
      request(app).delete(`/${kind}/${id}`).send({ baseRevision }),
    readDeliveredContent: async (): Promise<ContentUpdate> =>
      (await request(app).get('/content').expect(200)).body,
  };
}
