import type { EditorPasswordRequest, PasswordRequest } from '@rambla/core';
import type { Queryable } from '../../database/pool';
import { runInTransaction } from '../../database/runInTransaction';
import { HttpError } from '../../http/HttpError';
import { createRateLimit, type Requester } from '../../security/rateLimits';
import { assertUncommonPassword, hashSecret, verifySecret } from '../../security/secrets';
import { createToken, hashToken } from '../../security/tokens';
import { createInvalidCredentialsError } from '../auth/auth.errors';
import { createResetLink } from './editorLinks';
import { renderPasswordResetMail } from './editors.mail';
import {
  findEditor,
  findEditorByLink,
  redeemLink,
  saveLink,
  type StoredEditor,
} from './editors.repository';
import type { EditorIdentity, EditorsDependencies } from './editors.types';
import { deleteSessionsOfEditor, insertEditorSession } from './editorSessions.repository';

export interface EditorSession {
  editor: EditorIdentity;
  token: string;
}

export interface EditorAuthService {
  signIn(request: PasswordRequest, clientKey: string): Promise<EditorSession>;
  /** Resolves alike whether or not the address is an editor's. */
  requestPasswordReset(requester: Requester): Promise<void>;
  describeLink(token: string): Promise<{ email: string; isInvitation: boolean }>;
  /** Uses up the link, ends the editor's other sessions and starts a new one. */
  setPassword(request: EditorPasswordRequest, clientKey: string): Promise<EditorSession>;
}

function createInvalidLinkError(): HttpError {
  return new HttpError(400, 'invalid_link', 'This link has expired or has been used already.');
}

async function startSession(database: Queryable, editor: StoredEditor): Promise<EditorSession> {
  const token = createToken();
  const isInserted = await insertEditorSession(database, editor, hashToken(token));
  if (!isInserted) throw createInvalidCredentialsError();
  return { editor: { id: editor.id, email: editor.email }, token };
}

export function createEditorAuthService(dependencies: EditorsDependencies): EditorAuthService {
  const { pool, createRateLimiter, mailer, logger, publicUrl } = dependencies;
  const passwordLimit = createRateLimit(createRateLimiter, 'editorPasswordAttempt');
  const resetLimit = createRateLimit(createRateLimiter, 'editorPasswordReset');

  async function sendResetLink(email: string): Promise<void> {
    const editor = await findEditor(pool, email);
    if (!editor?.passwordHash) return;
    const link = createResetLink(publicUrl);
    await saveLink(pool, email, link);
    await mailer.sendMail(email, renderPasswordResetMail(link.url));
  }

  const service: EditorAuthService = {
    async signIn({ email, password }, clientKey) {
      await passwordLimit.countRequest({ email, clientKey });
      const editor = await findEditor(pool, email);
      const isPasswordCorrect = await verifySecret(editor?.passwordHash, password);
      if (!editor || !isPasswordCorrect) throw createInvalidCredentialsError();
      await passwordLimit.clearCounts({ email, clientKey });
      return startSession(pool, editor);
    },

    async requestPasswordReset(requester) {
      await resetLimit.countRequest(requester);
      // Not awaited: the time that delivery takes would reveal which addresses are editors'.
      sendResetLink(requester.email).catch((err) => logger.error({ err }, 'Reset link not sent'));
    },

    async describeLink(token) {
      const editor = await findEditorByLink(pool, hashToken(token));
      if (!editor) throw createInvalidLinkError();
      return { email: editor.email, isInvitation: editor.passwordHash === null };
    },

    async setPassword({ token, password }, clientKey) {
      const { email } = await service.describeLink(token);
      assertUncommonPassword(password);
      const passwordHash = await hashSecret(password);
      await passwordLimit.clearCounts({ email, clientKey });

      return runInTransaction(pool, async (client) => {
        const editor = await redeemLink(client, hashToken(token), passwordHash);
        if (!editor) throw createInvalidLinkError();
        await deleteSessionsOfEditor(client, editor.id);
        return startSession(client, editor);
      });
    },
  };
  return service;
}
