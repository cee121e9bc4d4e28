import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import pLimit from 'p-limit';
import { HttpError } from '../http/HttpError';

/** Hashing shares libuv's 4 threads with compression and file reads, which need the other 2. */
const hashQueue = pLimit(2);
const MAX_QUEUED_HASH_COUNT = 200;

const COMMON_PASSWORDS = new Set(dictionary.passwords);
const REPEATED_SEQUENCE = /^(.{1,4})\1+$/s;

async function enqueueHash<Result>(operation: () => Promise<Result>): Promise<Result> {
  if (hashQueue.pendingCount >= MAX_QUEUED_HASH_COUNT) {
    throw new HttpError(503, 'overloaded', 'Rambla is busy. Try again in a moment.');
  }
  return hashQueue(operation);
}

/** Hashes a password or code with argon2id. Keyboards encode accents differently, hence NFKC. */
export function hashSecret(secret: string): Promise<string> {
  return enqueueHash(() => hash(secret.normalize('NFKC')));
}

/** Takes the same time without `secretHash`, so that timing does not reveal unknown addresses. */
export async function verifySecret(
  secretHash: string | null | undefined,
  secret: string,
): Promise<boolean> {
  if (secretHash) return enqueueHash(() => verify(secretHash, secret.normalize('NFKC')));
  await hashSecret(secret);
  return false;
}

export function assertUncommonPassword(password: string): void {
  if (COMMON_PASSWORDS.has(password.toLowerCase()) || REPEATED_SEQUENCE.test(password)) {
    throw new HttpError(400, 'common_password', 'That password is easy to guess. Try another.', {
      field: 'password',
    });
  }
}
