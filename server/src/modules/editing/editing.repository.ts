import type { ContentKind } from '@rambla/core';
import type { Queryable } from '../../database/pool';
import type { GroupingField } from '../content/groupingFields';

/** Returns the distinct authors of a record's revisions after `afterRevision`, earliest first. */
export async function listAuthors(
  database: Queryable,
  kind: ContentKind,
  id: string,
  afterRevision: number,
): Promise<string[]> {
  // Each revision has exactly one history entry.
  const { rows } = await database.query<{ author: string }>(
    `SELECT author FROM content_history JOIN content_versions USING (version)
     WHERE kind = $1 AND record_id = $2 ORDER BY version OFFSET $3`,
    [kind, id, afterRevision],
  );
  return [...new Set(rows.map(({ author }) => author))];
}

/** Returns the names of the venues among `ids` that are not deleted, by id. */
export async function findVenueNames(
  database: Queryable,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const { rows } = await database.query<{ id: string; name: string }>(
    `SELECT id, data ->> 'name' AS name FROM content_records
     WHERE kind = 'venues' AND id = ANY($1) AND NOT is_deleted`,
    [ids],
  );
  return new Map(rows.map(({ id, name }) => [id, name]));
}

/** Searches the venues other than `excludedId` whose normalised `field` is `searchText`. */
export async function findCommonestSpelling(
  database: Queryable,
  field: GroupingField,
  searchText: string,
  excludedId: string,
): Promise<string | undefined> {
  const { rows } = await database.query(
    `SELECT data->>'${field}' AS spelling FROM venue_index JOIN content_records USING (id)
     WHERE kind = 'venues' AND search_${field} = $1 AND id <> $2
     GROUP BY spelling ORDER BY count(*) DESC, spelling LIMIT 1`,
    [searchText, excludedId],
  );
  return rows[0]?.spelling;
}
