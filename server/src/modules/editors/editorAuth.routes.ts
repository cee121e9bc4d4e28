import {
  editorPasswordRequestSchema,
  emailLinkRequestSchema,
  passwordRequestSchema,
} from '@rambla/core';
import { Router, type Response } from 'express';
import { getClientKey } from '../../http/getClientKey';
import { parseInput } from '../../http/parseInput';
import { parseSmallJsonBody } from '../../http/parseJsonBody';
import { hashToken } from '../../security/tokens';
import { createEditorAuthService, type EditorSession } from './editorAuth.service';
import type { EditorsDependencies } from './editors.types';
import { deleteEditorSession } from './editorSessions.repository';
import { requireEditor } from './requireEditor';
import {
  getCsrfToken,
  getSessionCookieOptions,
  getSessionToken,
  SESSION_COOKIE_NAME,
} from './sessionCookie';

const linkRequestSchema = editorPasswordRequestSchema.pick({ token: true });

/**
 * The POST routes are the only ones under /admin/api that need no session. They read only JSON
 * bodies, which another site cannot send without a CORS preflight.
 */
export function createEditorAuthRouter(dependencies: EditorsDependencies): Router {
  const { pool, publicUrl } = dependencies;
  const service = createEditorAuthService(dependencies);
  const cookieOptions = getSessionCookieOptions(publicUrl);
  const router = Router().use(['/session', '/password'], parseSmallJsonBody);

  function sendSession(response: Response, { editor, token }: EditorSession): void {
    response.cookie(SESSION_COOKIE_NAME, token, cookieOptions);
    response.json({ editor, csrfToken: getCsrfToken(token) });
  }

  router.post('/session', async (request, response) => {
    const body = parseInput(passwordRequestSchema, request.body);
    sendSession(response, await service.signIn(body, getClientKey(request)));
  });

  router.get('/session', requireEditor(pool), (request, response) => {
    sendSession(response, { editor: response.locals.editor, token: getSessionToken(request) });
  });

  router.delete('/session', requireEditor(pool), async (request, response) => {
    await deleteEditorSession(pool, hashToken(getSessionToken(request)));
    response.clearCookie(SESSION_COOKIE_NAME, cookieOptions).sendStatus(204);
  });

  router.post('/password/reset', async (request, response) => {
    const { email } = parseInput(emailLinkRequestSchema, request.body);
    await service.requestPasswordReset({ email, clientKey: getClientKey(request) });
    response.status(202).json({});
  });

  router.post('/password/link', async (request, response) => {
    const { token } = parseInput(linkRequestSchema, request.body);
    response.json(await service.describeLink(token));
  });

  router.post('/password', async (request, response) => {
    const body = parseInput(editorPasswordRequestSchema, request.body);
    sendSession(response, await service.setPassword(body, getClientKey(request)));
  });

  return router;
}
