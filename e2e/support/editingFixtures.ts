import type { Browser } from '@playwright/test';
import type { Content, ContentUpdate, Venue } from '@rambla/core';
import {
  CITY_CENTER,
  createDailyHours,
  createVenue,
  moveNorth,
} from '@rambla/dev/src/testing/contentFixtures';
import { TEST_EDITOR } from '@rambla/dev/src/testLogins';
import type { DevApi } from './apiPool';
import { BackOffice } from './BackOffice';
import { DESKTOP_VIEWPORT } from './browser';
import { test as baseTest } from './fixtures';
import type { Phone } from './Phone';

export const COLLEAGUE = { ...TEST_EDITOR, email: 'colleague@example.com' };

const openingHours = createDailyHours('09:00', '18:00');

export const bookshop = createVenue({ id: 'bookshop', name: 'Librería Sur', openingHours });
export const cafe = createVenue({
  id: 'cafe',
  name: 'Café Norte',
  category: 'food',
  district: 'Centro',
  ...moveNorth(CITY_CENTER, 300),
});

interface Fixtures {
  /** The server's content, besides `bookshop` and `cafe`. */
  content: Partial<Content>;
  server: DevApi;
  office: BackOffice;
  /** For `COLLEAGUE`. */
  secondOffice: BackOffice;
}

/** Fails the test on an uncaught error in the page. */
async function provideOffice(
  browser: Browser,
  provide: (office: BackOffice) => Promise<void>,
): Promise<void> {
  const context = await browser.newContext({ viewport: DESKTOP_VIEWPORT });
  const errors: Error[] = [];
  context.on('weberror', (webError) => errors.push(webError.error()));
  await provide(new BackOffice(await context.newPage()));
  await context.close();
  if (errors[0]) throw errors[0];
}

export const test = baseTest.extend<Fixtures>({
  content: [{}, { option: true }],
  async server({ apis, content }, provide) {
    const server = await apis.startServer({ content: { venues: [bookshop, cafe], ...content } });
    await server.database.pool.query(
      'INSERT INTO editors (email, password_hash) SELECT $1, password_hash FROM editors',
      [COLLEAGUE.email],
    );
    await provide(server);
  },
  office: ({ browser }, provide) => provideOffice(browser, provide),
  secondOffice: ({ browser }, provide) => provideOffice(browser, provide),
});

/** Returns what a newly installed phone would receive. */
export async function fetchContent(server: DevApi): Promise<ContentUpdate> {
  return (await fetch(`${server.url}/content`)).json();
}

export async function fetchVenue(server: DevApi, name: string): Promise<Venue | undefined> {
  return (await fetchContent(server)).venues.find((venue) => venue.name === name);
}

/** Launches the app and waits until it has loaded the current content. */
export async function launchWithContent(phone: Phone, server: DevApi): Promise<void> {
  await phone.launch({ api: server, path: `venues/${bookshop.id}` });
  await phone.page.getByRole('heading', { name: bookshop.name }).first().waitFor();
}

/** Relaunches the app at noon, when its cache is stale and it asks for the changes. */
export async function refreshPhone(phone: Phone, path: string): Promise<void> {
  await phone.update({ clockInstant: '2027-01-11T12:00:00-03:00' });
  await phone.restart(path);
}

export { expect } from '@playwright/test';
