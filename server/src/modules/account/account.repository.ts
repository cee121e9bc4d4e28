import pg from 'pg';
import type { Pool } from '../../database/pool';
import type { AccountRepository } from './account.types';

const FOREIGN_KEY_VIOLATION = '23503';

const READ_DOCUMENT = `
  SELECT body, version, ARRAY(
    SELECT change_id FROM applied_changes WHERE user_id = $1 AND change_id = ANY($3)
  ) AS "appliedChangeIds"
  FROM account_documents WHERE user_id = $1 AND kind = $2`;

const WRITE_DOCUMENT = `
  WITH written AS (
    INSERT INTO account_documents (user_id, kind, body, version) VALUES ($1, $2, $3, $4 + 1)
    ON CONFLICT (user_id, kind) DO UPDATE SET body = EXCLUDED.body, version = EXCLUDED.version
    WHERE account_documents.version = $4
    RETURNING user_id
  ), recorded AS (
    INSERT INTO applied_changes (user_id, change_id, expires_at)
    SELECT user_id, unnest($5::text[]), $6 FROM written
    ON CONFLICT DO NOTHING
  )
  SELECT FROM written`;

export function createPostgresAccountRepository(pool: Pool): AccountRepository {
  return {
    async readDocument(userId, kind, changeIds) {
      const { rows } = await pool.query({
        name: 'read-account-document',
        text: READ_DOCUMENT,
        values: [userId, kind, changeIds],
      });
      return rows[0] ?? { body: undefined, version: 0, appliedChangeIds: [] };
    },

    async writeDocument(userId, kind, { body, expectedVersion, changeIds, changeIdsExpireAt }) {
      try {
        const { rowCount } = await pool.query({
          name: 'write-account-document',
          text: WRITE_DOCUMENT,
          values: [
            userId,
            kind,
            JSON.stringify(body),
            expectedVersion,
            changeIds,
            changeIdsExpireAt,
          ],
        });
        return rowCount === 1 ? 'written' : 'versionConflict';
      } catch (error) {
        if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
          return 'accountDeleted';
        }
        throw error;
      }
    },

    async purgeExpired(now) {
      await pool.query('DELETE FROM applied_changes WHERE expires_at <= $1', [now]);
    },
  };
}
