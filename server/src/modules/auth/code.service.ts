import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@rambla/core';
import { addMinutes } from 'date-fns/addMinutes';
import type { Mailer } from '../../mail/mailer';
import { createRateLimit, type CreateRateLimiter, type Requester } from '../../security/rateLimits';
import { hashSecret, verifySecret } from '../../security/secrets';
import { createInvalidCodeError } from './auth.errors';
import { CODE_LIFETIME_MINUTES, type RenderCodeMail } from './auth.mail';
import type { AuthRepository } from './auth.types';

const MAX_CODE_ATTEMPT_COUNT = 5;

export interface CodeServiceDependencies {
  repository: AuthRepository;
  createRateLimiter: CreateRateLimiter;
  mailer: Mailer;
  publicUrl: string;
  getNow(): Date;
}

/** One-time codes, which prove that the requester can read an address's mail. */
export interface CodeService {
  sendCode(requester: Requester, renderCodeMail: RenderCodeMail): Promise<void>;
  /** Uses up one attempt. Returns the stored hash if `code` is correct, and throws otherwise. */
  checkCode(requester: Requester, code: string): Promise<string>;
}

export function createCodeService(dependencies: CodeServiceDependencies): CodeService {
  const { repository, createRateLimiter, mailer, publicUrl, getNow } = dependencies;
  const requestLimit = createRateLimit(createRateLimiter, 'codeRequest');
  const attemptLimit = createRateLimit(createRateLimiter, 'codeAttempt');

  return {
    async sendCode(requester, renderCodeMail) {
      const { email } = requester;
      await requestLimit.consume(requester);
      const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
      const codeHash = await hashSecret(code);
      try {
        await mailer.sendMail(email, renderCodeMail({ publicUrl, email, code }));
      } catch (error) {
        await requestLimit.refund(requester);
        throw error;
      }
      // Saved after delivery, so that a failed request leaves the previous code valid.
      const expiresAt = addMinutes(getNow(), CODE_LIFETIME_MINUTES);
      await repository.saveCode({ email, codeHash, expiresAt });
    },

    async checkCode(requester, code) {
      await attemptLimit.consume(requester);
      const codeHash = await repository.claimCodeAttempt(
        requester.email,
        MAX_CODE_ATTEMPT_COUNT,
        getNow(),
      );
      if (!codeHash || !(await verifySecret(codeHash, code))) throw createInvalidCodeError();
      return codeHash;
    },
  };
}
