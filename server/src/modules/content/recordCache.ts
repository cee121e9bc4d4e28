import type { ContentKind } from '@rambla/core';
import pLimit from 'p-limit';
import type { Pool } from '../../database/pool';
import { createContentRepository } from './content.repository';
import type { ContentRecord } from './content.types';
import { findRecords, listChangedIds } from './records.repository';

const BATCH_SIZE = 500;

export type RecordsById<Kind extends ContentKind> = ReadonlyMap<string, ContentRecord<Kind>>;

/**
 * Returns a function that resolves to the current records of `kind`, without deleted ones. It reads
 * only those that any instance has written since its last call, and returns the same map if none.
 */
export function createRecordCache<Kind extends ContentKind>(
  pool: Pool,
  kind: Kind,
): () => Promise<RecordsById<Kind>> {
  const repository = createContentRepository(pool);
  const runExclusively = pLimit(1);
  let cursor: string | undefined;
  let recordsById: RecordsById<Kind> = new Map();

  async function applyChanges(base: RecordsById<Kind>, ids: string[]): Promise<RecordsById<Kind>> {
    if (ids.length === 0) return base;
    const updatedRecords = new Map(base);
    for (let offset = 0; offset < ids.length; offset += BATCH_SIZE) {
      for (const record of await findRecords(pool, kind, ids.slice(offset, offset + BATCH_SIZE))) {
        if (record.isDeleted) updatedRecords.delete(record.id);
        else updatedRecords.set(record.id, record);
      }
    }
    return updatedRecords;
  }

  async function refresh(): Promise<RecordsById<Kind>> {
    // A write that commits after this is read again next time, because `cursor` precedes it.
    const { currentCursor, sinceVersion } = await repository.resolveCursor(cursor);
    if (currentCursor !== cursor) {
      const base = sinceVersion === undefined ? new Map() : recordsById;
      recordsById = await applyChanges(base, await listChangedIds(pool, kind, sinceVersion ?? 0));
      cursor = currentCursor;
    }
    return recordsById;
  }

  return () => runExclusively(refresh);
}
