import { emailLinkRequestSchema, passwordRequestSchema, verifyRequestSchema } from '@rambla/core';
import { Router } from 'express';
import { getClientKey } from '../../http/getClientKey';
import { parseInput } from '../../http/parseInput';
import { parseSmallJsonBody } from '../../http/parseJsonBody';
import type { AuthService } from './auth.service';
import { getBearerToken } from './getBearerToken';

export function createAuthRouter(authService: AuthService): Router {
  const router = Router().use('/auth', parseSmallJsonBody);

  router.post('/auth/email-link', async (request, response) => {
    const { email } = parseInput(emailLinkRequestSchema, request.body);
    await authService.sendSignInCode({ email, clientKey: getClientKey(request) });
    response.status(202).json({});
  });

  router.post('/auth/verify', async (request, response) => {
    const body = parseInput(verifyRequestSchema, request.body);
    response.json(await authService.signInWithCode(body, getClientKey(request)));
  });

  router.post('/auth/password', async (request, response) => {
    const body = parseInput(passwordRequestSchema, request.body);
    response.json(await authService.signInWithPassword(body, getClientKey(request)));
  });

  router.post('/auth/signout', async (request, response) => {
    await authService.signOut(getBearerToken(request));
    response.sendStatus(204);
  });

  return router;
}
