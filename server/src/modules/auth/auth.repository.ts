import type { UserProfile } from '@rambla/core';
import { batchQueries } from '../../database/batchQueries';
import type { Pool } from '../../database/pool';
import { runInTransaction } from '../../database/runInTransaction';
import type { ActiveSession, AuthRepository, CodeRedemption } from './auth.types';

interface UserRow {
  id: string;
  email: string;
  display_name: string | null;
  created_at: Date;
}

function toProfile(row: UserRow): UserProfile {
  return {
    uid: row.id,
    email: row.email,
    displayName: row.display_name ?? undefined,
    createdAt: row.created_at.toISOString(),
  };
}

function redeemCode(pool: Pool, redemption: CodeRedemption): Promise<UserProfile | undefined> {
  const { profile, secretHash, passwordHash, session } = redemption;
  return runInTransaction(pool, async (client) => {
    const { rowCount } = await client.query(
      `DELETE FROM sign_in_codes WHERE email = $1
       AND (code_hash = $2 OR $2 IN (SELECT token_hash FROM sign_in_links WHERE email = $1))`,
      [profile.email, secretHash],
    );
    if (rowCount === 0) return undefined;

    const { rows } = await client.query<UserRow>(
      `INSERT INTO users (id, email, display_name, password_hash, created_at)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (email) DO UPDATE SET
         display_name = COALESCE(EXCLUDED.display_name, users.display_name),
         password_hash = COALESCE(EXCLUDED.password_hash, users.password_hash)
       RETURNING *`,
      [profile.uid, profile.email, profile.displayName, passwordHash, profile.createdAt],
    );
    const user = toProfile(rows[0]!);
    if (passwordHash) await client.query('DELETE FROM sessions WHERE user_id = $1', [user.uid]);
    await client.query(
      'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
      [session.tokenHash, user.uid, session.expiresAt],
    );
    return user;
  });
}

async function readSessions(
  pool: Pool,
  tokenHashes: readonly string[],
): Promise<(ActiveSession | undefined)[]> {
  const { rows } = await pool.query<UserRow & { token_hash: string; expires_at: Date }>({
    name: 'read-sessions',
    text: `SELECT token_hash, expires_at, id, email, display_name, created_at
           FROM sessions JOIN users ON users.id = user_id WHERE token_hash = ANY($1)`,
    values: [tokenHashes],
  });
  return tokenHashes.map((tokenHash) => {
    const row = rows.find(({ token_hash }) => token_hash === tokenHash);
    return row && { tokenHash, expiresAt: row.expires_at, user: toProfile(row) };
  });
}

export function createPostgresAuthRepository(pool: Pool): AuthRepository {
  const readSession = batchQueries((tokenHashes: readonly string[]) =>
    readSessions(pool, tokenHashes),
  );

  return {
    async saveCode({ email, codeHash, expiresAt, link }) {
      await pool.query(
        `WITH code AS (
           INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
           ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0
         )
         INSERT INTO sign_in_links (email, token_hash, expires_at) VALUES ($1, $4, $5)`,
        [email, codeHash, expiresAt, link.tokenHash, link.expiresAt],
      );
    },

    async claimCodeAttempt(email, maxAttemptCount, now) {
      const { rows } = await pool.query<{ code_hash: string }>(
        `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
         WHERE email = $1 AND attempt_count < $2 AND expires_at > $3
         RETURNING code_hash`,
        [email, maxAttemptCount, now],
      );
      return rows[0]?.code_hash;
    },

    async isLinkValid(email, tokenHash, now) {
      const { rowCount } = await pool.query(
        'SELECT FROM sign_in_links WHERE email = $1 AND token_hash = $2 AND expires_at > $3',
        [email, tokenHash, now],
      );
      return rowCount === 1;
    },

    redeemCode: (redemption) => redeemCode(pool, redemption),

    async findUser(email) {
      const { rows } = await pool.query<UserRow & { password_hash: string | null }>(
        'SELECT * FROM users WHERE email = $1',
        [email],
      );
      return rows[0] && { profile: toProfile(rows[0]), passwordHash: rows[0].password_hash };
    },

    async deleteUser(email) {
      await runInTransaction(pool, async (client) => {
        await client.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
        await client.query('DELETE FROM users WHERE email = $1', [email]);
      });
    },

    async createSession({ profile, passwordHash }, { tokenHash, expiresAt }) {
      const { rowCount } = await pool.query(
        `INSERT INTO sessions (token_hash, user_id, expires_at)
         SELECT $1, id, $2 FROM users WHERE id = $3 AND password_hash = $4 FOR SHARE`,
        [tokenHash, expiresAt, profile.uid, passwordHash],
      );
      return rowCount === 1;
    },

    async findSession(tokenHash, now) {
      const session = await readSession(tokenHash);
      return session && session.expiresAt > now ? session : undefined;
    },

    async extendSession({ tokenHash, expiresAt }) {
      await pool.query('UPDATE sessions SET expires_at = $2 WHERE token_hash = $1', [
        tokenHash,
        expiresAt,
      ]);
    },

    async deleteSession(tokenHash) {
      await pool.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
    },

    async purgeExpired(now) {
      await pool.query('DELETE FROM sign_in_links WHERE expires_at <= $1', [now]);
      await pool.query(
        `DELETE FROM sign_in_codes
         WHERE expires_at <= $1 AND email NOT IN (SELECT email FROM sign_in_links)`,
        [now],
      );
      await pool.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
    },
  };
}
