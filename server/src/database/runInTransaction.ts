import type { PoolClient } from 'pg';
import type { Pool } from './pool';

/** The timeout releases the locks of an instance whose host failed without closing its sockets. */
const BEGIN_TRANSACTION = `BEGIN; SET LOCAL idle_in_transaction_session_timeout = '2min'`;

/** Commits if `operation` resolves, and rolls back if it rejects. */
export async function runInTransaction<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query(BEGIN_TRANSACTION);
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error closes the connection, which also ends its transaction.
    await client.query('ROLLBACK').then(() => client.release(), client.release);
    throw error;
  }
}
