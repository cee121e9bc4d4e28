import { expect, type Page } from '@playwright/test';
import type { DevApi } from './apiPool';

/** Shows the newest e-mail to `recipient`, once there is one. */
export async function openLatestMail(page: Page, api: DevApi, recipient: string): Promise<void> {
  await expect.poll(() => api.inbox.findLatestMessage(recipient)).toBeDefined();
  await page.goto(`${api.url}/dev/mail/${api.inbox.findLatestMessage(recipient)?.id}`);
}

export async function followLatestMailLink(
  page: Page,
  api: DevApi,
  recipient: string,
): Promise<void> {
  await openLatestMail(page, api, recipient);
  await page.getByRole('link').click();
}
