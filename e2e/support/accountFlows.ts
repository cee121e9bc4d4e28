import { TEST_USER } from '@rambla/dev/src/testLogins';
import type { DevApi } from './apiPool';
import type { Phone } from './Phone';

/** Starts on the sign-in screen. */
export async function submitPassword(phone: Phone, { email, password } = TEST_USER): Promise<void> {
  await phone.page.getByRole('tab', { name: 'Password' }).click();
  await phone.page.getByLabel('E-mail address').fill(email);
  await phone.page
    .getByLabel('Password', { exact: true })
    .and(phone.page.locator('input'))
    .fill(password);
  await phone.page.getByTestId('sign-in-submit').click();
}

/** Starts and ends on Me. */
export async function signInWithPassword(phone: Phone, login = TEST_USER): Promise<void> {
  await phone.pressButton('Sign in');
  await submitPassword(phone, login);
  await waitUntilSynced(phone);
}

/** Starts on the sign-in screen, and resolves to the e-mailed code. */
export async function requestCode(phone: Phone, api: DevApi, email: string): Promise<string> {
  await phone.page.getByLabel('E-mail address').fill(email);
  await phone.page.getByTestId('sign-in-submit').click();
  await phone.page.getByText('Check your inbox').waitFor();
  const [code] = api.inbox.findLatestMessage(email)?.subject.match(/\d{8}/) ?? [];
  if (!code) throw new Error(`The inbox has no code for ${email}`);
  return code;
}

export async function waitUntilSynced({ page }: Phone): Promise<void> {
  await page.getByText('Everything is synced').waitFor();
}
