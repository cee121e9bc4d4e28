import { CONTENT_KINDS, createTextSchema, HISTORY_ACTIONS, idSchema } from '@rambla/core';
import { Router } from 'express';
import * as z from 'zod';
import type { Pool } from '../../database/pool';
import { parseInput } from '../../http/parseInput';
import { writeRecord } from '../content/writeContent';
import { listEntries } from './history.repository';
import { getHistoryPage } from './history.service';

const ENTRY_PAGE_SIZE = 50;

const integerSchema = z.coerce.number().pipe(z.int32());
const filterSchema = z.object({
  kind: z.enum(CONTENT_KINDS).optional(),
  recordId: idSchema.optional(),
  action: z.enum(HISTORY_ACTIONS).optional(),
  search: createTextSchema(200).optional(),
});
const pageQuerySchema = filterSchema.extend({ beforeVersion: integerSchema.optional() });
const entriesQuerySchema = filterSchema.extend({
  version: integerSchema,
  afterPosition: integerSchema.optional(),
});
const restoreBodySchema = z.object({ kind: z.enum(CONTENT_KINDS), id: idSchema });

export function createHistoryRouter({ pool }: { pool: Pool }): Router {
  return Router()
    .get('/history', async (request, response) => {
      const { beforeVersion, ...filter } = parseInput(pageQuerySchema, request.query);
      response.json(await getHistoryPage(pool, filter, beforeVersion));
    })
    .get('/history/entries', async (request, response) => {
      const { version, afterPosition, ...filter } = parseInput(entriesQuerySchema, request.query);
      const range = { versions: [version], afterPosition, limit: ENTRY_PAGE_SIZE };
      response.json(await listEntries(pool, filter, range));
    })
    .post('/history/restore', async (request, response) => {
      const { kind, id } = parseInput(restoreBodySchema, request.body);
      const { email } = response.locals.editor;
      response.json(await writeRecord(pool, email, { action: 'restore', kind, id }));
    });
}
