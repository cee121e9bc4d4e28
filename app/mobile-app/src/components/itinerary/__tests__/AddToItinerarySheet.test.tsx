import { randomUUID } from 'node:crypto';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { createItinerary, createNumberedVenues } from '@rambla/dev/src/testing/itineraryFixtures';
import { createInMemoryRecordStorage } from '@rambla/dev/src/testing/createInMemoryRecordStorage';
import { renderApp } from '../../../../test/renderApp';
import { pressButton, renderItineraries } from '../../../../test/renderItineraries';
import { scrollListToEnd } from '../../../../test/scrollList';

async function openSheet(venueIds: string[]) {
  const app = await renderItineraries('venues/shop-2', [createItinerary({ venueIds })]);
  await pressButton('Add to itinerary');
  return app;
}

it('appends the venue to the chosen itinerary', async () => {
  const app = await openSheet(['shop-1']);
  await pressButton(/^Day out/);
  expect(app.getAccount().itineraries[0]?.venueIds).toEqual(['shop-1', 'shop-2']);
});

it('refuses a venue that the itinerary already has', async () => {
  await openSheet(['shop-2']);
  await pressButton('Day out, Already added');
  expect(screen.getByText('This place is already in that itinerary.')).toBeOnTheScreen();
});

it('refuses a 31st venue', async () => {
  await openSheet(
    createNumberedVenues(32)
      .slice(2)
      .map((venue) => venue.id),
  );
  await pressButton(/^Day out/);
  expect(screen.getByText(/holds up to 30 places/)).toBeOnTheScreen();
});

it('reports a failed write inside the sheet', async () => {
  const app = await openSheet([]);
  jest.spyOn(app.services.userStorage, 'applyOperations').mockRejectedValue(new Error('disk full'));
  await pressButton(/^Day out/);
  expect(screen.getByTestId('add-to-itinerary-sheet')).toHaveTextContent(/couldn’t save/);
});

it('offers no new itinerary while the saved ones cannot be read', async () => {
  const userStorage = createInMemoryRecordStorage();
  jest.spyOn(userStorage, 'readCollection').mockRejectedValue(new Error('IOERR'));
  const content = { venues: createNumberedVenues(2) };
  await renderApp({ path: 'venues/shop-2', content, services: { userStorage } });

  await pressButton('Add to itinerary');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New itinerary' })).toBeNull();
});

it('starts a new itinerary with the venue', async () => {
  await openSheet([]);
  await pressButton('New itinerary');
  expect(screen.getByTestId('itinerary-stop-name')).toHaveTextContent('Shop 02');
});

describe('with 31 itineraries', () => {
  async function openLongSheet() {
    const itineraries = Array.from({ length: 30 }, () => createItinerary({ id: randomUUID() }));
    await renderItineraries('venues/shop-2', [
      ...itineraries.map((itinerary) => ({ ...itinerary, date: '2027-02-01' })),
      createItinerary({ name: 'Last day', date: '2027-03-01' }),
    ]);
    await pressButton('Add to itinerary');
  }

  it('mounts only the first rows', async () => {
    await openLongSheet();
    expect(within(screen.getByTestId('sheet-list')).queryByText('Last day')).toBeNull();
  });

  it('appends the venue to the last one', async () => {
    await openLongSheet();
    scrollListToEnd('sheet-list', 31);
    fireEvent.press(await within(screen.getByTestId('sheet-list')).findByText('Last day'));
    expect(await screen.findByText(/Added to.*Last day/)).toBeOnTheScreen();
  });
});
