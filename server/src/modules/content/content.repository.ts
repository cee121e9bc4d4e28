import { CONTENT_KINDS, type ContentKind } from '@rambla/core';
import * as z from 'zod';
import type { Pool } from '../../database/pool';
import { runInTransaction } from '../../database/runInTransaction';
import type { ContentRepository } from './content.types';

const CURRENT_CURSOR = 'SELECT cursor FROM content_versions ORDER BY version DESC LIMIT 1';

const cursorSchema = z.uuid();

export function createContentRepository(pool: Pool): ContentRepository {
  return {
    async resolveCursor(cursor) {
      const { rows } = await pool.query(
        `SELECT (${CURRENT_CURSOR}), (SELECT version FROM content_versions WHERE cursor = $1)`,
        [cursorSchema.safeParse(cursor).data],
      );
      return { currentCursor: rows[0].cursor, sinceVersion: rows[0].version ?? undefined };
    },

    readUpdateJson(sinceVersion) {
      return runInTransaction(pool, async (client) => {
        // The cursor and the records must come from one snapshot of the database.
        await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
        const { cursor } = (await client.query(CURRENT_CURSOR)).rows[0];
        const isFullSnapshot = sinceVersion === undefined;
        const deletedIds: Partial<Record<ContentKind, string[]>> = {};
        const members: string[] = [];

        for (const kind of CONTENT_KINDS) {
          const { rows } = await client.query(
            `SELECT string_agg(data::text, ',' ORDER BY id) FILTER (WHERE is_delivered) AS records,
                    array_agg(id ORDER BY id) FILTER (WHERE NOT is_delivered) AS deleted_ids
             FROM content_records WHERE kind = $1 AND version > $2`,
            [kind, sinceVersion ?? 0],
          );
          members.push(`"${kind}":[${rows[0].records ?? ''}]`);
          deletedIds[kind] = isFullSnapshot ? [] : (rows[0].deleted_ids ?? []);
        }

        const header = JSON.stringify({ cursor, isFullSnapshot, deletedIds });
        return `${header.slice(0, -1)},${members.join(',')}}`;
      });
    },
  };
}
