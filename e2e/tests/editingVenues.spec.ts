import { createDailyHours } from '@rambla/dev/src/testing/contentFixtures';
import type { BackOffice } from '../support/BackOffice';
import type { DevApi } from '../support/apiPool';
import {
  bookshop,
  cafe,
  expect,
  fetchContent,
  launchWithContent,
  refreshPhone,
  test,
} from '../support/editingFixtures';

async function fetchVenue(server: DevApi, name: string) {
  return (await fetchContent(server)).venues.find((venue) => venue.name === name);
}

function getDay({ page }: BackOffice, name: string) {
  return page.getByRole('group', { name });
}

test('a venue closed from the list shows as closed today in the app', async ({
  office,
  server,
  phone,
}) => {
  await launchWithContent(phone, server);
  await office.launch(server, 'venues');

  await office.pressButton(`Open: change today’s status of ${bookshop.name}`);
  await office.page.getByRole('menuitem', { name: 'Closed today' }).click();
  await office.page.getByRole('grid').getByText('Closed today').waitFor();
  await refreshPhone(phone, `venues/${bookshop.id}`);

  await expect(phone.page.getByText('Closed today').first()).toBeVisible();
});

test('an override gets the city’s date when the browser is already in the next day', async ({
  office,
  server,
}) => {
  await office.launch(server, 'venues');
  await office.page.clock.setSystemTime('2027-01-11T23:00:00-03:00');
  await office.open(`venues/${bookshop.id}`);

  await office.pressButton('Closed today');
  await office.save();

  expect(await fetchVenue(server, bookshop.name)).toMatchObject({
    statusOverride: 'closedToday',
    statusOverrideDate: '2027-01-11',
  });
});

test('a deleted venue shows as "No longer listed" in favourites', async ({
  office,
  server,
  phone,
}) => {
  await launchWithContent(phone, server);
  await phone.page.getByRole('checkbox', { name: 'Favourite' }).click();
  await office.launch(server, `venues/${bookshop.id}`);

  await office.deleteRecord();
  await refreshPhone(phone, 'favourites');

  await expect(phone.page.getByText('No longer listed')).toBeVisible();
});

test('Undo brings a deleted venue back into the list', async ({ office, server }) => {
  await office.launch(server, `venues/${bookshop.id}`);
  await office.deleteRecord();
  await office.page.getByText('1 venue', { exact: true }).waitFor();

  await office.pressButton('Undo');

  await expect(office.page.getByRole('link', { name: bookshop.name })).toBeVisible();
});

test('an uploaded photo loads in the app', async ({ office, server, phone }) => {
  await office.launch(server, `venues/${bookshop.id}`);
  const buffer = await office.page.getByRole('application').screenshot();

  await office.page
    .locator('input[type=file]')
    .setInputFiles({ name: 'a.png', mimeType: 'image/png', buffer });
  await office.page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await office.save();
  await launchWithContent(phone, server);

  const photo = phone.page.locator(`img[src^="${server.url}/photos/"]`).first();
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});

test.describe('while a photo uploads', () => {
  test.beforeEach(async ({ office, server }) => {
    await office.launch(server, `venues/${bookshop.id}`);
    await office.page.route('**/api/photos', () => undefined);
    await office.page
      .locator('input[type=file]')
      .setInputFiles({ name: 'a.png', mimeType: 'image/png', buffer: Buffer.alloc(1) });
    await office.page.getByText('Uploading the photo').waitFor();
  });

  test('the venue cannot be saved without it', async ({ office }) => {
    await expect(office.page.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('leaving the page asks first', async ({ office }) => {
    await office.page.getByRole('link', { name: 'Offers' }).click();

    await expect(office.page.getByRole('dialog')).toContainText('Leave without saving?');
  });
});

test('a new venue is saved with the pin that was placed on the map', async ({ office, server }) => {
  await office.launch(server, 'venues');
  await office.page.getByRole('link', { name: 'Add venue' }).click();

  await office.fillFields({
    Name: 'Panadería',
    Street: 'Rincón',
    'Three-word address (optional)': '///Índice.Casa.Balsa',
  });
  await office.page.getByRole('combobox', { name: 'District' }).fill('Aguada');
  await office.clickMap({ x: 200, y: 150 });
  await office.save();

  expect(await fetchVenue(server, 'Panadería')).toMatchObject({
    district: 'Aguada',
    threeWordAddress: 'índice.casa.balsa',
    lat: expect.closeTo(bookshop.lat, 2),
    lng: expect.closeTo(bookshop.lng, 2),
  });
});

test('split, overnight, copied and 24-hour periods are saved as entered', async ({
  office,
  server,
}) => {
  await office.launch(server, `venues/${cafe.id}`);
  const monday = getDay(office, 'Monday');

  await monday.getByRole('button', { name: 'Add hours' }).click();
  await monday.getByRole('button', { name: 'Add hours' }).click();
  await monday.getByLabel('Closes').last().fill('02:00');
  await monday.getByRole('button', { name: 'Copy to other days' }).click();
  await office.page.getByRole('checkbox', { name: 'Tuesday' }).check();
  await office.pressButton('Copy');
  await getDay(office, 'Sunday').getByRole('button', { name: '24h' }).click();
  await office.save();

  expect((await fetchVenue(server, cafe.name))?.openingHours).toEqual([
    createDailyHours('00:00', '00:00')[0],
    ...[1, 2].flatMap((day) => [
      { day, opens: '09:00', closes: '18:00' },
      { day, opens: '19:00', closes: '02:00' },
    ]),
  ]);
});

for (const [label, value, message] of [
  ['Three-word address (optional)', 'two.words', 'Enter three words'],
  ['Latitude', '-56.19', 'This point is outside the city.'],
] as const) {
  test(`"${value}" in ${label} is refused beside the field`, async ({ office, server }) => {
    await office.launch(server, `venues/${bookshop.id}`);

    await office.fillFields({ [label]: value });
    await office.pressButton('Save');

    await expect(office.getField(label)).toHaveAccessibleDescription(new RegExp(message));
  });
}

test('a period without a closing time is refused', async ({ office, server }) => {
  await office.launch(server, `venues/${bookshop.id}`);

  await getDay(office, 'Friday').getByLabel('Closes').clear();
  await office.pressButton('Save');

  await expect(
    office.page.getByText('Enter each opening and closing time as HH:mm, such as 18:30.'),
  ).toBeVisible();
});

test('search and filters survive opening a venue and a reload', async ({ office, server }) => {
  await office.launch(server, 'venues?missing=hours');
  await office.page.getByRole('searchbox').pressSequentially('cafe nor');

  await office.page.getByRole('link', { name: cafe.name }).click();
  await office.page.getByRole('link', { name: 'Back to venues' }).click();
  await office.page.getByRole('grid').waitFor();
  await office.page.reload();

  await expect(office.page.getByRole('searchbox')).toHaveValue('cafe nor');
  await expect(office.page.getByRole('combobox', { name: 'Missing details' })).toHaveText(
    'No opening hours',
  );
});

test.describe('with more venues than one page holds', () => {
  const venues = Array.from({ length: 150 }, (_, index) => ({
    ...cafe,
    id: `v${index}`,
    name: `Venue ${index + 1}`,
  }));
  test.use({ content: { venues } });

  test('the page and the sort order survive a reload', async ({ office, server }) => {
    await office.launch(server, 'venues?sort=name&direction=desc');

    await office.pressButton('Go to next page');
    await office.page.getByText('101–150 of 150').waitFor();
    await office.page.reload();

    await expect(office.page.getByRole('grid').getByRole('link').first()).toHaveText('Venue 50');
  });

  test('a page number past the end shows the last page', async ({ office, server }) => {
    await office.launch(server, 'venues?page=3');

    await expect(office.page.getByRole('link', { name: 'Venue 101' })).toBeVisible();
  });

  test('a search shows its first match although the list was scrolled', async ({
    office,
    server,
  }) => {
    await office.launch(server, 'venues');
    await office.page.getByRole('link', { name: 'Venue 3', exact: true }).hover();
    await office.page.mouse.wheel(0, 2000);
    await office.page.getByRole('link', { name: 'Venue 40', exact: true }).waitFor();

    await office.page.getByRole('searchbox').fill('venue 1');

    await expect(office.page.getByRole('link', { name: 'Venue 1', exact: true })).toBeInViewport();
  });

  test('clearing a search that had no matches brings the list back', async ({ office, server }) => {
    await office.launch(server, 'venues');
    await office.page.getByRole('searchbox').fill('zzz');
    await office.page.getByText('No venues match').waitFor();

    await office.page.getByRole('searchbox').clear();

    await expect(office.page.getByText('1–100 of 150')).toBeVisible();
  });
});
