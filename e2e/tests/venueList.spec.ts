import { emulateBrowserFontScale } from '../screenshots/emulation';
import {
  bookshop,
  cafe,
  expect,
  launchWithContent,
  refreshPhone,
  test,
} from '../support/editingFixtures';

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

test('on a phone, a venue can be closed for today without scrolling sideways', async ({
  office,
  server,
}) => {
  await office.page.setViewportSize({ width: 320, height: 640 });

  await office.launch(server, 'venues');

  await expect(
    office.page.getByRole('button', { name: `change today’s status of ${cafe.name}` }),
  ).toBeInViewport({ ratio: 1 });
});

test('rows grow with the browser’s text size', async ({ office, server }) => {
  await emulateBrowserFontScale(office.page, 2);

  await office.launch(server, 'venues');

  await expect(office.page.getByRole('row', { name: cafe.name })).toHaveCSS('height', '112px');
});

test('Enter on a row opens its venue', async ({ office, server }) => {
  await office.launch(server, 'venues');
  await office.page.getByRole('columnheader', { name: 'Address' }).focus();

  await office.page.keyboard.press('ArrowDown');
  await office.page.keyboard.press('Enter');

  await expect(office.page.getByRole('heading', { level: 1 })).toHaveText(cafe.name);
});
