import {
  favouritesRequestSchema,
  itinerariesRequestSchema,
  progressSchema,
  type UserProfile,
} from '@rambla/core';
import { Router, type Request } from 'express';
import { parseInput } from '../../http/parseInput';
import type { AuthService } from '../auth/auth.service';
import { getBearerToken } from '../auth/getBearerToken';
import type { AccountService } from './account.service';

export function createAccountRouter(
  authService: AuthService,
  accountService: AccountService,
): Router {
  const router = Router();

  async function authenticateUser(request: Request): Promise<UserProfile> {
    const session = await authService.authenticate(getBearerToken(request));
    return session.user;
  }

  router.get('/me', async (request, response) => {
    const user = await authenticateUser(request);
    response.json({ user, ...(await accountService.getRecords(user.uid)) });
  });

  router.put('/me/favourites', async (request, response) => {
    const { uid } = await authenticateUser(request);
    const { changes } = parseInput(favouritesRequestSchema, request.body);
    response.json({ favourites: await accountService.syncFavourites(uid, changes) });
  });

  router.put('/me/itineraries', async (request, response) => {
    const { uid } = await authenticateUser(request);
    const { changes } = parseInput(itinerariesRequestSchema, request.body);
    response.json({ itineraries: await accountService.syncItineraries(uid, changes) });
  });

  router.put('/me/progress', async (request, response) => {
    const { uid } = await authenticateUser(request);
    const progress = parseInput(progressSchema, request.body);
    response.json(await accountService.syncProgress(uid, progress));
  });

  router.delete('/me', async (request, response) => {
    const { email } = await authenticateUser(request);
    await authService.deleteAccount(email);
    response.sendStatus(204);
  });

  return router;
}
