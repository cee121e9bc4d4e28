import type { Content } from '@rambla/core';
import type { Storage } from '@rambla/server/src/storage';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createInMemoryContentRepository } from '../samples/inMemoryContentRepository';
import { InMemoryAccountRepository } from './InMemoryAccountRepository';
import { InMemoryAuthRepository } from './InMemoryAuthRepository';

export function createInMemoryStorage(content: Content): Storage {
  const accountRepository = new InMemoryAccountRepository();
  const authRepository = new InMemoryAuthRepository(accountRepository);
  return {
    authRepository,
    accountRepository,
    contentRepository: createInMemoryContentRepository(content),
    createRateLimiter: (options) => new RateLimiterMemory(options),
    checkHealth: () => Promise.resolve(),
    async purgeExpired(now) {
      await authRepository.purgeExpired(now);
      await accountRepository.purgeExpired(now);
    },
  };
}
