import { TEST_EDITOR } from '@rambla/dev/src/testLogins';
import type { DevApi } from '../support/apiPool';
import { bookshop, COLLEAGUE, expect, fetchContent, test } from '../support/editingFixtures';

const venuePath = `venues/${bookshop.id}`;

async function fetchBookshop(server: DevApi) {
  return (await fetchContent(server)).venues.find(({ id }) => id === bookshop.id);
}

test.beforeEach(async ({ office, server }) => {
  await office.launch(server, venuePath);
  await office.fillFields({ Name: 'My name', 'Number (optional)': '7' });
});

test.describe('after a colleague saved the same venue', () => {
  test.beforeEach(async ({ office, secondOffice, server }) => {
    await secondOffice.launch(server, venuePath, COLLEAGUE);
    await secondOffice.fillFields({ Name: 'Their name', 'Postcode (optional)': '11000' });
    await secondOffice.save();
    await office.pressButton('Save');
  });

  test('saving shows who changed what', async ({ office }) => {
    await expect(office.page.getByRole('dialog')).toHaveText(
      /colleague@example.com saved.*Name.*My name.*Their name.*Postcode.*11000/,
    );
  });

  test('combining keeps both editors’ work, and the app shows it', async ({
    office,
    server,
    phone,
  }) => {
    await office.pressButton('Combine changes');
    await office.save();
    await phone.launch({ api: server, path: venuePath });

    await expect(phone.page.getByRole('heading', { name: 'My name' }).first()).toBeVisible();
    await expect(phone.page.getByText('11000')).toBeVisible();
  });

  test('"Use theirs" gives up only that field', async ({ office, server }) => {
    await office.page.getByRole('radio', { name: 'Use theirs' }).check();
    await office.pressButton('Combine changes');
    await office.save();

    expect(await fetchBookshop(server)).toMatchObject({ name: 'Their name', buildingNumber: '7' });
  });

  test('combined changes count as unsaved', async ({ office }) => {
    await office.pressButton('Combine changes');

    await expect(office.page.getByText('Unsaved changes')).toBeVisible();
  });
});

test('an edit to a venue that a colleague deleted can restore it', async ({
  office,
  secondOffice,
  server,
}) => {
  await secondOffice.launch(server, venuePath, COLLEAGUE);
  await secondOffice.deleteRecord();

  await office.pressButton('Save');
  await office.pressButton('Restore it');
  await office.save();

  expect(await fetchBookshop(server)).toMatchObject({ name: 'My name' });
});

for (const linkName of ['Offers', 'Sign out']) {
  test(`"${linkName}" asks before it discards typing`, async ({ office }) => {
    await office.page.getByRole('link', { name: linkName }).click();
    await office.pressButton('Keep editing');

    await expect(office.getField('Name')).toHaveValue('My name');
  });
}

test('closing the tab asks before it discards typing', async ({ office }) => {
  await office.getField('Name').click();
  const dialog = office.page.waitForEvent('dialog');

  await office.page.close({ runBeforeUnload: true });

  expect((await dialog).type()).toBe('beforeunload');
  await (await dialog).accept();
});

test('a double click on Save does not conflict with itself', async ({ office }) => {
  const revisions: number[] = [];
  office.page.on('request', (request) => {
    if (request.method() === 'PUT') revisions.push(request.postDataJSON().baseRevision);
  });

  await office.page.getByRole('button', { name: 'Save' }).dblclick();
  await office.page.getByText('All changes saved').waitFor();

  expect(revisions).toEqual([...new Set(revisions)]);
});

test('an edit survives an expired session', async ({ office, server }) => {
  await server.pool!.query('DELETE FROM editor_sessions');

  await office.pressButton('Save');
  await office.fillFields({ Password: TEST_EDITOR.password });
  await office.pressButton('Sign in');
  await office.save();

  expect(await fetchBookshop(server)).toMatchObject({ name: 'My name' });
});

test('an edit survives a lost connection', async ({ office, server }) => {
  await office.page.context().setOffline(true);
  await office.pressButton('Save');
  await office.page.getByText('Not saved. We can’t reach the server').waitFor();

  await office.page.context().setOffline(false);
  await office.save();

  expect(await fetchBookshop(server)).toMatchObject({ name: 'My name' });
});

test('text typed while a save is in flight stays, as unsaved', async ({ office }) => {
  await office.page.route(`**/api/${venuePath}`, async (route) => {
    await office.fillFields({ 'Postcode (optional)': '11200' });
    await route.continue();
  });

  await office.pressButton('Save');
  await office.page.getByRole('heading', { name: 'My name' }).waitFor();

  await expect(office.getField('Postcode (optional)')).toHaveValue('11200');
  await expect(office.page.getByText('Unsaved changes')).toBeVisible();
});
