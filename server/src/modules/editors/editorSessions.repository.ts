import type { Queryable } from '../../database/pool';
import type { StoredEditor } from './editors.repository';
import type { EditorIdentity } from './editors.types';

const IDLE_TIMEOUT = '12 hours';

/** Returns false if `editor` was removed or the password changed since it was read. */
export async function insertEditorSession(
  database: Queryable,
  editor: StoredEditor,
  tokenHash: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `WITH editor AS (
       UPDATE editors SET last_signed_in_at = now() WHERE id = $1 AND password_hash = $2 RETURNING id
     )
     INSERT INTO editor_sessions (token_hash, editor_id, expires_at)
     SELECT $3, id, now() + $4::interval FROM editor`,
    [editor.id, editor.passwordHash, tokenHash, IDLE_TIMEOUT],
  );
  return rowCount === 1;
}

/** Finds the session's editor and restarts its idle timeout, at most once a minute. */
export async function touchEditorSession(
  database: Queryable,
  tokenHash: string,
): Promise<EditorIdentity | undefined> {
  const { rows } = await database.query<EditorIdentity>(
    `WITH extension AS (
       UPDATE editor_sessions SET expires_at = now() + $2::interval
       WHERE token_hash = $1 AND expires_at > now()
         AND expires_at < now() + $2::interval - interval '1 minute'
     )
     SELECT id, email FROM editor_sessions JOIN editors ON id = editor_id
     WHERE token_hash = $1 AND expires_at > now()`,
    [tokenHash, IDLE_TIMEOUT],
  );
  return rows[0];
}

export async function deleteEditorSession(database: Queryable, tokenHash: string): Promise<void> {
  await database.query('DELETE FROM editor_sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteSessionsOfEditor(database: Queryable, editorId: string): Promise<void> {
  await database.query('DELETE FROM editor_sessions WHERE editor_id = $1', [editorId]);
}

export async function purgeExpiredEditorSessions(database: Queryable, now: Date): Promise<void> {
  await database.query('DELETE FROM editor_sessions WHERE expires_at <= $1', [now]);
}
