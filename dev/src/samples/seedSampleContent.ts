import { CONTENT_KINDS, type Content, type Offer } from '@rambla/core';
import { CommandError } from '@rambla/server/src/cli/CommandError';
import type { Pool } from '@rambla/server/src/database/pool';
import type { ContentChange } from '@rambla/server/src/modules/content/content.types';
import { listRecords } from '@rambla/server/src/modules/content/records.repository';
import { writeContent } from '@rambla/server/src/modules/content/writeContent';

const SAMPLE_AUTHOR = 'Sample data';

function listInsertions(content: Content): ContentChange[] {
  return CONTENT_KINDS.flatMap((kind) =>
    content[kind].map((data) => ({ action: 'save', kind, id: data.id, baseRevision: 0, data })),
  );
}

/** Moves the dates of the sample offers that no editor has changed. */
async function listOfferRenewals(pool: Pool, offers: Offer[]): Promise<ContentChange[]> {
  const records = await listRecords(pool, 'offers');
  return records.flatMap(({ kind, id, revision, updatedBy }) => {
    const data = offers.find((offer) => offer.id === id);
    if (!data || updatedBy !== SAMPLE_AUTHOR) return [];
    return [{ action: 'save', kind, id, baseRevision: revision, data }];
  });
}

async function assertSameCity(pool: Pool, { venues }: Content): Promise<void> {
  const { rowCount } = await pool.query(
    `SELECT FROM content_records WHERE kind = 'venues' AND id = ANY($1) LIMIT 1`,
    [venues.map(({ id }) => id)],
  );
  if (venues.length > 0 && rowCount === 0) {
    throw new CommandError(
      'DATABASE_URL holds the samples of another city than CITY_DIRECTORY. Use an empty database.',
    );
  }
}

/**
 * Fills an empty database, or renews the sample offers of one that it filled earlier.
 * Returns false, having written nothing, if the database's content came from anywhere else.
 */
export async function seedSampleContent(pool: Pool, content: Content): Promise<boolean> {
  const { rows } = await pool.query('SELECT author FROM content_versions WHERE version = 1');
  const firstAuthor: string | undefined = rows[0]?.author;
  if (firstAuthor !== undefined && firstAuthor !== SAMPLE_AUTHOR) return false;
  if (firstAuthor) await assertSameCity(pool, content);

  const changes = firstAuthor
    ? await listOfferRenewals(pool, content.offers)
    : listInsertions(content);
  await writeContent(pool, { author: SAMPLE_AUTHOR, changes, isFromCityFiles: true });
  return true;
}
