import { createSampleContent } from '@rambla/dev/src/samples/createSampleContent';
import { MONDAY_MORNING } from '@rambla/dev/src/testing/contentFixtures';
import { requestCode, signInWithPassword, submitPassword } from '../../support/accountFlows';
import type { AppWindow, Phone } from '../../support/Phone';
import type { Scene, SceneContext } from '../scene';

const EMAIL = 'visitor@example.com';
const LONG_EMAIL = 'a.visitor.with.a.very.long.address@students.example.com';

function getSampleVenueIds(): string[] {
  const { venues } = createSampleContent(new Date(MONDAY_MORNING));
  return ['cafe', 'museum', 'books', 'bakery', 'restaurant'].flatMap(
    (subcategory) => venues.find((venue) => venue.subcategory === subcategory)?.id ?? [],
  );
}

async function addFavourites({ page }: Phone, venueIds = getSampleVenueIds()): Promise<void> {
  await page.evaluate(async (ids) => {
    const { account } = (window as unknown as AppWindow).appContext.stores;
    for (const id of ids) await account.getState().setFavourite(id, true);
  }, venueIds);
}

async function dismissToast({ page }: Phone): Promise<void> {
  await page.evaluate(() =>
    (window as unknown as AppWindow).appContext.stores.toast.getState().dismissToast(),
  );
}

async function launchSignedIn({ phone }: SceneContext): Promise<void> {
  await phone.launch({ path: 'me' });
  await addFavourites(phone);
  await signInWithPassword(phone);
  await dismissToast(phone);
}

async function launchWithUnsentChanges(context: SceneContext): Promise<void> {
  await launchSignedIn(context);
  await context.phone.update({ isOnline: false });
  await addFavourites(context.phone, ['unsent-1', 'unsent-2']);
}

async function launchWithRefusal(context: SceneContext, status: number): Promise<void> {
  await launchSignedIn(context);
  await context.page.route('**/me/favourites', (route) => {
    const isWrite = route.request().postData()?.includes('changeId');
    const json = { error: { code: 'refused', message: '' } };
    return isWrite ? route.fulfill({ status, json }) : route.continue();
  });
  await addFavourites(context.phone, getSampleVenueIds().slice(0, 2));
}

function createPathScene(name: string, path: string, expectedText: string): Scene {
  return {
    name,
    async prepare({ phone, page }) {
      await phone.launch({ path });
      await page.getByText(expectedText).first().waitFor();
    },
  };
}

export const scenes: Scene[] = [
  createPathScene('me-guest', 'me', 'Take your places with you'),
  { name: 'me-signed-in', prepare: launchSignedIn },
  {
    name: 'me-long-address',
    async prepare({ phone, page, apis }) {
      const api = await apis.startApi();
      await phone.launch({ path: 'sign-in', api });
      await page.getByLabel('8-digit code').fill(await requestCode(phone, api, LONG_EMAIL));
      await page.getByTestId('sign-in-submit').click();
      await phone.openTab('Me');
      await page.getByTestId('profile-card').waitFor();
      await dismissToast(phone);
    },
  },
  {
    name: 'me-sync-failed',
    async prepare(context) {
      await launchWithRefusal(context, 503);
      await context.page.getByText('We’ll keep trying').waitFor();
    },
  },
  {
    name: 'me-settings',
    async prepare(context) {
      await launchSignedIn(context);
      await context.page.mouse.move(160, 400);
      await context.page.mouse.wheel(0, 3000);
    },
  },
  { name: 'me-changes-waiting', prepare: launchWithUnsentChanges },
  {
    name: 'me-sign-out-warning',
    async prepare(context) {
      await launchWithUnsentChanges(context);
      await context.phone.pressButton('Sign out');
    },
  },
  {
    name: 'me-rejected-changes',
    async prepare(context) {
      await launchWithRefusal(context, 422);
      await context.phone.pressButton(/not synced/);
    },
  },
  {
    name: 'me-session-expired',
    async prepare(context) {
      await launchWithRefusal(context, 401);
      await context.page.getByTestId('guest-card').waitFor();
    },
  },
  createPathScene('favourites-empty', 'favourites', 'No favourites yet'),
  {
    name: 'favourites',
    async prepare({ phone, page }) {
      await phone.launch({ path: 'favourites' });
      await addFavourites(phone, ['removed-venue', ...getSampleVenueIds()]);
      await page
        .getByRole('button', { name: /from favourites$/ })
        .last()
        .click();
    },
  },
  createPathScene('sign-in', 'sign-in', 'E-mail me a link'),
  {
    name: 'sign-in-wrong-password',
    async prepare({ phone, page }) {
      await phone.launch({ path: 'sign-in' });
      await submitPassword(phone, { email: EMAIL, password: 'not-the-password' });
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'sign-in-offline',
    async prepare({ phone, page }) {
      await phone.launch({ path: 'sign-in', settings: { isOnline: false } });
      await phone.pressButton('Create an account');
      await page.getByLabel('E-mail address').fill(EMAIL);
      await phone.pressButton('E-mail me a code');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'sign-in-code',
    async prepare({ phone, apis }) {
      const api = await apis.startApi();
      await phone.launch({ path: 'sign-in', api });
      await requestCode(phone, api, EMAIL);
    },
  },
  {
    name: 'sign-in-create-account',
    async prepare({ phone, page, apis }) {
      const api = await apis.startApi();
      await phone.launch({ path: 'sign-in', api });
      await phone.pressButton('Create an account');
      await page.getByLabel('8-digit code').fill(await requestCode(phone, api, EMAIL));
    },
  },
  {
    name: 'sign-in-reset-password',
    async prepare({ phone, page }) {
      await phone.launch({ path: 'sign-in' });
      await page.getByRole('tab', { name: 'Password' }).click();
      await phone.pressButton('Forgot your password?');
      await phone.pressButton('E-mail me a code');
      await page.getByRole('alert').waitFor();
    },
  },
  createPathScene('sign-in-unrequested-link', `sign-in?email=${EMAIL}&code=12345678`, 'Not me'),
  {
    name: 'sign-in-switch-account',
    async prepare(context) {
      await launchWithUnsentChanges(context);
      await context.phone.restart(`sign-in?email=${LONG_EMAIL}&code=12345678`);
      await context.page.getByText('Not me').waitFor();
    },
  },
  createPathScene('sign-in-incomplete-link', `sign-in?email=${EMAIL}&code=12`, 'isn’t complete'),
  createPathScene('delete-data-guest', 'delete-data', 'Delete from this phone'),
  {
    name: 'delete-data-offline',
    async prepare(context) {
      await launchWithUnsentChanges(context);
      await context.phone.pressButton('Delete my data');
      await context.page.getByLabel('Type DELETE to confirm').fill('DELETE');
      await context.phone.pressButton('Delete my account');
      await context.page.getByRole('alert').waitFor();
    },
  },
  createPathScene('about', 'about', 'Credits'),
  {
    name: 'push-banner',
    async prepare({ phone, page }) {
      await phone.launch({ path: 'me' });
      await page.getByTestId('guest-card').waitFor();
      const body = 'See what is on around you today.';
      await phone.update({ pushMessage: { title: 'New offers', body, url: 'rambla://offers' } });
    },
  },
];
