import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import type { ContentRepository } from './content.types';

const MAX_CACHED_UPDATE_COUNT = 16;

const compress = promisify(gzip);

export interface ContentService {
  /** Returns the gzipped `ContentUpdate` for a phone that holds `cursor`. */
  getCompressedUpdate(cursor: string | undefined): Promise<Buffer>;
}

export function createContentService(repository: ContentRepository): ContentService {
  // Holds promises, so that concurrent requests share one query and one compression.
  const updates = new LRUCache<string, Promise<Buffer>>({ max: MAX_CACHED_UPDATE_COUNT });

  async function buildUpdate(sinceVersion: number | undefined): Promise<Buffer> {
    const json = await repository.readUpdateJson(sinceVersion);
    return compress(json, { level: constants.Z_BEST_COMPRESSION });
  }

  return {
    async getCompressedUpdate(cursor) {
      // Every request asks for the current cursor, so a write by another instance shows at once.
      const { currentCursor, sinceVersion } = await repository.resolveCursor(cursor);
      const key = `${sinceVersion ?? 'snapshot'}:${currentCursor}`;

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
