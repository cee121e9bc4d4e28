import { afterAll, beforeAll } from 'vitest';
import { createTestDatabase, type TestDatabase } from './createTestDatabase';
import { PostgresTestApi } from './TestApi';

/** Gives the enclosing suite one database and one API. Call the result inside a test. */
export function setUpPostgresApi(): () => PostgresTestApi {
  let database: TestDatabase;
  let api: PostgresTestApi;
  beforeAll(async () => {
    database = await createTestDatabase();
    api = new PostgresTestApi(database.pool);
  });
  afterAll(() => database.drop());
  return () => api;
}
