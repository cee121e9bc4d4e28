import pg from 'pg';
import { batchReads } from '../../database/batchReads';
import type { Pool } from '../../database/pool';
import type { AccountRepository, DocumentKind } from './account.types';

interface ReadRequest {
  userId: string;
  kind: DocumentKind;
  changeIds: string[];
}

const FOREIGN_KEY_VIOLATION = '23503';

// Correlated subqueries keep each lookup on the whole primary key, whatever the statistics say.
const READ_DOCUMENTS = `
  SELECT body, COALESCE(version, 0) AS version, ARRAY(
    SELECT id FROM unnest(request."changeIds") AS id
    WHERE (SELECT true FROM applied_changes WHERE user_id = request."userId" AND change_id = id)
  ) AS "appliedChangeIds"
  FROM ROWS FROM (json_to_recordset($1) AS ("userId" uuid, kind text, "changeIds" text[]))
    WITH ORDINALITY AS request
  LEFT JOIN LATERAL (
    SELECT body, version FROM account_documents
    WHERE user_id = request."userId" AND kind = request.kind LIMIT 1
  ) AS document ON true
  ORDER BY ordinality`;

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
  const readSnapshot = batchReads(async (requests: readonly ReadRequest[]) => {
    const { rows } = await pool.query({
      name: 'read-account-documents',
      text: READ_DOCUMENTS,
      values: [JSON.stringify(requests)],
    });
    return rows;
  });

  return {
    readDocument: (userId, kind, changeIds) => readSnapshot({ userId, kind, changeIds }),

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
