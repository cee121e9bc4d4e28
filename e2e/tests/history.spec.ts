import { createOffer, createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { TEST_EDITOR } from '@rambla/dev/src/testLogins';
import { BackOffice } from '../support/BackOffice';
import { DESKTOP_VIEWPORT } from '../support/browser';
import { expect, test } from '../support/fixtures';

test.use({ viewport: DESKTOP_VIEWPORT });

const content = { venues: [createVenue()] };

test('an edit is listed with its editor and values', async ({ page, apis }) => {
  const backOffice = new BackOffice(page);
  await backOffice.launch(await apis.startServer({ content }), 'venues/venue-a');
  await backOffice.fillFields({ Name: 'Venue B' });
  await backOffice.save();

  await backOffice.open('history');

  const item = page.getByRole('listitem').filter({ hasText: 'Changed' });
  await expect(item).toContainText(TEST_EDITOR.email);
  await expect(item.getByRole('definition')).toHaveText(/Venue A.*Venue B/);
});

test('a restored venue is back in the app', async ({ page, apis, secondPhone }) => {
  const server = await apis.startServer({ content });
  const backOffice = new BackOffice(page);
  await backOffice.launch(server, 'venues/venue-a');
  await backOffice.deleteRecord();

  await backOffice.open('history');
  await backOffice.pressButton('Restore Venue A');
  await page.getByText('“Venue A” is restored.').waitFor();

  await secondPhone.launch({ api: server, path: 'venues/venue-a' });
  await expect(secondPhone.page.getByRole('heading', { name: 'Venue A' })).toBeVisible();
});

test('a large change shows its other entries on request', async ({ page, apis }) => {
  const venues = [1, 2, 3, 4, 5].map((id) => createVenue({ id: `v${id}`, name: `Venue ${id}` }));
  const backOffice = new BackOffice(page);
  await backOffice.launch(await apis.startServer({ content: { venues } }), 'history');

  await backOffice.pressButton('Show more (2)');

  await expect(page.getByRole('link', { name: /^Venue \d$/ })).toHaveCount(5);
});

test("a venue's History link lists only that venue", async ({ page, apis }) => {
  const venues = [1, 2].map((id) => createVenue({ id: `v${id}`, name: `Venue ${id}` }));
  await new BackOffice(page).launch(await apis.startServer({ content: { venues } }), 'venues/v2');

  await page.getByRole('main').getByRole('link', { name: 'History' }).click();

  await expect(page.getByRole('link', { name: /^Venue \d$/ })).toHaveText(['Venue 2']);
});

test('filters survive opening a record and going back', async ({ page, apis }) => {
  await new BackOffice(page).launch(await apis.startServer({ content }), 'history');
  await page.getByRole('searchbox').fill('venue a');
  await page.getByRole('link', { name: 'Venue A' }).click();
  await page.getByRole('heading', { name: 'Venue A' }).waitFor();

  await page.goBack();

  await expect(page.getByRole('searchbox')).toHaveValue('venue a');
});

test('an offer’s last day is listed as it was entered', async ({ page, apis }) => {
  const offer = createOffer();
  const backOffice = new BackOffice(page);
  await backOffice.launch(
    await apis.startServer({ content: { ...content, offers: [offer] } }),
    `offers/${offer.id}`,
  );
  await backOffice.fillFields({ 'Last day': '2027-03-31' });
  await backOffice.save('Publish changes');

  await backOffice.open('history');

  await expect(page.getByRole('insertion')).toHaveText('31 Mar 2027');
});
