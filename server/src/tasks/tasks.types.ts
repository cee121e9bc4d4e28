import type { ImportReport, SpreadsheetFormat } from '@rambla/core';
import type { HttpError } from '../http/HttpError';
import type { ImportRequest } from '../modules/content-import/import.types';

/** The back office's operations that take much memory or CPU time. */
export interface Tasks {
  importFile(request: ImportRequest): Promise<ImportReport>;
  exportVenues(format: SpreadsheetFormat): Promise<Buffer>;
  exportTemplate(format: SpreadsheetFormat): Promise<Buffer>;
  /** Resolves to the photo's id. */
  storePhoto(upload: unknown): Promise<string>;
}

export interface WorkerRequest {
  databaseUrl: string;
  taskName: keyof Tasks;
  argument: unknown;
}

export type WorkerResponse =
  { result: unknown } | { error: Pick<HttpError, 'status' | 'code' | 'message' | 'details'> };
