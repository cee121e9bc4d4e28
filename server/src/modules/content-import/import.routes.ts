import {
  createRequiredTextSchema,
  MAX_IMPORT_FILE_BYTES,
  SPREADSHEET_FORMATS,
  type City,
} from '@rambla/core';
import express, { Router, type RequestHandler } from 'express';
import * as z from 'zod';
import type { Pool } from '../../database/pool';
import { parseInput } from '../../http/parseInput';
import { listRecords } from '../content/records.repository';
import { exportTemplate, exportVenues } from './export.service';
import { importFile } from './import.service';

const previewQuerySchema = z.object({ fileName: createRequiredTextSchema(255) });
const importQuerySchema = previewQuerySchema.extend({ fingerprint: z.hash('sha256') });
const exportQuerySchema = z.object({ format: z.enum(SPREADSHEET_FORMATS) });
const fileSchema = z.instanceof(Uint8Array, { error: 'Send the file as the request body.' });

const parseFileBody = express.raw({ limit: MAX_IMPORT_FILE_BYTES });

export function createImportRouter({ pool, city }: { pool: Pool; city: City }): Router {
  function createImportHandler(isDryRun: boolean): RequestHandler {
    return async (request, response) => {
      const { fileName, fingerprint } = parseInput<{ fileName: string; fingerprint?: string }>(
        isDryRun ? previewQuerySchema : importQuerySchema,
        request.query,
      );
      const report = await importFile(pool, {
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
      const file = await exportTemplate(format);
      response.attachment(`venues-template.${format}`).send(file);
    })
    .get('/export', async (request, response) => {
      const { format } = parseInput(exportQuerySchema, request.query);
      const file = await exportVenues(format, await listRecords(pool, 'venues'));
      response.attachment(`venues.${format}`).send(file);
    });
}
