import { CsvError, parse, type Options } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { assertRowCount, FileError } from '../FileError';
import type { SheetRow } from '../import.types';
import { findHeaderRow, HEADER_SEARCH_ROW_COUNT } from '../spreadsheet/header';
import { assertUtf8 } from './assertUtf8';

const DELIMITERS = [',', ';', '\t', '|'];

const MAX_LINE_BYTES = 1024 * 1024;
const LINE_FEED = '\n'.charCodeAt(0);
const CARRIAGE_RETURN = '\r'.charCodeAt(0);

/** Text that a spreadsheet would run as a formula, after any apostrophes of its own. */
const FORMULA = /^'*[=+\-@\t\r]/;

function escapeFormula(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

/** The parser holds all cells of a row at once, and its `max_record_size` ignores empty cells. */
function assertLineLengths(bytes: Uint8Array): void {
  let lineStartIndex = 0;
  for (let index = 0; index < bytes.length; index++) {
    if (bytes[index] === LINE_FEED || bytes[index] === CARRIAGE_RETURN) {
      lineStartIndex = index + 1;
    } else if (index - lineStartIndex >= MAX_LINE_BYTES) {
      throw new FileError('This file has a row longer than 1 MB. Put each venue on its own row.');
    }
  }
}

function parseRows(bytes: Uint8Array, options: Options): SheetRow[] {
  const rows: SheetRow[] = [];
  parse(bytes, {
    ...options,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    ltrim: true,
    on_record(record, { records, empty_lines: emptyLineCount }) {
      const cells = record.map((cell) => unescapeFormula(cell.trim()));
      if (cells.some(Boolean)) rows.push({ row: records + emptyLineCount, cells });
      assertRowCount(rows.length, HEADER_SEARCH_ROW_COUNT);
      return null;
    },
  });
  return rows;
}

/** The delimiter is the one that splits a leading row into known column headings. */
function findDelimiter(bytes: Uint8Array): string | undefined {
  return DELIMITERS.find((delimiter) => {
    const options = { delimiter, to: HEADER_SEARCH_ROW_COUNT, skip_records_with_error: true };
    return findHeaderRow(parseRows(bytes, options)) !== undefined;
  });
}

export function readCsv(bytes: Uint8Array): SheetRow[] {
  assertUtf8(bytes);
  assertLineLengths(bytes);
  const delimiter = findDelimiter(bytes);
  try {
    return delimiter ? parseRows(bytes, { delimiter }) : [];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + Number(error.empty_lines) + 1;
    throw new FileError(`Row ${row} has a quotation mark (") that is never closed.`);
  }
}

/** The byte-order mark makes Excel read the file as UTF-8. */
export function writeCsv(rows: (string | number)[][]): Buffer {
  const csv = stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    // Quoting keeps text in one cell in a spreadsheet that splits at semicolons or tabs.
    quoted_match: /[;\t\r\n]/,
    cast: { string: escapeFormula },
  });
  return Buffer.from(csv);
}
