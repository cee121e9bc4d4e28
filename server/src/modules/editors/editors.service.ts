import { runInTransaction } from '../../database/runInTransaction';
import { HttpError } from '../../http/HttpError';
import { createInvitationLink } from './editorLinks';
import { renderInvitationMail } from './editors.mail';
import {
  deleteEditor,
  findEditor,
  insertEditor,
  lockActiveEditorIds,
  saveLink,
} from './editors.repository';
import type { EditorIdentity, EditorsDependencies } from './editors.types';

/** Inviting an address again replaces its earlier invitation. */
export async function inviteEditor(
  { pool, mailer, publicUrl, city }: EditorsDependencies,
  email: string,
  inviter: EditorIdentity,
): Promise<void> {
  const editor = await findEditor(pool, email);
  if (editor?.passwordHash) {
    throw new HttpError(409, 'already_editor', 'That person is already an editor.', {
      field: 'email',
    });
  }
  const link = createInvitationLink(publicUrl);
  await mailer.sendMail(email, renderInvitationMail(link.url, inviter.email, city.name));
  await runInTransaction(pool, async (client) => {
    await insertEditor(client, email);
    await saveLink(client, email, link);
  });
}

/** Also ends the editor's sessions and withdraws a pending invitation. */
export async function removeEditor({ pool }: EditorsDependencies, id: string): Promise<void> {
  await runInTransaction(pool, async (client) => {
    const activeEditorIds = await lockActiveEditorIds(client);
    if (activeEditorIds.every((activeId) => activeId === id)) {
      const message = 'The last editor can’t be removed. Wait until someone else has joined.';
      throw new HttpError(409, 'last_editor', message);
    }
    await deleteEditor(client, id);
  });
}
