import { addMinutes } from 'date-fns/addMinutes';
import { runner } from 'node-pg-migrate';
import { expect, it, onTestFinished } from 'vitest';
import { createEmptyTestDatabase } from '../../__tests__/support/createTestDatabase';
import { createEmail, PostgresTestApi } from '../../__tests__/support/TestApi';
import { MIGRATIONS_DIRECTORY } from '../../paths';
import { hashSecret } from '../../security/secrets';
import { applyMigrations } from '../applyMigrations';

const FIRST_RELEASE_MIGRATIONS = ['001_accounts', '002_editors', '010_content', '020_photos'];

it('accepts a code that was sent before links had tokens', async () => {
  const { url, pool, drop } = await createEmptyTestDatabase();
  onTestFinished(drop);
  for (const file of FIRST_RELEASE_MIGRATIONS) {
    await runner({
      databaseUrl: url,
      dir: MIGRATIONS_DIRECTORY,
      file,
      direction: 'up',
      migrationsTable: 'migrations',
      checkOrder: false,
      log: () => undefined,
    });
  }
  const [email, code] = [createEmail(), '12345678'];
  await pool.query('INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)', [
    email,
    await hashSecret(code),
    addMinutes(new Date(), 10),
  ]);

  await applyMigrations(pool);

  const { status } = await new PostgresTestApi(pool).sendRequest('post', '/auth/verify', {
    email,
    code,
  });
  expect(status).toBe(200);
});
