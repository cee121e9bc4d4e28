import { installOnFakePhone } from '../test/native/fakePhone';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { waitFor } from '@testing-library/react-native';
import { createNativeServices } from '@/services/native/createNativeServices';
import { createAppStores, startAppStores } from '@/stores/createAppStores';
import { createDatabaseFile, databaseFiles } from '../test/native/fakeSqliteModule';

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

describe.each(['1.0.0'])('an offline upgrade from release %s', (release) => {
  /** Returns the expected state. */
  async function installDatabase(databaseName, fixtureName) {
    const fixturePath = path.join(RELEASES_DIRECTORY, release, fixtureName);
    const file = await createDatabaseFile(readFileSync(`${fixturePath}.sql`, 'utf8'));
    databaseFiles.set(`/databases/${databaseName}`, file);
    return JSON.parse(readFileSync(`${fixturePath}.json`, 'utf8'));
  }

  it('keeps the cached content', async () => {
    const expectedState = await installDatabase('content.db', 'content');

    expect((await launchOffline()).content.getState()).toMatchObject(expectedState);
  });

  it("keeps a guest's records and sign-in request", async () => {
    const expectedState = await installDatabase('user.db', 'guest');

    expect((await launchOffline()).account.getState()).toMatchObject(expectedState);
  });

  it("keeps an account's session, and its synced, queued and rejected records", async () => {
    const expectedState = await installDatabase('user.db', 'account');
    phone.keychain.set('sessionToken', 'token');

    expect((await launchOffline()).account.getState()).toMatchObject(expectedState);
  });
});
