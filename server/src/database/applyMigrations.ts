import { runner } from 'node-pg-migrate';
import { CommandError } from '../cli/CommandError';
import { MIGRATIONS_DIRECTORY } from '../paths';
import type { Pool } from './pool';

const ignoreMessage = (): void => undefined;

/** Applies pending migrations in one transaction. A second instance waits for the first. */
export async function applyMigrations(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      // Each module numbers its migrations within its own range.
      checkOrder: false,
      log: ignoreMessage,
    });
  } catch (cause) {
    const [reason] = (cause as Error).message.split('\n');
    throw new CommandError(`Cannot migrate the database at DATABASE_URL: ${reason}`, { cause });
  } finally {
    client.release();
  }
}
