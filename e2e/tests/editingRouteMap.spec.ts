import { CITY_CENTER } from '@rambla/dev/src/testing/contentFixtures';
import { cafe, expect, fetchContent, test } from '../support/editingFixtures';
import { trail } from '../support/walkFixtures';

const RIVER_PIXEL = { x: 120, y: 640 };

test.use({ content: { trails: [trail] } });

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

test('"Move pin" moves the stop to the next click and adds none', async ({ office, server }) => {
  await office.launch(server, `trails/${trail.id}`);
  await office.expandWaypoint('stop 2');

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
