import { bookshop, expect, launchWithContent, test } from '../support/editingFixtures';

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
