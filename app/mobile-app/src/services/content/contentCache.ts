import { CONTENT_KINDS, type Content } from '@rambla/core';
import { createPutOperation } from '../createPutOperation';
import type { RecordStorage, StoredRecord } from '../storage.types';

/** Increment when a content schema changes: a cache of another version is downloaded again. */
const CACHE_FORMAT_VERSION = 1;

const COLLECTION = 'content';
const METADATA_KEY = 'metadata';

export interface ContentSnapshot {
  content: Content;
  cursor: string;
  refreshedAtMs: number;
}

export interface ContentCache {
  /** Resolves to null if there is no usable cache. An unusable one is deleted. */
  readSnapshot(): Promise<ContentSnapshot | null>;
  /** Writes in one transaction, skipping each list that is already stored. */
  writeSnapshot(snapshot: ContentSnapshot): Promise<void>;
}

/** Checks only the outline: records were validated when downloaded, and this runs at launch. */
function parseSnapshot(records: readonly StoredRecord[]): ContentSnapshot {
  const { metadata, venues, offers, trails, hunts } = Object.fromEntries(
    records.map(({ key, value }) => [key, JSON.parse(value)]),
  );
  const { formatVersion, cursor, refreshedAtMs } = metadata;
  const content: Content = { venues, offers, trails, hunts };
  const isValid =
    formatVersion === CACHE_FORMAT_VERSION &&
    typeof cursor === 'string' &&
    typeof refreshedAtMs === 'number' &&
    Object.values(content).every(Array.isArray);
  if (!isValid) throw new Error(`The content cache is not in format ${CACHE_FORMAT_VERSION}.`);
  return { content, cursor, refreshedAtMs };
}

/** Stores one JSON array per content kind, so that a launch is one query and five `JSON.parse`s. */
export function createContentCache(storage: RecordStorage): ContentCache {
  let storedContent: Content | undefined;

  return {
    async readSnapshot() {
      try {
        const records = await storage.readCollection(COLLECTION);
        if (records.length === 0) return null;
        const snapshot = parseSnapshot(records);
        storedContent = snapshot.content;
        return snapshot;
      } catch {
        // If `deleteDatabase` fails too, the app still runs on the content that it downloads.
        await storage.deleteDatabase().catch(() => undefined);
        return null;
      }
    },

    async writeSnapshot({ content, ...metadata }) {
      const changedKinds = CONTENT_KINDS.filter((kind) => content[kind] !== storedContent?.[kind]);
      await storage.applyOperations([
        ...changedKinds.map((kind) => createPutOperation(COLLECTION, kind, content[kind])),
        createPutOperation(COLLECTION, METADATA_KEY, {
          formatVersion: CACHE_FORMAT_VERSION,
          ...metadata,
        }),
      ]);
      storedContent = content;
    },
  };
}
