import { fireEvent, screen } from '@testing-library/react-native';
import {
  CITY_CENTER,
  createDailyHours,
  createOffer,
  createVenue,
  moveNorth,
} from '@rambla/dev/src/testing/contentFixtures';
import { flushAsyncWork } from '../../../../test/renderApp';

export const content = {
  venues: [
    createVenue({
      id: 'cafe',
      name: 'Café Brasilero',
      category: 'food',
      subcategory: 'cafe',
      openingHours: createDailyHours('09:00', '17:00'),
      ...moveNorth(CITY_CENTER, 200),
    }),
    createVenue({
      id: 'pharmacy',
      name: 'San Roque',
      subcategory: 'pharmacy',
      street: 'Colonia',
      district: 'Centro',
      openingHours: createDailyHours('00:00', '00:00'),
    }),
    createVenue({
      id: 'bar',
      name: 'Bar Fun Fun',
      openingHours: createDailyHours('20:00', '02:00'),
    }),
    createVenue({ id: 'books', name: 'Puro Verso' }),
  ],
  offers: [createOffer({ venueId: 'pharmacy' })],
};

export async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByTestId('search-input'), query);
  await flushAsyncWork();
}

export async function pressControl(element: Parameters<typeof fireEvent.press>[0]) {
  fireEvent.press(element);
  await flushAsyncWork();
}

export function toggleChip(name: string) {
  return pressControl(screen.getByRole('checkbox', { name }));
}

/** The first part of each label, which is the name. */
export function getListedNames(testId = 'venue-row') {
  return screen.queryAllByTestId(testId).map((row) => row.props.accessibilityLabel.split(',')[0]);
}
