import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { Circle } from 'react-native-svg';
import Supercluster from 'supercluster';
import { CITY_CENTER, createVenue, moveNorth } from '@rambla/dev/src/testing/contentFixtures';
import { flushAsyncWork } from '../../../../test/renderApp';
import { getLastCameraMove, getMarker, pressMarker, renderMap } from '../../../../test/renderMap';
import { scrollListToEnd } from '../../../../test/scrollList';

const MONDAY_HOURS = [{ day: 1, opens: '09:00', closes: '17:00' }];

const venueA = createVenue({ openingHours: MONDAY_HOURS });
const cafe = createVenue({
  id: 'cafe',
  name: 'Café',
  category: 'food',
  ...moveNorth(CITY_CENTER, 300),
});

function createVenuesAtOnePoint(count) {
  return Array.from({ length: count }, (_, index) =>
    createVenue({
      id: `unit-${index}`,
      name: `Unit ${String(index).padStart(2, '0')}`,
      openingHours: index === 0 ? MONDAY_HOURS : [],
    }),
  );
}

function getMarkerImage(testID) {
  const { image, children } = getMarker(testID).props;
  return image ?? children.props.source;
}

beforeEach(() => {
  jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

describe('markers', () => {
  it('is green on Monday at 10:00', async () => {
    await renderMap([venueA]);

    expect(getMarkerImage('venue-marker-venue-a')).toMatch(/open-light\.png$/);
  });

  it('turns red at 17:00', async () => {
    const app = await renderMap([venueA]);

    await app.updatePhone({ clockInstant: '2027-01-11T17:00:00-03:00' });

    expect(getMarkerImage('venue-marker-venue-a')).toMatch(/closed-light\.png$/);
  });

  it('is grey without opening hours', async () => {
    await renderMap([cafe]);

    expect(getMarkerImage('venue-marker-cafe')).toMatch(/unknown-light\.png$/);
  });

  it('is not rendered again by a minute tick that changes no status', async () => {
    const app = await renderMap([venueA, cafe]);
    const renderMarker = jest.spyOn(Marker.prototype, 'render');

    await app.updatePhone({ clockInstant: '2027-01-11T10:01:00-03:00', position: null });

    expect(renderMarker).not.toHaveBeenCalled();
  });

  it('opens a card that leads to the venue', async () => {
    await renderMap([venueA]);

    await pressMarker('venue-marker-venue-a');
    fireEvent.press(
      within(screen.getByTestId('map-venue-card')).getByRole('button', { name: 'Details' }),
    );

    expect(await screen.findByRole('heading', { name: 'Venue A' })).toBeOnTheScreen();
  });

  it('is selected by a link to the venue', async () => {
    await renderMap([venueA, cafe], { path: 'map?venueId=cafe' });

    expect(screen.getByTestId('map-venue-card')).toHaveTextContent(/Café/);
  });
});

describe("Android's back button", () => {
  function pressBackButton() {
    const [, handleBackPress] = jest.mocked(BackHandler.addEventListener).mock.lastCall!;
    return act(async () => void handleBackPress({} as never));
  }

  beforeEach(() => {
    jest.spyOn(BackHandler, 'addEventListener');
  });

  it('closes the venue card and stays on the map', async () => {
    await renderMap([venueA]);
    await pressMarker('venue-marker-venue-a');

    await pressBackButton();

    expect(screen.queryByTestId('map-venue-card', { includeHiddenElements: true })).toBeNull();
    expect(screen.getByTestId('map-screen')).toBeOnTheScreen();
  });

  it('closes the location notice', async () => {
    await renderMap([venueA], { phone: { permission: 'denied' } });
    fireEvent.press(screen.getByRole('button', { name: 'Show my position' }));
    await screen.findByTestId('location-notice');

    await pressBackButton();

    expect(screen.queryByTestId('location-notice', { includeHiddenElements: true })).toBeNull();
  });
});

describe('clusters', () => {
  it('shows its count', async () => {
    await renderMap(createVenuesAtOnePoint(3));

    const cluster = screen.getByTestId('cluster-marker', { includeHiddenElements: true });
    expect(cluster).toHaveTextContent('3');
  });

  it('draws the open share as a ring', async () => {
    await renderMap(createVenuesAtOnePoint(4));

    const ring = getMarker('cluster-marker').findAllByType(Circle).at(-1);
    const [arcLength, circumference] = ring.props.strokeDasharray;
    expect(arcLength / circumference).toBeCloseTo(1 / 4);
  });

  it('lists all 32 venues at one coordinate', async () => {
    await renderMap(createVenuesAtOnePoint(32));

    await pressMarker('cluster-marker');

    scrollListToEnd('sheet-list', 32);

    expect(screen.getByText('32 places here')).toBeOnTheScreen();
    expect(await screen.findByText('Unit 31')).toBeOnTheScreen();
  });

  it('lists the venues of a building by name', async () => {
    await renderMap(createVenuesAtOnePoint(3).reverse());

    await pressMarker('cluster-marker');

    expect(screen.getByTestId('venue-list-sheet')).toHaveTextContent(/Unit 00.*Unit 01.*Unit 02/);
  });

  it('zooms in on venues that a higher zoom separates', async () => {
    await renderMap([venueA, createVenue({ id: 'near', ...moveNorth(CITY_CENTER, 40) })]);

    await pressMarker('cluster-marker');

    const { initialRegion } = screen.UNSAFE_getByType(MapView).props;
    expect(getLastCameraMove().longitudeDelta).toBeLessThan(initialRegion.longitudeDelta / 2);
  });

  it('is not rebuilt by a position fix', async () => {
    const app = await renderMap([venueA, cafe]);
    const loadIndex = jest.spyOn(Supercluster.prototype, 'load');
    const position = moveNorth(CITY_CENTER, 50);

    await app.updatePhone({ position });

    expect(getMarker('user-marker').props.coordinate.latitude).toBe(position.lat);
    expect(loadIndex).not.toHaveBeenCalled();
  });
});

describe('filters', () => {
  async function applyFilters(...names) {
    fireEvent.press(screen.getByRole('button', { name: 'Filters' }));
    for (const name of names) fireEvent.press(screen.getByRole('checkbox', { name }));
    fireEvent.press(screen.getByRole('button', { name: /^Show \d/ }));
    await flushAsyncWork();
  }

  function getVenueMarkerIds() {
    return screen.UNSAFE_queryAllByType(Marker).flatMap((marker) => marker.props.identifier ?? []);
  }

  it('keeps one category', async () => {
    await renderMap([venueA, cafe]);

    await applyFilters('Food and drink');

    expect(getVenueMarkerIds()).toEqual(['cafe']);
  });

  it('leaves unknown hours out of "Open now"', async () => {
    await renderMap([venueA, cafe]);

    await applyFilters('Open now');

    expect(getVenueMarkerIds()).toEqual(['venue-a']);
  });

  it('offers to clear the filters only once one is on', async () => {
    await renderMap([venueA]);
    fireEvent.press(screen.getByRole('button', { name: 'Filters' }));
    expect(screen.getByRole('button', { name: 'Clear filters' })).toBeDisabled();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Open now' }));

    expect(screen.getByRole('button', { name: 'Clear filters' })).toBeEnabled();
  });

  it('says when no venue passes every filter', async () => {
    await renderMap([venueA, cafe]);

    await applyFilters('Open now', 'Food and drink');

    expect(screen.getByText('No places match')).toBeOnTheScreen();
  });
});
