import { TEST_EDITOR } from '@rambla/dev/src/testLogins';
import { inviteEditor, openEditorsPage, submitSignInForm } from '../../support/editorActions';
import { followLatestMailLink, openLatestMail } from '../../support/mailLinks';
import type { DevApi } from '../../support/apiPool';
import type { Scene, SceneContext } from '../scene';

const INVITED_EMAIL = 'trails@example.com';

async function openPortal({ page, apis }: SceneContext, path: string): Promise<DevApi> {
  const server = await apis.startServer({ content: {} });
  await page.goto(`${server.url}/admin/${path}`);
  await page.getByRole('heading').waitFor();
  return server;
}

async function requestPasswordReset(context: SceneContext): Promise<DevApi> {
  const server = await openPortal(context, 'reset-password');
  await context.page.getByLabel('E-mail').fill(TEST_EDITOR.email);
  await context.page.getByRole('button', { name: 'Send the link' }).click();
  await context.page.getByText('Check your e-mail').waitFor();
  return server;
}

async function openEditorsWithInvitation({ page, apis }: SceneContext): Promise<DevApi> {
  const server = await apis.startServer({ content: {} });
  await server.database.pool.query(
    `INSERT INTO editors (email, password_hash) VALUES ('venues@example.com', 'unused'), ('offers@example.com', NULL)`,
  );
  await openEditorsPage(page, server.url);
  await inviteEditor(page, INVITED_EMAIL);
  return server;
}

const preparations: Record<string, Scene['prepare']> = {
  'sign-in': (context) => openPortal(context, 'sign-in'),
  async 'sign-in-refused'(context) {
    await openPortal(context, 'sign-in');
    await submitSignInForm(context.page, { ...TEST_EDITOR, password: 'not the password' });
    await context.page.getByRole('alert').waitFor();
  },
  'reset-password': (context) => openPortal(context, 'reset-password'),
  'reset-password-sent': requestPasswordReset,
  async 'reset-password-mail'(context) {
    await openLatestMail(context.page, await requestPasswordReset(context), TEST_EDITOR.email);
  },
  async 'link-expired'(context) {
    await openPortal(context, 'set-password#expired');
    await context.page.getByText('This link no longer works').waitFor();
  },
  editors: openEditorsWithInvitation,
  async 'editors-invite'(context) {
    await openEditorsWithInvitation(context);
    await context.page.getByRole('button', { name: 'Invite an editor' }).click();
  },
  async 'editors-remove'(context) {
    await openEditorsWithInvitation(context);
    await context.page.getByRole('button', { name: 'Remove venues@example.com' }).click();
  },
  async 'invitation-mail'(context) {
    await openLatestMail(context.page, await openEditorsWithInvitation(context), INVITED_EMAIL);
  },
  async 'invitation-accept'(context) {
    const server = await openEditorsWithInvitation(context);
    await followLatestMailLink(context.page, server, INVITED_EMAIL);
    await context.page.getByLabel('New password').waitFor();
  },
};

export const scenes: Scene[] = Object.entries(preparations).map(([name, prepare]) => ({
  name: `admin-${name}`,
  isDesktop: true,
  isWebPage: true,
  prepare,
}));
