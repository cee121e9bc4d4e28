import { randomUUID } from 'node:crypto';
import type { MailLink, PasswordRequest, Session, VerifyRequest } from '@rambla/core';
import { addDays } from 'date-fns/addDays';
import { createRateLimit, type Requester } from '../../security/rateLimits';
import { assertUncommonPassword, hashSecret, verifySecret } from '../../security/secrets';
import { createToken, hashToken } from '../../security/tokens';
import {
  createInvalidCodeError,
  createInvalidCredentialsError,
  createUnauthorizedError,
} from './auth.errors';
import type { ActiveSession, StoredSession } from './auth.types';
import { createCodeService, type CodeServiceDependencies } from './code.service';

export const SESSION_IDLE_DAYS = 90;

export interface AuthService {
  sendSignInCode(requester: Requester): Promise<void>;
  signInWithCode(request: VerifyRequest, clientKey: string): Promise<Session>;
  signInWithPassword(request: PasswordRequest, clientKey: string): Promise<Session>;
  /** Throws a 401 unless `token` belongs to a session that has not expired. */
  authenticate(token: string): Promise<ActiveSession>;
  signOut(token: string): Promise<void>;
  deleteAccount(email: string): Promise<void>;
  sendDeletionCode(requester: Requester): Promise<void>;
  deleteAccountWithCode(link: MailLink, clientKey: string): Promise<void>;
}

export function createAuthService(dependencies: CodeServiceDependencies): AuthService {
  const { repository, createRateLimiter, getNow } = dependencies;
  const codeService = createCodeService(dependencies);
  const passwordLimit = createRateLimit(createRateLimiter, 'passwordAttempt');

  function describeSession(token: string): StoredSession {
    return { tokenHash: hashToken(token), expiresAt: addDays(getNow(), SESSION_IDLE_DAYS) };
  }

  return {
    sendSignInCode: (requester) => codeService.sendCode(requester, 'signIn'),

    async signInWithCode({ password, displayName, ...link }, clientKey) {
      const { email } = link;
      if (password) assertUncommonPassword(password);
      const secretHash = await codeService.checkCode(link, clientKey);
      await passwordLimit.clearCounts({ email, clientKey });

      const token = createToken();
      const user = await repository.redeemCode({
        profile: {
          uid: randomUUID(),
          email,
          displayName: displayName || undefined,
          createdAt: getNow().toISOString(),
        },
        secretHash,
        passwordHash: password && (await hashSecret(password)),
        session: describeSession(token),
      });
      if (!user) throw createInvalidCodeError();
      return { token, user };
    },

    async signInWithPassword({ email, password }, clientKey) {
      await passwordLimit.countRequest({ email, clientKey });
      const user = await repository.findUser(email);
      const isPasswordCorrect = await verifySecret(user?.passwordHash, password);
      if (!user || !isPasswordCorrect) throw createInvalidCredentialsError();
      await passwordLimit.clearCounts({ email, clientKey });

      const token = createToken();
      const isCreated = await repository.createSession(user, describeSession(token));
      if (!isCreated) throw createInvalidCredentialsError();
      return { token, user: user.profile };
    },

    async authenticate(token) {
      const session = await repository.findSession(hashToken(token), getNow());
      if (!session) throw createUnauthorizedError();

      // Extending at most once a day keeps a write out of every other request.
      if (session.expiresAt < addDays(getNow(), SESSION_IDLE_DAYS - 1)) {
        await repository.extendSession(describeSession(token));
      }
      return session;
    },

    signOut: (token) => repository.deleteSession(hashToken(token)),

    deleteAccount: (email) => repository.deleteUser(email),

    sendDeletionCode: (requester) => codeService.sendCode(requester, 'deletion'),

    async deleteAccountWithCode(link, clientKey) {
      await codeService.checkCode(link, clientKey);
      await repository.deleteUser(link.email);
    },
  };
}
