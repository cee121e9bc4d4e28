import { readFile } from 'node:fs/promises';
import { createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { writeRecord } from '@rambla/server/src/modules/content/writeContent';
import { BackOffice } from '../support/BackOffice';
import { DESKTOP_VIEWPORT } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { chooseCsv, createVenueLine, VENUE_HEADINGS } from '../support/importFile';

test.use({ viewport: DESKTOP_VIEWPORT });

const content = { venues: [createVenue()] };

test('a spreadsheet of 2,000 venues reaches the app', async ({ page, apis, secondPhone }) => {
  const server = await apis.startServer({ content: {} });
  const backOffice = new BackOffice(page);
  const lines = Array.from({ length: 2000 }, (_, index) =>
    createVenueLine(`Tienda ${index}`, index),
  );
  await backOffice.launch(server, 'import');

  await chooseCsv(page, [VENUE_HEADINGS, ...lines]);
  await backOffice.pressButton('Import 2,000 venues');
  await expect(page.getByRole('alert')).toContainText('2,000 venues added');

  await secondPhone.launch({ api: server });
  await secondPhone.page.getByRole('searchbox').fill('Tienda 1999');
  await expect(secondPhone.page.getByRole('button', { name: /Tienda 1999.*Open/ })).toBeVisible();
});

test('a refused row shows its row and column, and blocks the import', async ({ page, apis }) => {
  await new BackOffice(page).launch(await apis.startServer({ content }), 'import');
  const badLine = createVenueLine('Bad', 2).replace('9am–5pm', '9-5');

  await chooseCsv(page, [VENUE_HEADINGS, createVenueLine('Good', 1), badLine]);

  await expect(page.getByRole('row', { name: /^3 Bad Opening hours: “9-5”/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Import/ })).toHaveCount(0);
});

test('an unreadable file gets a message that names the cause', async ({ page, apis }) => {
  await new BackOffice(page).launch(await apis.startServer({ content }), 'import');

  await chooseCsv(page, ['Shopping list', 'Milk']);

  await expect(page.getByRole('alert')).toContainText('No row of column headings');
});

test('an edit made after the preview brings up a new preview', async ({ page, apis }) => {
  const server = await apis.startServer({ content });
  const backOffice = new BackOffice(page);
  await backOffice.launch(server, 'import');
  await chooseCsv(page, ['ID,Phone', 'venue-a,2900 1111']);
  await page.getByText('2900 1111').waitFor();

  const data = createVenue({ phone: '2900 2222' });
  const change = { action: 'save', kind: 'venues', id: data.id, baseRevision: 1, data } as const;
  await writeRecord(server.database.pool, 'ben@example.com', change);
  await backOffice.pressButton('Import 1 venue');

  await expect(page.getByText('Check the new preview.')).toBeVisible();
  await expect(page.getByRole('deletion')).toHaveText('2900 2222');
});

test('an exported workbook has nothing to import', async ({ page, apis }) => {
  await new BackOffice(page).launch(await apis.startServer({ content }), 'import');
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('region', { name: 'Export' }).getByRole('link', { name: 'Excel' }).click();
  const download = await downloadPromise;

  await page.getByTestId('import-file-input').setInputFiles({
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await readFile(await download.path()),
  });

  await expect(page.getByText('Nothing to import')).toBeVisible();
});
