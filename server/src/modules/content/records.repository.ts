import { idSchema, type ContentKind } from '@rambla/core';
import type { Queryable } from '../../database/pool';
import type { ContentRecord } from './content.types';
import { BATCH_SIZE } from './splitIntoBatches';

async function selectRecords<Kind extends ContentKind>(
  database: Queryable,
  condition: string,
  values: unknown[],
  limit: number | 'ALL' = 'ALL',
): Promise<ContentRecord<Kind>[]> {
  const { rows } = await database.query(
    `SELECT kind, id, data, revision, is_draft AS "isDraft", is_deleted AS "isDeleted",
            to_json(edited_fields) AS "editedFields", author AS "updatedBy",
            to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "updatedAt"
     FROM content_records JOIN content_versions USING (version)
     WHERE ${condition} ORDER BY id LIMIT ${limit}`,
    values,
  );
  return rows;
}

/** Returns the records of one kind that are not deleted, drafts included. */
export function listRecords<Kind extends ContentKind>(
  database: Queryable,
  kind: Kind,
): Promise<ContentRecord<Kind>[]> {
  return selectRecords(database, 'kind = $1 AND NOT is_deleted', [kind]);
}

/** Yields every record of one kind, deleted ones included, reading a batch at a time. */
export async function* iterateRecords<Kind extends ContentKind>(
  database: Queryable,
  kind: Kind,
): AsyncGenerator<ContentRecord<Kind>> {
  let records: ContentRecord<Kind>[] = [];
  do {
    const lastId = records.at(-1)?.id ?? '';
    records = await selectRecords(database, 'kind = $1 AND id > $2', [kind, lastId], BATCH_SIZE);
    yield* records;
  } while (records.length === BATCH_SIZE);
}

/** Returns the records that exist among `ids`, by id, deleted ones included. */
export async function findRecords<Kind extends ContentKind>(
  database: Queryable,
  kind: Kind,
  ids: readonly string[],
): Promise<Map<string, ContentRecord<Kind>>> {
  // An id from a file may hold a NUL character, which PostgreSQL rejects.
  const validIds = ids.filter((id) => idSchema.safeParse(id).success);
  const records = await selectRecords<Kind>(database, 'kind = $1 AND id = ANY($2)', [
    kind,
    validIds,
  ]);
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns the record, also if it is deleted. */
export async function findRecord<Kind extends ContentKind>(
  database: Queryable,
  kind: Kind,
  id: string,
): Promise<ContentRecord<Kind> | undefined> {
  return (await findRecords(database, kind, [id])).get(id);
}
