import { fork } from 'node:child_process';
import { once } from 'node:events';
import pLimit from 'p-limit';
import { HttpError } from '../http/HttpError';
import type { Tasks, WorkerRequest, WorkerResponse } from './tasks.types';

/**
 * By default V8 sizes its heap by the machine's memory, and lets garbage grow to several times the
 * live data. An import of 26,000 rows needs under 100 MB of heap.
 */
const WORKER_NODE_OPTIONS = ['--max-old-space-size=512', '--max-semi-space-size=2'];

/** `input` goes to the worker's standard input. In `request` it would be copied to be sent. */
async function runWorker(
  workerPath: string,
  request: WorkerRequest,
  input?: Uint8Array,
): Promise<unknown> {
  const worker = fork(workerPath, {
    serialization: 'advanced',
    execArgv: WORKER_NODE_OPTIONS,
    stdio: ['pipe', 'inherit', 'inherit', 'ipc'],
  });
  let response: WorkerResponse | undefined;
  worker.once('message', (message: WorkerResponse) => {
    response = message;
    worker.disconnect();
  });
  worker.send(request);
  // The write fails if the worker ends first, which its response or its exit code explains.
  worker.stdin!.on('error', () => undefined).end(input);
  const [exitCode, signal] = await once(worker, 'exit');

  if (!response) throw new Error(`The task worker exited with ${signal ?? exitCode}`);
  if ('result' in response) return response.result;
  if ('failure' in response) throw Object.assign(new Error(), response.failure);
  const { status, code, message, details } = response.refusal;
  throw new HttpError(status, code, message, details);
}

/**
 * Runs each task in a process of its own, one at a time. A large file takes seconds of CPU time and
 * tens of megabytes, which in the server's process would delay requests and not be released.
 * Each task has its own entry point in `workers`, so that it loads only the libraries it uses.
 */
export function createWorkerTasks(
  getWorkerPath: (taskName: keyof Tasks) => string,
  databaseUrl: string,
): Tasks {
  const runExclusively = pLimit(1);

  function callWorker<Result>(
    taskName: keyof Tasks,
    argument: unknown,
    input?: Uint8Array,
  ): Promise<Result> {
    const request = { databaseUrl, argument };
    return runExclusively(runWorker, getWorkerPath(taskName), request, input) as Promise<Result>;
  }

  return {
    importFile: ({ bytes, ...request }) => callWorker('importFile', request, bytes),
    exportVenues: (format) => callWorker('exportVenues', format),
    exportTemplate: (format) => callWorker('exportTemplate', format),
    convertPhoto: (upload) => callWorker('convertPhoto', upload),
  };
}
