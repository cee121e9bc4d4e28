import { randomUUID } from 'node:crypto';
import type { Itinerary } from '@rambla/core';
import { afterAll, afterEach, beforeAll, expect, vi } from 'vitest';
import { startDevApi, type DevApi } from '../../startDevApi';
import { createContent } from '../../testing/contentFixtures';
import { createItinerary } from '../../testing/itineraryFixtures';
import { VirtualPhone } from '../VirtualPhone';

type Interceptor = (sendRequest: () => Promise<Response>, body: string) => Promise<Response>;

export function createNamedItinerary(name: string): Itinerary {
  return createItinerary({ id: randomUUID(), name, venueIds: ['x'] });
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function getFavouriteIds({ account }: VirtualPhone) {
  return account.favourites.map(({ venueId }) => venueId).sort();
}

export function getItineraryNames({ account }: VirtualPhone) {
  return account.itineraries.map(({ name }) => name).sort();
}

export function renameItinerary(
  phone: VirtualPhone,
  name: string,
  opened = phone.account.itineraries[0]!,
) {
  const updatedAt = new Date(Date.parse(opened.updatedAt) + 1).toISOString();
  return phone.account.saveItinerary({ ...opened, name, updatedAt }, opened);
}

/** Brings each phone online and syncs it, in order. */
export async function syncPhones(...phones: VirtualPhone[]) {
  for (const phone of phones) {
    phone.setOnline(true);
    await phone.account.syncNow();
    // A run that was already in flight can end in an injected failure.
    if (phone.account.syncStatus === 'failed') await phone.account.syncNow();
  }
}

/** Starts the in-memory API, with the real routes and sign-in, for the calling test file. */
export function setUpPhones() {
  let api: DevApi;
  const phones: VirtualPhone[] = [];
  const interceptors = new Map<VirtualPhone, { path: string; interceptor: Interceptor }>();

  beforeAll(async () => {
    api = await startDevApi({ content: createContent({}) });
  });
  afterEach(() => phones.splice(0).forEach((phone) => phone.kill()));
  afterAll(() => api.stop());

  function createPhone() {
    const phone: VirtualPhone = new VirtualPhone({
      apiBaseUrl: api.url,
      createUuid: randomUUID,
      getNow: () => new Date(),
      fetch(url, init) {
        const sendRequest = () => fetch(url, init);
        const entry = interceptors.get(phone);
        const isIntercepted = entry && url === api.url + entry.path;
        return isIntercepted ? entry.interceptor(sendRequest, String(init?.body)) : sendRequest();
      },
    });
    phones.push(phone);
    return phone;
  }

  async function signIn(phone: VirtualPhone, email: string) {
    await phone.account.requestSignInCode(email, 'signIn');
    await phone.account.signInWithCode({ email, code: getLatestCode(email) });
    await phone.account.syncNow();
    return phone;
  }

  function getLatestCode(email: string) {
    return api.inbox.findLatestMessage(email)!.subject.slice(0, 8);
  }

  /** Returns the function that removes `interceptor`. */
  function interceptRequests(phone: VirtualPhone, path: string, interceptor: Interceptor) {
    interceptors.set(phone, { path, interceptor });
    return () => interceptors.delete(phone);
  }

  return {
    getApi: () => api,
    createPhone,
    signIn,
    getLatestCode,
    interceptRequests,

    async createSignedInPhones(email = createEmail()) {
      return [await signIn(createPhone(), email), await signIn(createPhone(), email)] as const;
    },

    /** Runs `performWrite`, lets the server apply it, loses the response and takes `phone` offline. */
    async loseResponse(phone: VirtualPhone, path: string, performWrite: () => Promise<unknown>) {
      const removeInterceptor = interceptRequests(phone, path, async (sendRequest) => {
        await sendRequest();
        throw new TypeError('Network request failed');
      });
      await performWrite();
      await vi.waitFor(() => expect(phone.account.syncStatus).toBe('failed'), { timeout: 20_000 });
      phone.setOnline(false);
      removeInterceptor();
    },

    /** Revokes the token on the server, and lets `phone` receive the 401. */
    async expireSession(phone: VirtualPhone) {
      const headers = { Authorization: `Bearer ${phone.token}` };
      await fetch(`${api.url}/auth/signout`, { method: 'POST', headers });
      await syncPhones(phone);
    },
  };
}
