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
    `SELECT id, revision, author FROM unnest($1::text[]) AS id, LATERAL (
       SELECT * FROM (
         SELECT author, row_number() OVER (ORDER BY version)::integer AS revision
         FROM content_history JOIN content_versions USING (version)
         WHERE kind = 'venues' AND record_id = id
       ) revisions
       WHERE author <> $2 ORDER BY revision DESC LIMIT 1
     ) latest`,
    [venueIds, excludedAuthor],
  );
  return new Map(rows.map((row) => [row.id, row]));
}
