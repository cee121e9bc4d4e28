import { randomBytes } from 'node:crypto';
import { databaseSettingsSchema, readSettings } from '../../config/settings';
import { applyMigrations } from '../../database/applyMigrations';
import { connectToDatabase, type Pool } from '../../database/pool';
import { createLogger } from '../../logger';

export interface TestDatabase {
  name: string;
  url: string;
  pool: Pool;
  drop(): Promise<void>;
}

const logger = createLogger('silent');

function getServerUrl(): string {
  return readSettings(databaseSettingsSchema).DATABASE_URL;
}

async function runOnServer(statement: string): Promise<void> {
  const pool = await connectToDatabase(getServerUrl(), logger);
  await pool.query(statement).finally(() => pool.end());
}

async function createFromTemplate(templateName: string): Promise<TestDatabase> {
  const name = `rambla_test_${randomBytes(8).toString('hex')}`;
  await runOnServer(`CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`);

  // A URL for a Unix socket may have no host, which the URL class rejects.
  const url = getServerUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
  const pool = await connectToDatabase(url, logger);
  return {
    name,
    url,
    pool,
    async drop() {
      await pool.end();
      await runOnServer(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

/** Creates a database without tables on the server that DATABASE_URL names. */
export function createEmptyTestDatabase(): Promise<TestDatabase> {
  return createFromTemplate('template0');
}

/** A template can have no connections, so this ends those of `database`. Its pool reconnects. */
export async function copyTestDatabase(database: TestDatabase): Promise<TestDatabase> {
  await runOnServer(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = '${database.name}' AND backend_type = 'client backend'`,
  );
  return createFromTemplate(database.name);
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const database = await createEmptyTestDatabase();
  await applyMigrations(database.pool);
  return database;
}
