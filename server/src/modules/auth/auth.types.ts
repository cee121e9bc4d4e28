import type { UserProfile } from '@rambla/core';

export interface StoredUser {
  profile: UserProfile;
  passwordHash: string | null;
}

export interface StoredCode {
  email: string;
  codeHash: string;
  expiresAt: Date;
  link: StoredLink;
}

export interface StoredLink {
  tokenHash: string;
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
  /** The stored hash of the code, or of the link's token. */
  secretHash: string;
  /** If given, replaces the password and revokes the account's other sessions. */
  passwordHash?: string;
  session: StoredSession;
}

/** Each method is atomic. */
export interface AuthRepository {
  /** Replaces any earlier code of the address. Earlier links stay valid. */
  saveCode(code: StoredCode): Promise<void>;
  /** Counts an attempt and returns the code's hash, unless it is expired or out of attempts. */
  claimCodeAttempt(email: string, maxAttemptCount: number, now: Date): Promise<string | undefined>;
  isLinkValid(email: string, tokenHash: string, now: Date): Promise<boolean>;
  /** Deletes the code and links, and starts a session. Returns `undefined` if they are gone. */
  redeemCode(redemption: CodeRedemption): Promise<UserProfile | undefined>;

  findUser(email: string): Promise<StoredUser | undefined>;
  /** Deletes the account of the address with its records, sessions, code and links. */
  deleteUser(email: string): Promise<void>;

  /** Returns false if `user` was deleted or its password changed since it was read. */
  createSession(user: StoredUser, session: StoredSession): Promise<boolean>;
  findSession(tokenHash: string, now: Date): Promise<ActiveSession | undefined>;
  extendSession(session: StoredSession): Promise<void>;
  deleteSession(tokenHash: string): Promise<void>;

  /** Deletes expired codes, links and sessions. */
  purgeExpired(now: Date): Promise<void>;
}
