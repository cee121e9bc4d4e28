import { CITY_CENTER, moveNorth } from '@rambla/dev/src/testing/contentFixtures';
import type { Hunt, Trail } from '@rambla/core';
import type { BackOffice } from '../support/BackOffice';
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

const RIVER_PIXEL = { x: 120, y: 640 };

const trail: Trail = {
  id: 'trail-a',
  title: 'Trail A',
  theme: 'art',
  description: '',
  lengthMeters: 0,
  stops: ['A', 'B', 'C'].map((letter, index) => ({
    id: `stop-${letter}`,
    order: index + 1,
    name: `Stop ${letter}`,
    text: `Story ${letter}`,
    ...moveNorth(CITY_CENTER, index * 100),
    ...(index === 0 && { venueId: bookshop.id }),
  })),
};

const hunt: Hunt = {
  id: 'hunt-a',
  title: 'Hunt A',
  steps: ['A', 'B'].map((letter, index) => ({
    id: `step-${letter}`,
    order: index + 1,
    clue: `Clue ${letter}`,
    hint: 'A hint',
    targetLat: moveNorth(CITY_CENTER, index * 100).lat,
    targetLng: CITY_CENTER.lng,
    question: 'A question?',
    choices: ['One', 'Two', 'Three', 'Four'].map((choice) => `${choice} ${letter}`),
    correctIndex: 2,
  })),
};

test.use({ content: { trails: [trail], hunts: [hunt] } });

async function expandCard({ page }: BackOffice, name: string) {
  await page.getByRole('listitem', { name }).getByRole('button', { expanded: false }).click();
}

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

test('a hunt built in the back office can be won in the app', async ({ office, server, phone }) => {
  await launchWithContent(phone, server);
  await office.launch(server, 'hunts/new');

  await office.fillFields({ Title: 'Book hunt' });
  await office.pickVenue('Add a clue at a venue', bookshop.name);
  await office.pressButton('Add answer');
  await office.fillFields({
    Clue: 'Where stories sleep.',
    Hint: 'On the square.',
    Question: 'What colour is the door?',
    'Answer 1': 'Red',
    'Answer 2': 'Blue',
    'Answer 3': 'Green',
  });
  await office.getField('Answer 3 is correct').check();
  await office.save('Publish');
  const { id } = (await fetchContent(server)).hunts.find(({ title }) => title === 'Book hunt')!;
  await refreshPhone(phone, `hunts/${id}`);
  await phone.pressButton('I’m here');
  await phone.pressButton(/Green/);

  await expect(phone.page.getByText('Treasure found!')).toBeVisible();
});

test('an incomplete hunt is kept as a draft', async ({ office, server }) => {
  await office.launch(server, 'hunts/new');
  await office.fillFields({ Title: 'Half done' });
  await office.pickVenue('Add a clue at a venue', cafe.name);
  await office.fillFields({ Clue: 'Only a clue' });

  await office.save('Save draft');
  await office.page.reload();

  await expect(office.page.getByRole('listitem', { name: 'clue 1' })).toContainText('Only a clue');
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

test('a target in the river gets a warning', async ({ office, server }) => {
  await office.launch(server, 'hunts/new');

  await office.clickMap(RIVER_PIXEL);

  await expect(office.page.getByRole('listitem', { name: 'clue 1' })).toContainText(
    'must get within 25 m',
  );
});

test('a failed route check is reported, and Retry repeats it', async ({ office, server }) => {
  await office.launch(server, 'hunts/new');
  await office.page.route('**/api/walks', (route) => route.abort());
  await office.pickVenue('Add a clue at a venue', cafe.name);
  await office.clickMap(RIVER_PIXEL);
  await office.page.getByText('We couldn’t work out the route').waitFor();

  await office.page.unroute('**/api/walks');
  await office.pressButton('Retry');

  await expect(office.page.getByText(/on foot$/)).toBeVisible();
});

test('a refused save opens the first clue that needs attention', async ({ office, server }) => {
  await office.launch(server, `hunts/${hunt.id}`);
  await expandCard(office, 'clue 2');
  await office.fillFields({ Hint: '' });
  await expandCard(office, 'clue 1');

  await office.pressButton('Publish changes');

  await expect(office.getField('Hint')).toHaveAccessibleDescription('Fill this in.');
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
  await expandCard(office, 'stop 3');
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

test('"Move pin" moves the stop to the next click and adds none', async ({ office, server }) => {
  await office.launch(server, `trails/${trail.id}`);
  await expandCard(office, 'stop 2');

  await office.pressButton('Move pin');
  await office.clickMap({ x: 400, y: 300 });
  await office.save('Publish changes');

  const { stops } = (await fetchContent(server)).trails[0]!;
  expect(stops.map(({ lng }) => lng > CITY_CENTER.lng)).toEqual([false, true, false]);
});

test('dragging a pin moves its stop', async ({ office, server }) => {
  await office.launch(server, `trails/${trail.id}`);
  const pin = office.page.getByRole('application').getByText('2', { exact: true });

  await pin.hover();
  const { x, y } = (await pin.boundingBox())!;
  await office.page.mouse.down();
  await office.page.mouse.move(x + 100, y, { steps: 5 });
  await office.page.mouse.up();
  await office.page.getByText('Unsaved changes').waitFor();
  await office.save('Publish changes');

  const { stops } = (await fetchContent(server)).trails[0]!;
  expect(stops.map(({ lng }) => lng > CITY_CENTER.lng)).toEqual([false, true, false]);
});

test('a double click on the map adds one stop', async ({ office, server }) => {
  await office.launch(server, 'trails/new');

  await office.page.getByRole('application').dblclick();

  await expect(office.page.getByRole('listitem', { name: /^stop \d/ })).toHaveCount(1);
});

test('Enter on the map adds a stop', async ({ office, server }) => {
  await office.launch(server, 'trails/new');

  await office.page.getByRole('application').press('Enter');

  await expect(office.page.getByRole('listitem', { name: 'stop 1' })).toBeVisible();
});

for (const [number, remainingIndex] of [
  [1, 1],
  [2, 0],
] as const) {
  test(`removing the open clue ${number} leaves the other as it was`, async ({
    office,
    server,
  }) => {
    await office.launch(server, `hunts/${hunt.id}`);
    await expandCard(office, `clue ${number}`);

    await office.pressButton('Remove clue');
    await office.pressButton('Remove');
    await office.save('Publish changes');

    expect((await fetchContent(server)).hunts[0]?.steps).toEqual([
      { ...hunt.steps[remainingIndex], order: 1 },
    ]);
  });
}

test('the correct answer stays correct when an earlier answer is removed', async ({
  office,
  server,
}) => {
  await office.launch(server, `hunts/${hunt.id}`);
  await expandCard(office, 'clue 1');

  await office.pressButton('Remove answer 1');
  await office.save('Publish changes');

  expect((await fetchContent(server)).hunts[0]?.steps[0]).toMatchObject({
    choices: ['Two A', 'Three A', 'Four A'],
    correctIndex: 1,
  });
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
  await expandCard(office, 'stop 3');
  await office.fillFields({ Story: 'Mine' });
  await secondOffice.launch(server, `trails/${trail.id}`, COLLEAGUE);
  await expandCard(secondOffice, 'stop 1');
  await secondOffice.pressButton('Remove stop');
  await secondOffice.pressButton('Remove');
  await secondOffice.save('Publish changes');

  await office.pressButton('Publish changes');
  await office.pressButton('Combine changes');
  await office.save('Publish changes');

  const { stops } = (await fetchContent(server)).trails[0]!;
  expect(stops.map(({ text }) => text)).toEqual(['Story B', 'Mine']);
});
