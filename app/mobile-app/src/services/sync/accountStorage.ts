import { progressSchema, userProfileSchema, type UserProfile } from '@rambla/core';
import type * as z from 'zod';
import { createPutOperation } from '../createPutOperation';
import type { RecordStorage, StorageOperation, StoredRecord } from '../storage.types';
import {
  favouriteListSchema,
  itineraryListSchema,
  queueEntrySchema,
  signInRequestSchema,
} from './storedRecords.schema';
import { EMPTY_RECORDS, RECORD_KINDS, type UserRecords } from './userRecords';

const DEVICE_COLLECTION = 'device';
const QUEUE_KEY_PREFIX = 'queue/';

export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type SignInPurpose = SignInRequest['purpose'];

export interface DeviceRecords {
  user: UserProfile | null;
  /** The latest sign-in e-mail that this phone asked for. */
  signInRequest: SignInRequest | null;
}

/** Returns null for an absent or invalid `record`, so that it doesn't hide the valid ones. */
function parseRecord<Value>(
  schema: z.ZodType<Value>,
  record: StoredRecord | undefined,
): Value | null {
  if (!record) return null;
  try {
    return schema.parse(JSON.parse(record.value));
  } catch {
    return null;
  }
}

/** Returns the name of the collection with the records of `user`, or of the guest for null. */
function getCollectionName(user: UserProfile | null): string {
  return user ? `account/${user.uid}` : 'guest';
}

export async function readDeviceRecords(storage: RecordStorage): Promise<DeviceRecords> {
  const records = await storage.readCollection(DEVICE_COLLECTION);
  if (records.length === 0) return { user: null, signInRequest: null };
  const recordsByKey = new Map(records.map((record) => [record.key, record]));
  return {
    user: parseRecord(userProfileSchema, recordsByKey.get('user')),
    signInRequest: parseRecord(signInRequestSchema, recordsByKey.get('signInRequest')),
  };
}

export function createDeviceOperation<Key extends keyof DeviceRecords>(
  key: Key,
  value: DeviceRecords[Key],
): StorageOperation {
  return value
    ? createPutOperation(DEVICE_COLLECTION, key, value)
    : { type: 'delete', collection: DEVICE_COLLECTION, key };
}

export async function readUserRecords(
  storage: RecordStorage,
  user: UserProfile | null,
): Promise<UserRecords> {
  const records = await storage.readCollection(getCollectionName(user));
  if (records.length === 0) return EMPTY_RECORDS;
  const recordsByKey = new Map(records.map((record) => [record.key, record]));
  return {
    snapshot: {
      favourites: parseRecord(favouriteListSchema, recordsByKey.get('favourites')) ?? [],
      itineraries: parseRecord(itineraryListSchema, recordsByKey.get('itineraries')) ?? [],
      progress:
        parseRecord(progressSchema, recordsByKey.get('progress')) ??
        EMPTY_RECORDS.snapshot.progress,
    },
    queue: records
      .filter(({ key }) => key.startsWith(QUEUE_KEY_PREFIX))
      .flatMap((record) => parseRecord(queueEntrySchema, record) ?? []),
  };
}

export function createClearOperation(user: UserProfile | null): StorageOperation {
  return { type: 'clear', collection: getCollectionName(user) };
}

export function hasSameJson(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

/** Returns the operations that turn the stored `previous` records of `user` into `next`. */
export function createUpdateOperations(
  user: UserProfile | null,
  previous: UserRecords,
  next: UserRecords,
): StorageOperation[] {
  const collection = getCollectionName(user);
  const previousEntries = new Set(previous.queue);
  const nextEntries = new Set(next.queue);

  const deletions = previous.queue
    .filter((entry) => !nextEntries.has(entry))
    .map(({ change }): StorageOperation => {
      return { type: 'delete', collection, key: QUEUE_KEY_PREFIX + change.changeId };
    });
  const insertions = next.queue
    .filter((entry) => !previousEntries.has(entry))
    .map((entry) =>
      createPutOperation(collection, QUEUE_KEY_PREFIX + entry.change.changeId, entry),
    );
  const snapshotUpdates = RECORD_KINDS.filter(
    (kind) => !hasSameJson(previous.snapshot[kind], next.snapshot[kind]),
  ).map((kind) => createPutOperation(collection, kind, next.snapshot[kind]));

  return [...deletions, ...insertions, ...snapshotUpdates];
}
