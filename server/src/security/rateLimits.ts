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
  consume(requester: Requester): Promise<void>;
  /** Reverses `consume` for the address. */
  refund(requester: Requester): Promise<void>;
  /** Clears the address's count. */
  reset(requester: Requester): Promise<void>;
}

export const RATE_LIMIT_WINDOW_MINUTES = 15;

/** Requests per window. App limits per client are high: one carrier address has many phones. */
const LIMITS = {
  codeRequest: { perAddress: 5, perClient: 1000 },
  codeAttempt: { perAddress: 30, perClient: 3000 },
  passwordAttempt: { perAddress: 10, perClient: 3000 },
  editorPasswordAttempt: { perAddress: 10, perClient: 500 },
  editorPasswordReset: { perAddress: 5, perClient: 100 },
};

async function consumePoint(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(hashToken(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    const message = `Too many tries. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`;
    throw new HttpError(429, 'rate_limited', message, { retryAfterSeconds });
  }
}

export function createRateLimit(
  createRateLimiter: CreateRateLimiter,
  name: keyof typeof LIMITS,
): RateLimit {
  const createLimiter = (scope: 'perAddress' | 'perClient'): RateLimiterAbstract =>
    createRateLimiter({
      keyPrefix: `${name}:${scope}`,
      points: LIMITS[name][scope],
      duration: RATE_LIMIT_WINDOW_MINUTES * 60,
    });
  const addressLimiter = createLimiter('perAddress');
  const clientLimiter = createLimiter('perClient');

  return {
    async consume({ email, clientKey }) {
      await consumePoint(clientLimiter, clientKey);
      await consumePoint(addressLimiter, email);
    },
    async refund({ email }) {
      await addressLimiter.reward(hashToken(email));
    },
    async reset({ email }) {
      await addressLimiter.delete(hashToken(email));
    },
  };
}
