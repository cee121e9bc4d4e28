import { installOnFakePhone } from '../test/native/fakePhone';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { waitFor } from '@testing-library/react-native';
import { createFullSnapshot } from '@rambla/dev/src/testing/contentFixtures';
import { createNativeServices } from '@/services/native/createNativeServices';
import { createAppStores, startAppStores } from '@/stores/createAppStores';
import { createJsonResponse } from '../test/createTestServices';
import { closeDatabases, createDatabaseFile, databaseFiles } from '../test/native/fakeSqliteModule';

/**
 * Each directory holds what that release stored (`NAME.sql`), and the state that its stores had
 * (`NAME.json`). Add a directory for each release that changes the format; never edit one.
 */
const RELEASES_DIRECTORY = path.join(__dirname, '../test/releases');

let phone;
let stopStores;

beforeEach(async () => {
  phone = await installOnFakePhone();
  globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
});

afterEach(() => stopStores());

async function launchOffline() {
  const stores = createAppStores(createNativeServices());
  stopStores = startAppStores(stores);
  await waitFor(() => expect(stores.account.getState().loadStatus).not.toBe('loading'));
  return stores;
}

/** Returns the expected state. */
async function installDatabase(databaseName, release, fixtureName) {
  const fixturePath = path.join(RELEASES_DIRECTORY, release, fixtureName);
  const file = await createDatabaseFile(readFileSync(`${fixturePath}.sql`, 'utf8'));
  databaseFiles.set(`/databases/${databaseName}`, file);
  return JSON.parse(readFileSync(`${fixturePath}.json`, 'utf8'));
}

describe.each(['1.0.0', '1.2.0'])('the content cache of release %s', (release) => {
  it('opens offline', async () => {
    const expectedState = await installDatabase('content.db', release, 'content');

    expect((await launchOffline()).content.getState()).toMatchObject(expectedState);
  });

  it('is whole after an update that changes no record', async () => {
    const { venues, offers, trails, hunts } = await installDatabase(
      'content.db',
      release,
      'content',
    );
    const stores = await launchOffline();
    await stores.content.getState().refresh();
    const emptyUpdate = { ...createFullSnapshot({}), isFullSnapshot: false };
    jest.mocked(fetch).mockResolvedValueOnce(createJsonResponse(emptyUpdate));
    await stores.content.getState().refresh();
    stopStores();
    await closeDatabases();

    const state = (await launchOffline()).content.getState();

    expect(state).toMatchObject({ venues, offers, trails, hunts });
    expect(state.refreshedAtMs).toBe(stores.content.getState().refreshedAtMs);
  });
});

describe.each(['1.0.0'])('an offline upgrade from release %s', (release) => {
  it("keeps a guest's records and sign-in request", async () => {
    const expectedState = await installDatabase('user.db', release, 'guest');

    expect((await launchOffline()).account.getState()).toMatchObject(expectedState);
  });

  it("keeps an account's session, and its synced, queued and rejected records", async () => {
    const expectedState = await installDatabase('user.db', release, 'account');
    phone.keychain.set('sessionToken', 'token');

    expect((await launchOffline()).account.getState()).toMatchObject(expectedState);
  });
});
