import { FileError } from '../FileError';

export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileError(
      "This file isn't UTF-8 text, so its accents would be misread. Save it with UTF-8 encoding (in a spreadsheet, as “CSV UTF-8” or .xlsx).",
    );
  }
}
