import { beforeEach, describe, expect, it } from 'vitest';
import { setUpPostgresApi } from '../../../__tests__/support/setUpPostgresApi';
import { createEmail, PASSWORD, PostgresTestApi } from '../../../__tests__/support/TestApi';
import { HttpError } from '../../../http/HttpError';
import { listEditors } from '../editors.repository';

const getApi = setUpPostgresApi();

let editor: Awaited<ReturnType<PostgresTestApi['signInEditor']>>;
beforeEach(async () => {
  await getApi().pool.query('DELETE FROM editors');
  editor = await getApi().signInEditor();
});

const inviteEditor = (email: string, api = getApi()) =>
  api.sendRequest('post', '/admin/api/editors', { email }, editor.headers);
const removeEditor = (id: string, { headers } = editor) =>
  getApi().sendRequest('delete', `/admin/api/editors/${id}`, undefined, headers);
const acceptInvitation = (link: URL) =>
  getApi().sendRequest('post', '/admin/api/password', {
    token: link.hash.slice(1),
    password: PASSWORD,
  });

async function getStatus(email: string) {
  return (await listEditors(getApi().pool)).find((summary) => summary.email === email)?.status;
}

describe('an invitation', () => {
  it('is listed until it is accepted', async () => {
    const email = createEmail();
    await inviteEditor(email).expect(201);

    expect(await getStatus(email)).toBe('invited');
  });

  it('makes an active editor when it is accepted', async () => {
    const email = createEmail();
    await inviteEditor(email);

    await acceptInvitation(getApi().getLatestLink(email)).expect(200);

    expect(await getStatus(email)).toBe('active');
  });

  it('replaces the previous one', async () => {
    const email = createEmail();
    await inviteEditor(email);
    const firstLink = getApi().getLatestLink(email);

    await inviteEditor(email);

    await acceptInvitation(firstLink).expect(400);
  });

  it('is refused for an active editor', async () => {
    await inviteEditor(editor.email).expect(409);
  });

  it('is not stored if its e-mail cannot be sent', async () => {
    const email = createEmail();
    const sendMail = () => Promise.reject(new HttpError(503, 'mail_unavailable', ''));

    await inviteEditor(email, new PostgresTestApi(getApi().pool, { mailer: { sendMail } })).expect(
      503,
    );

    expect(await getStatus(email)).toBeUndefined();
  });
});

describe('removing an editor', () => {
  it('ends their session', async () => {
    const { id, headers } = await getApi().signInEditor();

    await removeEditor(id).expect(204);

    await getApi().sendRequest('get', '/admin/api/session', undefined, headers).expect(401);
  });

  it('is refused for the last active editor, even with an invitation pending', async () => {
    await inviteEditor(createEmail());

    await removeEditor(editor.id.toUpperCase()).expect(409);
  });

  it('leaves one editor when two remove each other at once', async () => {
    const otherEditor = await getApi().signInEditor();

    await Promise.all([removeEditor(otherEditor.id, editor), removeEditor(editor.id, otherEditor)]);

    expect(await listEditors(getApi().pool)).toHaveLength(1);
  });
});
