import {
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  within,
} from '@testing-library/react-native';
import MapView from 'react-native-maps';
import {
  CITY_CENTER,
  createDailyHours,
  createVenue,
  moveNorth,
} from '@rambla/dev/src/testing/contentFixtures';
import { pressButton } from '../../../../test/pressButton';
import { renderMap } from '../../../../test/renderMap';

const bakery = createVenue({ id: 'bakery', name: 'Bakery', ...moveNorth(CITY_CENTER, 300) });
const cafe = createVenue({
  id: 'cafe',
  name: 'Café',
  category: 'food',
  openingHours: createDailyHours('09:00', '17:00'),
  ...moveNorth(CITY_CENTER, 100),
});

async function openList() {
  await pressButton(/Show as a list$/);
  return screen.getByTestId('venue-list-sheet');
}

beforeEach(() => {
  jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

describe('a screen reader', () => {
  it('skips the native map and its markers', async () => {
    await renderMap([bakery, cafe]);

    const marker = screen.getByTestId('venue-marker-cafe', { includeHiddenElements: true });
    expect(isHiddenFromAccessibility(marker)).toBe(true);
  });

  it('reaches the toolbar and the venue card', async () => {
    await renderMap([bakery, cafe], { path: 'map?venueId=cafe' });

    const buttons = within(screen.getByTestId('map-screen')).getAllByRole('button');

    expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual([
      '2 places, 1 open. Show as a list',
      'Filters',
      'Show my position',
      expect.stringMatching(/^Café/),
      'Directions',
      'Details',
      'Close',
    ]);
  });
});

describe("the list of the map's venues", () => {
  it('is sorted by distance from the user', async () => {
    await renderMap([bakery, cafe], { phone: { position: CITY_CENTER } });

    expect(await openList()).toHaveTextContent(/2 places, nearest first.*Café.*100.m.*Bakery/);
  });

  it('is sorted by name without a position', async () => {
    await renderMap([cafe, bakery], { phone: { permission: 'denied' } });

    expect(await openList()).toHaveTextContent(/2 places, A–Z.*Bakery.*Café/);
  });

  it('follows the filters', async () => {
    await renderMap([bakery, cafe]);
    await pressButton('Filters');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Food and drink' }));
    await pressButton('Show 1 place');

    const list = await openList();

    expect(list).toHaveTextContent(/Café/);
    expect(list).not.toHaveTextContent(/Bakery/);
  });

  it('leads to a venue', async () => {
    await renderMap([bakery, cafe]);
    await openList();

    await pressButton(/^Bakery/);

    expect(await screen.findByRole('heading', { name: 'Bakery' })).toBeOnTheScreen();
  });

  it('says when it is empty', async () => {
    await renderMap([]);

    expect(await openList()).toHaveTextContent(/No places match/);
  });
});
