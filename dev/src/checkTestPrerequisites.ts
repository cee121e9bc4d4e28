import { CommandError } from '@rambla/server/src/cli/CommandError';
import { runCommand } from '@rambla/server/src/cli/runCommand';
import { databaseSettingsSchema, readSettings } from '@rambla/server/src/config/settings';
import { connectToDatabase } from '@rambla/server/src/database/pool';
import { createLogger } from '@rambla/server/src/logger';
import { findChromium } from './findChromium';

await runCommand(async () => {
  if (!process.env.DATABASE_URL) {
    throw new CommandError(
      'DATABASE_URL is not set. The tests need a PostgreSQL server: see .env.example.',
    );
  }
  const { DATABASE_URL } = readSettings(databaseSettingsSchema);
  const pool = await connectToDatabase(DATABASE_URL, createLogger('silent'));
  const { rowCount } = await pool.query(
    'SELECT FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)',
  );
  await pool.end();
  if (rowCount === 0) {
    throw new CommandError('The role in DATABASE_URL needs the CREATEDB privilege for the tests.');
  }
  findChromium();
});
