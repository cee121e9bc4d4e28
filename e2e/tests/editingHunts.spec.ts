import {
  bookshop,
  cafe,
  expect,
  fetchContent,
  launchWithContent,
  refreshPhone,
  test,
} from '../support/editingFixtures';
import { hunt } from '../support/walkFixtures';

test.use({ content: { hunts: [hunt] } });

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

test('a refused save opens the first clue that needs attention', async ({ office, server }) => {
  await office.launch(server, `hunts/${hunt.id}`);
  await office.expandWaypoint('clue 2');
  await office.fillFields({ Hint: '' });
  await office.expandWaypoint('clue 1');

  await office.pressButton('Publish changes');

  await expect(office.getField('Hint')).toHaveAccessibleDescription('Fill this in.');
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
    await office.expandWaypoint(`clue ${number}`);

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
  await office.expandWaypoint('clue 1');

  await office.pressButton('Remove answer 1');
  await office.save('Publish changes');

  expect((await fetchContent(server)).hunts[0]?.steps[0]).toMatchObject({
    choices: ['Two A', 'Three A', 'Four A'],
    correctIndex: 1,
  });
});
