import type { City } from '@rambla/core';
import type { Pool } from '../../database/pool';
import type { Logger } from '../../logger';
import type { Mailer } from '../../mail/mailer';
import type { CreateRateLimiter } from '../../security/rateLimits';

export interface EditorsDependencies {
  pool: Pool;
  createRateLimiter: CreateRateLimiter;
  mailer: Mailer;
  logger: Logger;
  publicUrl: string;
  city: City;
}

export interface EditorIdentity {
  id: string;
  email: string;
}

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set for every route under /admin/api that requires an editor's session. */
    editor: EditorIdentity;
  }
}
