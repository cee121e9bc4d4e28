import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { readCity } from '../config/readCity';
import { databaseSettingsSchema, readSettings } from '../config/settings';
import { applyMigrations } from '../database/applyMigrations';
import { connectToDatabase } from '../database/pool';
import { HttpError } from '../http/HttpError';
import { createLogger } from '../logger';
import { formatReport } from '../modules/content-import/formatReport';
import { assertFileSize, importFile } from '../modules/content-import/import.service';
import { CommandError } from './CommandError';
import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run content:import -- FILE [--dry-run]';
const AUTHOR = 'Command line';

function parseArguments(): { filePath: string; isDryRun: boolean } {
  const { values, positionals } = parseArgs({ allowPositionals: true, strict: false });
  const { 'dry-run': isDryRun = false, ...unknownOptions } = values;
  const [file, ...otherFiles] = positionals;
  if (!file || otherFiles.length > 0 || Object.keys(unknownOptions).length > 0) {
    throw new CommandError(USAGE);
  }
  return {
    // npm runs scripts in the repository's root, and names the caller's directory in INIT_CWD.
    filePath: path.resolve(process.env.INIT_CWD ?? '', file),
    // Without `--` before it, npm takes the option for itself and passes it on as a variable.
    isDryRun: Boolean(isDryRun) || process.env.npm_config_dry_run === 'true',
  };
}

function throwUnreadableFile(filePath: string, cause: NodeJS.ErrnoException): never {
  throw new CommandError(`Cannot read ${filePath}: ${cause.code}`, { cause });
}

async function importContent(): Promise<void> {
  const { filePath, isDryRun } = parseArguments();
  const settings = readSettings(databaseSettingsSchema);
  const city = readCity(settings.CITY_DIRECTORY);

  const { size } = await stat(filePath).catch((error) => throwUnreadableFile(filePath, error));
  assertFileSize(size);
  const bytes = await readFile(filePath).catch((error) => throwUnreadableFile(filePath, error));

  const pool = await connectToDatabase(settings.DATABASE_URL, createLogger('error'));
  try {
    await applyMigrations(pool);
    const fileName = path.basename(filePath);
    const report = await importFile(pool, { fileName, bytes, city, author: AUTHOR, isDryRun });
    console.log(formatReport(report));
    if (report.counts.refused > 0) process.exitCode = 1;
  } finally {
    await pool.end();
  }
}

await runCommand(() =>
  importContent().catch((error) => {
    throw error instanceof HttpError ? new CommandError(error.message) : error;
  }),
);
