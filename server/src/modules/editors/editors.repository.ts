import type { EditorSummary } from '@rambla/core';
import type { Queryable } from '../../database/pool';
import type { EditorIdentity } from './editors.types';

export interface StoredEditor extends EditorIdentity {
  passwordHash: string | null;
}

const EDITOR_COLUMNS = 'id, email, password_hash AS "passwordHash"';

export async function listEditors(database: Queryable): Promise<EditorSummary[]> {
  const { rows } = await database.query(
    `SELECT id, email, created_at, last_signed_in_at,
       CASE WHEN password_hash IS NOT NULL THEN 'active'
            WHEN link_expires_at > now() THEN 'invited'
            ELSE 'invitationExpired' END AS status
     FROM editors ORDER BY email`,
  );
  return rows.map((row) => ({
    id: row.id,
    email: row.email,
    status: row.status,
    createdAt: row.created_at.toISOString(),
    lastSignedInAt: row.last_signed_in_at?.toISOString() ?? null,
  }));
}

export async function findEditor(
  database: Queryable,
  email: string,
): Promise<StoredEditor | undefined> {
  const { rows } = await database.query<StoredEditor>(
    `SELECT ${EDITOR_COLUMNS} FROM editors WHERE email = $1`,
    [email],
  );
  return rows[0];
}

export async function findEditorByLink(
  database: Queryable,
  linkTokenHash: string,
): Promise<StoredEditor | undefined> {
  const { rows } = await database.query<StoredEditor>(
    `SELECT ${EDITOR_COLUMNS} FROM editors WHERE link_token_hash = $1 AND link_expires_at > now()`,
    [linkTokenHash],
  );
  return rows[0];
}

/** Does nothing if the address is an editor's already. */
export async function insertEditor(database: Queryable, email: string): Promise<void> {
  await database.query('INSERT INTO editors (email) VALUES ($1) ON CONFLICT DO NOTHING', [email]);
}

/** Replaces the editor's pending link. */
export async function saveLink(
  database: Queryable,
  email: string,
  link: { tokenHash: string; expiresAt: Date },
): Promise<void> {
  await database.query(
    'UPDATE editors SET link_token_hash = $2, link_expires_at = $3 WHERE email = $1',
    [email, link.tokenHash, link.expiresAt],
  );
}

/** Sets the password and deletes the link. Returns `undefined` if the link is not valid. */
export async function redeemLink(
  database: Queryable,
  linkTokenHash: string,
  passwordHash: string,
): Promise<StoredEditor | undefined> {
  const { rows } = await database.query<StoredEditor>(
    `UPDATE editors SET password_hash = $2, link_token_hash = NULL, link_expires_at = NULL
     WHERE link_token_hash = $1 AND link_expires_at > now()
     RETURNING ${EDITOR_COLUMNS}`,
    [linkTokenHash, passwordHash],
  );
  return rows[0];
}

/** Returns the editors who can sign in, locked until the transaction ends. */
export async function lockActiveEditorIds(transaction: Queryable): Promise<string[]> {
  const { rows } = await transaction.query<{ id: string }>(
    'SELECT id FROM editors WHERE password_hash IS NOT NULL ORDER BY id FOR UPDATE',
  );
  return rows.map(({ id }) => id);
}

export async function deleteEditor(database: Queryable, id: string): Promise<void> {
  await database.query('DELETE FROM editors WHERE id = $1', [id]);
}
