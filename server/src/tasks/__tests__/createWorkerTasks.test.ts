import { devNull } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { ANA } from '../../modules/content/__tests__/contentFixtures';
import {
  CITY,
  CLEAN_CSV,
  setUpImport,
} from '../../modules/content-import/__tests__/importFixtures';
import { createWorkerTasks } from '../createWorkerTasks';

const WORKER_SOURCE_PATH = path.join(import.meta.dirname, '../../taskWorker.ts');

const { database, importAs, listVenues } = setUpImport();

beforeAll(() => void vi.stubEnv('NODE_OPTIONS', '--import tsx'));
afterAll(() => void vi.unstubAllEnvs());

function importInWorker(csv: string) {
  return createWorkerTasks(WORKER_SOURCE_PATH, database.url).importFile({
    fileName: 'venues.csv',
    bytes: Buffer.from(csv),
    city: CITY,
    author: ANA,
    isDryRun: false,
  });
}

it('imports a file', async () => {
  await importInWorker(CLEAN_CSV);

  expect(await listVenues()).toHaveLength(2);
});

it('rejects with the status and message of a file error', async () => {
  await expect(importInWorker('')).rejects.toMatchObject({
    name: 'HttpError',
    status: 422,
    message: 'This file is empty.',
  });
});

it('returns an export as a buffer', async () => {
  await importAs('venues.csv', CLEAN_CSV);
  const file = await createWorkerTasks(WORKER_SOURCE_PATH, database.url).exportVenues('csv');

  expect(file.toString()).toContain('Café Sol');
});

it('rejects if the worker exits without a response', async () => {
  const tasks = createWorkerTasks(devNull, database.url);

  await expect(tasks.exportTemplate('csv')).rejects.toThrow('The task worker exited with 0');
});
