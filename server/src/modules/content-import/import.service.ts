import { createHash } from 'node:crypto';
import path from 'node:path';
import {
  IMPORT_FILE_TOO_LARGE_MESSAGE,
  MAX_IMPORT_FILE_BYTES,
  type ImportReport,
  type ImportRowResult,
} from '@rambla/core';
import type { Pool } from '../../database/pool';
import { HttpError } from '../../http/HttpError';
import type { ContentChange } from '../content/content.types';
import { listRecords } from '../content/records.repository';
import { writeContent } from '../content/writeContent';
import { findLatestRevisions } from '../history/history.repository';
import { createJsonSource } from './createJsonSource';
import { FileError } from './FileError';
import { readCsv } from './files/csv';
import { readXlsx } from './files/xlsx';
import type { ImportRequest, ImportSource, PlannedRow } from './import.types';
import { createSpreadsheetSource } from './spreadsheet/createSpreadsheetSource';

interface ImportPlan {
  report: ImportReport;
  changes: ContentChange[];
  isFromCityFiles: boolean;
}

const MAX_REPORTED_ROWS_PER_OUTCOME = 1000;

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

function summarizeRows(
  plannedRows: PlannedRow[],
): Pick<ImportReport, 'counts' | 'rows' | 'fingerprint'> {
  const counts = { added: 0, changed: 0, unchanged: 0, kept: 0, refused: 0 };
  const rows: ImportRowResult[] = [];
  const hash = createHash('sha256');

  for (const { change, ...row } of plannedRows) {
    const count = ++counts[row.outcome];
    if (row.outcome !== 'unchanged' && count <= MAX_REPORTED_ROWS_PER_OUTCOME) rows.push(row);
    if (change) hash.update(JSON.stringify(change));
  }
  return { counts, rows, fingerprint: hash.digest('hex') };
}

async function planImport(pool: Pool, request: ImportRequest): Promise<ImportPlan> {
  const { kind, isFromCityFiles, ignoredColumns, planRows } = await readSource(request);
  const records = await listRecords(pool, kind, { includeDeleted: true });
  const revisionsByOthers = await findLatestRevisions(pool, kind, request.author);
  const plannedRows = await planRows(records, { city: request.city, revisionsByOthers });
  return {
    report: { kind, ignoredColumns, ...summarizeRows(plannedRows), isApplied: false },
    changes: plannedRows.flatMap(({ change }) => change ?? []),
    isFromCityFiles,
  };
}

/**
 * Imports every row of a file, or none if any is refused.
 * Throws a `FileError` if the file can't be read, and a 409 if content changed since the preview.
 */
export async function importFile(pool: Pool, request: ImportRequest): Promise<ImportReport> {
  const { author, fileName, isDryRun, expectedFingerprint } = request;
  const { report, changes, isFromCityFiles } = await planImport(pool, request);
  if (isDryRun || report.counts.refused > 0) return report;

  if (expectedFingerprint !== undefined && expectedFingerprint !== report.fingerprint) {
    const message = 'The guide changed after this preview was made, so nothing was imported.';
    throw new HttpError(409, 'preview_outdated', message);
  }
  await writeContent(pool, { author, fileName, changes, isFromCityFiles });
  return { ...report, isApplied: true };
}
