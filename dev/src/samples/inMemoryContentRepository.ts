import { randomUUID } from 'node:crypto';
import type { Content, ContentUpdate } from '@rambla/core';
import type { ContentRepository } from '@rambla/server/src/modules/content/content.types';
import { isDelivered } from '@rambla/server/src/modules/content/recordData';

const NO_RECORDS = { venues: [], offers: [], trails: [], hunts: [] };
const ONLY_VERSION = 1;

/** Serves fixed content: without the back office, nothing writes it. */
export function createInMemoryContentRepository(content: Content): ContentRepository {
  const currentCursor = randomUUID();
  const offers = content.offers.filter((data) =>
    isDelivered({ data, isDraft: false, isDeleted: false }),
  );

  return {
    async resolveCursor(cursor) {
      return { currentCursor, sinceVersion: cursor === currentCursor ? ONLY_VERSION : undefined };
    },
    async writeUpdateJson(sinceVersion, writeChunk) {
      const isFullSnapshot = sinceVersion === undefined;
      const update: ContentUpdate = {
        ...(isFullSnapshot ? { ...content, offers } : NO_RECORDS),
        cursor: currentCursor,
        isFullSnapshot,
        deletedIds: NO_RECORDS,
      };
      await writeChunk(JSON.stringify(update));
    },
  };
}
