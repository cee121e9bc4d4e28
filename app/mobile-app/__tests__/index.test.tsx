import { installOnFakePhone } from '../test/native/fakePhone';
import { createElement } from 'react';
import { AppRegistry, Linking } from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { UrlTile } from 'react-native-maps';
import {
  CITY_CENTER,
  createFullSnapshot,
  createVenue,
  moveNorth,
} from '@rambla/dev/src/testing/contentFixtures';
import { createJsonResponse } from '../test/createTestServices';
import { closeDatabases, databaseFiles } from '../test/native/fakeSqliteModule';
import { finishMapLoading, flushAsyncWork } from '../test/renderApp';

// In development, this wrapper connects to Metro.
jest.mock('expo/src/launch/withDevTools', () => ({ withDevTools: (component) => component }));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
require('../index');
const RootComponent = registerComponent.mock.lastCall[1]();

const SESSION = {
  token: 'session-token',
  user: { uid: 'user-1', email: 'visitor@example.com', createdAt: '2027-01-01T00:00:00Z' },
};

const RESPONSES = {
  '/content': createFullSnapshot({ venues: [createVenue({ websiteUrl: 'https://example.com/' })] }),
  '/auth/verify': SESSION,
};

let phone;

async function launchApp(path = '') {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`rambla://${path}`);
  render(createElement(RootComponent));
  await flushAsyncWork();
  await flushAsyncWork();
}

async function quitApp() {
  screen.unmount();
  await closeDatabases();
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushAsyncWork();
}

beforeEach(async () => {
  phone = await installOnFakePhone();
  globalThis.fetch = jest.fn(async (url) => {
    const body = RESPONSES[new URL(url).pathname];
    if (!body) throw new TypeError('Network request failed');
    return createJsonResponse(body);
  });
});

describe('the phone entry point', () => {
  it('shows the content of the configured API', async () => {
    await launchApp();

    expect(await screen.findByText('Sarandí')).toBeOnTheScreen();
    expect(fetch).toHaveBeenCalledWith('https://api.test/content', expect.anything());
  });

  it('shows the content from SQLite on a launch without the network', async () => {
    await launchApp();
    await quitApp();
    jest.mocked(fetch).mockRejectedValue(new TypeError('Network request failed'));

    await launchApp();

    expect(await screen.findByText('Sarandí')).toBeOnTheScreen();
  });

  it('says so when the network is lost', async () => {
    await launchApp();
    await screen.findByText('Sarandí');

    await act(async () => phone.disconnectNetwork());

    expect(screen.getByTestId('last-updated')).toHaveTextContent(/Offline/);
  });

  it('rebuilds a corrupt cache and keeps the favourites', async () => {
    await launchApp('venues/venue-a');
    await pressControl('checkbox', 'Favourite');
    await quitApp();
    databaseFiles.set('/databases/content.db', new Uint8Array(4096).fill(7));

    await launchApp('favourites');

    expect(await screen.findByText('Venue A')).toBeOnTheScreen();
  });

  it('prompts for nothing at launch', async () => {
    await launchApp();

    expect(phone.location.promptCount).toBe(0);
  });

  it('draws the map from unpacked files', async () => {
    await launchApp('map');
    await finishMapLoading();

    const { tileCachePath } = screen.UNSAFE_getByType(UrlTile).props;
    expect(new File(tileCachePath, '1/0/1').exists).toBe(true);
  });

  it('routes on the bundled graph from the position that the sensor reports', async () => {
    phone.location.status = 'granted';
    await launchApp('directions?venueId=venue-a');

    await act(async () => phone.moveTo(moveNorth(CITY_CENTER, 400)));

    expect((await screen.findAllByText(/^\d+ min/))[0]).toBeOnTheScreen();
  });

  it('stops the location sensor in the background', async () => {
    phone.location.status = 'granted';
    await launchApp('map');
    expect(phone.watchIds.size).toBe(1);

    await act(async () => phone.setAppState('background'));

    expect(phone.watchIds.size).toBe(0);
  });

  it('opens a website in the system browser', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await launchApp('venues/venue-a');

    await pressControl('button', /Website/);

    expect(openUrl).toHaveBeenCalledWith('https://example.com/');
  });

  it('keeps the session token in the keychain only', async () => {
    await launchApp('sign-in?email=visitor%40example.com&code=12345678');

    await pressControl('button', 'Yes, sign in');
    await quitApp();

    expect([...phone.keychain.values()]).toEqual([SESSION.token]);
    expect(Buffer.from(databaseFiles.get('/databases/user.db')).includes(SESSION.token)).toBe(
      false,
    );
  });
});
