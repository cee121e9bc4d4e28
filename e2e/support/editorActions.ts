import type { Page } from '@playwright/test';
import { TEST_EDITOR } from '@rambla/dev/src/testLogins';

export async function submitSignInForm(
  page: Page,
  { email, password } = TEST_EDITOR,
): Promise<void> {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function openEditorsPage(page: Page, serverUrl: string): Promise<void> {
  await page.goto(`${serverUrl}/admin/editors`);
  await submitSignInForm(page);
  await page.getByRole('region', { name: 'Team' }).waitFor();
}

export async function submitInvitation(page: Page, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Invite an editor' }).click();
  await page.getByRole('dialog').getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send invitation' }).click();
}

export async function inviteEditor(page: Page, email: string): Promise<void> {
  await submitInvitation(page, email);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
