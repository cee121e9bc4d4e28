import { createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { expect, test } from '../support/fixtures';

const market = createVenue({ name: 'Mercado del Puerto', lat: -34.90545, lng: -56.21175 });
const content = { venues: [market] };
const DIRECTIONS_PATH = `directions?venueId=${market.id}`;

test('a venue gives a walking route in flight mode', async ({ phone, page }) => {
  await phone.launch({ path: `venues/${market.id}`, content });
  await page.getByRole('button', { name: 'Directions' }).waitFor();
  await phone.update({ isOnline: false });
  await phone.pressButton('Directions');

  await expect(page.getByTestId('walk-summary')).toHaveText(/^1\d min · 1\.\d km$/);
  await expect(page.getByTestId('route-panel')).toContainText('Sarandí');
});

test('the route appears once location access is granted', async ({ phone, page }) => {
  await phone.launch({ path: DIRECTIONS_PATH, content, settings: { permission: 'undetermined' } });
  await phone.pressButton('Continue');
  await expect(page.getByTestId('walk-summary')).toBeVisible();
});

test('reaching the venue ends the walk', async ({ phone, page }) => {
  await phone.launch({ path: DIRECTIONS_PATH, content });
  await page.getByTestId('walk-summary').waitFor();
  await phone.update({ position: { lat: market.lat, lng: market.lng } });
  await expect(page.getByText('You’ve arrived')).toBeVisible();
});

test('a user outside the city is offered the maps app instead of a route', async ({
  phone,
  page,
}) => {
  const position = { lat: -34.6, lng: -58.38 };
  await phone.launch({ path: DIRECTIONS_PATH, content, settings: { position } });
  await expect(page.getByText('You’re outside our map of Montevideo')).toBeVisible();

  await phone.pressButton('Open in maps app');
  expect((await phone.getState()).events).toEqual([
    { type: 'openUrl', value: expect.stringContaining(`${market.lat},${market.lng}`) },
  ]);
});
