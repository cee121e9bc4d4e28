import type { ImportReport, SpreadsheetFormat } from '@rambla/core';
import type { HttpError } from '../http/HttpError';
import type { ImportRequest } from '../modules/content-import/import.types';

/** The back office's operations that take much memory or CPU time. */
export interface Tasks {
  importFile(request: ImportRequest): Promise<ImportReport>;
  exportVenues(format: SpreadsheetFormat): Promise<Buffer>;
  exportTemplate(format: SpreadsheetFormat): Promise<Buffer>;
  convertPhoto(upload: unknown): Promise<Buffer>;
}

export interface WorkerRequest<Argument = unknown> {
  databaseUrl: string;
  argument: Argument;
}

export type WorkerResponse =
  | { result: unknown }
  | { refusal: Pick<HttpError, 'status' | 'code' | 'message' | 'details'> }
  | { failure: Pick<NodeJS.ErrnoException, 'name' | 'code' | 'message' | 'stack'> };
