import {
  failRequests,
  installApp,
  launchApp,
  pressControl,
  quitApp,
} from '../test/native/nativeApp';
import { RefreshControl } from 'react-native';
import { act, screen, within } from '@testing-library/react-native';
import { createFullSnapshot, createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { createJsonResponse } from '../test/createTestServices';
import { databaseFiles, openDatabases } from '../test/native/fakeSqliteModule';
import { flushAsyncWork } from '../test/renderApp';

const SQLITE_PAGE_SIZE = 4096;
const SQLITE_FREELIST_OFFSET = 32;

let phone;

beforeEach(async () => {
  phone = await installApp();
});

async function addFavouriteAndQuit() {
  await launchApp('venues/venue-a');
  await pressControl('checkbox', 'Favourite');
  await quitApp();
}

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

  it('with cache damage that only a write detects is rebuilt', async () => {
    await launchApp();
    await quitApp();
    // The header then lists one free page, past the end of the file.
    databaseFiles
      .get('/databases/content.db')
      .set([0, 0, 1, 0, 0, 0, 0, 1], SQLITE_FREELIST_OFFSET);
    const manyVenues = Array.from({ length: 200 }, (_, index) =>
      createVenue({ id: `venue-${index}`, name: `Venue ${index}` }),
    );
    jest
      .mocked(fetch)
      .mockResolvedValue(createJsonResponse(createFullSnapshot({ venues: manyVenues })));
    await launchApp();
    await act(async () =>
      within(screen.getByTestId('street-list')).UNSAFE_getByType(RefreshControl).props.onRefresh(),
    );
    await flushAsyncWork();
    await quitApp();
    failRequests();

    await launchApp('venues/venue-199');

    expect(await screen.findByRole('heading', { name: 'Venue 199' })).toBeOnTheScreen();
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
