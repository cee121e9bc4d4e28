import type { Queryable } from '../../database/pool';

/** Matches the path in `getPhotoUrl`, and captures the id. */
export const PHOTO_PATH_PATTERN = '/photos/([0-9a-f]{64})[.]webp';

/** How long an editor has to save the venue after an upload. */
const UNUSED_PHOTO_RETENTION = '7 days';

export function getPhotoUrl(publicUrl: string, id: string): string {
  return `${publicUrl}/photos/${id}.webp`;
}

/** Uploading a stored photo again restarts its retention period. */
export async function insertPhoto(database: Queryable, id: string, image: Buffer): Promise<void> {
  await database.query(
    'INSERT INTO photos (id, image) VALUES ($1, $2) ON CONFLICT (id) DO UPDATE SET created_at = now()',
    [id, image],
  );
}

/** Deletes the old uploads that no record, deleted or not, and no history entry refers to. */
export async function purgeUnusedPhotos(database: Queryable, now: Date): Promise<void> {
  await database.query(
    `WITH used AS MATERIALIZED (
       SELECT (regexp_matches(text, $1, 'g'))[1] AS id FROM (
         SELECT data::text FROM content_records
         UNION ALL SELECT field_changes::text FROM content_history
       ) AS documents (text)
     )
     DELETE FROM photos WHERE created_at < $2::timestamptz - $3::interval
       AND NOT EXISTS (SELECT FROM used WHERE used.id = photos.id)`,
    [PHOTO_PATH_PATTERN, now, UNUSED_PHOTO_RETENTION],
  );
}

export async function findPhoto(database: Queryable, id: string): Promise<Buffer | undefined> {
  const { rows } = await database.query('SELECT image FROM photos WHERE id = $1', [id]);
  return rows[0]?.image;
}
