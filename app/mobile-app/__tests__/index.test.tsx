import {
  failRequests,
  installApp,
  launchApp,
  pressControl,
  quitApp,
  RootComponent,
  SESSION,
} from '../test/native/nativeApp';
import { createElement } from 'react';
import { Linking, Platform } from 'react-native';
import { act, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { UrlTile } from 'react-native-maps';
import { CITY_CENTER, moveNorth } from '@rambla/dev/src/testing/contentFixtures';
import { databaseFiles, openDatabases } from '../test/native/fakeSqliteModule';
import { finishMapLoading } from '../test/renderApp';

jest.mock('expo-splash-screen');

const LOCATION_SETTINGS_ACTION = 'android.settings.LOCATION_SOURCE_SETTINGS';

let phone;

beforeEach(async () => {
  phone = await installApp();
  jest.mocked(hideSplashScreen).mockClear();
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

  it('opens each database once when Android recreates the activity', async () => {
    await launchApp();
    screen.unmount();

    await launchApp();

    expect(openDatabases.size).toBe(2);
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

  it.each([
    ['denied', true, 'app'],
    ['granted', false, Platform.select({ ios: 'app', android: LOCATION_SETTINGS_ACTION })],
  ])(
    'with permission %s and location services %s, opens the settings page %s',
    async (status, isServiceEnabled, expectedPage) => {
      const openedPages = [];
      jest
        .spyOn(Linking, 'openSettings')
        .mockImplementation(async () => void openedPages.push('app'));
      jest
        .spyOn(Linking, 'sendIntent')
        .mockImplementation(async (action) => void openedPages.push(action));
      Object.assign(phone.location, { status, isServiceEnabled });
      await launchApp('location-settings');

      await pressControl('button', 'Open settings');

      expect(openedPages).toEqual([expectedPage]);
    },
  );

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
