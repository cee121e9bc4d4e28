import type { Pool } from '../../database/pool';
import { runInTransaction } from '../../database/runInTransaction';
import { insertVersion, lockContent } from '../content/versions.repository';
import { getPhotoUrl, PHOTO_PATH_PATTERN } from './photos.repository';

const AUTHOR = 'Server';

/**
 * Points the venues' uploaded photos at `publicUrl`, so that they survive a change of PUBLIC_URL.
 * Phones receive the new URLs as a new version. It is not an edit: revisions and history stay.
 */
export function updatePhotoUrls(pool: Pool, publicUrl: string): Promise<void> {
  return runInTransaction(pool, async (client) => {
    await lockContent(client);
    const { rows } = await client.query<{ venueId: string; photoId: string }>(
      `SELECT content_records.id AS "venueId", photos.id AS "photoId"
       FROM content_records JOIN photos ON photos.id = substring(data ->> 'photoUrl' FROM $1)
       WHERE kind = 'venues' AND NOT starts_with(data ->> 'photoUrl', $2)`,
      [`${PHOTO_PATH_PATTERN}$`, `${publicUrl}/`],
    );
    if (rows.length === 0) return;

    const timestamp = new Date().toISOString();
    const version = await insertVersion(client, { author: AUTHOR, fileName: undefined, timestamp });
    // A deleted venue keeps the version of its deletion, by which History offers to restore it.
    await client.query(
      `UPDATE content_records SET
         data = jsonb_set(data::jsonb, '{photoUrl}', to_jsonb(url))::json,
         version = CASE WHEN is_deleted THEN version ELSE $3 END
       FROM unnest($1::text[], $2::text[]) AS changes (venue_id, url)
       WHERE kind = 'venues' AND id = venue_id`,
      [
        rows.map(({ venueId }) => venueId),
        rows.map(({ photoId }) => getPhotoUrl(publicUrl, photoId)),
        version,
      ],
    );
  });
}
