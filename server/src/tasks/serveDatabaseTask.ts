import { connectToDatabase, type Pool, type PoolLogger } from '../database/pool';
import { serveTask } from './serveTask';

/** A lost connection fails the task, and the server logs that. */
const SILENT_LOGGER: PoolLogger = { warn: () => undefined, debug: () => undefined };

/** `serveTask` for a task that takes a connection pool. */
export function serveDatabaseTask<Argument>(
  runTask: (pool: Pool, argument: Argument) => Promise<unknown>,
): void {
  serveTask<Argument>(async ({ databaseUrl, argument }) => {
    const pool = await connectToDatabase(databaseUrl, SILENT_LOGGER);
    return runTask(pool, argument).finally(() => pool.end());
  });
}
