import { installOnFakePhone } from '../test/native/fakePhone';
import { createElement } from 'react';
import { AppRegistry, Linking } from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { UrlTile } from 'react-native-maps';
import {
  CITY_CENTER,
  createFullSnapshot,
  createVenue,
  moveNorth,
} from '@rambla/dev/src/testing/contentFixtures';
import { createJsonResponse } from '../test/createTestServices';
import { closeDatabases, databaseFiles, openDatabases } from '../test/native/fakeSqliteModule';
import { finishMapLoading, flushAsyncWork } from '../test/renderApp';

// In development, this wrapper connects to Metro.
jest.mock('expo/src/launch/withDevTools', () => ({ withDevTools: (component) => component }));

jest.mock('expo-splash-screen');

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
require('../index');
const RootComponent = registerComponent.mock.lastCall[1]();

const SQLITE_PAGE_SIZE = 4096;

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

async function addFavouriteAndQuit() {
  await launchApp('venues/venue-a');
  await pressControl('checkbox', 'Favourite');
  await quitApp();
}

function failRequests() {
  jest.mocked(fetch).mockRejectedValue(new TypeError('Network request failed'));
}

beforeEach(async () => {
  phone = await installOnFakePhone();
  jest.mocked(hideSplashScreen).mockClear();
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
    failRequests();

    await launchApp();

    expect(await screen.findByText('Sarandí')).toBeOnTheScreen();
  });

  it('says so when the network is lost', async () => {
    await launchApp();
    await screen.findByText('Sarandí');

    await act(async () => phone.disconnectNetwork());

    expect(screen.getByTestId('last-updated')).toHaveTextContent(/Offline/);
  });

  it('keeps the splash screen until the cache is read', async () => {
    render(createElement(RootComponent));
    expect(hideSplashScreen).not.toHaveBeenCalled();

    await screen.findByText('Sarandí');

    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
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

describe('a full disk', () => {
  it('still shows the downloaded content', async () => {
    phone.setDiskFull(true);

    await launchApp();

    expect(await screen.findByText('Sarandí')).toBeOnTheScreen();
  });

  it('asks the user to free space when a favourite is not saved', async () => {
    await launchApp('venues/venue-a');
    phone.setDiskFull(true);

    await pressControl('checkbox', 'Favourite');

    expect(screen.getByTestId('toast')).toHaveTextContent(/Free up some space/);
    expect(screen.getByRole('checkbox', { name: 'Favourite' })).not.toBeChecked();
  });

  it('saves again once there is space', async () => {
    await launchApp('venues/venue-a');
    phone.setDiskFull(true);
    await pressControl('checkbox', 'Favourite');
    phone.setDiskFull(false);

    await pressControl('checkbox', 'Favourite');

    expect(screen.getByRole('checkbox', { name: 'Favourite' })).toBeChecked();
  });
});

describe('a corrupt database', () => {
  it.each([
    ['header', 0],
    ['table', SQLITE_PAGE_SIZE],
  ])('with a damaged cache %s is rebuilt, and the favourites stay', async (_part, offset) => {
    await addFavouriteAndQuit();
    databaseFiles.get('/databases/content.db').fill(7, offset);
    await launchApp();
    await quitApp();
    failRequests();

    await launchApp('favourites');

    expect(await screen.findByText('Venue A')).toBeOnTheScreen();
  });

  it("with the user's records is reported, and left as it is", async () => {
    await addFavouriteAndQuit();
    const corruptFile = databaseFiles.get('/databases/user.db').fill(7).slice();

    await launchApp('favourites');

    expect(await screen.findByText(/open your saved places/)).toBeOnTheScreen();
    expect(databaseFiles.get('/databases/user.db')).toEqual(corruptFile);
  });
});

it("keeps the guest's favourite when the app is killed while sign-in moves it", async () => {
  await addFavouriteAndQuit();
  await launchApp('sign-in?email=visitor%40example.com&code=12345678');
  // The first statement copies the favourite to the account, and the second deletes the guest's.
  phone.killAfterStatements(2);
  await pressControl('button', 'Yes, sign in');
  expect(openDatabases.size).toBe(0);
  await quitApp();

  await launchApp('favourites');

  expect(await screen.findByText('Venue A')).toBeOnTheScreen();
});
