import type { ContentUpdate } from '@rambla/core';
import { createFullSnapshot, createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { createJsonResponse, createTestServices } from '../../../test/createTestServices';
import { createContentStore } from '../content.store';

const VENUE_A = createVenue({ id: 'a' });
const VENUE_B = createVenue({ id: 'b' });
const SNAPSHOT = createFullSnapshot({ venues: [VENUE_A] });
const WITHIN_AN_HOUR = '2027-01-11T10:59:00-03:00';
const AFTER_AN_HOUR = '2027-01-11T11:01:00-03:00';

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 10));
}

function createDelta(changes: Partial<ContentUpdate> = {}): ContentUpdate {
  return { ...createFullSnapshot({}), cursor: 'cursor-2', isFullSnapshot: false, ...changes };
}

function createDeferredResponse() {
  let resolve!: (response: Response) => void;
  const promise = new Promise<Response>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

function createPhone() {
  const fetch = jest.fn(async (_url: unknown) => createJsonResponse(SNAPSHOT));
  const { services, simulator } = createTestServices({ services: { fetch } });
  return {
    fetch,
    services,
    simulator,
    respondWith: (body: unknown) => fetch.mockImplementation(async () => createJsonResponse(body)),
    async launch() {
      const store = createContentStore(services);
      store.getState().start();
      await flushPromises();
      return store;
    },
  };
}

/** A phone that downloaded `SNAPSHOT` at 10:00 and is still running. */
async function createPhoneWithCache() {
  const phone = createPhone();
  const store = await phone.launch();
  phone.fetch.mockClear();
  return { ...phone, store };
}

describe('first launch', () => {
  it('downloads the content', async () => {
    const { store } = await createPhoneWithCache();
    expect(store.getState()).toMatchObject({ status: 'ready', venues: [VENUE_A] });
  });

  it('is unavailable if the download fails', async () => {
    const phone = createPhone();
    phone.fetch.mockRejectedValue(new TypeError('Network request failed'));
    expect((await phone.launch()).getState().status).toBe('unavailable');
  });

  it('ignores unknown fields and skips an invalid record', async () => {
    const phone = createPhone();
    phone.respondWith({ ...SNAPSHOT, venues: [{ ...VENUE_A, rating: 5 }, { id: 'invalid' }] });
    expect((await phone.launch()).getState().venues).toEqual([VENUE_A]);
  });
});

describe('automatic refresh', () => {
  it.each([
    ['under an hour old', WITHIN_AN_HOUR, 0],
    ['over an hour old', AFTER_AN_HOUR, 1],
    ['dated in the future', '2027-01-11T09:00:00-03:00', 1],
  ])(
    'on launch with a cache %s (at %s) makes %i requests',
    async (_age, clockInstant, requestCount) => {
      const phone = await createPhoneWithCache();
      phone.simulator.setState({ clockInstant });
      await phone.launch();
      expect(phone.fetch).toHaveBeenCalledTimes(requestCount);
    },
  );

  it('shows a stale cache while the request is pending', async () => {
    const phone = await createPhoneWithCache();
    const { promise, resolve } = createDeferredResponse();
    phone.simulator.setState({ clockInstant: AFTER_AN_HOUR });
    phone.fetch.mockReturnValue(promise);
    const store = await phone.launch();
    expect(store.getState()).toMatchObject({ status: 'ready', isRefreshing: true });
    resolve(createJsonResponse(SNAPSHOT));
  });

  it.each([
    ['isInForeground', AFTER_AN_HOUR, 1],
    ['isInForeground', WITHIN_AN_HOUR, 0],
    ['isOnline', AFTER_AN_HOUR, 1],
    ['isOnline', WITHIN_AN_HOUR, 0],
  ])(
    'when %s becomes true at %s makes %i requests',
    async (setting, clockInstant, requestCount) => {
      const phone = await createPhoneWithCache();
      phone.simulator.setState({ [setting]: false, clockInstant });
      phone.simulator.setState({ [setting]: true });
      await flushPromises();
      expect(phone.fetch).toHaveBeenCalledTimes(requestCount);
    },
  );

  it('retries if a request from before a reconnection fails', async () => {
    const phone = createPhone();
    const { promise, resolve } = createDeferredResponse();
    phone.fetch.mockReturnValueOnce(promise);
    phone.simulator.setState({ isOnline: false });
    const store = await phone.launch();
    phone.simulator.setState({ isOnline: true });
    resolve(createJsonResponse({}, 504));
    await flushPromises();
    expect(store.getState().status).toBe('ready');
  });
});

describe('refresh', () => {
  it('sends the stored cursor', async () => {
    const phone = await createPhoneWithCache();
    await (await phone.launch()).getState().refresh();
    expect(phone.fetch.mock.calls[0]?.[0]).toBe('https://api.test/content?since=cursor-1');
  });

  it('shares one request between concurrent calls', async () => {
    const { store, fetch } = await createPhoneWithCache();
    await Promise.all([store.getState().refresh(), store.getState().refresh()]);
    expect(fetch).toHaveBeenCalledTimes(1);
  });

  it('stores additions and deletions', async () => {
    const phone = await createPhoneWithCache();
    phone.respondWith(
      createDelta({ venues: [VENUE_B], deletedIds: { ...SNAPSHOT.deletedIds, venues: ['a'] } }),
    );
    await phone.store.getState().refresh();
    expect((await phone.launch()).getState().venues.map(({ id }) => id)).toEqual(['b']);
  });

  it('replaces everything with a full snapshot', async () => {
    const phone = await createPhoneWithCache();
    phone.respondWith(createFullSnapshot({}));
    await phone.store.getState().refresh();
    expect((await phone.launch()).getState().venues).toEqual([]);
  });

  it('keeps the identity of an unchanged list', async () => {
    const { store, respondWith } = await createPhoneWithCache();
    const { venues } = store.getState();
    respondWith(createDelta());
    await store.getState().refresh();
    expect(store.getState().venues).toBe(venues);
  });

  it('writes an update in one transaction', async () => {
    const phone = await createPhoneWithCache();
    const write = jest.spyOn(phone.services.contentStorage, 'applyOperations');
    await phone.store.getState().refresh();
    expect(write).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["a captive portal's HTML", '<html>Sign in</html>'],
    ['a truncated body', JSON.stringify(createFullSnapshot({ venues: [VENUE_B] })).slice(0, 150)],
  ])('keeps the cache after %s', async (_description, body) => {
    const phone = await createPhoneWithCache();
    phone.fetch.mockResolvedValue(new Response(body));
    await phone.store.getState().refresh();
    expect(phone.store.getState()).toMatchObject({ venues: [VENUE_A], hasRefreshFailed: true });
    expect((await phone.launch()).getState().venues).toEqual([VENUE_A]);
  });
});

describe('storage failures', () => {
  it.each([
    ['corrupt', 'venues', '[{"id":'],
    ['of another format version', 'metadata', '{"formatVersion":0,"cursor":"c","refreshedAtMs":0}'],
  ])('downloads everything again if the cache is %s', async (_description, key, value) => {
    const phone = await createPhoneWithCache();
    await phone.services.contentStorage.applyOperations([
      { type: 'put', collection: 'content', key, value },
    ]);
    await phone.launch();
    expect(phone.fetch.mock.calls[0]?.[0]).toBe('https://api.test/content');
  });

  it("resets an unreadable database and leaves the user's own", async () => {
    const { services, launch } = createPhone();
    jest.spyOn(services.contentStorage, 'readCollection').mockRejectedValue(new Error('malformed'));
    const deleteContentDatabase = jest.spyOn(services.contentStorage, 'deleteDatabase');
    const deleteUserDatabase = jest.spyOn(services.userStorage, 'deleteDatabase');
    await launch();
    expect(deleteContentDatabase).toHaveBeenCalled();
    expect(deleteUserDatabase).not.toHaveBeenCalled();
  });

  it('shows the downloaded content on a full disk', async () => {
    const { services, launch } = createPhone();
    jest
      .spyOn(services.contentStorage, 'applyOperations')
      .mockRejectedValue(new Error('disk is full'));
    expect((await launch()).getState().venues).toEqual([VENUE_A]);
  });

  it('stores an unwritten update with the next one', async () => {
    const phone = await createPhoneWithCache();
    jest
      .spyOn(phone.services.contentStorage, 'applyOperations')
      .mockRejectedValueOnce(new Error('disk is full'));
    phone.respondWith(createDelta({ venues: [VENUE_B] }));
    await phone.store.getState().refresh();
    phone.respondWith(createDelta());
    await phone.store.getState().refresh();
    expect((await phone.launch()).getState().venues).toEqual([VENUE_A, VENUE_B]);
  });
});
