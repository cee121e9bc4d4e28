import type { Page } from '@playwright/test';
import { CITY_CENTER, createVenue, moveNorth } from '@rambla/dev/src/testing/contentFixtures';
import { DESKTOP_VIEWPORT } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { cityHunts } from '../support/walks';

test.use({ viewport: DESKTOP_VIEWPORT });

const DIRECTIONS_PATH = 'directions?venueId=venue-a';
const content = {
  venues: [
    createVenue({
      ...moveNorth(CITY_CENTER, 300),
      openingHours: [{ day: 1, opens: '09:00', closes: '17:00' }],
    }),
  ],
};

function getAppFrame(page: Page) {
  return page.frameLocator('iframe');
}

test('the city time changes the status of a venue', async ({ phone, page }) => {
  await phone.launch({ path: 'map', content });

  await page.getByLabel('City time').fill('2027-01-11T17:00');

  await expect(getAppFrame(page).getByText('1 place · 0 open')).toBeVisible();
});

test('the network switch takes a restarted app offline', async ({ phone, page }) => {
  await phone.launch({ path: 'map', content });
  await getAppFrame(page).getByText('1 place · 1 open').waitFor();
  await phone.pressButton('Restart the app');
  await getAppFrame(page).getByText('Streets A–Z').waitFor();

  await page.getByLabel('Network').uncheck();

  await expect(getAppFrame(page).getByTestId('last-updated')).toBeVisible();
});

test('a push message appears in the app', async ({ phone, page }) => {
  await phone.launch({ content });
  await getAppFrame(page).getByText('Streets A–Z').waitFor();

  await phone.pressButton('Send a push message');

  await expect(getAppFrame(page).getByText('New offers near you')).toBeVisible();
});

test('the app follows a change of the location permission', async ({ phone, page }) => {
  await phone.launch({ path: DIRECTIONS_PATH, content });

  await page.getByLabel('Permission').selectOption('Denied');

  await expect(getAppFrame(page).getByText('Location is off for Rambla')).toBeVisible();
});

for (const [label, expectedText] of [
  ['Location services', 'Your phone’s location is off'],
  ['Precise', 'Your location is approximate'],
] as const) {
  test(`the app follows the switch "${label}"`, async ({ phone, page }) => {
    await phone.launch({ path: DIRECTIONS_PATH, content });

    await page.getByLabel(label).uncheck();

    await expect(getAppFrame(page).getByText(expectedText)).toBeVisible();
  });
}

test('the compass switch leaves an open hunt with the bearing only', async ({ phone, page }) => {
  await phone.launch({ path: `hunts/${cityHunts[0]!.id}` });
  await getAppFrame(page).getByTestId('clue-card').waitFor();

  await page.getByLabel('Compass').uncheck();

  await expect(getAppFrame(page).getByText(/^\d+°$/)).toBeVisible();
});

test('a phone that leaves the city gets no route', async ({ phone, page }) => {
  await phone.launch({ path: DIRECTIONS_PATH, content });

  await phone.pressButton('Leave the city');

  await expect(getAppFrame(page).getByText('You’re outside our map')).toBeVisible();
});

test('a negative latitude can be typed into the emptied field', async ({ phone, page }) => {
  await phone.launch({ content });

  await page.getByLabel('Latitude').clear();
  await page.getByLabel('Latitude').pressSequentially('-34.905');

  expect((await phone.getState()).position?.lat).toBe(-34.905);
});

test('the simulated walk reaches the destination', async ({ phone, page }) => {
  await phone.launch({ path: DIRECTIONS_PATH, content });
  await getAppFrame(page).getByTestId('walk-summary').waitFor();

  await phone.pressButton('Walk to the current target');

  await expect(getAppFrame(page).getByText('You’ve arrived')).toBeVisible();
});

test("the inbox's link signs the app in", async ({ phone, page }) => {
  const app = getAppFrame(page);
  await phone.launch({ path: 'sign-in', content });
  await app.getByLabel('E-mail address').fill('visitor@example.com');
  await app.getByTestId('sign-in-submit').click();

  await phone.pressButton('Open the link on the phone');

  await app.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(app.getByText('Everything is synced')).toBeVisible();
});
