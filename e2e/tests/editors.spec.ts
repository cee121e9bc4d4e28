import { TEST_EDITOR } from '@rambla/dev/src/testLogins';
import { DESKTOP_VIEWPORT } from '../support/browser';
import {
  inviteEditor,
  openEditorsPage,
  submitInvitation,
  submitSignInForm,
} from '../support/editorActions';
import { expect, test as baseTest } from '../support/fixtures';
import { followLatestMailLink } from '../support/mailLinks';
import type { DevApi } from '../support/apiPool';

const COLLEAGUE = { email: 'colleague@example.com', password: 'harbour lantern meadow' };

const test = baseTest.extend<{ server: DevApi }>({
  server: async ({ apis }, provide) => provide(await apis.startServer({ content: {} })),
});
test.use({ viewport: DESKTOP_VIEWPORT });

test('signing in returns to the requested page', async ({ page, server }) => {
  await page.goto(`${server.url}/admin/editors`);
  await submitSignInForm(page);

  await expect(page.getByRole('heading', { name: 'Editors' })).toBeVisible();
});

test('a wrong password shows an error', async ({ page, server }) => {
  await page.goto(`${server.url}/admin`);
  await submitSignInForm(page, { ...TEST_EDITOR, password: 'not the password' });

  await expect(page.getByRole('alert')).toHaveText('That e-mail address or password isn’t right.');
});

test('an invited editor chooses a password and is signed in', async ({ page, server }) => {
  await openEditorsPage(page, server.url);
  await inviteEditor(page, COLLEAGUE.email);
  await page.context().clearCookies();

  await followLatestMailLink(page, server, COLLEAGUE.email);
  await page.getByLabel('New password').fill(COLLEAGUE.password);
  await page.getByRole('button', { name: 'Join' }).click();
  await page.getByRole('link', { name: 'Editors' }).click();

  await expect(page.getByRole('listitem').filter({ hasText: 'You' })).toContainText(
    COLLEAGUE.email,
  );
});

test('inviting an existing editor shows an error in the dialog', async ({ page, server }) => {
  await openEditorsPage(page, server.url);
  await submitInvitation(page, TEST_EDITOR.email);

  await expect(page.getByRole('dialog')).toContainText('That person is already an editor.');
});

test('the link of a withdrawn invitation no longer works', async ({ page, server }) => {
  await openEditorsPage(page, server.url);
  await inviteEditor(page, COLLEAGUE.email);
  await page.getByRole('button', { name: `Withdraw ${COLLEAGUE.email}` }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await page.getByText('Invitation withdrawn').waitFor();

  await followLatestMailLink(page, server, COLLEAGUE.email);

  await expect(page.getByRole('heading')).toHaveText('This link no longer works');
});

test('an editor resets a forgotten password by e-mail', async ({ page, server }) => {
  await page.goto(`${server.url}/admin/sign-in`);
  await page.getByLabel('E-mail').fill(TEST_EDITOR.email);
  await page.getByRole('link', { name: 'Forgotten your password?' }).click();
  await page.getByRole('button', { name: 'Send the link' }).click();

  await followLatestMailLink(page, server, TEST_EDITOR.email);
  await page.getByLabel('New password').fill('a brand new phrase');
  await page.getByRole('button', { name: 'Save and sign in' }).click();

  await expect(page.getByRole('link', { name: 'Editors' })).toBeVisible();
});
