import { createItinerary } from '@rambla/dev/src/testing/itineraryFixtures';
import { createTestServices } from '../../../test/createTestServices';
import { createAccountStore } from '../account.store';

function setUpStore() {
  const { services } = createTestServices();
  const store = createAccountStore(services);
  async function readAfterRestart() {
    const restartedStore = createAccountStore(services);
    await restartedStore.getState().loadRecords();
    return restartedStore.getState();
  }
  return { services, store, actions: store.getState(), readAfterRestart };
}

describe('account store', () => {
  it('reads storage before a write that precedes the load', async () => {
    const { services, actions } = setUpStore();
    await actions.setFavourite('a', true);
    const secondLaunch = createAccountStore(services);

    await secondLaunch.getState().setFavourite('b', true);

    expect(secondLaunch.getState().favourites).toHaveLength(2);
  });

  it('applies overlapping writes in order', async () => {
    const { actions, readAfterRestart } = setUpStore();

    await Promise.all([true, false, true, false].map((value) => actions.setFavourite('a', value)));

    expect((await readAfterRestart()).favourites).toEqual([]);
  });

  it('writes a change in one transaction', async () => {
    const { services, actions } = setUpStore();
    const applyOperations = jest.spyOn(services.userStorage, 'applyOperations');

    await actions.saveItinerary(createItinerary());

    expect(applyOperations).toHaveBeenCalledTimes(1);
  });

  it('rejects a write to a full disk and keeps the earlier version', async () => {
    const { services, store, actions, readAfterRestart } = setUpStore();
    const itinerary = await actions.saveItinerary(createItinerary());
    jest
      .spyOn(services.userStorage, 'applyOperations')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await expect(actions.saveItinerary({ ...itinerary, name: 'Monday' })).rejects.toThrow();

    expect(store.getState().itineraries).toEqual([itinerary]);
    expect((await readAfterRestart()).itineraries).toEqual([itinerary]);
  });

  it('writes nothing while storage cannot be read', async () => {
    const { services, actions } = setUpStore();
    jest.spyOn(services.userStorage, 'readCollection').mockRejectedValue(new Error('SQLITE_IOERR'));
    const applyOperations = jest.spyOn(services.userStorage, 'applyOperations');

    await expect(actions.setFavourite('a', true)).rejects.toThrow('SQLITE_IOERR');

    expect(applyOperations).not.toHaveBeenCalled();
  });

  it.each(['{"cut off', '{"kind":"unknown"}'])('skips the invalid record %s', async (value) => {
    const { services, actions, readAfterRestart } = setUpStore();
    await actions.setFavourite('a', true);

    await services.userStorage.applyOperations([
      { type: 'put', collection: 'guest', key: 'queue/0', value },
    ]);

    expect((await readAfterRestart()).favourites).toHaveLength(1);
  });

  it.each([
    ['spaces', '   '],
    ['61 characters', 'x'.repeat(61)],
  ])('refuses an itinerary name of %s', async (_description, name) => {
    await expect(setUpStore().actions.saveItinerary(createItinerary({ name }))).rejects.toThrow();
  });

  it('keeps the identity of itineraries when a favourite changes', async () => {
    const { store, actions } = setUpStore();
    await actions.saveItinerary(createItinerary());
    const { itineraries } = store.getState();

    await actions.setFavourite('a', true);

    expect(store.getState().itineraries).toBe(itineraries);
  });
});
