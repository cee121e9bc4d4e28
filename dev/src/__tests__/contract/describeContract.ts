import {
  createTestDatabase,
  type TestDatabase,
} from '@rambla/server/src/__tests__/support/createTestDatabase';
import { TestApi } from '@rambla/server/src/__tests__/support/TestApi';
import { createPostgresStorage } from '@rambla/server/src/storage';
import { afterAll, beforeAll, describe } from 'vitest';
import { createInMemoryStorage } from '../../repositories/createInMemoryStorage';
import { createContent } from '../../testing/contentFixtures';

/** Runs one suite against both kinds of storage. `createApi` gives each test its own clock. */
export function describeContract(defineSuite: (createApi: () => TestApi) => void): void {
  describe('in memory', () => {
    defineSuite(() => new TestApi(createInMemoryStorage(createContent())));
  });

  describe('on PostgreSQL', () => {
    let database: TestDatabase;
    beforeAll(async () => {
      database = await createTestDatabase();
    });
    afterAll(() => database.drop());
    defineSuite(() => new TestApi(createPostgresStorage(database.pool)));
  });
}
