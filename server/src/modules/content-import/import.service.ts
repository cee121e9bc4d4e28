import path from 'node:path';
import { Readable } from 'node:stream';
import {
  IMPORT_FILE_TOO_LARGE_MESSAGE,
  MAX_IMPORT_FILE_BYTES,
  type ImportReport,
} from '@rambla/core';
import type { Pool } from '../../database/pool';
import { HttpError } from '../../http/HttpError';
import type { ContentChange } from '../content/content.types';
import { writeContentBatches } from '../content/writeContent';
import { createJsonSource } from './createJsonSource';
import { createReportBuilder } from './createReportBuilder';
import { FileError } from './FileError';
import { readCsv } from './files/csv';
import { readXlsx } from './files/readXlsx';
import type { ImportRequest, ImportSource } from './import.types';
import { createSpreadsheetSource } from './spreadsheet/createSpreadsheetSource';

/** Rolls back the batches that were written before a row was refused. */
class RefusedRowsError extends Error {}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_FILE_BYTES) throw new FileError(IMPORT_FILE_TOO_LARGE_MESSAGE);
}

async function readSource({ fileName, bytes }: ImportRequest): Promise<ImportSource> {
  assertFileSize(bytes.length);
  if (bytes.length === 0) throw new FileError('This file is empty.');

  switch (path.extname(fileName).toLowerCase()) {
    case '.csv':
    case '.tsv':
    case '.txt':
      return createSpreadsheetSource(readCsv(bytes));
    case '.xlsx':
      return createSpreadsheetSource(await readXlsx(bytes));
    case '.json':
      return createJsonSource(bytes);
    default:
      throw new FileError(
        'Only .xlsx, .csv and .json files can be imported. Save it as one of these.',
      );
  }
}

function assertApplicable(report: ImportReport, expectedFingerprint: string | undefined): void {
  if (report.counts.refused > 0) throw new RefusedRowsError();
  if (expectedFingerprint !== undefined && expectedFingerprint !== report.fingerprint) {
    const message = 'The guide changed after this preview was made, so nothing was imported.';
    throw new HttpError(409, 'preview_outdated', message);
  }
}

async function previewImport(
  pool: Pool,
  source: ImportSource,
  request: ImportRequest,
): Promise<ImportReport> {
  const { addRows, getReport } = createReportBuilder(source);
  for await (const plannedRows of source.planRows(pool, request)) addRows(plannedRows);
  return getReport();
}

/** Writes each batch as it is planned, so that the changes are never all in memory. */
async function applyImport(
  pool: Pool,
  source: ImportSource,
  request: ImportRequest,
): Promise<ImportReport> {
  const { author, fileName, expectedFingerprint } = request;
  const { addRows, getReport } = createReportBuilder(source);

  async function* planChanges(): AsyncGenerator<ContentChange[]> {
    for await (const plannedRows of source.planRows(pool, request)) {
      addRows(plannedRows);
      if (getReport().counts.refused === 0) yield plannedRows.flatMap(({ change }) => change ?? []);
    }
    assertApplicable(getReport(), expectedFingerprint);
  }

  try {
    const origin = { author, fileName, isFromCityFiles: source.isFromCityFiles };
    // The stream reads ahead, so that the next batch is planned while PostgreSQL stores this one.
    await writeContentBatches(pool, origin, Readable.from(planChanges(), { highWaterMark: 1 }));
    return { ...getReport(), isApplied: true };
  } catch (error) {
    if (error instanceof RefusedRowsError) return getReport();
    throw error;
  }
}

/**
 * Imports every row of a file, or none if any is refused.
 * Throws a `FileError` if the file can't be read, and a 409 if content changed since the preview.
 */
export async function importFile(pool: Pool, request: ImportRequest): Promise<ImportReport> {
  const source = await readSource(request);
  return request.isDryRun
    ? previewImport(pool, source, request)
    : applyImport(pool, source, request);
}
