import type { UserProfile } from '@rambla/core';

export interface StoredUser {
  profile: UserProfile;
  passwordHash: string | null;
}

export interface StoredCode {
  email: string;
  codeHash: string;
  expiresAt: Date;
}

export interface StoredSession {
  tokenHash: string;
  expiresAt: Date;
}

export interface ActiveSession extends StoredSession {
  user: UserProfile;
}

export interface CodeRedemption {
  /** The account to create if the address has none. Its `displayName` also updates an account. */
  profile: UserProfile;
  codeHash: string;
  /** If given, replaces the password and revokes the account's other sessions. */
  passwordHash?: string;
  session: StoredSession;
}

/** Each method is atomic. */
export interface AuthRepository {
  /** Replaces any earlier code of the address. */
  saveCode(code: StoredCode): Promise<void>;
  /** Counts an attempt and returns the code's hash, unless it is expired or out of attempts. */
  claimCodeAttempt(email: string, maxAttemptCount: number, now: Date): Promise<string | undefined>;
  /** Deletes the code and starts a session. Returns `undefined` if the code is already gone. */
  redeemCode(redemption: CodeRedemption): Promise<UserProfile | undefined>;

  findUser(email: string): Promise<StoredUser | undefined>;
  /** Deletes the account of the address with its records, sessions and codes. */
  deleteUser(email: string): Promise<void>;

  /** Returns false if `user` was deleted or its password changed since it was read. */
  createSession(user: StoredUser, session: StoredSession): Promise<boolean>;
  findSession(tokenHash: string, now: Date): Promise<ActiveSession | undefined>;
  extendSession(session: StoredSession): Promise<void>;
  deleteSession(tokenHash: string): Promise<void>;

  /** Deletes expired codes and sessions. */
  purgeExpired(now: Date): Promise<void>;
}
