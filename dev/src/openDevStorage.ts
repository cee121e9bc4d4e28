import type { Content } from '@rambla/core';
import { applyMigrations } from '@rambla/server/src/database/applyMigrations';
import { connectToDatabase, type Pool } from '@rambla/server/src/database/pool';
import type { Logger } from '@rambla/server/src/logger';
import { createPostgresStorage, type Storage } from '@rambla/server/src/storage';
import { createInMemoryStorage } from './repositories/createInMemoryStorage';
import { seedSampleContent } from './samples/seedSampleContent';
import { seedTestEditor, seedTestUser } from './seedTestLogins';
import { TEST_EDITOR } from './testLogins';

export interface DevStorage {
  storage: Storage;
  pool?: Pool;
  /** False for a database that holds other content or editors: it gets no samples and no test logins. */
  isSeeded: boolean;
}

/** A deployment's first editor can precede its content, and is never the test editor. */
async function isDeployedDatabase(pool: Pool): Promise<boolean> {
  const { rows } = await pool.query('SELECT email FROM editors ORDER BY created_at LIMIT 1');
  return rows.some(({ email }) => email !== TEST_EDITOR.email);
}

export async function openDevStorage(
  databaseUrl: string | undefined,
  content: Content,
  logger: Logger,
): Promise<DevStorage> {
  if (!databaseUrl) {
    const storage = createInMemoryStorage(content);
    await seedTestUser(storage.authRepository);
    return { storage, isSeeded: true };
  }

  const pool = await connectToDatabase(databaseUrl, logger);
  await applyMigrations(pool);
  const storage = createPostgresStorage(pool);
  const isSeeded = !(await isDeployedDatabase(pool)) && (await seedSampleContent(pool, content));
  if (isSeeded) await Promise.all([seedTestUser(storage.authRepository), seedTestEditor(pool)]);
  return { storage, pool, isSeeded };
}
