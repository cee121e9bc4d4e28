import { idSchema, type ContentKind } from '@rambla/core';
import type { Queryable } from '../../database/pool';
import type { ContentRecord } from './content.types';

const RECORDS = `
  SELECT kind, id, data, revision, is_draft AS "isDraft", is_deleted AS "isDeleted",
         to_json(edited_fields) AS "editedFields", author AS "updatedBy",
         to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "updatedAt"
  FROM content_records JOIN content_versions USING (version)`;

/** Returns the records of one kind that are not deleted, drafts included. */
export async function listRecords<Kind extends ContentKind>(
  database: Queryable,
  kind: Kind,
): Promise<ContentRecord<Kind>[]> {
  const { rows } = await database.query<ContentRecord<Kind>>(
    `${RECORDS} WHERE kind = $1 AND NOT is_deleted ORDER BY id`,
    [kind],
  );
  return rows;
}

/** Returns the records that exist among `ids`, by id, deleted ones included. */
export async function findRecords<Kind extends ContentKind>(
  database: Queryable,
  kind: Kind,
  ids: readonly string[],
): Promise<Map<string, ContentRecord<Kind>>> {
  // An id from a file may hold a NUL character, which PostgreSQL rejects.
  const validIds = ids.filter((id) => idSchema.safeParse(id).success);
  // The subquery keeps each lookup on the whole primary key. During and after a large import the
  // statistics are out of date, and `id = ANY($2)` would scan every record of the kind.
  const { rows } = await database.query<ContentRecord<Kind>>(
    `SELECT record.* FROM unnest($2::text[]) AS requested_id,
     LATERAL (${RECORDS} WHERE kind = $1 AND id = requested_id LIMIT 1) AS record`,
    [kind, validIds],
  );
  return new Map(rows.map((record) => [record.id, record]));
}

/** Returns the record, also if it is deleted. */
export async function findRecord<Kind extends ContentKind>(
  database: Queryable,
  kind: Kind,
  id: string,
): Promise<ContentRecord<Kind> | undefined> {
  return (await findRecords(database, kind, [id])).get(id);
}
