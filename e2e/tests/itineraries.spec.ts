import { createItinerary, createNumberedVenues } from '@rambla/dev/src/testing/itineraryFixtures';
import { expect, test } from '../support/fixtures';
import { openItinerary } from '../support/itineraryActions';

const venues = createNumberedVenues(31);
const threeStopItinerary = createItinerary({ venueIds: ['shop-1', 'shop-2', 'shop-3'] });

test.describe('itinerary limits', () => {
  test('saving an empty name shows an error', async ({ phone, page, apis }) => {
    await phone.launch({
      path: 'itineraries',
      api: await apis.startServer({ content: { venues } }),
    });
    await phone.pressButton('New itinerary');
    await phone.pressButton('Save');
    await expect(page.getByRole('alert')).toHaveText('Give your itinerary a name.');
  });

  test('adding a 31st venue is refused with a message', async ({ phone, page, apis }) => {
    await phone.launch({
      path: 'itineraries',
      api: await apis.startServer({ content: { venues } }),
    });
    await openItinerary(
      phone,
      createItinerary({ venueIds: venues.slice(0, 29).map(({ id }) => id) }),
    );
    await phone.pressButton('Add places');
    await page.getByRole('searchbox').fill('shop 3');
    await phone.pressButton('Add Shop 30');
    await phone.pressButton('Add Shop 31');

    await expect(page.getByRole('alert')).toContainText('An itinerary holds up to 30 places.');
    await phone.pressButton('Done · 30 of 30');
    await expect(page.getByTestId('itinerary-stop')).toHaveCount(30);
  });
});

test('an itinerary planned offline survives a restart', async ({ phone, page }) => {
  await phone.launch({ path: 'venues/shop-1', content: { venues } });
  await phone.pressButton('Add to itinerary');
  await phone.update({ isOnline: false });
  await phone.pressButton('New itinerary');
  await page.getByLabel('Name').fill('Sunday stroll');
  await phone.pressButton(/^Date/);
  await page.getByTestId('date-picker').fill('2027-01-17');
  await phone.pressButton('Done');
  await phone.pressButton('Save');
  await expect(page.getByTestId('toast')).toHaveText('Itinerary saved');

  await phone.restart('itineraries');
  await expect(page.getByTestId('itinerary-card')).toHaveAccessibleName(
    'Sunday stroll, Sun 17 Jan, 1 place',
  );
});

test('dragging a stop by its handle reorders the itinerary', async ({ phone, page }) => {
  await phone.launch({ path: 'itineraries', content: { venues } });
  await openItinerary(phone, threeStopItinerary);
  const handles = page.getByTestId('drag-handle');
  // react-native-sortables ignores touches until it positions its items, 100 ms after layout.
  await page.locator('[style*="position: absolute"] [data-testid="drag-handle"]').first().waitFor();
  await handles.first().hover();
  const targetBox = (await handles.nth(1).boundingBox())!;

  await page.mouse.down();
  await expect
    .poll(async () => (await phone.getState()).events)
    .toContainEqual({ type: 'haptic', value: 'selection' });
  await page.mouse.move(targetBox.x, targetBox.y + 30, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Move up: Shop 02' })).toBeDisabled();
});

test('Move down changes the order on screen', async ({ phone, page }) => {
  await phone.launch({ path: 'itineraries', content: { venues } });
  await openItinerary(phone, threeStopItinerary);
  const getTop = async (name: string) =>
    (await page.getByTestId('itinerary-stop').getByText(name, { exact: true }).boundingBox())!.y;
  await phone.pressButton('Move down: Shop 01');
  await expect
    .poll(async () => (await getTop('Shop 01')) - (await getTop('Shop 02')))
    .toBeGreaterThan(0);
});

test('"View on map" numbers the stops in their unsaved order', async ({ phone, page }) => {
  await phone.launch({ path: 'itineraries', content: { venues } });
  await openItinerary(phone, threeStopItinerary);
  await phone.pressButton('Move up: Shop 02');
  await phone.pressButton('View on map');
  await expect(page.getByTestId('route-pin-shop-2')).toHaveText('1');
});

test('leaving with unsaved changes asks first', async ({ phone, page }) => {
  await phone.launch({ path: 'itineraries', content: { venues } });
  await openItinerary(phone, threeStopItinerary);
  await page.getByLabel('Name').fill('Renamed');
  await phone.pressButton('Back');
  await phone.pressButton('Discard');
  await expect(page.getByTestId('itinerary-card')).toContainText('Day out');
});
