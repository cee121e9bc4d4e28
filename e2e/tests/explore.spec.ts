import { createSampleContent } from '@rambla/dev/src/samples/createSampleContent';
import { createVenue, MONDAY_MORNING } from '@rambla/dev/src/testing/contentFixtures';
import { expect, test } from '../support/fixtures';

const content = {
  venues: [
    createVenue({ id: 'books', name: 'Puro Verso', buildingNumber: '675' }),
    createVenue({ id: 'cafe', name: 'Café Matriz', buildingNumber: '90' }),
    createVenue({ id: 'theatre', name: 'Teatro Solís', street: 'Reconquista' }),
  ],
};

test('a venue open Friday 20:00–02:00 is open on Saturday at 01:00', async ({ page, phone }) => {
  await phone.launch({
    path: 'venues/venue-a',
    content: {
      venues: [createVenue({ openingHours: [{ day: 5, opens: '20:00', closes: '02:00' }] })],
    },
    settings: { clockInstant: '2027-01-16T01:00:00-03:00' },
  });

  await expect(page.getByTestId('venue-status')).toContainText('Open · closes 02:00');
});

test('typing a street name lists every venue on that street', async ({ page, phone }) => {
  await phone.launch({ content });

  await page.getByRole('searchbox').pressSequentially('sarandi');

  await expect(page.getByTestId('venue-row')).toHaveText([/Café Matriz/, /Puro Verso/]);
});

test('after one download, search works offline and says when it was last updated', async ({
  page,
  phone,
}) => {
  await phone.launch({ content });
  await expect(page.getByRole('searchbox')).toBeVisible();
  await phone.update({ isOnline: false, clockInstant: '2027-01-12T09:00:00-03:00' });
  await phone.restart();

  await page.getByRole('searchbox').fill('solis');

  await expect(page.getByTestId('venue-row')).toHaveText([/Teatro Solís/]);
  await expect(page.getByText('Last updated 11 Jan at 10:00')).toBeVisible();
});

test('a first launch without a network shows the empty state with Retry', async ({
  page,
  phone,
}) => {
  await phone.launch({ content, settings: { isOnline: false } });

  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('Retry downloads the content once the server answers', async ({ page, phone }) => {
  await page.route('**/content', (route) => route.abort(), { times: 1 });
  await phone.launch({ content });

  await phone.pressButton('Retry');

  await expect(page.getByTestId('street-row')).toHaveCount(2);
});

test('a launch with a stale cache does not wait for the network', async ({ page, phone }) => {
  await phone.launch({ content });
  await expect(page.getByRole('searchbox')).toBeVisible();
  await phone.update({ clockInstant: '2027-01-12T09:00:00-03:00' });
  await page.route(/\/content\?/, () => undefined);

  await phone.restart();

  await expect(page.getByTestId('street-row')).toHaveCount(2);
  await expect(page.getByTestId('last-updated')).toBeHidden();
});

test('a street leads to its venues, and a venue to its details', async ({ page, phone }) => {
  await phone.launch({ content });

  await phone.pressButton('Sarandí, 2 places');
  await phone.pressButton(/^Puro Verso/);

  await expect(page.getByRole('heading', { name: 'Puro Verso' })).toBeVisible();
});

test('the letter index jumps to the streets of a letter', async ({ page, phone }) => {
  await phone.launch();
  await page.getByTestId('street-row').first().waitFor();
  await page.mouse.move(160, 600);
  await page.mouse.wheel(0, 1000);

  await page.getByTestId('letter-index').getByText('S').click();

  await expect(page.getByRole('button', { name: /^San José,/ })).toBeInViewport();
});

test('clearing the search returns to the same streets', async ({ page, phone }) => {
  await phone.launch();
  await page.getByTestId('street-row').first().waitFor();
  await page.mouse.move(160, 600);
  await page.mouse.wheel(0, 1000);
  await page.getByTestId('letter-index').getByText('S').click();
  const street = page.getByRole('button', { name: /^San José,/ });
  await expect(street).toBeInViewport();
  await page.getByRole('searchbox').fill('cafe');
  await expect(street).toBeHidden();

  await phone.pressButton('Clear search');

  await expect(street).toBeInViewport();
});

test('rows below the first screenful survive an update that follows a filter', async ({
  page,
  phone,
}) => {
  await phone.launch();

  await phone.pressButton('Restaurant');
  await phone.update({ isOnline: false });

  await expect(page.getByTestId('venue-row').nth(6)).toBeVisible();
});

test('a long result list mounts only the rows near the viewport', async ({ page, phone }) => {
  const { venues } = createSampleContent(new Date(MONDAY_MORNING));
  const districtVenueCount = venues.filter(({ district }) => district === 'Centro').length;
  await phone.launch();

  await page.getByRole('checkbox', { name: 'Centro', exact: true }).click();

  await expect(page.getByTestId('result-count')).toHaveText(`${districtVenueCount} places`);
  expect(await page.getByTestId('venue-row').count()).toBeLessThan(30);
});
