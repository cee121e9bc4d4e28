import { createHash, randomBytes } from 'node:crypto';

/** Returns 256 random bits. */
export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A fast hash, for tokens and lookup keys. Passwords and codes need `hashSecret`. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
