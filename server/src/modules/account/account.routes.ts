import {
  favouritesRequestSchema,
  itinerariesRequestSchema,
  progressSchema,
  type UserProfile,
} from '@rambla/core';
import { Router, type Request, type RequestHandler } from 'express';
import type * as z from 'zod';
import { parseInput } from '../../http/parseInput';
import { parseLargeJsonBody } from '../../http/parseJsonBody';
import type { AuthService } from '../auth/auth.service';
import { getBearerToken } from '../auth/getBearerToken';
import type { AccountService } from './account.service';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set by `requireUser`. */
    user: UserProfile;
  }
}

/** Clears `request.body`, so that unknown fields don't stay on the heap while the request waits. */
function consumeBody<Body>(schema: z.ZodType<Body>, request: Request): Body {
  const body: unknown = request.body;
  request.body = undefined;
  return parseInput(schema, body);
}

export function createAccountRouter(
  authService: AuthService,
  accountService: AccountService,
): Router {
  const router = Router();

  const requireUser: RequestHandler = async (request, response, next) => {
    const session = await authService.authenticate(getBearerToken(request));
    response.locals.user = session.user;
    next();
  };

  router.get('/me', requireUser, async (_request, response) => {
    const { user } = response.locals;
    response.json({ user, ...(await accountService.getRecords(user.uid)) });
  });

  router.put('/me/favourites', requireUser, parseLargeJsonBody, async (request, response) => {
    const { uid } = response.locals.user;
    const { changes } = consumeBody(favouritesRequestSchema, request);
    const favouritesJson = await accountService.syncFavourites(uid, changes);
    response.type('json').send(`{"favourites":${favouritesJson}}`);
  });

  router.put('/me/itineraries', requireUser, parseLargeJsonBody, async (request, response) => {
    const { uid } = response.locals.user;
    const { changes } = consumeBody(itinerariesRequestSchema, request);
    response.json({ itineraries: await accountService.syncItineraries(uid, changes) });
  });

  router.put('/me/progress', requireUser, parseLargeJsonBody, async (request, response) => {
    const { uid } = response.locals.user;
    const progress = consumeBody(progressSchema, request);
    response.json(await accountService.syncProgress(uid, progress));
  });

  router.delete('/me', requireUser, async (_request, response) => {
    await authService.deleteAccount(response.locals.user.email);
    response.sendStatus(204);
  });

  return router;
}
