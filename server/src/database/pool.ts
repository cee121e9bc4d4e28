import pg from 'pg';
import { CommandError } from '../cli/CommandError';
import type { Logger } from '../logger';

export type Pool = pg.Pool;

/** A pool, or the client of a transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;

export type PoolLogger = Pick<Logger, 'warn' | 'debug'>;

const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Throws a `CommandError` if the database refuses the first connection. */
export async function connectToDatabase(
  databaseUrl: string,
  logger: PoolLogger,
  queryTimeoutMs?: number,
): Promise<Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });

  // An `error` event without a listener ends the process. The pool replaces a failed client itself.
  pool.on('connect', (client) => {
    client.on('error', (err) => logger.warn({ err }, 'Database connection lost'));
  });
  pool.on('error', () => logger.debug('Idle database client discarded'));

  try {
    await pool.query('SELECT 1');
    return pool;
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new CommandError(`Cannot connect to the database at DATABASE_URL: ${message || code}`, {
      cause,
    });
  }
}
