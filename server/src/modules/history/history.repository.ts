import {
  normalizeSearchText,
  type ChangeSet,
  type ContentKind,
  type HistoryAction,
  type HistoryEntry,
} from '@rambla/core';
import type { Queryable } from '../../database/pool';

export interface HistoryFilter {
  kind?: ContentKind;
  recordId?: string;
  action?: HistoryAction;
  /** Part of a record's title or of an author. */
  search?: string;
}

/** Takes `toFilterValues` as $1 to $5. */
const MATCHES_FILTER = `
  ($1::text IS NULL OR history.kind = $1) AND ($2::text IS NULL OR history.action = $2)
  AND (strpos(history.search_text, $3) > 0 OR strpos(lower(versions.author), $4) > 0)
  AND ($5::text IS NULL OR history.record_id = $5)`;

function toFilterValues({ kind, recordId, action, search = '' }: HistoryFilter): unknown[] {
  return [kind, action, normalizeSearchText(search), search.toLowerCase(), recordId];
}

/** Returns the change sets that have a matching entry, newest first. */
export async function listChangeSets(
  database: Queryable,
  filter: HistoryFilter,
  { beforeVersion, limit }: { beforeVersion?: number; limit: number },
): Promise<Omit<ChangeSet, 'entries'>[]> {
  const { rows } = await database.query(
    `SELECT version, author, file_name AS "fileName", created_at AS "createdAt", "entryCount"
     FROM content_versions versions, LATERAL (
       SELECT count(*)::integer AS "entryCount" FROM content_history history
       WHERE history.version = versions.version AND ${MATCHES_FILTER}
     ) entries
     WHERE "entryCount" > 0 AND ($6::integer IS NULL OR version < $6)
     ORDER BY version DESC LIMIT $7`,
    [...toFilterValues(filter), beforeVersion, limit],
  );
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** Returns up to `limit` matching entries of each of `versions`, in order. */
export async function listEntries(
  database: Queryable,
  filter: HistoryFilter,
  range: { versions: number[]; afterPosition?: number; limit: number },
): Promise<(HistoryEntry & { version: number })[]> {
  const { rows } = await database.query(
    `SELECT versions.version, position, entries.kind, record_id AS "recordId", title, action,
            field_changes AS "fieldChanges", is_deleted AS "isDeleted",
            is_deleted AND records.version = versions.version AS "canRestore"
     FROM content_versions versions
     CROSS JOIN LATERAL (
       SELECT * FROM content_history history
       WHERE history.version = versions.version AND position > $7 AND ${MATCHES_FILTER}
       ORDER BY position LIMIT $8
     ) entries
     JOIN content_records records ON (records.kind, records.id) = (entries.kind, record_id)
     WHERE versions.version = ANY($6) ORDER BY position`,
    [...toFilterValues(filter), range.versions, range.afterPosition ?? -1, range.limit],
  );
  return rows;
}
