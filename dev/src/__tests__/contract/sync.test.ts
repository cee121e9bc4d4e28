import type {
  Favourite,
  FavouriteChange,
  ItineraryChange,
  Progress,
  Session,
  SyncedItinerary,
} from '@rambla/core';
import {
  createFavouriteChange,
  createItinerary,
  createItineraryChange,
  createProgress,
} from '@rambla/server/src/__tests__/support/accountFixtures';
import type { TestApi } from '@rambla/server/src/__tests__/support/TestApi';
import { beforeEach, describe, expect, it } from 'vitest';
import { describeContract } from './describeContract';

describeContract((createApi) => {
  let api: TestApi;
  let session: Session;
  beforeEach(async () => {
    api = createApi();
    session = await api.signIn();
  });

  async function putFavourites(...changes: FavouriteChange[]): Promise<string[]> {
    const { body } = await api
      .sendRequestAs(session, 'put', '/me/favourites', { changes })
      .expect(200);
    return body.favourites.map(({ venueId }: Favourite) => venueId);
  }

  async function putItineraries(...changes: ItineraryChange[]): Promise<SyncedItinerary[]> {
    const { body } = await api
      .sendRequestAs(session, 'put', '/me/itineraries', { changes })
      .expect(200);
    return body.itineraries;
  }

  const putProgress = (progress: Progress) =>
    api.sendRequestAs(session, 'put', '/me/progress', progress);

  describe('PUT /me/favourites', () => {
    it('returns the whole set when it has no changes', async () => {
      await putFavourites(createFavouriteChange('x'), createFavouriteChange('y'));

      expect(await putFavourites()).toEqual(['x', 'y']);
    });

    it('holds a venue once', async () => {
      await putFavourites(createFavouriteChange('x'));

      expect(await putFavourites(createFavouriteChange('x'), createFavouriteChange('y'))).toEqual([
        'x',
        'y',
      ]);
    });

    it('does not restore a deleted favourite when its change is repeated', async () => {
      const addition = createFavouriteChange('x');
      await putFavourites(addition);
      await putFavourites(createFavouriteChange('x', true));

      expect(await putFavourites(addition)).toEqual([]);
    });

    it('applies a change once when one request repeats it', async () => {
      const addition = createFavouriteChange('x');

      expect(await putFavourites(addition, createFavouriteChange('x', true), addition)).toEqual([]);
    });

    it('keeps the change of each of many concurrent requests', async () => {
      const venueIds = [...'abcdefghijklmnop'];
      await Promise.all(venueIds.map((venueId) => putFavourites(createFavouriteChange(venueId))));

      expect((await putFavourites()).sort()).toEqual(venueIds);
    });

    it('applies nothing of a request that has an invalid change', async () => {
      const changes = [createFavouriteChange('x'), createFavouriteChange('')];
      await api.sendRequestAs(session, 'put', '/me/favourites', { changes }).expect(400);

      expect(await putFavourites()).toEqual([]);
    });
  });

  describe('PUT /me/itineraries', () => {
    const itinerary = createItinerary();
    const createRenameChange = (name: string, baseRevision: number) =>
      createItineraryChange({ ...itinerary, name }, baseRevision);

    async function putAndGetRevision(change: ItineraryChange): Promise<number> {
      const [storedItinerary] = await putItineraries(change);
      return storedItinerary!.revision;
    }

    it('returns a new itinerary with its revision', async () => {
      expect(await putItineraries(createItineraryChange(itinerary))).toEqual([
        { ...itinerary, revision: expect.any(Number) },
      ]);
    });

    it('keeps both versions when two phones edit one revision at once', async () => {
      const revision = await putAndGetRevision(createItineraryChange(itinerary));
      await Promise.all([
        putItineraries(createRenameChange('A', revision)),
        putItineraries(createRenameChange('B', revision)),
      ]);

      const names = (await putItineraries()).map(({ name }) => name);
      expect(names).toBeOneOf([
        ['A', 'B (copy)'],
        ['B', 'A (copy)'],
      ]);
    });

    it('makes no copy when an edit is repeated after a later one', async () => {
      const firstRevision = await putAndGetRevision(createItineraryChange(itinerary));
      const firstEdit = createRenameChange('A', firstRevision);
      const secondRevision = await putAndGetRevision(firstEdit);
      const revision = await putAndGetRevision(createRenameChange('B', secondRevision));

      expect(await putItineraries(firstEdit)).toMatchObject([{ name: 'B', revision }]);
    });

    it('refuses a request that would exceed the limit', async () => {
      const createChanges = (length: number) =>
        Array.from({ length }, () => createItineraryChange(createItinerary()));
      for (const length of [200, 200, 100]) await putItineraries(...createChanges(length));

      await api
        .sendRequestAs(session, 'put', '/me/itineraries', { changes: createChanges(1) })
        .expect(422);
    });
  });

  describe('PUT /me/progress', () => {
    it('unites the stops of one attempt', async () => {
      await putProgress(createProgress(['a']));

      await putProgress(createProgress(['b'])).expect(200, createProgress(['a', 'b']));
    });

    it('keeps the higher attempt', async () => {
      await putProgress(createProgress(['a'], 2));

      await putProgress(createProgress(['b'], 1)).expect(200, createProgress(['a'], 2));
    });

    it('refuses a union that phones could not read', async () => {
      await putProgress(createProgress(Array.from({ length: 500 }, (_, index) => String(index))));

      await putProgress(createProgress(['extra'])).expect(422);
    });
  });
});
