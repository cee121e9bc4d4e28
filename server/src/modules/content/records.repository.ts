import type { ContentKind } from '@rambla/core';
import type { Queryable } from '../../database/pool';
import type { ContentRecord } from './content.types';

async function selectRecords<Kind extends ContentKind>(
  database: Queryable,
  condition: string,
  values: unknown[],
): Promise<ContentRecord<Kind>[]> {
  const { rows } = await database.query(
    `SELECT kind, id, data, revision, is_draft AS "isDraft", is_deleted AS "isDeleted",
            to_json(edited_fields) AS "editedFields", author AS "updatedBy",
            to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "updatedAt"
     FROM content_records JOIN content_versions USING (version)
     WHERE ${condition} ORDER BY id`,
    values,
  );
  return rows;
}

/** Returns the records of one kind, drafts included. */
export function listRecords<Kind extends ContentKind>(
  database: Queryable,
  kind: Kind,
  { includeDeleted = false } = {},
): Promise<ContentRecord<Kind>[]> {
  return selectRecords(database, 'kind = $1 AND ($2 OR NOT is_deleted)', [kind, includeDeleted]);
}

/** Returns the records that exist among `ids`, deleted ones included. */
export function findRecords<Kind extends ContentKind>(
  database: Queryable,
  kind: Kind,
  ids: readonly string[],
): Promise<ContentRecord<Kind>[]> {
  return selectRecords(database, 'kind = $1 AND id = ANY($2)', [kind, ids]);
}

/** Returns the record, also if it is deleted. */
export async function findRecord<Kind extends ContentKind>(
  database: Queryable,
  kind: Kind,
  id: string,
): Promise<ContentRecord<Kind> | undefined> {
  const [record] = await findRecords(database, kind, [id]);
  return record;
}
