import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { createItinerary } from '@rambla/dev/src/testing/itineraryFixtures';
import { pressButton, renderItineraries } from '../../../../test/renderItineraries';

it('invites the user to plan a day when there is no itinerary', async () => {
  await renderItineraries('itineraries');
  expect(screen.getByText('Plan a day out')).toBeOnTheScreen();
});

it('summarises the stops and the walk', async () => {
  await renderItineraries('itineraries', [createItinerary({ venueIds: ['shop-1', 'shop-3'] })]);
  expect(screen.getByText('2 places · 4 min walk · 320 m')).toBeOnTheScreen();
});

it.each([
  ['2027-01-11', 'Today'],
  ['2027-01-17', 'Sun 17 Jan'],
  ['2028-01-17', 'Mon 17 Jan 2028'],
])('labels the date %s as "%s"', async (date, expectedLabel) => {
  await renderItineraries('itineraries', [createItinerary({ date })]);
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it("lists today's itinerary above a newer one without a date", async () => {
  await renderItineraries('itineraries', [
    createItinerary({ name: 'Museums', date: '2027-01-11', createdAt: '2027-01-01T12:00:00Z' }),
    createItinerary({ id: randomUUID(), name: 'Parks', createdAt: '2027-01-02T12:00:00Z' }),
  ]);
  expect(screen.getAllByTestId('itinerary-card')[0]).toHaveTextContent(/Museums/);
});

it('shows a new itinerary on return from the editor', async () => {
  await renderItineraries('itineraries');
  await pressButton('New itinerary');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sunday stroll');
  await pressButton('Save');
  expect(screen.getByTestId('itinerary-card')).toHaveTextContent(/Sunday stroll/);
});
