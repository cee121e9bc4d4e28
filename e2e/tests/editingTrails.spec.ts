import {
  bookshop,
  cafe,
  COLLEAGUE,
  expect,
  fetchContent,
  launchWithContent,
  refreshPhone,
  test,
} from '../support/editingFixtures';
import { trail } from '../support/walkFixtures';

test.use({ content: { trails: [trail] } });

test('a trail built from a venue and a map point shows in the app with its length', async ({
  office,
  server,
  phone,
}) => {
  await launchWithContent(phone, server);
  await office.launch(server, 'trails/new');

  await office.fillFields({ Title: 'Coffee walk' });
  await office.pickVenue('Add a stop at a venue', cafe.name);
  await office.clickMap({ x: 330, y: 360 });
  await office.fillFields({ Name: 'The corner', Story: 'Look up.' });
  await office.save('Publish');
  const [length] = (await office.page.getByText(/on foot$/).innerText()).split(' · ');
  const { id } = (await fetchContent(server)).trails.find(({ title }) => title === 'Coffee walk')!;
  await refreshPhone(phone, `trails/${id}`);

  for (const text of [cafe.name, 'The corner', 'Look up.', length!]) {
    await expect(phone.page.getByText(text).last()).toBeVisible();
  }
});

test('publishing a trail without stops says what is missing until a stop is added', async ({
  office,
  server,
}) => {
  await office.launch(server, 'trails/new');
  await office.fillFields({ Title: 'Empty' });
  const message = office.page.getByText('Add at least one stop before you publish.');

  await office.pressButton('Publish');
  await expect(message).toBeVisible();
  await office.pickVenue('Add a stop at a venue', cafe.name);

  await expect(message).toBeHidden();
});

test('Enter in a venue search without a match publishes nothing', async ({ office, server }) => {
  await office.launch(server, `trails/${trail.id}`);
  await office.fillFields({ Title: 'Half done' });
  const search = office.page.getByRole('combobox', { name: 'Add a stop at a venue' });
  await search.fill('zzz');
  await office.page.getByText('No venues match').waitFor();

  await search.press('Enter');
  await office.pickVenue('Add a stop at a venue', cafe.name);

  expect((await fetchContent(server)).trails[0]?.title).toBe(trail.title);
});

test('a stop keeps its id and its typed text when it is reordered', async ({ office, server }) => {
  await office.launch(server, `trails/${trail.id}`);
  await office.expandWaypoint('stop 3');
  await office.fillFields({ Story: 'Rewritten' });

  await office.pressButton('Move stop 3 up');
  await office.pressButton('Move stop 2 up');
  await office.save('Publish changes');

  expect((await fetchContent(server)).trails[0]?.stops).toMatchObject([
    { id: 'stop-C', order: 1, name: 'Stop C', text: 'Rewritten' },
    { id: 'stop-A', order: 2, name: 'Stop A', text: 'Story A', venueId: bookshop.id },
    { id: 'stop-B', order: 3, name: 'Stop B', text: 'Story B' },
  ]);
});

test('a stop whose venue was deleted is flagged', async ({ office, server }) => {
  await office.launch(server, `venues/${bookshop.id}`);
  await office.deleteRecord();

  await office.open('trails?status=missingVenue');
  await office.page.getByRole('link', { name: trail.title }).click();

  await expect(office.page.getByRole('listitem', { name: 'stop 1' })).toContainText(
    'no longer listed',
  );
});

test('two editors’ changes to different stops are both kept', async ({
  office,
  secondOffice,
  server,
}) => {
  await office.launch(server, `trails/${trail.id}`);
  await office.expandWaypoint('stop 3');
  await office.fillFields({ Story: 'Mine' });
  await secondOffice.launch(server, `trails/${trail.id}`, COLLEAGUE);
  await secondOffice.expandWaypoint('stop 1');
  await secondOffice.pressButton('Remove stop');
  await secondOffice.pressButton('Remove');
  await secondOffice.save('Publish changes');

  await office.pressButton('Publish changes');
  await office.pressButton('Combine changes');
  await office.save('Publish changes');

  const { stops } = (await fetchContent(server)).trails[0]!;
  expect(stops.map(({ text }) => text)).toEqual(['Story B', 'Mine']);
});

test('a stop that is moved to the top with the keyboard keeps the focus', async ({
  office,
  server,
}) => {
  await office.launch(server, `trails/${trail.id}`);

  await office.page.getByRole('button', { name: 'Move stop 2 up' }).press('Enter');

  await expect(office.page.getByRole('button', { name: /^1 Stop B/ })).toBeFocused();
});
