import {
  createRequiredTextSchema,
  MAX_IMPORT_FILE_BYTES,
  SPREADSHEET_FORMATS,
  type City,
} from '@rambla/core';
import express, { Router, type RequestHandler } from 'express';
import * as z from 'zod';
import { parseInput } from '../../http/parseInput';
import type { Tasks } from '../../tasks/tasks.types';

const previewQuerySchema = z.object({ fileName: createRequiredTextSchema(255) });
const importQuerySchema = previewQuerySchema.extend({ fingerprint: z.hash('sha256') });
const exportQuerySchema = z.object({ format: z.enum(SPREADSHEET_FORMATS) });
const fileSchema = z.instanceof(Uint8Array, { error: 'Send the file as the request body.' });

const parseFileBody = express.raw({ limit: MAX_IMPORT_FILE_BYTES });

export function createImportRouter(tasks: Tasks, city: City): Router {
  function createImportHandler(isDryRun: boolean): RequestHandler {
    return async (request, response) => {
      const { fileName, fingerprint } = parseInput<{ fileName: string; fingerprint?: string }>(
        isDryRun ? previewQuerySchema : importQuerySchema,
        request.query,
      );
      const report = await tasks.importFile({
        fileName,
        bytes: parseInput(fileSchema, request.body),
        city,
        author: response.locals.editor.email,
        isDryRun,
        expectedFingerprint: fingerprint,
      });
      response.json(report);
    };
  }

  return Router()
    .post('/import/preview', parseFileBody, createImportHandler(true))
    .post('/import', parseFileBody, createImportHandler(false))
    .get('/import/template', async (request, response) => {
      const { format } = parseInput(exportQuerySchema, request.query);
      const file = await tasks.exportTemplate(format);
      response.attachment(`venues-template.${format}`).send(file);
    })
    .get('/export', async (request, response) => {
      const { format } = parseInput(exportQuerySchema, request.query);
      const file = await tasks.exportVenues(format);
      response.attachment(`venues.${format}`).send(file);
    });
}
