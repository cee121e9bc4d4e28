import { CsvError, parse, type Options } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { assertRowCount, FileError } from '../FileError';
import type { OutputColumn, OutputRow, SheetRow } from '../import.types';
import { findHeaderRow, HEADER_SEARCH_ROW_COUNT } from '../spreadsheet/header';
import { assertUtf8 } from './assertUtf8';

const DELIMITERS = [',', ';', '\t', '|'];

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = Buffer.from('\ufeff');

const MAX_ROW_BYTES = 1024 * 1024;
/** As many as an .xlsx sheet has. */
const MAX_COLUMN_COUNT = 16_384;

/** Text that a spreadsheet would run as a formula, after any apostrophes of its own. */
const FORMULA = /^'*[=+\-@\t\r]/;

function escapeFormula(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

function assertCellCount(row: number, cellCount: number): void {
  if (cellCount <= MAX_COLUMN_COUNT) return;
  const limit = MAX_COLUMN_COUNT.toLocaleString('en-GB');
  throw new FileError(`Row ${row} has more than ${limit} cells. Put each venue on its own row.`);
}

function parseRows(bytes: Uint8Array, options: Options): SheetRow[] {
  const rows: SheetRow[] = [];
  // Streets, districts, categories and hours repeat, so equal cells share one string.
  const distinctTexts = new Map<string, string>();
  const internText = (text: string): string => {
    if (!distinctTexts.has(text)) distinctTexts.set(text, text);
    return distinctTexts.get(text)!;
  };
  parse(bytes, {
    ...options,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    ltrim: true,
    max_record_size: MAX_ROW_BYTES,
    // `max_record_size` doesn't count empty cells, so their number is limited too.
    ignore_last_delimiters: MAX_COLUMN_COUNT + 1,
    on_record(record, { records, empty_lines: emptyLineCount }) {
      const row = records + emptyLineCount;
      assertCellCount(row, record.length);
      const cells = record.map((cell) => internText(unescapeFormula(cell.trim())));
      if (cells.some(Boolean)) rows.push({ row, cells });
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
  const delimiter = findDelimiter(bytes);
  try {
    return delimiter ? parseRows(bytes, { delimiter }) : [];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + Number(error.empty_lines) + 1;
    throw new FileError(
      error.code === 'CSV_MAX_RECORD_SIZE'
        ? `Row ${row} is longer than 1 MB. Put each venue on its own row, and close every quotation mark (").`
        : `Row ${row} has a quotation mark (") that is never closed.`,
    );
  }
}

function formatRows(rows: OutputRow[]): Buffer {
  const csv = stringify(rows, {
    record_delimiter: 'windows',
    // Quoting keeps text in one cell in a spreadsheet that splits at semicolons or tabs.
    quoted_match: /[;\t\r\n]/,
    cast: { string: escapeFormula },
  });
  return Buffer.from(csv);
}

export async function writeCsv(
  columns: OutputColumn[],
  batches: AsyncIterable<OutputRow[]>,
): Promise<Buffer> {
  const chunks = [BYTE_ORDER_MARK, formatRows([columns.map(({ heading }) => heading)])];
  for await (const rows of batches) chunks.push(formatRows(rows));
  return Buffer.concat(chunks);
}
