import { createOffer } from '@rambla/dev/src/testing/contentFixtures';
import type { BackOffice } from '../support/BackOffice';
import {
  bookshop,
  cafe,
  expect,
  fetchContent,
  launchWithContent,
  refreshPhone,
  test,
} from '../support/editingFixtures';

async function fillOffer(office: BackOffice, fields: Record<string, string> = {}) {
  await office.pickVenue('Venue', cafe.name);
  await office.fillFields({
    Title: 'Two for one',
    Terms: 'Any coffee.',
    'Last day': '2027-01-31',
    ...fields,
  });
}

test('a published offer shows in the app', async ({ office, server, phone }) => {
  await launchWithContent(phone, server);
  await office.launch(server, 'offers/new');

  await fillOffer(office);
  await office.save('Publish');
  await refreshPhone(phone, 'offers');

  await expect(phone.page.getByTestId('offer-card')).toHaveText(
    /Two for one.*Café Norte.*Until 31 January/,
  );
});

test('dates are in city time although the browser is in Tokyo', async ({ office, server }) => {
  await office.launch(server, 'offers/new');

  await fillOffer(office, { 'First day': '2027-01-20', 'From (optional)': '18:30' });
  await office.save('Publish');

  expect((await fetchContent(server)).offers).toMatchObject([
    { startsAt: '2027-01-20T21:30:00.000Z', endsAt: '2027-02-01T03:00:00.000Z' },
  ]);
});

test('the preview follows the form while a date is typed digit by digit', async ({
  office,
  server,
}) => {
  await office.launch(server, 'offers/new');
  await fillOffer(office, { 'Last day': '' });

  await office.getField('Last day').pressSequentially('02022027');

  await expect(office.page.getByRole('region', { name: 'Preview' })).toHaveText(
    /Two for one.*Café Norte.*Hours unknown.*Any coffee.*Until 2 February/,
  );
});

test('an offer that ends before it starts is refused beside the date', async ({
  office,
  server,
}) => {
  await office.launch(server, 'offers/new');

  await fillOffer(office, { 'Last day': '2027-01-10' });
  await office.pressButton('Publish');

  await expect(office.getField('Last day')).toHaveAccessibleDescription(
    'The offer must end after it starts.',
  );
});

test('text that is not a time is refused beside the field', async ({ office, server }) => {
  await office.launch(server, 'offers/new');

  await fillOffer(office, { 'Until (optional)': '25:00' });
  await office.pressButton('Publish');

  await expect(office.getField('Until (optional)')).toHaveAccessibleDescription(/Use HH:mm/);
});

test('Enter in the venue search picks the first match', async ({ office, server }) => {
  await office.launch(server, 'offers/new');
  const search = office.page.getByRole('combobox', { name: 'Venue' });
  for (const { name } of [bookshop, cafe]) {
    await search.fill(name);
    await expect(office.page.getByRole('option')).toHaveText([new RegExp(name)]);
  }

  await search.press('Enter');

  await expect(office.page.getByRole('region', { name: 'Preview' })).toContainText(cafe.name);
});

test('Enter in a field saves a draft without publishing it', async ({ office, server }) => {
  await office.launch(server, 'offers/new');
  await fillOffer(office);

  await office.getField('Title').press('Enter');
  await office.page.getByText('All changes saved').waitFor();

  expect((await fetchContent(server)).offers).toEqual([]);
});

test('an offer added from a venue’s page is listed on that page', async ({ office, server }) => {
  await office.launch(server, `venues/${cafe.id}`);
  await office.page.getByRole('link', { name: 'Add offer' }).click();
  await office.fillFields({ Title: 'Two for one', Terms: 'Any coffee.', 'Last day': '2027-01-31' });
  await office.save('Publish');

  await office.page.getByRole('link', { name: 'Back to the venue' }).click();

  await expect(office.page.getByRole('region', { name: 'Offers' })).toContainText(
    'Two for oneLive',
  );
});

test.describe('with a published offer', () => {
  const offer = createOffer({ venueId: bookshop.id });
  test.use({ content: { offers: [offer] } });

  test('unpublishing removes it from the app', async ({ office, server, phone }) => {
    await launchWithContent(phone, server);
    await office.launch(server, `offers/${offer.id}`);

    await office.save('Unpublish');
    await refreshPhone(phone, 'offers');

    await expect(phone.page.getByText('No offers right now')).toBeVisible();
  });
});
