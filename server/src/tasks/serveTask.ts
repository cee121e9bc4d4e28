import { toHttpError } from '../http/errorHandler';
import type { WorkerRequest, WorkerResponse } from './tasks.types';

function createErrorResponse(error: unknown): WorkerResponse {
  const { status, code, message, details } = toHttpError(error);
  return { error: { status, code, message, details } };
}

/** The entry point of a worker process: answers the server's one request with `runTask`. */
export function serveTask<Argument>(
  runTask: (request: WorkerRequest<Argument>) => Promise<unknown>,
): void {
  // The listener keeps this process alive until the server has the response and disconnects.
  process.on('message', async (request: WorkerRequest<Argument>) => {
    process.send!(await runTask(request).then((result) => ({ result }), createErrorResponse));
  });
}
