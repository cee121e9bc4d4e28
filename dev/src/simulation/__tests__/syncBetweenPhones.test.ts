import { describe, expect, it } from 'vitest';
import { createErrorResponse } from '../SimulatedServer';
import {
  createNamedItinerary,
  getFavouriteIds,
  getItineraryNames,
  renameItinerary,
  setUpPhones,
  syncPhones,
} from './phoneFixtures';

const { createSignedInPhones, interceptRequests, loseResponse } = setUpPhones();

async function createPhonesWithItinerary() {
  const [first, second] = await createSignedInPhones();
  await first.account.saveItinerary(createNamedItinerary('Original'));
  await syncPhones(first, second);
  return [first, second] as const;
}

describe('favourites', () => {
  it('combines a deletion and additions from two phones', async () => {
    const [first, second] = await createSignedInPhones();
    await first.account.setFavourite('x', true);
    await syncPhones(first, second);

    second.setOnline(false);
    await first.account.setFavourite('x', false);
    await first.account.setFavourite('y', true);
    await second.account.setFavourite('z', true);
    await syncPhones(first, second, first, second);

    expect([first, second].map(getFavouriteIds)).toEqual([
      ['y', 'z'],
      ['y', 'z'],
    ]);
  });

  it('applies a change once when its response is lost and it is sent again', async () => {
    const [first, second] = await createSignedInPhones();
    await loseResponse(first, '/me/favourites', () => first.account.setFavourite('x', true));
    await syncPhones(second);
    await second.account.setFavourite('x', false);

    await syncPhones(second, first);

    expect(getFavouriteIds(first)).toEqual([]);
  });

  it("keeps another phone's favourite when an offline addition is undone", async () => {
    const [first, second] = await createSignedInPhones();
    second.setOnline(false);
    await first.account.setFavourite('x', true);
    await second.account.setFavourite('x', true);
    await second.account.setFavourite('x', false);

    await syncPhones(first, second);

    expect(getFavouriteIds(second)).toEqual(['x']);
  });

  it('sends more changes than one request holds', async () => {
    const [first, second] = await createSignedInPhones();
    first.setOnline(false);
    for (let index = 0; index < 450; index++) await first.account.setFavourite(`v${index}`, true);

    await syncPhones(first, second);

    expect(second.account.favourites).toHaveLength(450);
  });
});

describe('itineraries', () => {
  it('keeps both versions when two phones edit one itinerary offline', async () => {
    const [first, second] = await createPhonesWithItinerary();
    [first, second].forEach((phone) => phone.setOnline(false));
    await renameItinerary(first, 'Beach');
    await renameItinerary(second, 'Museums');

    await syncPhones(first, second, first);

    expect(getItineraryNames(first)).toEqual(['Beach', 'Museums (copy)']);
    expect(second.account.itineraries).toEqual(first.account.itineraries);
  });

  it('makes no copy from several offline edits on one phone', async () => {
    const [first, second] = await createPhonesWithItinerary();
    first.setOnline(false);
    for (const name of ['One', 'Two', 'Three']) await renameItinerary(first, name);

    await syncPhones(first, second);

    expect(getItineraryNames(second)).toEqual(['Three']);
  });

  it('makes no copy from an edit that follows a lost response and a restart', async () => {
    const [first, second] = await createPhonesWithItinerary();
    await loseResponse(first, '/me/itineraries', () => renameItinerary(first, 'One'));
    await renameItinerary(first, 'Two');
    first.restart();

    await syncPhones(first, second);

    expect(getItineraryNames(second)).toEqual(['Two']);
  });

  it('applies a later edit to the copy that an unacknowledged edit became', async () => {
    const [first, second] = await createPhonesWithItinerary();
    await renameItinerary(second, 'Beach');
    await syncPhones(second);
    await loseResponse(first, '/me/itineraries', () => renameItinerary(first, 'One'));
    await renameItinerary(first, 'Two');

    await syncPhones(first);

    expect(getItineraryNames(first)).toEqual(['Beach', 'Two (copy)']);
  });

  it("keeps both versions when a pull brings another phone's edit behind the editor", async () => {
    const [first, second] = await createPhonesWithItinerary();
    const [openedVersion] = first.account.itineraries;
    await renameItinerary(second, 'Beach');
    await syncPhones(second, first);

    await renameItinerary(first, 'Museums', openedVersion);
    await syncPhones(first, second);

    expect(getItineraryNames(second)).toEqual(['Beach', 'Museums (copy)']);
  });

  it("makes no copy when the phone's own edit is acknowledged behind the editor", async () => {
    const [first] = await createPhonesWithItinerary();
    first.setOnline(false);
    const openedVersion = await renameItinerary(first, 'One');
    await syncPhones(first);

    await renameItinerary(first, 'Two', openedVersion);
    await syncPhones(first);

    expect(getItineraryNames(first)).toEqual(['Two']);
  });

  it('keeps an edit that is concurrent with a deletion', async () => {
    const [first, second] = await createPhonesWithItinerary();
    second.setOnline(false);
    await first.account.deleteItinerary(first.account.itineraries[0]!.id);
    await renameItinerary(second, 'Museums');

    await syncPhones(first, second, first);

    expect(getItineraryNames(first)).toEqual(['Museums']);
  });
});

describe('progress', () => {
  it('unites the steps that two phones solved offline', async () => {
    const phones = await createSignedInPhones();
    const attempt = { huntId: 'hunt', attemptNumber: 1, startedAt: new Date().toISOString() };
    for (const [index, phone] of phones.entries()) {
      phone.setOnline(false);
      const hunt = { ...attempt, solvedStepIds: [`step-${index}`], hintedStepIds: [] };
      await phone.account.saveProgress({ huntProgress: [hunt] });
    }

    await syncPhones(...phones, phones[0]);

    expect(phones[0].account.progress.huntProgress[0]?.solvedStepIds).toEqual(['step-0', 'step-1']);
  });
});

describe('a change that the server refuses with a 4xx', () => {
  async function createPhonesWithRejectedChange() {
    const [first, second] = await createSignedInPhones();
    first.setOnline(false);
    for (const venueId of ['x', 'refused', 'y']) await first.account.setFavourite(venueId, true);
    const removeInterceptor = interceptRequests(
      first,
      '/me/favourites',
      async (sendRequest, body) =>
        body.includes('refused') ? createErrorResponse(422, 'limit_exceeded') : sendRequest(),
    );
    await syncPhones(first, second);
    return { first, second, removeInterceptor };
  }

  it("doesn't block the other changes", async () => {
    const { second } = await createPhonesWithRejectedChange();
    expect(getFavouriteIds(second)).toEqual(['x', 'y']);
  });

  it('is reported and stays on the phone', async () => {
    const { first } = await createPhonesWithRejectedChange();
    expect(first.account).toMatchObject({
      rejectedEntries: [{ change: { venueId: 'refused' } }],
      pendingChangeCount: 0,
    });
    expect(getFavouriteIds(first)).toContain('refused');
  });

  it('can be sent again', async () => {
    const { first, second, removeInterceptor } = await createPhonesWithRejectedChange();
    removeInterceptor();

    await first.account.retryRejectedChanges();
    await syncPhones(second);

    expect(getFavouriteIds(second)).toContain('refused');
  });

  it('can be discarded', async () => {
    const { first } = await createPhonesWithRejectedChange();
    await first.account.discardRejectedChanges();
    expect(getFavouriteIds(first)).toEqual(['x', 'y']);
  });
});
