import { connectToDatabase } from './database/pool';
import { toHttpError } from './http/errorHandler';
import { createLogger } from './logger';
import { createTasks } from './tasks/createTasks';
import type { WorkerRequest, WorkerResponse } from './tasks/tasks.types';

const logger = createLogger('warn');

async function handleRequest({ databaseUrl, taskName, argument }: WorkerRequest): Promise<unknown> {
  const pool = await connectToDatabase(databaseUrl, logger);
  const runTask = createTasks(pool)[taskName];
  return runTask(argument as never).finally(() => pool.end());
}

function createErrorResponse(err: unknown): WorkerResponse {
  const { status, code, message, details } = toHttpError(err);
  if (status >= 500) logger.error({ err }, 'Task failed');
  return { error: { status, code, message, details } };
}

// The listener keeps this process alive until the server has the response and disconnects.
process.on('message', async (request: WorkerRequest) => {
  const response = await handleRequest(request).then((result) => ({ result }), createErrorResponse);
  process.send!(response);
});
