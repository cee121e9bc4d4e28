import { CONTENT_KINDS, type ContentKind, type ContentUpdate } from '@rambla/core';
import * as z from 'zod';
import { fetchInBatches } from '../../database/fetchInBatches';
import type { Pool, Queryable } from '../../database/pool';
import { runInTransaction } from '../../database/runInTransaction';
import type { ContentRepository } from './content.types';

const CURRENT_CURSOR = 'SELECT cursor FROM content_versions ORDER BY version DESC LIMIT 1';

const cursorSchema = z.uuid();

/** Yields the records' JSON, separated by commas, without holding all of it in memory. */
async function* readRecordsJson(
  client: Queryable,
  kind: ContentKind,
  sinceVersion: number,
): AsyncGenerator<string> {
  const batches = fetchInBatches<{ json: string }>(
    client,
    `SELECT data::text AS json FROM content_records
     WHERE kind = $1 AND version > $2 AND is_delivered ORDER BY id`,
    [kind, sinceVersion],
  );
  let separator = '';
  for await (const rows of batches) {
    yield separator + rows.map(({ json }) => json).join(',');
    separator = ',';
  }
}

async function readDeletedIds(
  client: Queryable,
  sinceVersion: number | undefined,
): Promise<ContentUpdate['deletedIds']> {
  const deletedIds: ContentUpdate['deletedIds'] = { venues: [], offers: [], trails: [], hunts: [] };
  if (sinceVersion === undefined) return deletedIds;

  const { rows } = await client.query<{ kind: ContentKind; id: string }>(
    'SELECT kind, id FROM content_records WHERE version > $1 AND NOT is_delivered',
    [sinceVersion],
  );
  for (const { kind, id } of rows) deletedIds[kind].push(id);
  return deletedIds;
}

export function createContentRepository(pool: Pool): ContentRepository {
  return {
    async resolveCursor(cursor) {
      const { rows } = await pool.query(
        `SELECT (${CURRENT_CURSOR}), (SELECT version FROM content_versions WHERE cursor = $1)`,
        [cursorSchema.safeParse(cursor).data],
      );
      return { currentCursor: rows[0].cursor, sinceVersion: rows[0].version ?? undefined };
    },

    writeUpdateJson(sinceVersion, writeChunk) {
      return runInTransaction(pool, async (client) => {
        // The cursor and the records must come from one snapshot of the database.
        await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
        const { cursor } = (await client.query(CURRENT_CURSOR)).rows[0];
        await writeChunk(`{"cursor":"${cursor}","isFullSnapshot":${sinceVersion === undefined}`);

        for (const kind of CONTENT_KINDS) {
          await writeChunk(`,"${kind}":[`);
          for await (const chunk of readRecordsJson(client, kind, sinceVersion ?? 0)) {
            await writeChunk(chunk);
          }
          await writeChunk(']');
        }

        const deletedIds = await readDeletedIds(client, sinceVersion);
        await writeChunk(`,"deletedIds":${JSON.stringify(deletedIds)}}`);
      });
    },
  };
}
