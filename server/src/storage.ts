import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Pool } from './database/pool';
import { createPostgresAccountRepository } from './modules/account/account.repository';
import type { AccountRepository } from './modules/account/account.types';
import { createPostgresAuthRepository } from './modules/auth/auth.repository';
import type { AuthRepository } from './modules/auth/auth.types';
import { createContentRepository } from './modules/content/content.repository';
import type { ContentRepository } from './modules/content/content.types';
import { purgeExpiredEditorSessions } from './modules/editors/editorSessions.repository';
import type { CreateRateLimiter } from './security/rateLimits';

/** The state behind the app's API. */
export interface Storage {
  authRepository: AuthRepository;
  accountRepository: AccountRepository;
  contentRepository: ContentRepository;
  createRateLimiter: CreateRateLimiter;
  /** Rejects if the storage cannot serve requests. */
  checkHealth(): Promise<void>;
  purgeExpired(now: Date): Promise<void>;
}

export function createPostgresStorage(pool: Pool): Storage {
  const authRepository = createPostgresAuthRepository(pool);
  const accountRepository = createPostgresAccountRepository(pool);
  return {
    authRepository,
    accountRepository,
    contentRepository: createContentRepository(pool),
    createRateLimiter: (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
    async checkHealth() {
      await pool.query('SELECT 1');
    },
    async purgeExpired(now) {
      await authRepository.purgeExpired(now);
      await accountRepository.purgeExpired(now);
      await purgeExpiredEditorSessions(pool, now);
      await pool.query('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
    },
  };
}
