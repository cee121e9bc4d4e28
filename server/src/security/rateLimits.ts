import { RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { HttpError } from '../http/HttpError';
import { hashToken } from './tokens';

export type CreateRateLimiter = (options: {
  keyPrefix: string;
  points: number;
  duration: number;
}) => RateLimiterAbstract;

export interface Requester {
  email: string;
  clientKey: string;
}

export interface RateLimit {
  /** Counts one request. Throws a 429 if the client or the address is over its limit. */
  countRequest(requester: Requester): Promise<void>;
  /** Reverses `countRequest`, except for the client's total. */
  refundRequest(requester: Requester): Promise<void>;
  /** Clears the address's total, and its count for this client. */
  clearCounts(requester: Requester): Promise<void>;
}

export const RATE_LIMIT_WINDOW_MINUTES = 15;

/**
 * Requests per window. `perAddressAndClient` is a third of `perAddress`, so that one client cannot
 * exhaust another user's limit. `perClient` is high, because one carrier address has many phones.
 */
const LIMITS = {
  codeRequest: { perAddressAndClient: 5, perAddress: 15, perClient: 1000 },
  deletionCodeRequest: { perAddressAndClient: 5, perAddress: 15, perClient: 1000 },
  codeAttempt: { perAddressAndClient: 10, perAddress: 30, perClient: 3000 },
  passwordAttempt: { perAddressAndClient: 10, perAddress: 30, perClient: 3000 },
  editorPasswordAttempt: { perAddressAndClient: 10, perAddress: 30, perClient: 500 },
  editorPasswordReset: { perAddressAndClient: 5, perAddress: 15, perClient: 100 },
};

type LimitName = keyof typeof LIMITS;
type LimitScope = keyof (typeof LIMITS)[LimitName];

/** What an address's owner can do while other clients have used up its `perAddress` limit. */
const OWNER_ADVICE: Record<LimitName, string> = {
  codeRequest: 'Use the link in our latest e-mail',
  deletionCodeRequest: 'Use the link in our latest e-mail',
  codeAttempt: 'Use the link in the e-mail',
  passwordAttempt: 'Sign in with an e-mail link',
  editorPasswordAttempt: 'Reset your password',
  editorPasswordReset: 'Use the link in our latest e-mail',
};

function getPairKey({ email, clientKey }: Requester): string {
  return `${email} ${clientKey}`;
}

async function consumePoint(
  limiter: RateLimiterAbstract,
  key: string,
  advice?: string,
): Promise<void> {
  try {
    await limiter.consume(hashToken(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    const action = advice ? `${advice}, or try` : 'Try';
    const message = `Too many tries. ${action} again in ${Math.ceil(retryAfterSeconds / 60)} min.`;
    throw new HttpError(429, 'rate_limited', message, { retryAfterSeconds });
  }
}

export function createRateLimit(createRateLimiter: CreateRateLimiter, name: LimitName): RateLimit {
  const createLimiter = (scope: LimitScope): RateLimiterAbstract =>
    createRateLimiter({
      keyPrefix: `${name}:${scope}`,
      points: LIMITS[name][scope],
      duration: RATE_LIMIT_WINDOW_MINUTES * 60,
    });
  const clientLimiter = createLimiter('perClient');
  const pairLimiter = createLimiter('perAddressAndClient');
  const addressLimiter = createLimiter('perAddress');

  return {
    async countRequest(requester) {
      // The address comes last, so that a refused request doesn't count against its owner.
      await consumePoint(clientLimiter, requester.clientKey);
      await consumePoint(pairLimiter, getPairKey(requester));
      await consumePoint(addressLimiter, requester.email, OWNER_ADVICE[name]);
    },
    async refundRequest(requester) {
      await pairLimiter.reward(hashToken(getPairKey(requester)));
      await addressLimiter.reward(hashToken(requester.email));
    },
    async clearCounts(requester) {
      await pairLimiter.delete(hashToken(getPairKey(requester)));
      await addressLimiter.delete(hashToken(requester.email));
    },
  };
}
