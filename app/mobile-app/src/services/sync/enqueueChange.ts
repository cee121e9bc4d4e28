import {
  mergeProgress,
  type FavouriteChange,
  type ItineraryChange,
  type Progress,
} from '@rambla/core';
import { moveToId } from './itineraryVersions';
import { queueEntrySchema } from './storedRecords.schema';
import {
  getRecordKey,
  selectEntries,
  selectFavourites,
  selectItineraries,
  type QueueEntry,
  type UserRecords,
} from './userRecords';

function selectSentRecords({ snapshot, queue }: UserRecords): UserRecords {
  return { snapshot, queue: queue.filter((entry) => entry.status === 'sent') };
}

/** Removes the entry that `nextEntry` supersedes: the same record's entry that is not `sent`. */
function removeSupersededEntry(records: UserRecords, nextEntry: QueueEntry): UserRecords {
  const recordKey = getRecordKey(nextEntry);
  const queue = records.queue.filter(
    (entry) => entry.status === 'sent' || getRecordKey(entry) !== recordKey,
  );
  return { ...records, queue };
}

/** Throws a `ZodError` for an invalid `entry`, which the next launch could not read. */
function putEntry(records: UserRecords, entry: QueueEntry): UserRecords {
  const validEntry = queueEntrySchema.parse(entry);
  const { snapshot, queue } = removeSupersededEntry(records, validEntry);
  return { snapshot, queue: [...queue, validEntry] };
}

export function enqueueFavourite(records: UserRecords, change: FavouriteChange): UserRecords {
  const entry: QueueEntry = { kind: 'favourites', status: 'unsent', change };
  const isUnsentAdditionUndone =
    change.isDeleted &&
    !selectFavourites(selectSentRecords(records)).some(({ venueId }) => venueId === change.venueId);
  return isUnsentAdditionUndone ? removeSupersededEntry(records, entry) : putEntry(records, entry);
}

/** A queued change keeps its base revision, because the user has not seen any later revision. */
function getBaseRevision({ snapshot, queue }: UserRecords, itineraryId: string): number {
  const latestEntry = selectEntries(queue, 'itineraries')
    .filter(({ change }) => change.itinerary.id === itineraryId)
    .at(-1);
  const syncedItinerary = snapshot.itineraries.find(({ id }) => id === itineraryId);
  return latestEntry?.change.baseRevision ?? syncedItinerary?.revision ?? 0;
}

export function enqueueItinerary(
  records: UserRecords,
  change: Omit<ItineraryChange, 'baseRevision'>,
): UserRecords {
  const itineraryId = change.itinerary.id;
  const entry: QueueEntry = {
    kind: 'itineraries',
    status: 'unsent',
    change: { ...change, baseRevision: getBaseRevision(records, itineraryId) },
  };
  const isUnsentAdditionUndone =
    change.isDeleted &&
    !selectItineraries(selectSentRecords(records)).some(({ id }) => id === itineraryId);
  return isUnsentAdditionUndone ? removeSupersededEntry(records, entry) : putEntry(records, entry);
}

/** Progress has one entry for all trails and hunts, so the new entry includes the queued ones. */
export function enqueueProgress(
  records: UserRecords,
  changeId: string,
  addedProgress: Progress,
): UserRecords {
  const progress = selectEntries(records.queue, 'progress').reduce(
    (mergedProgress, { change }) => mergeProgress(mergedProgress, change.progress),
    addedProgress,
  );
  return putEntry(records, { kind: 'progress', status: 'unsent', change: { changeId, progress } });
}

/** The sign-in merge. A guest's records are all queue entries, and none is a deletion. */
export function mergeGuestRecords(account: UserRecords, guest: UserRecords): UserRecords {
  const usedItineraryIds = new Set(selectItineraries(account).map(({ id }) => id));
  return guest.queue.reduce((records, { kind, change }) => {
    switch (kind) {
      case 'favourites':
        return enqueueFavourite(records, change);
      case 'progress':
        return enqueueProgress(records, change.changeId, change.progress);
      case 'itineraries': {
        const itinerary = usedItineraryIds.has(change.itinerary.id)
          ? moveToId(change.itinerary, change.changeId)
          : change.itinerary;
        return enqueueItinerary(records, { ...change, itinerary });
      }
    }
  }, account);
}
