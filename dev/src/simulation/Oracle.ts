import assert from 'node:assert/strict';
import type { Favourite, Itinerary, Progress } from '@rambla/core';

export interface VisibleRecords {
  favourites: readonly Favourite[];
  itineraries: readonly Itinerary[];
  progress: Progress;
}

interface FavouriteOperation {
  phoneIndex: number;
  venueId: string;
  /** For an addition, its unique `createdAt`; for a removal, that of the favourite on screen. */
  createdAt: string;
  isRemoval: boolean;
  sequence: number;
  /** The sequence at which its phone next reported no pending changes. */
  syncedSequence: number;
}

/** Every version of an itinerary has one unique venue id, which identifies it in any copy. */
function getVersionId({ venueIds }: Itinerary): string {
  return venueIds.join();
}

function getSolvedStepIds({ huntProgress }: Progress): string[] {
  return huntProgress.flatMap(({ solvedStepIds }) => solvedStepIds);
}

function isKnownToPrecede(a: FavouriteOperation, b: FavouriteOperation): boolean {
  return (a.phoneIndex === b.phoneIndex ? a.sequence : a.syncedSequence) < b.sequence;
}

function isRemovedBy(addition: FavouriteOperation, removal: FavouriteOperation): boolean {
  const isOwnPendingAddition =
    addition.phoneIndex === removal.phoneIndex &&
    addition.sequence < removal.sequence &&
    removal.sequence < addition.syncedSequence;
  return addition.createdAt === removal.createdAt || isOwnPendingAddition;
}

/**
 * What the records of one account or guest must be, derived only from what users did and saw.
 * It shares no code with the store or the server, and knows nothing of revisions or queues.
 */
export class Oracle {
  private readonly savedVersionIds = new Set<string>();
  private readonly replacedVersionIds = new Set<string>();
  private readonly solvedStepIds = new Set<string>();
  private readonly favouriteOperations: FavouriteOperation[] = [];
  private sequence = 0;

  recordSavedVersion(itinerary: Itinerary): void {
    this.savedVersionIds.add(getVersionId(itinerary));
  }

  /** A version may disappear only because a user opened it, then edited or deleted it. */
  recordReplacedVersion(itinerary: Itinerary): void {
    this.replacedVersionIds.add(getVersionId(itinerary));
  }

  recordSolvedStep(stepId: string): void {
    this.solvedStepIds.add(stepId);
  }

  recordFavourite(phoneIndex: number, favourite: Favourite, isRemoval: boolean): void {
    const times = { sequence: ++this.sequence, syncedSequence: Infinity };
    this.favouriteOperations.push({ phoneIndex, ...favourite, isRemoval, ...times });
  }

  recordSynced(phoneIndex: number): void {
    for (const operation of this.favouriteOperations) {
      if (operation.phoneIndex !== phoneIndex) continue;
      operation.syncedSequence = Math.min(operation.syncedSequence, this.sequence + 0.5);
    }
  }

  /** Records the guest's `records` as made on `phoneIndex` at sign-in. */
  recordMerge(phoneIndex: number, records: VisibleRecords): void {
    records.favourites.forEach((favourite) => this.recordFavourite(phoneIndex, favourite, false));
    records.itineraries.forEach((itinerary) => this.recordSavedVersion(itinerary));
    getSolvedStepIds(records.progress).forEach((stepId) => this.recordSolvedStep(stepId));
  }

  /** Holds at all times. */
  assertNoForeignRecords({ favourites, itineraries, progress }: VisibleRecords): void {
    const instants = new Set(this.favouriteOperations.map(({ createdAt }) => createdAt));
    const foreignRecords = [
      ...favourites.filter(({ createdAt }) => !instants.has(createdAt)),
      ...itineraries.filter((itinerary) => !this.savedVersionIds.has(getVersionId(itinerary))),
      ...getSolvedStepIds(progress).filter((stepId) => !this.solvedStepIds.has(stepId)),
    ];
    assert.deepEqual(foreignRecords, [], 'records of another user are visible');
  }

  /** Holds at all times for a guest, and for an account once every phone has synced. */
  assertComplete({ favourites, itineraries, progress }: VisibleRecords): void {
    const expectedIds = [...this.savedVersionIds].filter((id) => !this.replacedVersionIds.has(id));
    assert.deepEqual(itineraries.map(getVersionId).sort(), expectedIds.sort());
    assert.deepEqual(getSolvedStepIds(progress).sort(), [...this.solvedStepIds].sort());

    for (const venueId of new Set(this.favouriteOperations.map((item) => item.venueId))) {
      const count = favourites.filter((favourite) => favourite.venueId === venueId).length;
      assert.ok(count <= 1, `favourite ${venueId} is duplicated`);
      this.assertFavourite(venueId, count === 1);
    }
  }

  /** Of an addition and a concurrent removal, either may win. */
  private assertFavourite(venueId: string, isPresent: boolean): void {
    const operations = this.favouriteOperations.filter((item) => item.venueId === venueId);
    const additions = operations.filter(({ isRemoval }) => !isRemoval);
    const removals = operations.filter(({ isRemoval }) => isRemoval);

    const mustBePresent = additions.some((addition) =>
      removals.every((removal) => isKnownToPrecede(removal, addition)),
    );
    const mustBeAbsent = additions.every((addition) =>
      removals.some((removal) => isRemovedBy(addition, removal)),
    );
    assert.ok(isPresent || !mustBePresent, `favourite ${venueId} is lost`);
    assert.ok(!isPresent || !mustBeAbsent, `favourite ${venueId} is resurrected`);
  }
}
