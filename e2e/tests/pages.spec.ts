import { TEST_USER } from '@rambla/dev/src/testLogins';
import { expect, test } from '../support/fixtures';
import { followLatestMailLink } from '../support/mailLinks';

test('the sign-in e-mail leads to a button that opens the app', async ({ page, apis }) => {
  const api = await apis.startApi({ content: {} });
  await page.request.post(`${api.url}/auth/email-link`, { data: { email: 'a+b@example.com' } });

  await followLatestMailLink(page, api, 'a+b@example.com');

  await expect(page.getByRole('link', { name: 'Open Rambla' })).toHaveAttribute(
    'href',
    /^rambla:\/\/sign-in\?email=a%2Bb%40example\.com&code=\d{8}&linkToken=[\w-]+$/,
  );
});

test('a user deletes their account without the app', async ({ page, apis }) => {
  const server = await apis.startServer({ content: {} });
  await page.goto(`${server.url}/privacy`);
  await page.getByRole('link', { name: 'delete your account on the web' }).click();
  await page.getByLabel('E-mail address').fill(TEST_USER.email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByText('Confirm it’s you').waitFor();

  await followLatestMailLink(page, server, TEST_USER.email);
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading')).toContainText('All gone.');
  expect((await server.database.pool.query('SELECT * FROM users')).rows).toEqual([]);
});
