import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, type MailLink } from '@rambla/core';
import { addMinutes } from 'date-fns/addMinutes';
import type { Mailer } from '../../mail/mailer';
import { createRateLimit, type CreateRateLimiter, type Requester } from '../../security/rateLimits';
import { hashSecret, verifySecret } from '../../security/secrets';
import { createToken, hashToken } from '../../security/tokens';
import { createInvalidCodeError } from './auth.errors';
import {
  CODE_LIFETIME_MINUTES,
  LINK_LIFETIME_MINUTES,
  renderDeletionMail,
  renderSignInMail,
} from './auth.mail';
import type { AuthRepository } from './auth.types';

const MAX_CODE_ATTEMPT_COUNT = 5;

const CODE_MAIL_RENDERERS = { signIn: renderSignInMail, deletion: renderDeletionMail };
type CodePurpose = keyof typeof CODE_MAIL_RENDERERS;

export interface CodeServiceDependencies {
  repository: AuthRepository;
  createRateLimiter: CreateRateLimiter;
  mailer: Mailer;
  publicUrl: string;
  getNow(): Date;
}

/** One-time codes and links, which prove that the requester can read an address's mail. */
export interface CodeService {
  sendCode(requester: Requester, purpose: CodePurpose): Promise<void>;
  /** Returns the stored hash of `link.linkToken` or `link.code` if it is valid; throws otherwise. */
  checkCode(link: MailLink, clientKey: string): Promise<string>;
}

export function createCodeService(dependencies: CodeServiceDependencies): CodeService {
  const { repository, createRateLimiter, mailer, publicUrl, getNow } = dependencies;
  const attemptLimit = createRateLimit(createRateLimiter, 'codeAttempt');
  // The limits are separate, so that deletion e-mails cannot keep a sign-in link from being sent.
  const requestLimits = {
    signIn: createRateLimit(createRateLimiter, 'codeRequest'),
    deletion: createRateLimit(createRateLimiter, 'deletionCodeRequest'),
  };

  async function checkLinkToken(email: string, linkToken: string): Promise<string> {
    const tokenHash = hashToken(linkToken);
    if (await repository.isLinkValid(email, tokenHash, getNow())) return tokenHash;
    throw createInvalidCodeError();
  }

  async function checkTypedCode(requester: Requester, code: string): Promise<string> {
    await attemptLimit.countRequest(requester);
    const { email } = requester;
    const codeHash = await repository.claimCodeAttempt(email, MAX_CODE_ATTEMPT_COUNT, getNow());
    if (codeHash && (await verifySecret(codeHash, code))) return codeHash;
    throw createInvalidCodeError();
  }

  return {
    async sendCode(requester, purpose) {
      const { email } = requester;
      await requestLimits[purpose].countRequest(requester);
      const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
      const linkToken = createToken();
      try {
        const codeHash = await hashSecret(code);
        await mailer.sendMail(
          email,
          CODE_MAIL_RENDERERS[purpose](publicUrl, { email, code, linkToken }),
        );
        // Saved after delivery, so that a failed request leaves the previous code valid.
        await repository.saveCode({
          email,
          codeHash,
          expiresAt: addMinutes(getNow(), CODE_LIFETIME_MINUTES),
          link: {
            tokenHash: hashToken(linkToken),
            expiresAt: addMinutes(getNow(), LINK_LIFETIME_MINUTES),
          },
        });
      } catch (error) {
        await requestLimits[purpose].refundRequest(requester);
        throw error;
      }
    },

    async checkCode({ email, code, linkToken }, clientKey) {
      const requester = { email, clientKey };
      const secretHash = await (linkToken
        ? checkLinkToken(email, linkToken)
        : checkTypedCode(requester, code));
      // Using a code deletes every link, so the owner must be able to ask for another.
      for (const limit of Object.values(requestLimits)) await limit.clearCounts(requester);
      return secretHash;
    },
  };
}
