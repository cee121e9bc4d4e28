import { TEST_USER } from '@rambla/dev/src/testLogins';
import type { DevApi } from '../../support/apiPool';
import { followLatestMailLink, openLatestMail } from '../../support/mailLinks';
import type { Scene, SceneContext } from '../scene';

const { email } = TEST_USER;

async function openPage({ page, apis }: SceneContext, path: string): Promise<DevApi> {
  const api = await apis.startApi({ content: {} });
  await page.goto(api.url + path);
  return api;
}

async function requestSignInMail({ page, apis }: SceneContext): Promise<DevApi> {
  const api = await apis.startApi({ content: {} });
  await page.request.post(`${api.url}/auth/email-link`, { data: { email } });
  return api;
}

async function requestDeletionMail(context: SceneContext): Promise<DevApi> {
  const api = await openPage(context, '/delete-account');
  await context.page.getByLabel('E-mail address').fill(email);
  await context.page.getByRole('button').click();
  await context.page.getByText('Confirm it’s you').waitFor();
  return api;
}

const preparations: Record<string, Scene['prepare']> = {
  home: (context) => openPage(context, '/'),
  privacy: (context) => openPage(context, '/privacy'),
  async 'sign-in-mail'(context) {
    await openLatestMail(context.page, await requestSignInMail(context), email);
  },
  async 'sign-in-link'(context) {
    await followLatestMailLink(context.page, await requestSignInMail(context), email);
  },
  'sign-in-link-incomplete': (context) => openPage(context, '/auth/link'),
  'delete-account': (context) => openPage(context, '/delete-account'),
  async 'delete-account-mail'(context) {
    await openLatestMail(context.page, await requestDeletionMail(context), email);
  },
  async 'delete-account-wrong-code'(context) {
    await requestDeletionMail(context);
    await context.page.getByLabel('Code from the e-mail').fill('1234');
    await context.page.getByRole('button').click();
    await context.page.getByRole('alert').waitFor();
  },
  async 'delete-account-done'(context) {
    await followLatestMailLink(context.page, await requestDeletionMail(context), email);
    await context.page.getByRole('button').click();
    await context.page.getByText('All gone.').waitFor();
  },
};

export const scenes: Scene[] = Object.entries(preparations).map(([name, prepare]) => ({
  name: `web-${name}`,
  isWebPage: true,
  prepare,
}));
