import {
  mergeProgress,
  type Favourite,
  type Itinerary,
  type Progress,
  type SyncedItinerary,
} from '@rambla/core';
import type * as z from 'zod';
import type { queueEntrySchema } from './storedRecords.schema';

export const RECORD_KINDS = ['favourites', 'itineraries', 'progress'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export type QueueEntry = z.infer<typeof queueEntrySchema>;
export type QueueEntryOf<Kind extends RecordKind> = Extract<QueueEntry, { kind: Kind }>;

/** The account's records as the server last returned them. A guest's snapshot is empty. */
export interface Snapshot {
  favourites: Favourite[];
  itineraries: SyncedItinerary[];
  progress: Progress;
}

/** The records of the guest or of one account. The user sees `queue` applied to `snapshot`. */
export interface UserRecords {
  snapshot: Snapshot;
  queue: QueueEntry[];
}

export const EMPTY_RECORDS: UserRecords = {
  snapshot: { favourites: [], itineraries: [], progress: { trailProgress: [], huntProgress: [] } },
  queue: [],
};

export function getRecordKey(entry: QueueEntry): string {
  switch (entry.kind) {
    case 'favourites':
      return `favourites/${entry.change.venueId}`;
    case 'itineraries':
      return `itineraries/${entry.change.itinerary.id}`;
    case 'progress':
      return 'progress';
  }
}

/** Returns the entries of `kind` in the order in which they apply: `sent` entries first. */
export function selectEntries<Kind extends RecordKind>(
  queue: readonly QueueEntry[],
  kind: Kind,
): QueueEntryOf<Kind>[] {
  const entries = queue.filter((entry): entry is QueueEntryOf<Kind> => entry.kind === kind);
  return [
    ...entries.filter((entry) => entry.status === 'sent'),
    ...entries.filter((entry) => entry.status !== 'sent'),
  ];
}

function sortNewestFirst<Item extends { createdAt: string }>(itemsById: Map<string, Item>): Item[] {
  return [...itemsById]
    .map(([id, item]) => ({ id, item, createdAtMs: Date.parse(item.createdAt) }))
    .sort((a, b) => b.createdAtMs - a.createdAtMs || (a.id < b.id ? -1 : 1))
    .map(({ item }) => item);
}

export function selectFavourites({ snapshot, queue }: UserRecords): Favourite[] {
  const favourites = new Map(snapshot.favourites.map((item) => [item.venueId, item]));
  for (const { change } of selectEntries(queue, 'favourites')) {
    const { venueId, createdAt, isDeleted } = change;
    if (isDeleted) favourites.delete(venueId);
    else if (!favourites.has(venueId)) favourites.set(venueId, { venueId, createdAt });
  }
  return sortNewestFirst(favourites);
}

export function selectItineraries({ snapshot, queue }: UserRecords): Itinerary[] {
  const itineraries = new Map<string, Itinerary>(
    snapshot.itineraries.map(({ revision, ...itinerary }) => [itinerary.id, itinerary]),
  );
  for (const { change } of selectEntries(queue, 'itineraries')) {
    if (change.isDeleted) itineraries.delete(change.itinerary.id);
    else itineraries.set(change.itinerary.id, change.itinerary);
  }
  return sortNewestFirst(itineraries);
}

export function selectProgress({ snapshot, queue }: UserRecords): Progress {
  return selectEntries(queue, 'progress').reduce(
    (progress, { change }) => mergeProgress(progress, change.progress),
    snapshot.progress,
  );
}

/** Counts records rather than entries: two edits of one itinerary are one change to the user. */
export function countChangedRecords(entries: readonly QueueEntry[]): number {
  return new Set(entries.map(getRecordKey)).size;
}
