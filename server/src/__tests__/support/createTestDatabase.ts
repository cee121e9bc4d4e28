import { randomBytes } from 'node:crypto';
import { databaseSettingsSchema, readSettings } from '../../config/settings';
import { applyMigrations } from '../../database/applyMigrations';
import { connectToDatabase, type Pool } from '../../database/pool';
import { createLogger } from '../../logger';

export interface TestDatabase {
  url: string;
  pool: Pool;
  drop(): Promise<void>;
}

const logger = createLogger('silent');

async function runOnServer(serverUrl: string, statement: string): Promise<void> {
  const pool = await connectToDatabase(serverUrl, logger);
  await pool.query(statement).finally(() => pool.end());
}

/** Creates a database without tables on the server that DATABASE_URL names. */
export async function createEmptyTestDatabase(): Promise<TestDatabase> {
  const { DATABASE_URL: serverUrl } = readSettings(databaseSettingsSchema);
  const name = `rambla_test_${randomBytes(8).toString('hex')}`;
  await runOnServer(serverUrl, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);

  // A URL for a Unix socket may have no host, which the URL class rejects.
  const url = serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
  const pool = await connectToDatabase(url, logger);
  return {
    url,
    pool,
    async drop() {
      await pool.end();
      await runOnServer(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const database = await createEmptyTestDatabase();
  await applyMigrations(database.pool);
  return database;
}
