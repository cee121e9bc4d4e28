import { devNull } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { ANA } from '../../modules/content/__tests__/contentFixtures';
import {
  CITY,
  CLEAN_CSV,
  setUpImport,
} from '../../modules/content-import/__tests__/importFixtures';
import { createWorkerTasks } from '../createWorkerTasks';

const { database, importAs, listVenues } = setUpImport();

beforeAll(() => void vi.stubEnv('NODE_OPTIONS', '--import tsx'));
afterAll(() => void vi.unstubAllEnvs());

function createSourceWorkerTasks() {
  const getWorkerPath = (taskName: string) =>
    path.join(import.meta.dirname, `../../workers/${taskName}.ts`);
  return createWorkerTasks(getWorkerPath, database.url);
}

function importInWorker(csv: string) {
  return createSourceWorkerTasks().importFile({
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
  const file = await createSourceWorkerTasks().exportVenues('csv');

  expect(file.toString()).toContain('Café Sol');
});

it('returns the template', async () => {
  const file = await createSourceWorkerTasks().exportTemplate('csv');

  expect(file.toString()).toContain('Name,Category');
});

it('converts a photo', async () => {
  const create = { width: 8, height: 8, channels: 3, background: 'gray' } as const;
  const upload = await sharp({ create }).png().toBuffer();
  const image = await createSourceWorkerTasks().convertPhoto(upload);

  expect(await sharp(image).metadata()).toMatchObject({ format: 'webp' });
});

it('rejects with the code and stack of an unexpected error', async () => {
  await database.pool.query('ALTER TABLE venue_index RENAME TO renamed_index');
  onTestFinished(async () => {
    await database.pool.query('ALTER TABLE renamed_index RENAME TO venue_index');
  });

  await expect(createSourceWorkerTasks().exportVenues('csv')).rejects.toMatchObject({
    code: '42P01',
    stack: expect.stringContaining('"venue_index" does not exist'),
  });
});

it('rejects if the worker exits without a response', async () => {
  const tasks = createWorkerTasks(() => devNull, database.url);

  await expect(tasks.exportTemplate('csv')).rejects.toThrow('The task worker exited with 0');
});
