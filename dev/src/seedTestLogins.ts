import { randomUUID } from 'node:crypto';
import type { Pool } from '@rambla/server/src/database/pool';
import type { AuthRepository } from '@rambla/server/src/modules/auth/auth.types';
import { hashSecret } from '@rambla/server/src/security/secrets';
import { createToken } from '@rambla/server/src/security/tokens';
import { TEST_EDITOR, TEST_USER } from './testLogins';

/** The repository creates an account only by redeeming a code, so this stores one first. */
export async function seedTestUser(repository: AuthRepository): Promise<void> {
  const { email, password } = TEST_USER;
  if (await repository.findUser(email)) return;

  const now = new Date();
  const codeHash = createToken();
  const link = { tokenHash: createToken(), expiresAt: now };
  await repository.saveCode({ email, codeHash, expiresAt: now, link });
  await repository.redeemCode({
    profile: { uid: randomUUID(), email, createdAt: now.toISOString() },
    secretHash: codeHash,
    passwordHash: await hashSecret(password),
    session: { tokenHash: createToken(), expiresAt: now },
  });
}

export async function seedTestEditor(pool: Pool): Promise<void> {
  await pool.query(
    'INSERT INTO editors (email, password_hash) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [TEST_EDITOR.email, await hashSecret(TEST_EDITOR.password)],
  );
}
