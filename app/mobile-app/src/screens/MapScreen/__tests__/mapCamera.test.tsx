import { act, fireEvent, screen } from '@testing-library/react-native';
import MapView, { UrlTile } from 'react-native-maps';
import { CITY_CENTER, createVenue, moveNorth } from '@rambla/dev/src/testing/contentFixtures';
import { createTestServices } from '../../../../test/createTestServices';
import { finishMapLoading, flushAsyncWork, renderApp } from '../../../../test/renderApp';
import { getLastCameraMove, getMarker, pressMarker, renderMap } from '../../../../test/renderMap';

const venueA = createVenue();

beforeEach(() => {
  jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

describe('location', () => {
  it('centres on the city when permission is denied', async () => {
    await renderMap([venueA], {
      phone: { permission: 'denied', position: moveNorth(CITY_CENTER, 1500) },
    });

    expect(screen.UNSAFE_getByType(MapView).props.initialRegion.latitude).toBeCloseTo(
      CITY_CENTER.lat,
      3,
    );
  });

  it('does not prompt when the map opens', async () => {
    const app = await renderMap([venueA], { phone: { permission: 'undetermined' } });

    expect(app.simulator.getState().events).toEqual([]);
  });

  it('moves to the user once the locate button gets permission', async () => {
    const position = moveNorth(CITY_CENTER, 1500);
    await renderMap([venueA], { phone: { permission: 'undetermined', position } });

    fireEvent.press(screen.getByRole('button', { name: 'Show my position' }));
    await flushAsyncWork();

    expect(getLastCameraMove().latitude).toBeCloseTo(position.lat, 3);
  });
});

describe('camera', () => {
  function measureVenueCard(height: number) {
    fireEvent(screen.getByTestId('map-venue-card'), 'layout', {
      nativeEvent: { layout: { height } },
    });
  }

  async function selectVenueAt(northMeters, cardHeight = 170) {
    await renderMap([createVenue(moveNorth(CITY_CENTER, northMeters))]);
    jest.mocked(MapView.prototype.animateToRegion).mockClear();
    await pressMarker('venue-marker-venue-a');
    measureVenueCard(cardHeight);
    return screen.UNSAFE_getByType(MapView).props.initialRegion;
  }

  it('pans to a marker that the venue card would cover', async () => {
    const initialRegion = await selectVenueAt(-900);

    expect(getLastCameraMove().latitude).toBeLessThan(initialRegion.latitude);
  });

  it('does not move for a marker above the venue card', async () => {
    await selectVenueAt(100);

    expect(getLastCameraMove()).toBeUndefined();
  });

  it('pans to the same marker if the venue card is tall', async () => {
    const initialRegion = await selectVenueAt(100, 900);

    expect(getLastCameraMove().latitude).toBeLessThan(initialRegion.latitude);
  });

  it("does not move when an open card's height changes", async () => {
    await selectVenueAt(100);

    measureVenueCard(900);

    expect(getLastCameraMove()).toBeUndefined();
  });

  it('returns to the city after a drag out of it', async () => {
    const app = await renderMap([venueA]);
    const { initialRegion, onRegionChangeComplete } = screen.UNSAFE_getByType(MapView).props;

    await act(async () => onRegionChangeComplete({ ...initialRegion, longitude: -57 }));

    expect(getLastCameraMove().longitude).toBe(app.services.city.bounds.west);
  });
});

describe('tiles', () => {
  it('reads them from the unpacked directory, without the network', async () => {
    await renderMap([venueA]);

    expect(screen.UNSAFE_getByType(UrlTile).props).toMatchObject({
      offlineMode: true,
      tileCachePath: 'file:///tiles/light',
    });
  });

  it('shows the map after Retry if unpacking failed', async () => {
    const prepareTiles = jest
      .fn()
      .mockRejectedValueOnce(new Error('ENOSPC'))
      .mockResolvedValue('file:///tiles');
    const map = { ...createTestServices().services.map, prepareTiles };
    await renderApp({ path: 'map', content: { venues: [venueA] }, services: { map } });

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
    await finishMapLoading();

    expect(getMarker('venue-marker-venue-a')).toBeDefined();
  });

  it('credits OpenStreetMap', async () => {
    await renderMap([venueA]);

    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });
});
