import { test as baseTest } from '@playwright/test';
import { createApiPool, type ApiPool } from './apiPool';
import { PHONE_VIEWPORT } from './browser';
import { Phone } from './Phone';

interface Fixtures {
  apis: ApiPool;
  /** Runs in the test's `page`. */
  phone: Phone;
  /** Runs in a browser context of its own. */
  secondPhone: Phone;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  async apis({}, provide) {
    const apis = createApiPool();
    await provide(apis);
    await apis.stopAll();
  },
  phone: ({ page, apis }, provide) => provide(new Phone(page, apis.startApi)),
  async secondPhone({ browser, apis }, provide) {
    const context = await browser.newContext({ viewport: PHONE_VIEWPORT });
    await provide(new Phone(await context.newPage(), apis.startApi));
    await context.close();
  },
});

export { expect } from '@playwright/test';
