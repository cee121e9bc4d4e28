import { emailLinkRequestSchema } from '@rambla/core';
import { Router } from 'express';
import * as z from 'zod';
import { parseInput } from '../../http/parseInput';
import { listEditors } from './editors.repository';
import { inviteEditor, removeEditor } from './editors.service';
import type { EditorsDependencies } from './editors.types';

const editorIdSchema = z.uuid().toLowerCase();

export function createEditorsRouter(dependencies: EditorsDependencies): Router {
  const router = Router();

  router.get('/editors', async (_request, response) => {
    response.json({ editors: await listEditors(dependencies.pool) });
  });

  router.post('/editors', async (request, response) => {
    const { email } = parseInput(emailLinkRequestSchema, request.body);
    await inviteEditor(dependencies, email, response.locals.editor);
    response.status(201).json({});
  });

  router.delete('/editors/:id', async (request, response) => {
    await removeEditor(dependencies, parseInput(editorIdSchema, request.params.id));
    response.sendStatus(204);
  });

  return router;
}
