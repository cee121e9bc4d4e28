import { HttpError } from '../http/HttpError';
import type { WorkerRequest, WorkerResponse } from './tasks.types';

/** A message keeps neither an error's class nor its own properties, so they are copied. */
function createErrorResponse(error: NodeJS.ErrnoException): WorkerResponse {
  if (error instanceof HttpError) {
    const { status, code, message, details } = error;
    return { refusal: { status, code, message, details } };
  }
  const { name, code, message, stack } = error;
  return { failure: { name, code, message, stack } };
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
