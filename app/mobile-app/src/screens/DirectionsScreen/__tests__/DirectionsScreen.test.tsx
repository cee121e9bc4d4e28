import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import type { Coordinates, Venue } from '@rambla/core';
import {
  CITY_CENTER,
  createDailyHours,
  createVenue,
  moveNorth,
} from '@rambla/dev/src/testing/contentFixtures';
import { createNorthboundGraphAsset } from '@rambla/dev/src/testing/itineraryFixtures';
import { createTrail } from '@rambla/dev/src/testing/walkFixtures';
import type { PhoneSettings } from '@rambla/preview/src/simulator/simulator';
import { commonStrings } from '@/i18n/common.strings';
import { finishMapLoading, flushAsyncWork, renderApp } from '../../../../test/renderApp';

const GRAPH_ASSET = createNorthboundGraphAsset([
  { name: 'Florida', kind: 'street', lengthMeters: 400 },
  { name: 'Andes', kind: 'street', lengthMeters: 500 },
  { name: '', kind: 'steps', lengthMeters: 20 },
  { name: '', kind: 'path', lengthMeters: 200 },
]);
const DESTINATION = moveNorth(CITY_CENTER, 800);
const PATH = 'directions?venueId=venue-a';
const loadWalkingGraph = async () => GRAPH_ASSET;

/** A degree of longitude is 91.2 km long in the city. */
function moveEast({ lat, lng }: Coordinates, meters: number): Coordinates {
  return { lat, lng: lng + meters / 91_200 };
}

async function renderDirections(venue: Partial<Venue> = {}, phone: Partial<PhoneSettings> = {}) {
  const content = { venues: [createVenue({ ...DESTINATION, ...venue })] };
  const app = await renderApp({ path: PATH, content, phone, services: { loadWalkingGraph } });
  await screen.findByTestId('directions-screen');
  await flushAsyncWork();
  return app;
}

function getLineStarts() {
  return screen.UNSAFE_queryAllByType(Polyline).map((line) => line.props.coordinates[0]);
}

describe('with a route', () => {
  it('shows the time at 80 m a minute, and the distance', async () => {
    await renderDirections();
    expect(screen.getByTestId('walk-summary')).toHaveTextContent('10 min · 800 m');
  });

  it('shows the arrival time in city time', async () => {
    await renderDirections();
    expect(screen.getByText('Arrive at 10:10')).toBeOnTheScreen();
  });

  it('lists the steps with their street names', async () => {
    await renderDirections();
    expect(screen.getByTestId('route-panel')).toHaveTextContent(
      /Head north along Florida400 m.*Continue along Andes400 m.*Arrive at Venue A/,
    );
  });

  it('mounts only the first steps of a long route', async () => {
    const graphAsset = createNorthboundGraphAsset(
      Array.from({ length: 40 }, (_, index) => ({
        name: `Street ${index + 1}`,
        kind: 'street',
        lengthMeters: 50,
      })),
    );
    await renderApp({
      path: PATH,
      content: { venues: [createVenue(moveNorth(CITY_CENTER, 2000))] },
      services: { loadWalkingGraph: async () => graphAsset },
    });
    await flushAsyncWork();
    expect(screen.getByText('Continue along Street 3')).toBeOnTheScreen();
    expect(screen.queryByText('Continue along Street 39')).toBeNull();
  });

  it('says that a route includes steps', async () => {
    await renderDirections(moveNorth(CITY_CENTER, 1000));
    expect(screen.getByText('Includes steps')).toBeOnTheScreen();
  });

  it('dashes the leg from the walker to the street', async () => {
    const position = moveEast(CITY_CENTER, 20);
    await renderDirections({}, { position });
    await finishMapLoading();
    const firstLeg = screen
      .UNSAFE_getAllByType(Polyline)
      .find((line) => line.props.coordinates[0].longitude === position.lng);
    expect(firstLeg?.props.lineDashPattern).toEqual(expect.any(Array));
  });

  it('leads to a trail stop that is not a venue', async () => {
    await renderApp({
      path: 'directions?trailId=trail-a&stopId=stop-1',
      content: { trails: [createTrail()] },
      services: { loadWalkingGraph },
    });
    await flushAsyncWork();
    expect(screen.getByTestId('route-panel')).toHaveTextContent(/200 m.*Arrive at Stop 1/);
  });
});

describe('while walking', () => {
  it('counts down to the next turn', async () => {
    const app = await renderDirections();
    await app.updatePhone({ position: moveNorth(CITY_CENTER, 320) });
    expect(screen.getByTestId('next-turn')).toHaveTextContent(/In 80 mContinue along Andes/);
  });

  it('drops the steps that are behind the walker', async () => {
    const app = await renderDirections();
    await app.updatePhone({ position: moveNorth(CITY_CENTER, 450) });
    expect(within(screen.getByTestId('route-panel')).queryByText(/Florida/)).toBeNull();
  });

  it('keeps the route while the walker follows it', async () => {
    const app = await renderDirections();
    await finishMapLoading();
    const initialLineStarts = getLineStarts();
    await app.updatePhone({ position: moveEast(moveNorth(CITY_CENTER, 200), 15) });
    expect(getLineStarts()).toEqual(initialLineStarts);
  });

  it('routes again when the walker leaves the route', async () => {
    const app = await renderDirections();
    await app.updatePhone({ position: moveEast(moveNorth(CITY_CENTER, 200), 100) });
    expect(screen.getByTestId('walk-summary')).toHaveTextContent(/700 m/);
  });

  it('keeps the screen awake until the arrival', async () => {
    const app = await renderDirections();
    expect(app.simulator.getState().keepAwakeCount).toBe(1);
    await app.updatePhone({ position: DESTINATION });
    expect(app.simulator.getState().keepAwakeCount).toBe(0);
  });
});

describe('arrival', () => {
  it('is announced near the door', async () => {
    const app = await renderDirections();
    await app.updatePhone({ position: moveNorth(DESTINATION, -15) });
    expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();
  });

  it('plays haptic feedback once although the position drifts', async () => {
    const app = await renderDirections();
    for (const meters of [-15, -30, -10]) {
      await app.updatePhone({ position: moveNorth(DESTINATION, meters) });
    }
    expect(app.simulator.getState().events).toEqual([{ type: 'haptic', value: 'success' }]);
  });

  it('is not announced on a weak signal', async () => {
    await renderDirections({}, { position: moveNorth(DESTINATION, -10), accuracyMeters: 1500 });
    expect(screen.getByText('Your starting point may be off')).toBeOnTheScreen();
  });

  it('has a warning if the venue closes first', async () => {
    await renderDirections({ openingHours: createDailyHours('08:00', '10:05') });
    expect(screen.getByText('It closes before you get there')).toBeOnTheScreen();
  });

  it('has no warning if the venue opens during the walk', async () => {
    await renderDirections({ openingHours: createDailyHours('10:05', '18:00') });
    expect(screen.queryByTestId('arrival-warning')).toBeNull();
  });
});

describe('without a route', () => {
  it.each<[string, Partial<PhoneSettings>]>([
    ['Where are you starting from?', { permission: 'undetermined' }],
    ['Location is off for Rambla', { permission: 'denied' }],
    ['Your location is approximate', { isPrecise: false }],
    ['Finding you…', { position: null }],
    ['You’re outside our map of Montevideo', { position: moveNorth(CITY_CENTER, 6000) }],
    ['You’re outside our map of Montevideo', { position: { lat: 51.5, lng: -0.12 } }],
    ['We can’t find a walk to this place', { position: moveEast(CITY_CENTER, 900) }],
  ])('says "%s" for %j, and draws no line', async (expectedTitle, phone) => {
    await renderDirections({}, phone);
    await finishMapLoading();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(getLineStarts()).toEqual([]);
  });

  it('loads the graph again on Retry', async () => {
    const failingLoad = jest.fn(loadWalkingGraph).mockRejectedValueOnce(new Error('read failed'));
    const content = { venues: [createVenue(DESTINATION)] };
    await renderApp({ path: PATH, content, services: { loadWalkingGraph: failingLoad } });
    fireEvent.press(await screen.findByLabelText('Retry'));
    expect(await screen.findByTestId('walk-summary')).toBeOnTheScreen();
  });

  it.each(['directions?venueId=deleted', 'directions'])('explains the link %s', async (path) => {
    await renderApp({ path, content: { venues: [createVenue()] } });
    expect(await screen.findByText('This place is no longer listed')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('copies the three-word address', async () => {
    const app = await renderDirections({ threeWordAddress: 'mate.sunset.harbour' });
    fireEvent.press(screen.getByTestId('three-word-address'));
    await flushAsyncWork();
    expect(app.simulator.getState().events).toEqual([
      { type: 'copy', value: '///mate.sunset.harbour' },
    ]);
  });

  it("hands the destination to the platform's maps app, even without a position", async () => {
    const venue = { name: 'Café (A&B)', lat: -34.9, lng: -56.2 };
    const app = await renderDirections(venue, { permission: 'denied' });
    fireEvent.press(screen.getByLabelText('Open in maps app'));
    const expectedUrl = Platform.select({
      ios: 'geo-navigation:///directions?destination=-34.9,-56.2',
      android: 'geo:-34.9,-56.2?q=-34.9,-56.2(Caf%C3%A9%20A%26B)',
    });
    expect(app.simulator.getState().events).toEqual([{ type: 'openUrl', value: expectedUrl }]);
  });

  it('says so if no app can show the destination', async () => {
    const app = await renderDirections();
    jest.spyOn(app.services.linking, 'openUrl').mockRejectedValue(new Error('No handler'));
    fireEvent.press(screen.getByLabelText('Open in maps app'));
    expect(await screen.findByTestId('toast')).toHaveTextContent(commonStrings.linkFailed);
  });

  it('opens Apple Maps on an iPhone without a default navigation app', async () => {
    const app = await renderDirections({ lat: -34.9, lng: -56.2 });
    const platform = jest.replaceProperty(Platform, 'OS', 'ios');
    jest.spyOn(app.services.linking, 'openUrl').mockRejectedValueOnce(new Error('No handler'));
    fireEvent.press(screen.getByLabelText('Open in maps app'));
    platform.restore();
    await flushAsyncWork();
    expect(app.simulator.getState().events).toEqual([
      { type: 'openUrl', value: 'https://maps.apple.com/?daddr=-34.9,-56.2&dirflg=w' },
    ]);
  });
});
