import { readdirSync } from 'node:fs';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  createEmptyTestDatabase,
  type TestDatabase,
} from '../../__tests__/support/createTestDatabase';
import { createLogger } from '../../logger';
import { MIGRATIONS_DIRECTORY } from '../../paths';
import { isConnectionError } from '../isConnectionError';
import { applyMigrations } from '../applyMigrations';
import { connectToDatabase } from '../pool';
import { runInTransaction } from '../runInTransaction';

let database: TestDatabase;
beforeEach(async () => {
  database = await createEmptyTestDatabase();
});
afterEach(() => database.drop());

describe('connectToDatabase', () => {
  it('reports a refused connection in one line', async () => {
    const url = database.url.replace('rambla_test', 'missing');

    await expect(connectToDatabase(url, createLogger('silent'))).rejects.toThrow(
      /^Cannot connect to the database at DATABASE_URL: [^\n]+$/,
    );
  });
});

describe('applyMigrations', () => {
  it('applies each migration once when two instances start together', async () => {
    await Promise.all([applyMigrations(database.pool), applyMigrations(database.pool)]);

    const { rowCount } = await database.pool.query('SELECT FROM migrations');
    expect(rowCount).toBe(readdirSync(MIGRATIONS_DIRECTORY).length);
  });

  it('reports a failure in one line', async () => {
    await database.pool.query('CREATE TABLE users ()');

    await expect(applyMigrations(database.pool)).rejects.toThrow(
      /^Cannot migrate the database at DATABASE_URL: [^\n]*users[^\n]*$/,
    );
  });
});

describe('runInTransaction', () => {
  it('rolls back when the operation rejects', async () => {
    const transaction = runInTransaction(database.pool, async (client) => {
      await client.query('CREATE TABLE partial ()');
      throw new Error('Expected failure');
    });

    await expect(transaction).rejects.toThrow('Expected failure');
    const { rows } = await database.pool.query(`SELECT to_regclass('partial') AS name`);
    expect(rows).toEqual([{ name: null }]);
  });

  it('limits how long an abandoned transaction holds its locks', async () => {
    const { rows } = await runInTransaction(database.pool, (client) =>
      client.query('SHOW idle_in_transaction_session_timeout'),
    );

    expect(rows).toEqual([{ idle_in_transaction_session_timeout: '2min' }]);
  });

  it('leaves the pool usable after its connection is terminated', async () => {
    const transaction = runInTransaction(database.pool, (client) =>
      client.query('SELECT pg_terminate_backend(pg_backend_pid())'),
    );

    await expect(transaction).rejects.toSatisfy(isConnectionError);
    expect((await database.pool.query('SELECT 1')).rowCount).toBe(1);
  });
});
