import { describe, expect, it, vi } from 'vitest';
import { createErrorResponse } from '../SimulatedServer';
import type { VirtualPhone } from '../VirtualPhone';
import {
  createEmail,
  createNamedItinerary,
  getFavouriteIds,
  getItineraryNames,
  renameItinerary,
  setUpPhones,
  syncPhones,
} from './phoneFixtures';

const {
  createPhone,
  createSignedInPhones,
  expireSession,
  getApi,
  getLatestCode,
  interceptRequests,
  signIn,
} = setUpPhones();

async function signOutOffline(phone: VirtualPhone) {
  await phone.account.signOut();
  phone.setOnline(true);
}

describe('the sign-in merge', () => {
  it('deduplicates favourites by venue', async () => {
    const email = createEmail();
    const first = await signIn(createPhone(), email);
    await first.account.setFavourite('x', true);
    await syncPhones(first);
    const guest = createPhone();
    for (const venueId of ['x', 'y']) await guest.account.setFavourite(venueId, true);

    expect(getFavouriteIds(await signIn(guest, email))).toEqual(['x', 'y']);
  });

  it('keeps itineraries with equal names apart', async () => {
    const email = createEmail();
    const phones = [createPhone(), createPhone()];
    for (const phone of phones) {
      await phone.account.saveItinerary(createNamedItinerary('Sunday'));
      await signIn(phone, email);
    }

    expect(getItineraryNames(phones[1]!)).toEqual(['Sunday', 'Sunday']);
  });

  it('duplicates no itinerary after signing in, out and in again', async () => {
    const [email, phone] = [createEmail(), createPhone()];
    await phone.account.saveItinerary(createNamedItinerary('Sunday'));
    await signIn(phone, email);
    await phone.account.signOut();

    expect(getItineraryNames(await signIn(phone, email))).toEqual(['Sunday']);
  });
});

describe.each([
  ['sign-out', signOutOffline],
  ['a 401', expireSession],
])('after %s with unsent changes', (_name, endSession) => {
  async function createSignedOutPhone() {
    const email = createEmail();
    const [phone, otherPhone] = await createSignedInPhones(email);
    await phone.account.saveItinerary(createNamedItinerary('Synced'));
    await syncPhones(phone);
    const [openedVersion] = phone.account.itineraries;
    phone.setOnline(false);
    await phone.account.setFavourite('unsent', true);
    await endSession(phone);
    return { email, phone, otherPhone, openedVersion };
  }

  it('shows the guest nothing of the account', async () => {
    const { phone } = await createSignedOutPhone();
    expect(phone.account).toMatchObject({ user: null, favourites: [], itineraries: [] });
    expect(phone.token).toBeNull();
  });

  it('gives the next account only the guest records', async () => {
    const { phone } = await createSignedOutPhone();
    await phone.account.setFavourite('guest', true);

    await signIn(phone, createEmail());

    expect(JSON.parse(await phone.account.exportData())).toMatchObject({
      favourites: [{ venueId: 'guest' }],
      itineraries: [],
      unsentChanges: [],
    });
  });

  it('sends the changes when the account signs in again after a restart', async () => {
    const { email, phone, otherPhone } = await createSignedOutPhone();
    phone.restart();

    await signIn(phone, email);
    await syncPhones(otherPhone);

    expect(getFavouriteIds(otherPhone)).toEqual(['unsent']);
  });

  it('saves from an editor that stayed open to its own account only', async () => {
    const { email, phone, openedVersion } = await createSignedOutPhone();
    await signIn(phone, createEmail());

    await renameItinerary(phone, 'Edited', openedVersion);

    expect(getItineraryNames(phone)).toEqual([]);
    expect(getItineraryNames(await signIn(phone, email))).toEqual(['Edited']);
  });
});

describe('a 401', () => {
  it('reports the expiry', async () => {
    const phone = await signIn(createPhone(), createEmail());
    await expireSession(phone);
    expect(phone.account.hasSessionExpired).toBe(true);
  });

  it("for a wrong password doesn't sign out", async () => {
    const email = createEmail();
    const phone = await signIn(createPhone(), email);

    const attempt = phone.account.signInWithPassword({ email, password: 'not-the-password' });

    await expect(attempt).rejects.toMatchObject({ status: 401 });
    expect(phone.account.user?.email).toBe(email);
  });

  it("for an earlier token doesn't sign out", async () => {
    const [email, phone] = [createEmail(), await signIn(createPhone(), createEmail())];
    const removeInterceptor = interceptRequests(phone, '/me/favourites', async () => {
      removeInterceptor();
      await phone.account.requestSignInCode(email, 'signIn');
      await phone.account.signInWithCode({ email, code: getLatestCode(email) });
      return createErrorResponse(401, 'unauthorized');
    });

    await phone.account.syncNow();

    expect(phone.account.user?.email).toBe(email);
  });

  it("from a captive portal doesn't sign out", async () => {
    const phone = await signIn(createPhone(), createEmail());
    interceptRequests(phone, '/me/favourites', async () => new Response('<html>', { status: 401 }));

    await phone.account.syncNow();

    expect(phone.account).toMatchObject({ user: expect.anything(), syncStatus: 'failed' });
  });
});

describe('signing in and out', () => {
  it('accepts the code after a mail scanner has opened the link three times', async () => {
    const [email, phone] = [createEmail(), createPhone()];
    await phone.account.requestSignInCode(email, 'signIn');
    const [link = ''] =
      getApi()
        .inbox.findLatestMessage(email)!
        .text.match(/http\S+/) ?? [];
    for (let count = 0; count < 3; count++) expect((await fetch(link)).status).toBe(200);

    await phone.account.signInWithCode({ email, code: getLatestCode(email) });

    expect(phone.account.user?.email).toBe(email);
  });

  it('leaves no synced record on the phone after sign-out', async () => {
    const phone = await signIn(createPhone(), createEmail());
    const collection = `account/${phone.account.user?.uid}`;
    await phone.account.setFavourite('x', true);
    await syncPhones(phone);
    expect(await phone.storage.readCollection(collection)).not.toEqual([]);

    await phone.account.signOut();

    expect(await phone.storage.readCollection(collection)).toEqual([]);
  });

  it('revokes the token of an offline sign-out on reconnect', async () => {
    const phone = await signIn(createPhone(), createEmail());
    const headers = { Authorization: `Bearer ${phone.token}` };
    const getStatus = async () => (await fetch(`${getApi().url}/me`, { headers })).status;
    phone.setOnline(false);
    await phone.account.signOut();
    expect(await getStatus()).toBe(200);

    phone.setOnline(true);

    await vi.waitFor(async () => expect(await getStatus()).toBe(401), { timeout: 20_000 });
  });

  it('is signed out after a reinstall that kept the keychain', async () => {
    const phone = await signIn(createPhone(), createEmail());
    await phone.storage.deleteDatabase();

    phone.restart();
    await phone.account.loadRecords();

    expect([phone.account.user, phone.token]).toEqual([null, null]);
  });

  it('is signed out after restoring a backup without the keychain', async () => {
    const phone = await signIn(createPhone(), createEmail());
    phone.token = null;

    phone.restart();
    await phone.account.loadRecords();

    expect(phone.account).toMatchObject({ loadStatus: 'ready', user: null });
  });
});
