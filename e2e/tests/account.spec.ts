import type { Pool } from '@rambla/server/src/database/pool';
import { createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { TEST_USER } from '@rambla/dev/src/testLogins';
import {
  requestCode,
  signInWithPassword,
  submitPassword,
  waitUntilSynced,
} from '../support/accountFlows';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const content = {
  venues: [
    createVenue({ id: 'venue-a', name: 'Venue A' }),
    createVenue({ id: 'venue-b', name: 'Venue B' }),
  ],
};
const NEW_USER = { email: 'new+visitor@example.com', password: 'tango-at-sunset' };

/** Ends on Me, as does `addItinerary`. */
async function addFavourite(phone: Phone, venueId: string) {
  await phone.restart(`venues/${venueId}`);
  await phone.page.getByRole('checkbox', { name: 'Favourite' }).click();
  await expect(phone.page.getByRole('checkbox', { name: 'Favourite' })).toBeChecked();
  await phone.pressButton('Back');
  await phone.openTab('Me');
}

async function addItinerary(phone: Phone, name: string) {
  await phone.restart('itineraries/edit?venueId=venue-a');
  await phone.page.getByRole('textbox', { name: /name/i }).fill(name);
  await phone.pressButton(/^Save/);
  await phone.openTab('Me');
}

function getFavouriteRows({ page }: Phone) {
  return page.getByTestId('favourites-screen').getByTestId('venue-row');
}

/** Returns every row of every table as text. */
async function readAllTables(pool: Pool) {
  const { rows: tables } = await pool.query<{ name: string }>(
    "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const rowsByTable: Record<string, string[]> = {};
  for (const { name } of tables) {
    const { rows } = await pool.query(`SELECT t::text AS text FROM ${name} t ORDER BY 1`);
    rowsByTable[name] = rows.map(({ text }) => text);
  }
  return rowsByTable;
}

test("a guest's favourite survives a restart", async ({ phone, apis }) => {
  await phone.launch({ path: 'me', api: await apis.startServer({ content }) });
  await addFavourite(phone, 'venue-a');

  await phone.restart('me');
  await phone.pressButton('Favourites, 1');

  await expect(getFavouriteRows(phone)).toHaveText([/Venue A/]);
});

test('sign-in merges 2 favourites with 1 of them into 2', async ({ phone, secondPhone, apis }) => {
  const api = await apis.startServer({ content });
  await secondPhone.launch({ path: 'me', api });
  await addFavourite(secondPhone, 'venue-a');
  await signInWithPassword(secondPhone);
  await phone.launch({ path: 'me', api });
  await addFavourite(phone, 'venue-a');
  await addFavourite(phone, 'venue-b');

  await signInWithPassword(phone);
  await phone.pressButton('Favourites, 2');
  await secondPhone.pressButton('Sync now');

  await expect(getFavouriteRows(phone)).toHaveCount(2);
  await expect(secondPhone.page.getByRole('button', { name: 'Favourites, 2' })).toBeVisible();
});

test('deletion signs out and leaves nothing in any table', async ({ phone, page, apis }) => {
  const api = await apis.startServer({ content });
  const { rate_limits: _, ...tablesBefore } = await readAllTables(api.database.pool);
  await phone.launch({ path: 'me', api });
  await addFavourite(phone, 'venue-a');
  await addItinerary(phone, 'Private plan');
  await phone.pressButton('Sign in');
  await page.getByLabel('8-digit code').fill(await requestCode(phone, api, NEW_USER.email));
  await page.getByTestId('sign-in-submit').click();
  await waitUntilSynced(phone);
  expect(JSON.stringify(await readAllTables(api.database.pool))).toContain('Private plan');

  await phone.pressButton('Delete my data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await phone.pressButton('Delete my account');

  await expect(page.getByTestId('guest-card')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Favourites, 0' })).toBeVisible();
  // Request counters are keyed by a hash, and outlive the account until their window ends.
  const { rate_limits: rateLimits, ...tablesAfter } = await readAllTables(api.database.pool);
  expect(tablesAfter).toEqual(tablesBefore);
  expect(String(rateLimits)).not.toContain(NEW_USER.email);
});

test('a plan made offline as a guest reaches a second phone through a new account', async ({
  phone,
  secondPhone,
  page,
  apis,
}) => {
  const api = await apis.startServer({ content });
  await phone.launch({ path: 'venues/venue-b', api });
  await page.getByRole('checkbox', { name: 'Favourite' }).waitFor();
  await phone.update({ isOnline: false });
  await addFavourite(phone, 'venue-b');
  await addItinerary(phone, 'Sunday walk');

  await phone.update({ isOnline: true });
  await phone.pressButton('Sign in');
  await phone.pressButton('Create an account');
  await page.getByLabel('8-digit code').fill(await requestCode(phone, api, NEW_USER.email));
  await page.getByLabel('Choose a password').fill(NEW_USER.password);
  await phone.pressButton('Create account');
  await waitUntilSynced(phone);
  await secondPhone.launch({ path: 'me', api });
  await signInWithPassword(secondPhone, NEW_USER);

  await expect(secondPhone.page.getByRole('button', { name: 'Favourites, 1' })).toBeVisible();
  await secondPhone.pressButton('Itineraries, 1');
  await expect(secondPhone.page.getByText('Sunday walk')).toBeVisible();
});

test('the e-mailed link signs in an app that was closed meanwhile', async ({
  phone,
  page,
  apis,
}) => {
  const api = await apis.startApi({ content });
  await phone.launch({ path: 'sign-in', api });
  await requestCode(phone, api, NEW_USER.email);
  const [webLink = ''] = api.inbox.findLatestMessage(NEW_USER.email)!.text.match(/http\S+/) ?? [];
  await page.goto(webLink);
  const appLink = await page.getByRole('link', { name: 'Open Rambla' }).getAttribute('href');

  await phone.restart(appLink!.replace('rambla://', ''));
  await page.getByTestId('tab-bar').waitFor();
  await phone.openTab('Me');

  await expect(page.getByTestId('profile-card')).toContainText(NEW_USER.email);
});

test('double taps sign in with one e-mail', async ({ phone, page, apis }) => {
  const api = await apis.startApi({ content });
  await phone.launch({ path: 'me', api });
  await phone.pressButton('Sign in');
  await page.getByLabel('E-mail address').fill(NEW_USER.email);
  await page.getByTestId('sign-in-submit').dblclick();
  await page.getByText('Check your inbox').waitFor();
  await page.getByLabel('8-digit code').fill(api.inbox.messages[0]!.subject.slice(0, 8));
  await page.getByTestId('sign-in-submit').dblclick();

  await waitUntilSynced(phone);

  expect(api.inbox.messages).toHaveLength(1);
});

test('a sign-in finishes after the user has left its screen', async ({ phone, page }) => {
  await phone.launch({ path: 'me', content });
  await phone.pressButton('Sign in');
  await page.route('**/auth/password', async (route) => {
    await phone.pressButton('Back');
    await route.continue();
  });

  await submitPassword(phone);

  await expect(page.getByTestId('profile-card')).toContainText(TEST_USER.email);
});

test('a forgotten password is replaced with a code', async ({ phone, page, apis }) => {
  const api = await apis.startApi({ content });
  await phone.launch({ path: 'me', api });
  await phone.pressButton('Sign in');
  await page.getByRole('tab', { name: 'Password' }).click();
  await phone.pressButton('Forgot your password?');
  await page.getByLabel('8-digit code').fill(await requestCode(phone, api, TEST_USER.email));
  await page.getByLabel('Choose a password').fill(NEW_USER.password);
  await phone.pressButton('Save and sign in');
  await phone.pressButton('Sign out');

  await signInWithPassword(phone, { email: TEST_USER.email, password: NEW_USER.password });

  await expect(page.getByTestId('profile-card')).toContainText(TEST_USER.email);
});
