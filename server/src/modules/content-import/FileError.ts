import { MAX_IMPORT_ROW_COUNT } from '@rambla/core';
import { HttpError } from '../../http/HttpError';

/** The file as a whole can't be imported. Editors see `message`. */
export class FileError extends HttpError {
  override name = 'FileError';

  constructor(message: string) {
    super(422, 'invalid_file', message);
  }
}

/** `allowance` covers title and header rows that `rowCount` may include. */
export function assertRowCount(rowCount: number, allowance = 0): void {
  if (rowCount <= MAX_IMPORT_ROW_COUNT + allowance) return;
  const limit = MAX_IMPORT_ROW_COUNT.toLocaleString('en-GB');
  throw new FileError(`This file has more than ${limit} rows. Split it into smaller files.`);
}
