import { expect } from 'vitest';
import type { Pool } from '../../../database/pool';
import { runInTransaction } from '../../../database/runInTransaction';

export const POLL_OPTIONS = { timeout: 30_000 };

/** The statements that make a write wait partway, after it has changed its first rows. */
const LOCK_STATEMENTS = {
  account: 'SELECT FROM users FOR UPDATE',
  content: 'LOCK TABLE venue_index IN EXCLUSIVE MODE',
};

async function countWaitingQueries(pool: Pool) {
  const { rowCount } = await pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/**
 * Sends `request`, and runs `causeFault` while its write waits for a lock in the database.
 * Resolves to the response's status, or to `undefined` if there is no response.
 */
export async function interruptRequest(
  pool: Pool,
  writeKind: keyof typeof LOCK_STATEMENTS,
  request: PromiseLike<{ status: number }>,
  causeFault: () => unknown,
): Promise<number | undefined> {
  const { pendingStatus } = await runInTransaction(pool, async (client) => {
    await client.query(LOCK_STATEMENTS[writeKind]);
    const pendingStatus = request.then(
      ({ status }) => status,
      () => undefined,
    );
    await expect.poll(() => countWaitingQueries(pool), POLL_OPTIONS).toBeGreaterThan(0);
    await causeFault();
    return { pendingStatus };
  });
  return pendingStatus;
}
