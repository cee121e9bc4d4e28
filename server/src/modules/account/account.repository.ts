import { batchQueries } from '../../database/batchQueries';
import type { Pool } from '../../database/pool';
import type { AccountRepository, DocumentKind, DocumentWrite, WriteResult } from './account.types';

interface ReadRequest {
  userId: string;
  kind: DocumentKind;
  changeIds: string[];
}

interface WriteRequest extends DocumentWrite {
  userId: string;
  kind: DocumentKind;
}

// Correlated subqueries keep each lookup on the whole primary key, whatever the statistics say.
const READ_DOCUMENTS = `
  SELECT body::text AS json, COALESCE(version, 0) AS version, ARRAY(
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

// Of two writes to one document the second gets a conflict. Rows are locked in the order of their
// keys, so that concurrent batches cannot deadlock, and an account's lock delays its deletion.
const WRITE_DOCUMENTS = `
  WITH requests AS (
    SELECT *, (SELECT true FROM users WHERE id = "userId" FOR KEY SHARE) AS has_account
    FROM ROWS FROM (
      json_to_recordset($1) AS ("userId" uuid, kind text, "expectedVersion" integer,
        "changeIds" text[], "changeIdsExpireAt" timestamptz),
      unnest(string_to_array($2, chr(10)))
    ) WITH ORDINALITY AS request
      ("userId", kind, "expectedVersion", "changeIds", "changeIdsExpireAt", body, ordinality)
  ), attempts AS (
    SELECT DISTINCT ON ("userId", kind) * FROM requests WHERE has_account
    ORDER BY "userId", kind, ordinality
  ), documents AS (
    INSERT INTO account_documents (user_id, kind, body, version)
    SELECT "userId", kind, body::json, "expectedVersion" + 1 FROM attempts
    ON CONFLICT (user_id, kind) DO UPDATE SET body = EXCLUDED.body, version = EXCLUDED.version
    WHERE account_documents.version + 1 = EXCLUDED.version
    RETURNING user_id AS "userId", kind
  ), written AS (
    SELECT ordinality, "userId", "changeIds", "changeIdsExpireAt"
    FROM attempts JOIN documents USING ("userId", kind)
  ), recorded AS (
    INSERT INTO applied_changes (user_id, change_id, expires_at)
    SELECT "userId", unnest("changeIds"), "changeIdsExpireAt" FROM written ORDER BY 1, 2
    ON CONFLICT DO NOTHING
  )
  SELECT CASE
    WHEN ordinality IN (SELECT ordinality FROM written) THEN 'written'
    WHEN has_account THEN 'versionConflict'
    ELSE 'accountDeleted'
  END AS result
  FROM requests ORDER BY ordinality`;

export function createPostgresAccountRepository(pool: Pool): AccountRepository {
  const readOneDocument = batchQueries(async (requests: readonly ReadRequest[]) => {
    const { rows } = await pool.query({
      name: 'read-account-documents',
      text: READ_DOCUMENTS,
      values: [JSON.stringify(requests)],
    });
    return rows;
  });

  // Concurrent writes also share one commit, and so one flush to disk.
  const writeOneDocument = batchQueries(async (requests: readonly WriteRequest[]) => {
    // The bodies are a separate, newline-delimited parameter, so PostgreSQL parses each only once.
    const bodies = requests.map(({ json }) => json).join('\n');
    const metadata = requests.map((request) => ({ ...request, json: undefined }));
    const { rows } = await pool.query<{ result: WriteResult }>({
      name: 'write-account-documents',
      text: WRITE_DOCUMENTS,
      values: [JSON.stringify(metadata), bodies],
    });
    return rows.map(({ result }) => result);
  });

  return {
    readDocument: (userId, kind, changeIds) => readOneDocument({ userId, kind, changeIds }),

    writeDocument: (userId, kind, write) => writeOneDocument({ userId, kind, ...write }),

    async purgeExpired(now) {
      await pool.query('DELETE FROM applied_changes WHERE expires_at <= $1', [now]);
    },
  };
}
