import type { UserProfile } from '@rambla/core';
import type {
  ActiveSession,
  AuthRepository,
  CodeRedemption,
  StoredCode,
  StoredLink,
  StoredSession,
  StoredUser,
} from '@rambla/server/src/modules/auth/auth.types';
import type { InMemoryAccountRepository } from './InMemoryAccountRepository';

interface PendingCode extends Omit<StoredCode, 'link'> {
  attemptCount: number;
  links: StoredLink[];
}

function deleteWhere<Value>(map: Map<string, Value>, predicate: (value: Value) => boolean): void {
  for (const [key, value] of map) {
    if (predicate(value)) map.delete(key);
  }
}

export class InMemoryAuthRepository implements AuthRepository {
  private readonly usersByEmail = new Map<string, StoredUser>();
  private readonly codesByEmail = new Map<string, PendingCode>();
  private readonly sessionsByTokenHash = new Map<string, StoredSession & { email: string }>();

  constructor(private readonly accountRepository: InMemoryAccountRepository) {}

  async saveCode({ link, ...code }: StoredCode): Promise<void> {
    const links = [...this.listLinks(code.email), link];
    this.codesByEmail.set(code.email, { ...code, attemptCount: 0, links });
  }

  async claimCodeAttempt(
    email: string,
    maxAttemptCount: number,
    now: Date,
  ): Promise<string | undefined> {
    const code = this.codesByEmail.get(email);
    if (!code || code.attemptCount >= maxAttemptCount || code.expiresAt <= now) return undefined;
    code.attemptCount += 1;
    return code.codeHash;
  }

  async isLinkValid(email: string, tokenHash: string, now: Date): Promise<boolean> {
    return this.listLinks(email).some(
      (link) => link.tokenHash === tokenHash && link.expiresAt > now,
    );
  }

  async redeemCode(redemption: CodeRedemption): Promise<UserProfile | undefined> {
    const { email, displayName } = redemption.profile;
    const linkTokenHashes = this.listLinks(email).map(({ tokenHash }) => tokenHash);
    const secretHashes = [this.codesByEmail.get(email)?.codeHash, ...linkTokenHashes];
    if (!secretHashes.includes(redemption.secretHash)) return undefined;
    this.codesByEmail.delete(email);

    const storedUser = this.usersByEmail.get(email);
    const baseProfile = storedUser?.profile ?? redemption.profile;
    const profile = { ...baseProfile, displayName: displayName ?? baseProfile.displayName };
    const passwordHash = redemption.passwordHash ?? storedUser?.passwordHash ?? null;
    this.usersByEmail.set(email, { profile, passwordHash });

    if (redemption.passwordHash) this.deleteSessionsOf(email);
    this.sessionsByTokenHash.set(redemption.session.tokenHash, { ...redemption.session, email });
    return profile;
  }

  async findUser(email: string): Promise<StoredUser | undefined> {
    return this.usersByEmail.get(email);
  }

  async deleteUser(email: string): Promise<void> {
    const user = this.usersByEmail.get(email);
    if (user) this.accountRepository.deleteAccount(user.profile.uid);
    this.usersByEmail.delete(email);
    this.codesByEmail.delete(email);
    this.deleteSessionsOf(email);
  }

  async createSession(user: StoredUser, session: StoredSession): Promise<boolean> {
    const { email } = user.profile;
    if (this.usersByEmail.get(email)?.passwordHash !== user.passwordHash) return false;
    this.sessionsByTokenHash.set(session.tokenHash, { ...session, email });
    return true;
  }

  async findSession(tokenHash: string, now: Date): Promise<ActiveSession | undefined> {
    const session = this.sessionsByTokenHash.get(tokenHash);
    if (!session || session.expiresAt <= now) return undefined;
    const user = this.usersByEmail.get(session.email);
    return user && { tokenHash, expiresAt: session.expiresAt, user: user.profile };
  }

  async extendSession({ tokenHash, expiresAt }: StoredSession): Promise<void> {
    const session = this.sessionsByTokenHash.get(tokenHash);
    if (session) session.expiresAt = expiresAt;
  }

  async deleteSession(tokenHash: string): Promise<void> {
    this.sessionsByTokenHash.delete(tokenHash);
  }

  async purgeExpired(now: Date): Promise<void> {
    deleteWhere(this.codesByEmail, (code) =>
      [code, ...code.links].every(({ expiresAt }) => expiresAt <= now),
    );
    deleteWhere(this.sessionsByTokenHash, (session) => session.expiresAt <= now);
  }

  private listLinks(email: string): StoredLink[] {
    return this.codesByEmail.get(email)?.links ?? [];
  }

  private deleteSessionsOf(email: string): void {
    deleteWhere(this.sessionsByTokenHash, (session) => session.email === email);
  }
}
