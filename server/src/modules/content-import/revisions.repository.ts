import type { Queryable } from '../../database/pool';

export interface Revision {
  revision: number;
  author: string;
}

/** Returns, by venue id, the latest revision whose author is not `excludedAuthor`. */
export async function findLatestRevisions(
  database: Queryable,
  venueIds: readonly string[],
  excludedAuthor: string,
): Promise<Map<string, Revision>> {
  // Each revision has exactly one history entry.
  const { rows } = await database.query<Revision & { id: string }>(
    `SELECT DISTINCT ON (id) id, revision, author FROM (
       SELECT record_id AS id, author,
              row_number() OVER (PARTITION BY record_id ORDER BY version)::integer AS revision
       FROM content_history JOIN content_versions USING (version)
       WHERE kind = 'venues' AND record_id = ANY($1)
     ) revisions
     WHERE author <> $2 ORDER BY id, revision DESC`,
    [venueIds, excludedAuthor],
  );
  return new Map(rows.map((row) => [row.id, row]));
}
