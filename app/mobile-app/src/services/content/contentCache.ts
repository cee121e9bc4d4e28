import { CONTENT_KINDS, type Content } from '@rambla/core';
import { createPutOperation } from '../createPutOperation';
import type { RecordStorage, StoredRecord } from '../storage.types';
import { StorageCorruptionError } from '../StorageCorruptionError';
import { decodeColumnTable, encodeColumnTable } from './columnTable';

/** When a content schema changes, increment it, and migrate the records of every earlier format. */
const CACHE_FORMAT_VERSION = 2;
/** Holds each content kind as a JSON array. The next write converts it. */
const ARRAY_FORMAT_VERSION = 1;

const COLLECTION = 'content';
const METADATA_KEY = 'metadata';

export interface ContentSnapshot {
  content: Content;
  cursor: string;
  refreshedAtMs: number;
}

interface StoredSnapshot extends ContentSnapshot {
  formatVersion: number;
}

export interface ContentCache {
  /** Resolves to null if there is no usable cache. An unusable one is deleted. */
  readSnapshot(): Promise<ContentSnapshot | null>;
  /** Writes in one transaction, skipping each list that is already stored. Rebuilds a corrupt file. */
  writeSnapshot(snapshot: ContentSnapshot): Promise<void>;
}

/** Checks only the outline: records were validated when downloaded, and this runs at launch. */
function parseSnapshot(records: readonly StoredRecord[]): StoredSnapshot {
  const { metadata, ...lists } = Object.fromEntries(
    records.map(({ key, value }) => [key, JSON.parse(value)]),
  );
  const { formatVersion, cursor, refreshedAtMs } = metadata;
  const contentEntries = CONTENT_KINDS.map((kind) => [
    kind,
    formatVersion === ARRAY_FORMAT_VERSION ? lists[kind] : decodeColumnTable(lists[kind]),
  ]);
  const isValid =
    [ARRAY_FORMAT_VERSION, CACHE_FORMAT_VERSION].includes(formatVersion) &&
    typeof cursor === 'string' &&
    typeof refreshedAtMs === 'number' &&
    contentEntries.every(([, list]) => Array.isArray(list));
  if (!isValid) throw new Error(`The content cache of format ${formatVersion} is not readable.`);
  return { content: Object.fromEntries(contentEntries), cursor, refreshedAtMs, formatVersion };
}

/** Stores one table per content kind, so that a launch is one query and five `JSON.parse`s. */
export function createContentCache(storage: RecordStorage): ContentCache {
  /** What the storage holds in the current format. */
  let storedContent: Content | undefined;

  async function writeChanges({ content, cursor, refreshedAtMs }: ContentSnapshot): Promise<void> {
    const changedKinds = CONTENT_KINDS.filter((kind) => content[kind] !== storedContent?.[kind]);
    const metadata = { formatVersion: CACHE_FORMAT_VERSION, cursor, refreshedAtMs };
    await storage.applyOperations([
      ...changedKinds.map((kind) =>
        createPutOperation(COLLECTION, kind, encodeColumnTable(content[kind])),
      ),
      createPutOperation(COLLECTION, METADATA_KEY, metadata),
    ]);
    storedContent = content;
  }

  return {
    async readSnapshot() {
      try {
        const records = await storage.readCollection(COLLECTION);
        if (records.length === 0) return null;
        const { formatVersion, ...snapshot } = parseSnapshot(records);
        if (formatVersion === CACHE_FORMAT_VERSION) storedContent = snapshot.content;
        return snapshot;
      } catch {
        // If `deleteDatabase` fails too, the app still runs on the content that it downloads.
        await storage.deleteDatabase().catch(() => undefined);
        return null;
      }
    },

    async writeSnapshot(snapshot) {
      try {
        await writeChanges(snapshot);
      } catch (error) {
        if (!(error instanceof StorageCorruptionError)) throw error;
        storedContent = undefined;
        await storage.deleteDatabase();
        await writeChanges(snapshot);
      }
    },
  };
}
