import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { constants, createGzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import type { ContentRepository } from './content.types';

const MAX_CACHED_UPDATE_COUNT = 16;

export interface ContentService {
  /** Returns the gzipped `ContentUpdate` for a phone that holds `cursor`. */
  getCompressedUpdate(cursor: string | undefined): Promise<Buffer>;
}

export function createContentService(repository: ContentRepository): ContentService {
  // Holds promises, so that concurrent requests share one query and one compression.
  const updates = new LRUCache<number | 'snapshot', Promise<Buffer>>({
    max: MAX_CACHED_UPDATE_COUNT,
  });
  let cachedCursor: string | undefined;

  async function buildUpdate(sinceVersion: number | undefined): Promise<Buffer> {
    const gzip = createGzip({ level: constants.Z_BEST_COMPRESSION });
    const compressedUpdate = buffer(gzip);
    const writeChunk = promisify<string, void>(gzip.write.bind(gzip));
    await repository.writeUpdateJson(sinceVersion, writeChunk).finally(() => gzip.end());
    return compressedUpdate;
  }

  return {
    async getCompressedUpdate(cursor) {
      // Every request asks for the current cursor, so a write by another instance shows at once.
      const { currentCursor, sinceVersion } = await repository.resolveCursor(cursor);
      if (currentCursor !== cachedCursor) updates.clear();
      cachedCursor = currentCursor;

      const key = sinceVersion ?? 'snapshot';
      let update = updates.get(key);
      if (!update) {
        update = buildUpdate(sinceVersion);
        updates.set(key, update);
        update.catch(() => updates.delete(key));
      }
      return update;
    },
  };
}
