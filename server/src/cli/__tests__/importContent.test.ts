import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';
import {
  createEmptyTestDatabase,
  type TestDatabase,
} from '../../__tests__/support/createTestDatabase';
import { CAFE_ROW, CLEAN_CSV, HEADER } from '../../modules/content-import/__tests__/importFixtures';
import { listRecords } from '../../modules/content/records.repository';
import { REPOSITORY_DIRECTORY } from '../../paths';

let database: TestDatabase;
let directory: string;

beforeEach(async () => {
  database = await createEmptyTestDatabase();
  directory = mkdtempSync(path.join(tmpdir(), 'rambla-import-'));
  writeFileSync(path.join(directory, 'clean.csv'), CLEAN_CSV);
  writeFileSync(path.join(directory, 'bad.csv'), `${HEADER}\n${CAFE_ROW.replace('food', 'lunch')}`);
});

afterEach(async () => {
  rmSync(directory, { recursive: true });
  await database.drop();
});

function runImport(...npmArguments: string[]) {
  const command = ['run', '--silent', '--prefix', REPOSITORY_DIRECTORY, 'content:import'];
  return spawnSync('npm', [...command, ...npmArguments], {
    cwd: directory,
    env: { ...process.env, DATABASE_URL: database.url },
    encoding: 'utf8',
  });
}

it('migrates an empty database and imports a file', async () => {
  expect(runImport('--', 'clean.csv').status).toBe(0);
  expect(await listRecords(database.pool, 'venues')).toHaveLength(2);
});

it.each([[['--', 'clean.csv', '--dry-run']], [['clean.csv', '--dry-run']]])(
  'writes nothing with the arguments %j',
  async (npmArguments) => {
    expect(runImport(...npmArguments).stdout).toContain('2 added');
    expect(await listRecords(database.pool, 'venues')).toEqual([]);
  },
);

it('fails with the row and column of a refused row', () => {
  expect(runImport('--', 'bad.csv')).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('Row 2 (Café Sol): refused, Category:'),
  });
});

it('fails with one line for a missing file', () => {
  expect(runImport('--', 'missing.csv')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Cannot read .*missing\.csv: ENOENT\n$/),
  });
});
