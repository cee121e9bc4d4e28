import type { RequestHandler } from 'express';
import type { Pool } from '../../database/pool';
import { HttpError } from '../../http/HttpError';
import { hashToken } from '../../security/tokens';
import { createUnauthorizedError } from '../auth/auth.errors';
import { touchEditorSession } from './editorSessions.repository';
import { getCsrfToken, getSessionToken } from './sessionCookie';

const SAFE_METHODS = ['GET', 'HEAD'];

/** Requires an editor's session cookie, and for a write also the session's CSRF token. */
export function requireEditor(pool: Pool): RequestHandler {
  return async (request, response, next) => {
    const token = getSessionToken(request);
    const editor = token && (await touchEditorSession(pool, hashToken(token)));
    if (!editor) throw createUnauthorizedError();

    // Comparing hashes keeps the comparison's timing independent of the expected token.
    const hasCsrfToken =
      hashToken(request.get('X-CSRF-Token') ?? '') === hashToken(getCsrfToken(token));
    if (!hasCsrfToken && !SAFE_METHODS.includes(request.method)) {
      throw new HttpError(403, 'invalid_csrf_token', 'Reload the page and try again.');
    }
    response.locals.editor = editor;
    next();
  };
}
