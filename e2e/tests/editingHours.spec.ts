import type { Locator } from '@playwright/test';
import { createDailyHours } from '@rambla/dev/src/testing/contentFixtures';
import type { BackOffice } from '../support/BackOffice';
import { bookshop, cafe, expect, fetchVenue, test } from '../support/editingFixtures';

function getDay({ page }: BackOffice, name: string): Locator {
  return page.getByRole('group', { name });
}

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

test('a period without a closing time is refused', async ({ office, server }) => {
  await office.launch(server, `venues/${bookshop.id}`);

  await getDay(office, 'Friday').getByLabel('Closes').clear();
  await office.pressButton('Save');

  await expect(
    office.page.getByText('Enter each opening and closing time as HH:mm, such as 18:30.'),
  ).toBeVisible();
});

test('removing a period moves the focus to the day’s Add button', async ({ office, server }) => {
  await office.launch(server, `venues/${bookshop.id}`);
  const friday = getDay(office, 'Friday');

  await friday.getByRole('button', { name: 'Remove hours' }).press('Enter');

  await expect(friday.getByRole('button', { name: 'Add hours' })).toBeFocused();
});
