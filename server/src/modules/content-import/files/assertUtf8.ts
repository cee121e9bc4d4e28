import { isUtf8 } from 'node:buffer';
import { FileError } from '../FileError';

export function assertUtf8(bytes: Uint8Array): void {
  if (isUtf8(bytes)) return;
  throw new FileError(
    "This file isn't UTF-8 text, so its accents would be misread. Save it with UTF-8 encoding (in a spreadsheet, as “CSV UTF-8” or .xlsx).",
  );
}
