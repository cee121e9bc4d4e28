import { getRecordTitle, normalizeSearchText } from '@rambla/core';
import type { Queryable } from '../../database/pool';
import type { AppliedChange } from './applyChange';
import { isDelivered } from './recordData';

interface NewVersion {
  author: string;
  fileName: string | undefined;
  timestamp: string;
}

/**
 * Holds other writers back until the transaction ends; readers are not blocked. Without it, a
 * write could commit after one with a higher version, and phones would never receive it.
 */
export async function lockContent(client: Queryable): Promise<void> {
  await client.query('LOCK TABLE content_versions IN SHARE ROW EXCLUSIVE MODE');
}

export async function insertVersion(
  client: Queryable,
  { author, fileName, timestamp }: NewVersion,
): Promise<number> {
  const { rows } = await client.query(
    `INSERT INTO content_versions (version, author, file_name, created_at)
     SELECT max(version) + 1, $1, $2, $3 FROM content_versions RETURNING version`,
    [author, fileName, timestamp],
  );
  return rows[0].version;
}

/** Writes the records and their history entries, which are numbered from `firstPosition`. */
export async function storeChanges(
  client: Queryable,
  version: number,
  firstPosition: number,
  changes: readonly AppliedChange[],
): Promise<void> {
  const rows = changes.map(({ record, action, fieldChanges }, index) => ({
    ...record,
    isDelivered: isDelivered(record),
    position: firstPosition + index,
    title: getRecordTitle(record.data),
    searchText: normalizeSearchText(getRecordTitle(record.data)),
    action,
    fieldChanges,
  }));
  await client.query(
    `WITH changes AS (
       SELECT * FROM json_to_recordset($2) AS (
         kind text, id text, data json, revision integer, "isDraft" boolean, "isDeleted" boolean,
         "isDelivered" boolean, "editedFields" text[], position integer, title text, action text,
         "searchText" text, "fieldChanges" json)
     ), history AS (
       INSERT INTO content_history
         (version, position, kind, record_id, title, search_text, action, field_changes)
       SELECT $1, position, kind, id, title, "searchText", action, "fieldChanges" FROM changes
     )
     INSERT INTO content_records
       (kind, id, data, revision, version, is_draft, is_deleted, is_delivered, edited_fields)
     SELECT kind, id, data, revision, $1, "isDraft", "isDeleted", "isDelivered", "editedFields"
     FROM changes
     ON CONFLICT (kind, id) DO UPDATE SET
       data = excluded.data, revision = excluded.revision, version = excluded.version,
       is_draft = excluded.is_draft, is_deleted = excluded.is_deleted,
       is_delivered = excluded.is_delivered, edited_fields = excluded.edited_fields`,
    [version, JSON.stringify(rows)],
  );
}
