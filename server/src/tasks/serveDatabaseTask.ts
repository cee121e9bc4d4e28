import { connectToDatabase, type Pool } from '../database/pool';
import { toHttpError } from '../http/errorHandler';
import { createLogger } from '../logger';
import { serveTask } from './serveTask';

/** `serveTask` with a connection pool. It logs a failure, whose cause the server doesn't receive. */
export function serveDatabaseTask<Argument>(
  runTask: (pool: Pool, argument: Argument) => Promise<unknown>,
): void {
  const logger = createLogger('warn');
  serveTask<Argument>(async ({ databaseUrl, argument }) => {
    try {
      const pool = await connectToDatabase(databaseUrl, logger);
      return await runTask(pool, argument).finally(() => pool.end());
    } catch (err) {
      if (toHttpError(err).status >= 500) logger.error({ err }, 'Task failed');
      throw err;
    }
  });
}
