import { screen } from '@testing-library/react-native';
import { createItinerary, createNumberedVenues } from '@rambla/dev/src/testing/itineraryFixtures';
import { pressButton, renderItineraries } from '../../../../test/renderItineraries';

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

it('starts a new itinerary with the venue', async () => {
  await openSheet([]);
  await pressButton('New itinerary');
  expect(screen.getByTestId('itinerary-stop-name')).toHaveTextContent('Shop 02');
});
