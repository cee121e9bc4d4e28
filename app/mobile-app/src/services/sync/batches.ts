import type { SyncedItinerary } from '@rambla/core';
import { findVersion, moveToId } from './itineraryVersions';
import {
  getRecordKey,
  selectEntries,
  type QueueEntry,
  type RecordKind,
  type Snapshot,
  type UserRecords,
} from './userRecords';

export function hasPendingEntries({ queue }: UserRecords, kind: RecordKind): boolean {
  return queue.some((entry) => entry.kind === kind && entry.status !== 'rejected');
}

export function selectSentEntries({ queue }: UserRecords, kind: RecordKind): QueueEntry[] {
  return queue.filter((entry) => entry.kind === kind && entry.status === 'sent');
}

/** Marks up to `maxSize` entries of `kind` as `sent`, unless earlier ones await a response. */
export function claimBatch(records: UserRecords, kind: RecordKind, maxSize: number): UserRecords {
  if (selectSentEntries(records, kind).length > 0) return records;

  const batch = new Set(
    records.queue
      .filter((entry) => entry.kind === kind && entry.status === 'unsent')
      .slice(0, maxSize),
  );
  const queue = records.queue.map((entry): QueueEntry => {
    return batch.has(entry) ? { ...entry, status: 'sent' } : entry;
  });
  return { ...records, queue };
}

/**
 * If `entry` follows an edit in `batch`, bases it on the itinerary that now holds that edit. If
 * none does, another phone has changed it since, and the stale base makes the server keep both.
 */
function rebaseEntry(
  entry: QueueEntry,
  batch: readonly QueueEntry[],
  itineraries: readonly SyncedItinerary[],
): QueueEntry {
  if (entry.kind !== 'itineraries') return entry;

  const { itinerary } = entry.change;
  const sentEdit = selectEntries(batch, 'itineraries').find(
    ({ change }) => change.itinerary.id === itinerary.id && !change.isDeleted,
  );
  const base = sentEdit && findVersion(itineraries, sentEdit.change.itinerary);
  if (!base) return entry;

  const change = {
    ...entry.change,
    itinerary: moveToId(itinerary, base.id),
    baseRevision: base.revision,
  };
  return { ...entry, change };
}

/** `serverRecords` is the server's whole current set of the batch's kind. */
export function acknowledgeBatch(
  records: UserRecords,
  batch: readonly QueueEntry[],
  serverRecords: Partial<Snapshot>,
): UserRecords {
  const snapshot = { ...records.snapshot, ...serverRecords };
  const changeIds = new Set(batch.map(({ change }) => change.changeId));
  const queue = records.queue
    .filter(({ change }) => !changeIds.has(change.changeId))
    .map((entry) => rebaseEntry(entry, batch, snapshot.itineraries));
  return { snapshot, queue };
}

/** The entry stays on the phone as `rejected`, unless a later change of its record supersedes it. */
export function rejectEntry(records: UserRecords, sentEntry: QueueEntry): UserRecords {
  const queue = records.queue.filter(({ change }) => change.changeId !== sentEntry.change.changeId);
  const isSuperseded = queue.some((entry) => getRecordKey(entry) === getRecordKey(sentEntry));
  return {
    ...records,
    queue: isSuperseded ? queue : [...queue, { ...sentEntry, status: 'rejected' }],
  };
}

export function requeueRejectedEntries(records: UserRecords): UserRecords {
  const queue = records.queue.map((entry): QueueEntry => {
    return entry.status === 'rejected' ? { ...entry, status: 'unsent' } : entry;
  });
  return { ...records, queue };
}

export function discardRejectedEntries(records: UserRecords): UserRecords {
  return { ...records, queue: records.queue.filter((entry) => entry.status !== 'rejected') };
}
