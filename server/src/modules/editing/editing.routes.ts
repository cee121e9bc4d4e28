import { CONTENT_KINDS, idSchema, venueQuerySchema, type ContentKind } from '@rambla/core';
import { Router } from 'express';
import * as z from 'zod';
import { HttpError } from '../../http/HttpError';
import { parseInput } from '../../http/parseInput';
import { findRecord, listRecords } from '../content/records.repository';
import { writeRecord } from '../content/writeContent';
import { listAuthors } from './editing.repository';
import { listOffers, listTrails, saveRecord, type EditingContext } from './editing.service';
import { listVenues } from './venueList.service';

const revisionSchema = z.int32().min(0);
const deleteRequestSchema = z.object({ baseRevision: revisionSchema });
const saveRequestSchema = deleteRequestSchema.extend({
  isDraft: z.boolean().default(false),
  data: z.looseObject({}),
});
const authorsQuerySchema = z.object({ afterRevision: z.coerce.number().pipe(revisionSchema) });

function addRecordRoutes(router: Router, kind: ContentKind, context: EditingContext): void {
  const { pool } = context;

  router.get(`/${kind}/:id`, async (request, response) => {
    const record = await findRecord(pool, kind, parseInput(idSchema, request.params.id));
    if (!record) throw new HttpError(404, 'not_found', 'There is nothing at this address.');
    response.json(record);
  });

  router.get(`/${kind}/:id/authors`, async (request, response) => {
    const id = parseInput(idSchema, request.params.id);
    const { afterRevision } = parseInput(authorsQuerySchema, request.query);
    response.json(await listAuthors(pool, kind, id, afterRevision));
  });

  router.put(`/${kind}/:id`, async (request, response) => {
    const id = parseInput(idSchema, request.params.id);
    const edit = { kind, id, ...parseInput(saveRequestSchema, request.body) };
    response.json(await saveRecord(context, response.locals.editor.email, edit));
  });

  router.delete(`/${kind}/:id`, async (request, response) => {
    const id = parseInput(idSchema, request.params.id);
    const { baseRevision } = parseInput(deleteRequestSchema, request.body);
    const { email } = response.locals.editor;
    response.json(await writeRecord(pool, email, { action: 'delete', kind, id, baseRevision }));
  });
}

export function createEditingRouter(context: EditingContext): Router {
  const { pool } = context;
  const router = Router();

  router.get('/venues', async (request, response) => {
    response.json(await listVenues(pool, venueQuerySchema.parse(request.query)));
  });
  router.get('/offers', async (_request, response) => {
    response.json(await listOffers(pool));
  });
  router.get('/trails', async (_request, response) => {
    response.json(await listTrails(pool));
  });
  router.get('/hunts', async (_request, response) => {
    response.json(await listRecords(pool, 'hunts'));
  });
  for (const kind of CONTENT_KINDS) addRecordRoutes(router, kind, context);

  return router;
}
